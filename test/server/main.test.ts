import { runScript, type ServerProcess, startServerProcess } from "@/test/support/api/childProcesses";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";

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

it("migrates an empty database without creating an account", async () => {
  await startServer();

  expect(await database.runQuery("select * from users")).toEqual([]);
});

it.each(["SIGINT", "SIGTERM"])("exits with code 0 on %s", async (signal) => {
  const server = await startServer();

  expect(await server.stop(signal)).toMatchObject({ exitCode: 0, stderr: "" });
});

it("names DATABASE_URL when the database does not exist", async () => {
  await database.drop();

  const result = await runScript("server/main.ts", { settings: { DATABASE_URL: database.url } });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("Cannot open the database of DATABASE_URL"),
  });
});
