import { createDevApi, type DevApi } from "@/dev/api/createDevApi";
import { seedDatabase } from "@/dev/seed/seedDatabase";
import { seedTestUsers, TEST_USERS } from "@/dev/seed/seedTestUsers";
import type { Role, StaffUser } from "@/domain/schemas/staffUser";
import { startHttpServer } from "@/server/http/startHttpServer";
import type { ServerStorage } from "@/server/storage/types";
import { createRemoteDevice, type RemoteDevice } from "@/test/support/api/createRemoteDevice";
import { openTestStorage, SILENT_LOGGER, type StorageKind } from "@/test/support/api/openTestStorage";

export interface TestApiOptions {
  /** Defaults to `memory`. */
  storage?: StorageKind;
  /** Adds the voyages of `npm run dev`. */
  seed?: boolean;
}

export interface TestApi extends DevApi, RemoteDevice {
  url: string;
  storage: ServerStorage;
  users: Record<Role, StaffUser>;
  /** Aborts the requests in progress and deletes the data. */
  close(): Promise<void>;
}

/** Starts the development API with the test logins on a free loopback port. It uses no Jest global. */
export async function startTestApi(options: TestApiOptions = {}): Promise<TestApi> {
  const storage = await openTestStorage(options.storage ?? "memory");
  if (options.seed) {
    await seedDatabase(storage, new Date());
  } else {
    await seedTestUsers(storage);
  }
  const devApi = createDevApi({ storage, logger: SILENT_LOGGER });
  const server = await startHttpServer(devApi.app, { host: "127.0.0.1", port: 0 });
  return {
    ...devApi,
    ...createRemoteDevice(storage),
    url: server.url,
    storage,
    users: TEST_USERS,
    async close() {
      await server.close(0);
      await storage.close();
    },
  };
}
