import { Router } from "express";
import { loginRequestSchema, refreshRequestSchema } from "@/domain/schemas/api";
import { passwordChangeSchema } from "@/domain/schemas/staffUser";
import { changePassword } from "@/server/auth/changePassword";
import { createLoginLimiters, createPasswordChangeLimiters } from "@/server/auth/passwordLimiters";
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

  router.post(
    "/auth/password",
    requireUser(storage),
    createJsonParser(),
    ...createPasswordChangeLimiters(),
    async (request, response: AuthenticatedResponse) => {
      await changePassword(storage, response.locals, parseRequestInput(passwordChangeSchema, request.body));
      response.status(204).end();
    }
  );

  router.get("/auth/user", requireUser(storage), (_request, response: AuthenticatedResponse) => {
    response.json({ user: response.locals.user });
  });

  return router;
}
