import { finished } from "node:stream";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { Semaphore } from "es-toolkit";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { loginRequestSchema } from "@/domain/schemas/api";
import { ApiError } from "@/server/http/ApiError";
import { parseRequestInput } from "@/server/http/requestParsing";

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MINUTES = 15;
/** The statuses of `invalidCredentials` and `wrongPassword`. */
const FAILURE_STATUSES = [401, 403];
/** Password hashing shares Node's four worker threads with the compression of sync responses. */
const MAX_CONCURRENT_REQUEST_COUNT = 2;

function createConcurrencyLimiter(): RequestHandler {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);
  return async (_request, response, next) => {
    await semaphore.acquire();
    finished(response, () => semaphore.release());
    if (!response.destroyed) {
      next();
    }
  };
}

/** A ship's devices share one IP address, so the key also contains the e-mail address. */
function buildLoginKey(request: Request): string {
  const { email } = parseRequestInput(loginRequestSchema, request.body);
  return `${ipKeyGenerator(request.ip ?? "")} ${email}`;
}

function createFailureLimiter(buildKey: (request: Request, response: Response) => string): RequestHandler {
  const message = `${MAX_FAILURE_COUNT} password attempts failed for this account within ${FAILURE_WINDOW_MINUTES} minutes`;
  return rateLimit({
    limit: MAX_FAILURE_COUNT,
    windowMs: minutesToMilliseconds(FAILURE_WINDOW_MINUTES),
    keyGenerator: buildKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => !FAILURE_STATUSES.includes(response.statusCode),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError("tooManyAttempts", message)),
  });
}

/**
 * The failure limiter counts a login until it succeeds. The concurrency limiter runs first,
 * so that many simultaneous valid logins do not reach the failure limit.
 */
export function createLoginLimiters(): RequestHandler[] {
  return [createConcurrencyLimiter(), createFailureLimiter(buildLoginKey)];
}

/** They must run after `requireUser`, because the failures are counted for each user. */
export function createPasswordChangeLimiters(): RequestHandler[] {
  return [createConcurrencyLimiter(), createFailureLimiter((_request, response) => response.locals.user.id)];
}
