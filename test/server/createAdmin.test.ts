import { startSession } from "@/server/auth/sessions";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";
import { runScript } from "@/test/support/api/childProcesses";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";

const ARGS = ["--email", "marta@example.com", "--name", "Marta Keller"];

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

function runCreateAdmin(overrides = {}) {
  const defaults = { settings: { DATABASE_URL: database.url }, args: ARGS, input: "first password" };
  return runScript("server/createAdmin.ts", { ...defaults, ...overrides });
}

async function signInAdmin(password) {
  const storage = await openPostgresStorage(database.url, SILENT_LOGGER);
  return startSession(storage, { email: "marta@example.com", password }).finally(() => storage.close());
}

it.each(["piped password", "piped password\n", "piped password\r\n"])(
  "creates an administrator from the input %j",
  async (input) => {
    const result = await runCreateAdmin({ input });

    expect(result).toEqual({
      exitCode: 0,
      stdout: "Created the administrator marta@example.com\n",
      stderr: "",
    });
    expect((await signInAdmin("piped password")).user).toMatchObject({
      displayName: "Marta Keller",
      role: "admin",
    });
  }
);

it("does not replace an existing user", async () => {
  await runCreateAdmin({ input: "first password" });

  const result = await runCreateAdmin({ input: "second password" });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: "A user with email marta@example.com already exists\n",
  });
  expect((await signInAdmin("first password")).user.role).toBe("admin");
});

it.each([
  ["a short password", { input: "short" }, "password: Use at least 10 characters"],
  ["empty input", { input: "" }, "password: Enter the password"],
  ["an invalid email", { args: ["--email", "marta", "--name", "Marta"] }, "email: "],
  ["a missing option", { args: ["--email", "marta@example.com"] }, "Usage: "],
  ["a missing DATABASE_URL", { settings: {} }, "Invalid setting DATABASE_URL"],
])("exits with code 1 for %s", async (_title, overrides, message) => {
  expect(await runCreateAdmin(overrides)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(message),
  });
});
