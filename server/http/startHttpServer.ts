import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { getErrorMessage } from "@/server/getErrorMessage";

/** Longer than the 60 s idle timeout of common proxies, so that they never reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenAddress {
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface HttpServer {
  url: string;
  /** Stops accepting connections, and waits up to `gracePeriodMs` for the requests in progress. */
  close(gracePeriodMs: number): Promise<void>;
}

async function closeServer(server: Server, gracePeriodMs: number): Promise<void> {
  // close() leaves a keep-alive connection open if its request completes afterwards.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  AbortSignal.timeout(gracePeriodMs).addEventListener("abort", () => server.closeAllConnections());
  await once(server.close(), "close");
  clearInterval(idleCheck);
}

export async function startHttpServer(
  app: RequestListener,
  { host, port }: ListenAddress
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw new Error(`Cannot listen on HOST ${host}, PORT ${port}: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    close: (gracePeriodMs) => closeServer(server, gracePeriodMs),
  };
}
