import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs each response. Query strings, headers and bodies can hold passenger data or tokens, and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const status = response.statusCode;
      const durationMs = Math.round(performance.now() - startTime);
      // Every device polls every 2 s, so successful reads would fill the log at the default level.
      const level = method === "GET" && status === 200 ? "debug" : "info";
      logger[level](
        { method, path, status, durationMs, userId: response.locals.user?.id },
        "Request completed"
      );
    });
    next();
  };
}
