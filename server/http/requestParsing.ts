import { json, type RequestHandler } from "express";
import type { z } from "zod";
import { describeValidationError } from "@/domain/schemas/primitives";
import { ApiError } from "@/server/http/ApiError";

const DEFAULT_MAX_BODY_BYTES = 10_000;

/** Parses the body as JSON whatever its Content-Type, so that a body in another format is reported as such. */
export function createJsonParser(maxBodyBytes = DEFAULT_MAX_BODY_BYTES): RequestHandler {
  return json({ limit: maxBodyBytes, strict: false, type: () => true });
}

/** @throws {ApiError} `invalidRequest`, with the path and cause of each issue in `input`. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError("invalidRequest", describeValidationError(result.error));
  }
  return result.data;
}
