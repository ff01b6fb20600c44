import type { Connection } from "@/database/schema";

export function getDeviceState(
  connection: Connection
): Promise<{ deviceId: string; lastSyncAt: string | null }> {
  return connection.selectFrom("device").select(["id as deviceId", "lastSyncAt"]).executeTakeFirstOrThrow();
}

export async function saveLastSyncTime(connection: Connection, lastSyncAt: string): Promise<void> {
  await connection.updateTable("device").set({ lastSyncAt }).execute();
}
