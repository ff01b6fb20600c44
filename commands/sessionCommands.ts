import { noop } from "es-toolkit";
import { z } from "zod";
import type { Services } from "@/commands/createServices";
import { getQueueCounts } from "@/database/changeQueue";
import { getDeviceState } from "@/database/deviceState";
import type { Connection } from "@/database/schema";
import { type LoginRequest, tokenResponseSchema } from "@/domain/schemas/api";
import type { SessionEndReason } from "@/store/sessionStore";

/** Thrown instead of deleting data that the server has not stored. */
export class QueueNotEmptyError extends Error {
  override readonly name = "QueueNotEmptyError";
}

async function assertQueueEmpty(connection: Connection): Promise<void> {
  const { pendingCount } = await getQueueCounts(connection);
  if (pendingCount > 0) {
    throw new QueueNotEmptyError(`pendingCount is ${pendingCount}; expected 0`);
  }
}

async function deleteLocalData({
  adapters,
  database,
  manifestFilterStore,
  scanStore,
  syncStore,
}: Services): Promise<void> {
  await database.destroy(assertQueueEmpty);
  adapters.temporaryFiles.deleteAll();
  manifestFilterStore.setState({}, true);
  scanStore.setState({ scannedPassport: null });
  syncStore.setState({ lastResult: null, lastSyncAt: null });
}

async function revokeSession({ api, sessionManager }: Services, reason: SessionEndReason): Promise<void> {
  const headers = { Authorization: `Bearer ${sessionManager.getSession().accessToken}` };
  await sessionManager.endSession(reason);
  // Not awaited, because signing out must work offline. The tokens are deleted, and expire on the server.
  api.sendRequestWithoutSession({ method: "POST", url: "/auth/logout", headers }, z.unknown()).catch(noop);
}

export async function signIn({ api, sessionManager }: Services, credentials: LoginRequest): Promise<void> {
  const tokens = await api.sendRequestWithoutSession(
    { method: "POST", url: "/auth/login", data: credentials },
    tokenResponseSchema
  );
  await sessionManager.startSession(tokens);
}

/** Ends the session and keeps the data. The next user pushes the queue. */
export function switchUser(services: Services): Promise<void> {
  return services.syncEngine.runWithoutSync(() => revokeSession(services, "userSwitched"));
}

/** @throws {QueueNotEmptyError} */
export function signOut(services: Services): Promise<void> {
  return services.syncEngine.runWithoutSync(async () => {
    await deleteLocalData(services);
    await revokeSession(services, "signedOut");
  });
}

/** @throws {QueueNotEmptyError} */
export async function clearLocalData(services: Services): Promise<void> {
  await services.syncEngine.runWithoutSync(() => deleteLocalData(services));
  // A launch without a database discards the session, so the empty database is created now.
  // A write also makes the live queries drop their results.
  await services.database.write(getDeviceState);
  services.syncScheduler.requestFullSync();
}

/**
 * Deletes a database that cannot be read, including any queue in it.
 *
 * @throws {QueueNotEmptyError} If the failure was temporary and the queue is readable again.
 */
export async function eraseUnreadableData({ database }: Services): Promise<void> {
  await database.read(assertQueueEmpty).catch((error: unknown) => {
    if (error instanceof QueueNotEmptyError) {
      throw error;
    }
  });
  await database.destroy();
}
