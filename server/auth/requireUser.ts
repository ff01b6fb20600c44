import type { NextFunction, Request, Response } from "express";
import { hasPermission, type Permission } from "@/domain/permissions";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { hashToken } from "@/server/auth/tokens";
import { ApiError } from "@/server/http/ApiError";
import type { SessionStorage } from "@/server/storage/types";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export interface Authentication {
  user: StaffUser;
  accessTokenHash: string;
}

/** The response of a route that runs after `requireUser`. */
export type AuthenticatedResponse = Response<unknown, Authentication>;

type AuthenticationHandler = (
  request: Request,
  response: AuthenticatedResponse,
  next: NextFunction
) => Promise<void>;

/** Reads the user on every request, so that a role change or a deactivation applies immediately. */
export function requireUser(
  storage: SessionStorage,
  permission: Permission = "boardPassengers"
): AuthenticationHandler {
  return async (request, response, next) => {
    const accessToken = request.get("Authorization")?.match(BEARER_PATTERN)?.[1];
    if (!accessToken) {
      throw new ApiError("unauthorized", "Expected the header Authorization: Bearer <accessToken>");
    }
    const accessTokenHash = hashToken(accessToken);
    const user = await storage.findSessionUser(accessTokenHash, new Date());
    if (!user) {
      throw new ApiError("unauthorized", "accessToken is unknown, expired or revoked");
    }
    if (!hasPermission(user, permission)) {
      throw new ApiError("forbidden", `Role ${user.role} lacks the permission ${permission}`);
    }
    response.locals.user = user;
    response.locals.accessTokenHash = accessTokenHash;
    next();
  };
}
