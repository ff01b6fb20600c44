import { retry } from "es-toolkit";
import { Client } from "pg";
import { type ServerProcess, startServerProcess } from "@/test/support/api/childProcesses";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { type SeededVoyage, seedServerDatabase } from "@/test/support/api/seedServerDatabase";
import { createTestDevice, type TestDevice } from "@/test/support/device/createTestDevice";

/** Identifies the connections of the server processes in `pg_stat_activity`. */
export const SERVER_APPLICATION_NAME = "server";

export interface ServerFixture extends SeededVoyage {
  database: TestDatabase;
  /** Starts one more instance of the production server, in its own process. */
  startServer(): Promise<ServerProcess>;
  addSyncedDevice(server: ServerProcess): Promise<TestDevice>;
  /** Syncs `device`, and runs `interruptServer` while the transaction of its push waits to write. */
  interruptPush(device: TestDevice, interruptServer: () => Promise<unknown>): Promise<void>;
  countCheckInEntries(): Promise<number>;
}

async function assertWriteBlocked(database: TestDatabase): Promise<void> {
  const rows = await database.runQuery(
    "select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"
  );
  if (rows.length === 0) {
    throw new Error("No connection waits for a lock");
  }
}

/** Registers Jest hooks that give each test a new PostgreSQL database with `passengerCount` green passengers. */
export function setUpServerFixture(passengerCount = 1): ServerFixture {
  const fixture = {} as ServerFixture;
  const servers: ServerProcess[] = [];
  const devices: TestDevice[] = [];

  fixture.startServer = async () => {
    const server = await startServerProcess("server/main.ts", {
      DATABASE_URL: fixture.database.url,
      PGAPPNAME: SERVER_APPLICATION_NAME,
    });
    servers.push(server);
    return server;
  };

  fixture.addSyncedDevice = async (server) => {
    const device = await createTestDevice(server);
    devices.push(device);
    await device.synchronize();
    return device;
  };

  fixture.interruptPush = async (device, interruptServer) => {
    const client = new Client(fixture.database.url);
    await client.connect();
    try {
      await client.query("begin; lock table applied_changes in exclusive mode");
      const sync = device.synchronize();
      await retry(() => assertWriteBlocked(fixture.database), { retries: 400, delay: 50 });
      await interruptServer();
      await sync;
    } finally {
      await client.end();
    }
  };

  fixture.countCheckInEntries = async () =>
    (await fixture.database.runQuery("select from audit_entries where record ->> 'action' = 'checkIn'"))
      .length;

  beforeEach(async () => {
    fixture.database = await createTestDatabase();
    Object.assign(fixture, await seedServerDatabase(fixture.database.url, passengerCount));
  });
  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.close()));
    await Promise.all(servers.splice(0).map((server) => server.stop()));
    await fixture.database.drop();
  });
  return fixture;
}
