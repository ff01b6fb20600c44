import { noop } from "es-toolkit";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the voyage lock of an instance that stopped without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // With stale statistics, as after an import, compiling a feed query takes longer than running it.
    options: "-c jit=off",
  });
  // An error event without a listener ends the process. A dropped connection emits one on its client,
  // and again on the pool if the client was idle. The pool then replaces the client.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "PostgreSQL connection lost"));
  });
  pool.on("error", noop);
  return pool;
}

/**
 * Closes a connection that one query or transaction holds for `timeoutMs`, which fails the query and frees the slot.
 * The driver's `query_timeout` would return the unresponsive connection to the pool, with its transaction open.
 */
export function setCheckoutTimeout(pool: Pool, timeoutMs: number, logger: Logger): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();

  function closeClient(client: PoolClient): void {
    logger.warn({ timeoutMs }, "PostgreSQL connection exceeded the checkout timeout");
    client.end();
  }

  pool.on("acquire", (client) => timers.set(client, setTimeout(closeClient, timeoutMs, client)));
  pool.on("release", (_error, client) => clearTimeout(timers.get(client)));
}
