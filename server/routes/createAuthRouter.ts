import { Router } from "express";
import { loginRequestSchema, refreshRequestSchema } from "@/domain/schemas/api";
import { createLoginLimiters } from "@/server/auth/createLoginLimiters";
import { type AuthenticatedResponse, requireUser } from "@/server/auth/requireUser";
import { refreshSession, startSession } from "@/server/auth/sessions";
import { createJsonParser, parseRequestInput } from "@/server/http/requestParsing";
import type { ServerStorage } from "@/server/storage/types";

export function createAuthRouter(storage: ServerStorage): Router {
  const router = Router();

  router.post("/auth/login", createJsonParser(), ...createLoginLimiters(), async (request, response) => {
    const credentials = parseRequestInput(loginRequestSchema, request.body);
    response.json(await startSession(storage, credentials));
  });

  router.post("/auth/refresh", createJsonParser(), async (request, response) => {
    const { refreshToken } = parseRequestInput(refreshRequestSchema, request.body);
    response.json(await refreshSession(storage, refreshToken));
  });

  router.post("/auth/logout", requireUser(storage), async (_request, response: AuthenticatedResponse) => {
    await storage.deleteSession(response.locals.accessTokenHash);
    response.status(204).end();
  });

  router.get("/auth/user", requireUser(storage), (_request, response: AuthenticatedResponse) => {
    response.json({ user: response.locals.user });
  });

  return router;
}
