import type { RequestListener } from "node:http";
import type { Logger } from "pino";
import { type ListenAddress, startHttpServer } from "@/server/http/startHttpServer";

const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

/** The listeners stay registered, because a terminal and npm can each deliver the same signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
}

/** Serves `app` until SIGINT or SIGTERM, and resolves after the requests in progress have completed. */
export async function serveUntilSignal(
  app: RequestListener,
  address: ListenAddress,
  logger: Logger
): Promise<void> {
  const server = await startHttpServer(app, address);
  const stopSignal = waitForStopSignal();
  logger.info({ url: server.url }, "Listening");
  logger.info({ signal: await stopSignal }, "Shutting down");
  await server.close(SHUTDOWN_GRACE_PERIOD_MS);
}
