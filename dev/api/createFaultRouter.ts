import { setTimeout } from "node:timers";
import { Router } from "express";
import { z } from "zod";
import type { FaultSettings } from "@/dev/api/faultSettings";
import type { PushResult } from "@/domain/schemas/api";
import { createJsonParser, parseRequestInput } from "@/server/http/requestParsing";
import { MAX_PUSH_BODY_BYTES } from "@/server/routes/createSyncRouter";

const SIMULATED_REJECTION = {
  code: "simulatedRejection",
  message: "The fault setting rejectsPushes is true",
};

const changeIdsSchema = z.array(z.object({ id: z.string() }));

/** Returns middleware that applies the current fault settings to each request before the API receives it. */
export function createFaultRouter(getFaults: () => FaultSettings): Router {
  const router = Router();

  router.use((request, _response, next) => {
    const { isOffline, delayMs } = getFaults();
    if (isOffline) {
      request.socket.destroy();
    } else if (delayMs > 0) {
      setTimeout(next, delayMs).unref();
    } else {
      next();
    }
  });

  router.post(
    "/sync/push",
    (_request, _response, next) => (getFaults().rejectsPushes ? next() : next("route")),
    createJsonParser(MAX_PUSH_BODY_BYTES),
    (request, response) => {
      const changes = parseRequestInput(changeIdsSchema, request.body);
      response.json(
        changes.map(({ id }): PushResult => ({ id, outcome: "rejected", reason: SIMULATED_REJECTION }))
      );
    }
  );

  return router;
}
