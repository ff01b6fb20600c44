import { type ServerProcess, startServerProcess } from "@/test/support/api/childProcesses";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { signIn } from "@/test/support/api/signIn";

let server: ServerProcess;
let database: TestDatabase;

afterEach(() => server.stop());
afterAll(() => database?.drop());

it("serves the seeded voyages from memory without DATABASE_URL", async () => {
  server = await startServerProcess("dev/api/main.ts", {});

  const client = await signIn(server.url, "agent");

  expect(await client.listVoyages()).toHaveLength(5);
});

it("seeds the database of DATABASE_URL", async () => {
  database = await createTestDatabase();

  server = await startServerProcess("dev/api/main.ts", { DATABASE_URL: database.url });

  expect(await database.runQuery("select id from voyages")).toHaveLength(5);
});
