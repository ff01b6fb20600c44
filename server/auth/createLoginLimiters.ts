import { finished } from "node:stream";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { Semaphore } from "es-toolkit";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { loginRequestSchema } from "@/domain/schemas/api";
import { ApiError } from "@/server/http/ApiError";
import { parseRequestInput } from "@/server/http/requestParsing";

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MINUTES = 15;
/** Password hashing shares Node's four worker threads with the compression of sync responses. */
const MAX_CONCURRENT_LOGIN_COUNT = 2;

function createConcurrencyLimiter(): RequestHandler {
  const semaphore = new Semaphore(MAX_CONCURRENT_LOGIN_COUNT);
  return async (_request, response, next) => {
    await semaphore.acquire();
    finished(response, () => semaphore.release());
    if (!response.destroyed) {
      next();
    }
  };
}

/** A ship's devices share one IP address, so the key also contains the e-mail address. */
function buildFailureKey(request: Request): string {
  const { email } = parseRequestInput(loginRequestSchema, request.body);
  return `${ipKeyGenerator(request.ip ?? "")} ${email}`;
}

function createFailureLimiter(): RequestHandler {
  const message = `${MAX_FAILURE_COUNT} logins failed for this email within ${FAILURE_WINDOW_MINUTES} minutes`;
  return rateLimit({
    limit: MAX_FAILURE_COUNT,
    windowMs: minutesToMilliseconds(FAILURE_WINDOW_MINUTES),
    keyGenerator: buildFailureKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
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
  return [createConcurrencyLimiter(), createFailureLimiter()];
}
