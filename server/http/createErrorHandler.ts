import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { ApiError } from "@/server/http/ApiError";

/** The errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) {
    return new ApiError("internalError", "The server failed to process the request", { cause: error });
  }
  if (clientError.type === "entity.too.large") {
    return new ApiError("payloadTooLarge", `The request body exceeds ${clientError.limit} bytes`);
  }
  if (clientError.type === "entity.parse.failed") {
    // The parser's own message quotes the body.
    return new ApiError("malformedJson", "The request body is not valid JSON");
  }
  return new ApiError("invalidRequest", clientError.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message, cause } = toApiError(error);
    if (cause) {
      logger.error({ error: cause, method: request.method, path: request.path }, message);
    }
    response.status(status).json({ error: { code, message } });
  };
}
