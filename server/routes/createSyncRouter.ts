import { Router } from "express";
import { z } from "zod";
import { MAX_PUSH_CHANGE_COUNT } from "@/domain/schemas/api";
import { type AuthenticatedResponse, requireUser } from "@/server/auth/requireUser";
import { createJsonParser, parseRequestInput } from "@/server/http/requestParsing";
import type { ServerStorage } from "@/server/storage/types";
import { CommitQueue } from "@/server/sync/CommitQueue";
import { pushChanges } from "@/server/sync/pushChanges";

/** Exceeds the JSON of the longest valid signature or rules text, so that every valid batch fits. */
const MAX_CHANGE_BYTES = 200_000;
export const MAX_PUSH_BODY_BYTES = MAX_PUSH_CHANGE_COUNT * MAX_CHANGE_BYTES;

const pushRequestSchema = z
  .array(z.unknown(), "Expected an array of changes")
  .max(MAX_PUSH_CHANGE_COUNT, `Expected at most ${MAX_PUSH_CHANGE_COUNT} changes`);

export function createSyncRouter(storage: ServerStorage): Router {
  const context = { storage, commitQueue: new CommitQueue(storage) };
  return Router().post(
    "/sync/push",
    requireUser(storage),
    createJsonParser(MAX_PUSH_BODY_BYTES),
    async (request, response: AuthenticatedResponse) => {
      const inputs = parseRequestInput(pushRequestSchema, request.body);
      response.json(await pushChanges(context, inputs, response.locals.user));
    }
  );
}
