import supertest from "supertest";
import { seedTestUsers } from "@/dev/seed/seedTestUsers";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";
import { runScript, type ServerProcess, startServerProcess } from "@/test/support/api/childProcesses";
import { createRemoteDevice } from "@/test/support/api/createRemoteDevice";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";
import { buildCheckInChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";

let database: TestDatabase;
let servers: ServerProcess[];

beforeEach(async () => {
  database = await createTestDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

async function startServer() {
  const server = await startServerProcess("server/main.ts", { DATABASE_URL: database.url });
  servers.push(server);
  return server;
}

async function seedPassenger() {
  const storage = await openPostgresStorage(database.url, SILENT_LOGGER);
  await seedTestUsers(storage);
  const device = createRemoteDevice(storage);
  return device.addPassenger((await device.addVoyage()).id).finally(() => storage.close());
}

it("migrates an empty database without creating an account", async () => {
  await startServer();

  expect(await database.runQuery("select * from users")).toEqual([]);
});

it.each(["SIGINT", "SIGTERM"])("exits with code 0 on %s", async (signal) => {
  const server = await startServer();

  expect(await server.stop(signal)).toMatchObject({ exitCode: 0, stderr: "" });
});

it("answers a replay on a second instance after the first is killed", async () => {
  const checkIn = buildCheckInChange(await seedPassenger());
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
  const client = await signIn(firstServer.url, "agent");
  const firstResults = await client.pushChanges([checkIn]);
  await firstServer.stop("SIGKILL");

  const { body } = await supertest(secondServer.url)
    .post("/sync/push")
    .auth(client.tokens.accessToken, { type: "bearer" })
    .send([checkIn]);

  expect(body).toEqual(firstResults);
});

it("names DATABASE_URL when the database does not exist", async () => {
  await database.drop();

  const result = await runScript("server/main.ts", { settings: { DATABASE_URL: database.url } });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Cannot open the database of DATABASE_URL"),
  });
});
