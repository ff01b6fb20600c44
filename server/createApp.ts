import { constants } from "node:zlib";
import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { ApiError } from "@/server/http/ApiError";
import { createErrorHandler } from "@/server/http/createErrorHandler";
import { createRequestLogger } from "@/server/http/createRequestLogger";
import { createAuthRouter } from "@/server/routes/createAuthRouter";
import { createHealthRouter } from "@/server/routes/createHealthRouter";
import { createImportRouter } from "@/server/routes/createImportRouter";
import { createSearchRouter } from "@/server/routes/createSearchRouter";
import { createStaffRouter } from "@/server/routes/createStaffRouter";
import { createSyncRouter } from "@/server/routes/createSyncRouter";
import { createVoyageRouter } from "@/server/routes/createVoyageRouter";
import type { ServerStorage } from "@/server/storage/types";

/** On feed pages these levels take about half the CPU time of the defaults, for under 10% more bytes. */
const COMPRESSION_OPTIONS = { level: 3, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } };

export interface AppOptions {
  storage: ServerStorage;
  logger: Logger;
  /** The number of reverse proxies whose X-Forwarded-For entries identify the client. */
  trustedProxyCount?: number;
}

/** Keeps passenger data out of proxies and the device's HTTP cache, which is not encrypted. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

const rejectUnknownRoute: RequestHandler = ({ method, path }) => {
  throw new ApiError("notFound", `No endpoint matches ${method} ${path}`);
};

export function createApp({ storage, logger, trustedProxyCount = 0 }: AppOptions): Express {
  const app = express();
  app.set("trust proxy", trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(logger), helmet(), compression(COMPRESSION_OPTIONS), disableCaching);
  app.use(createHealthRouter(storage));
  app.use(createAuthRouter(storage));
  app.use(createVoyageRouter(storage));
  app.use(createSyncRouter(storage));
  app.use(createSearchRouter(storage));
  app.use(createImportRouter(storage));
  app.use(createStaffRouter(storage));
  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
