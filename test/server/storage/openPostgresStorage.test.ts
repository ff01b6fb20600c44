import { range } from "es-toolkit";
import { seedTestUsers } from "@/dev/seed/seedTestUsers";
import { TEST_LOGINS } from "@/dev/testLogins";
import { startSession } from "@/server/auth/sessions";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";
import type { ServerStorage } from "@/server/storage/types";
import { createRemoteDevice } from "@/test/support/api/createRemoteDevice";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";

let database: TestDatabase;
let openStorages: ServerStorage[];

beforeEach(async () => {
  database = await createTestDatabase();
  openStorages = [];
});

afterEach(async () => {
  await Promise.all(openStorages.map((storage) => storage.close()));
  await database.drop();
});

async function openStorage() {
  const storage = await openPostgresStorage(database.url, SILENT_LOGGER);
  openStorages.push(storage);
  return storage;
}

it("migrates an empty database from several instances at once", async () => {
  const storages = await Promise.all(range(4).map(openStorage));

  expect(await Promise.all(storages.map((storage) => storage.listVoyages()))).toEqual([[], [], [], []]);
});

it("keeps the data when another instance starts", async () => {
  const voyage = await createRemoteDevice(await openStorage()).addVoyage();

  const secondStorage = await openStorage();

  expect(await secondStorage.findVoyage(voyage.id)).toEqual(voyage);
});

it("stores no token in plain text", async () => {
  const storage = await openStorage();
  await seedTestUsers(storage);

  const { accessToken, refreshToken } = await startSession(storage, TEST_LOGINS.agent);

  const rows = await database.runQuery(
    "select * from sessions join access_tokens using (refresh_token_hash)"
  );
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(accessToken);
  expect(JSON.stringify(rows)).not.toContain(refreshToken);
});

it("does not rewrite the search entry when no searched field changes", async () => {
  const device = createRemoteDevice(await openStorage());
  const { id } = await device.addPassenger((await device.addVoyage()).id);
  const [rowVersion] = await database.runQuery("select xmin from search_entries");

  await device.editPassenger(id, { cabin: "9001" });

  expect(await database.runQuery("select xmin from search_entries")).toEqual([rowVersion]);
});
