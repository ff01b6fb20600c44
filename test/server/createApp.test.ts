import { range } from "es-toolkit";
import { DatabaseError } from "pg";
import supertest from "supertest";
import { createMemoryStorage } from "@/dev/api/createMemoryStorage";
import { seedTestUsers } from "@/dev/seed/seedTestUsers";
import { TEST_LOGINS } from "@/dev/testLogins";
import { createApp } from "@/server/createApp";
import { createLogger } from "@/server/createLogger";
import { type HttpServer, startHttpServer } from "@/server/http/startHttpServer";
import { signIn } from "@/test/support/api/signIn";

let server: HttpServer;
let logLines: string[];

afterEach(() => server.close(0));

async function startApp({ storageOverrides = {}, trustedProxyCount = 0 } = {}) {
  const storage = { ...createMemoryStorage(), ...storageOverrides };
  await seedTestUsers(storage);
  logLines = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  server = await startHttpServer(createApp({ storage, logger, trustedProxyCount }), {
    host: "127.0.0.1",
    port: 0,
  });
  return signIn(server.url, "agent");
}

describe("error responses", () => {
  it.each([
    ["an unknown path", "/unknown", "{}", 404, "notFound"],
    ["malformed JSON", "/sync/push", '[{"id":', 400, "malformedJson"],
    ["a push that is not an array", "/sync/push", "{}", 400, "invalidRequest"],
    ["a missing body", "/auth/login", undefined, 400, "invalidRequest"],
    ["a null body", "/auth/refresh", "null", 400, "invalidRequest"],
    ["an oversized body", "/auth/login", " ".repeat(10_001), 413, "payloadTooLarge"],
  ])("answers %s with the error JSON", async (_title, path, body, status, code) => {
    const { http } = await startApp();

    const response = await http.post(path).type("json").send(body);

    expect(response).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
  });

  it("answers a malformed path with invalidRequest", async () => {
    const { http } = await startApp();

    expect(await http.get("/voyages/%E0/passengers")).toMatchObject({
      status: 400,
      body: { error: { code: "invalidRequest" } },
    });
  });

  it("answers a corrupt gzip body with invalidRequest", async () => {
    const { http } = await startApp();

    const response = await http.post("/sync/push").set("Content-Encoding", "gzip").send([]);

    expect(response).toMatchObject({ status: 400, body: { error: { code: "invalidRequest" } } });
  });

  it("does not reveal the cause of an unexpected error", async () => {
    const { http } = await startApp({
      storageOverrides: { listVoyages: () => Promise.reject(new Error("Internal detail")) },
    });

    const { body } = await http.get("/voyages").expect(500);

    expect(body).toEqual({
      error: { code: "internalError", message: "The server failed to process the request" },
    });
  });
});

describe("GET /health", () => {
  it("returns 200 without a token", async () => {
    await startApp();

    expect(await supertest(server.url).get("/health")).toMatchObject({ status: 200, body: { status: "ok" } });
  });

  it("returns 503 when the database does not answer", async () => {
    const { http } = await startApp({
      storageOverrides: { checkConnection: () => Promise.reject(new Error("Timeout")) },
    });

    expect(await http.get("/health")).toMatchObject({
      status: 503,
      body: { error: { code: "databaseUnavailable" } },
    });
  });
});

describe("log", () => {
  it("contains the path without the query string", async () => {
    const { http } = await startApp();

    await http.get("/voyages?q=Almeida");

    expect(JSON.parse(logLines.at(-1))).toMatchObject({ method: "GET", path: "/voyages", status: 200 });
    expect(logLines.join("")).not.toContain("Almeida");
  });

  it("contains no credential", async () => {
    const { http, tokens } = await startApp();

    await http.post("/auth/refresh").send({ refreshToken: tokens.refreshToken });

    for (const secret of [tokens.accessToken, tokens.refreshToken, TEST_LOGINS.agent.password]) {
      expect(logLines.join("")).not.toContain(secret);
    }
  });

  it("contains no part of a malformed body", async () => {
    const { http } = await startApp();

    await http.post("/sync/push").type("json").send('{"surname":Almeida}').expect(400);

    expect(logLines.join("")).not.toContain("Almeida");
  });

  it("contains the code of a PostgreSQL error without its row values", async () => {
    const error = Object.assign(new DatabaseError('invalid input: "Almeida"', 0, "error"), {
      code: "22P02",
      detail: "Failing row contains (Almeida)",
    });
    const { http } = await startApp({ storageOverrides: { listVoyages: () => Promise.reject(error) } });

    await http.get("/voyages").expect(500);

    expect(logLines.join("")).toContain("22P02");
    expect(logLines.join("")).not.toContain("Almeida");
  });
});

it("forbids caching of responses", async () => {
  const { http } = await startApp();

  expect((await http.get("/voyages")).headers["cache-control"]).toBe("no-store");
});

it.each([
  { trustedProxyCount: 0, status: 429 },
  { trustedProxyCount: 1, status: 200 },
])(
  "returns $status after failed logins from another forwarded address with trustedProxyCount $trustedProxyCount",
  async ({ trustedProxyCount, status }) => {
    const { http } = await startApp({ trustedProxyCount });
    const wrongLogin = { ...TEST_LOGINS.agent, password: "wrong" };
    await Promise.all(
      range(10).map(() => http.post("/auth/login").set("X-Forwarded-For", "192.0.2.1").send(wrongLogin))
    );

    const response = await http
      .post("/auth/login")
      .set("X-Forwarded-For", "192.0.2.2")
      .send(TEST_LOGINS.agent);

    expect(response.status).toBe(status);
  }
);
