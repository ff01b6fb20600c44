import { parseSettings, settingsSchema } from "@/server/settings";

const DATABASE_URL = "postgres://pierside@localhost/pierside";

it("defaults to port 4000 on loopback without a trusted proxy", () => {
  expect(parseSettings(settingsSchema, { DATABASE_URL })).toEqual({
    DATABASE_URL,
    HOST: "127.0.0.1",
    PORT: 4000,
    TRUSTED_PROXY_COUNT: 0,
    LOG_LEVEL: "info",
  });
});

it("treats an empty variable as unset", () => {
  expect(parseSettings(settingsSchema, { DATABASE_URL, PORT: "" }).PORT).toBe(4000);
});

it.each(["0.0.0.0", "::", "localhost"])("accepts HOST=%s", (host) => {
  expect(parseSettings(settingsSchema, { DATABASE_URL, HOST: host }).HOST).toBe(host);
});

it.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "localhost:5432"],
  ["HOST", "http://localhost"],
  ["PORT", "http"],
  ["PORT", "80.5"],
  ["PORT", "65536"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["LOG_LEVEL", "verbose"],
])("names %s when it is %s", (name, value) => {
  expect(() => parseSettings(settingsSchema, { DATABASE_URL, [name]: value })).toThrow(
    `Invalid setting ${name}: `
  );
});

it("does not repeat an invalid DATABASE_URL", () => {
  expect(() => parseSettings(settingsSchema, { DATABASE_URL: "mysql://root:secret@localhost" })).toThrow(
    new Error(
      "Invalid setting DATABASE_URL: Expected a URL such as postgres://user:password@host:5432/database"
    )
  );
});
