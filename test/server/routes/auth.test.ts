import { range } from "es-toolkit";
import supertest from "supertest";
import { TEST_LOGINS } from "@/dev/testLogins";
import { postLogin, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

const { email, password } = TEST_LOGINS.agent;

let api: TestApi;

beforeEach(async () => {
  api = await startTestApi();
});
afterEach(() => api.close());

function postRefresh(refreshToken) {
  return supertest(api.url).post("/auth/refresh").send({ refreshToken });
}

function failLogins(failureCount) {
  return Promise.all(
    range(failureCount).map(() => postLogin(api.url, { email, password: "wrong" }).expect(401))
  );
}

describe("POST /auth/login", () => {
  it("returns the user without the password hash", async () => {
    const { body } = await postLogin(api.url, { email, password });

    expect(body.user).toEqual(api.users.agent);
  });

  it("normalizes the email", async () => {
    const { status } = await postLogin(api.url, { email: ` ${email.toUpperCase()} `, password });

    expect(status).toBe(200);
  });

  it.each([
    ["a wrong password", { email, password: "wrong" }],
    ["an unknown email", { email: "unknown@pierside.test", password }],
  ])("returns invalidCredentials for %s", async (_title, credentials) => {
    expect(await postLogin(api.url, credentials)).toMatchObject({
      status: 401,
      body: { error: { code: "invalidCredentials" } },
    });
  });

  it("returns invalidCredentials for a deactivated user", async () => {
    await api.storage.updateUser({ ...api.users.agent, active: false });

    expect(await postLogin(api.url, { email, password })).toMatchObject({
      status: 401,
      body: { error: { code: "invalidCredentials" } },
    });
  });

  it("names a missing field", async () => {
    const { body } = await postLogin(api.url, { email }).expect(400);

    expect(body.error).toEqual({ code: "invalidRequest", message: expect.stringMatching(/^password: /) });
  });
});

describe("login rate limit", () => {
  it("accepts the right password after 9 failures", async () => {
    await failLogins(9);

    expect(await postLogin(api.url, { email, password })).toMatchObject({ status: 200 });
  });

  it("rejects the right password after 10 failures", async () => {
    await failLogins(10);

    expect(await postLogin(api.url, { email, password })).toMatchObject({
      status: 429,
      body: { error: { code: "tooManyAttempts" } },
    });
  });

  it("does not lock out another user at the same IP address", async () => {
    await failLogins(10);

    expect(await postLogin(api.url, TEST_LOGINS.supervisor)).toMatchObject({ status: 200 });
  });

  it("does not count simultaneous successful logins", async () => {
    const responses = await Promise.all(range(50).map(() => postLogin(api.url, { email, password })));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(50);
  });
});

describe("POST /auth/refresh", () => {
  it("returns a valid access token after an earlier response was lost", async () => {
    const { tokens } = await signIn(api.url, "agent");
    await postRefresh(tokens.refreshToken).expect(200);

    const { body } = await postRefresh(tokens.refreshToken).expect(200);

    const response = await supertest(api.url).get("/auth/user").auth(body.accessToken, { type: "bearer" });
    expect(response.status).toBe(200);
  });

  it("leaves the previous access token valid", async () => {
    const { tokens, http } = await signIn(api.url, "agent");

    await postRefresh(tokens.refreshToken).expect(200);

    expect(await http.get("/auth/user")).toMatchObject({ status: 200 });
  });

  it("rejects an access token in place of the refresh token", async () => {
    const { tokens } = await signIn(api.url, "agent");

    expect(await postRefresh(tokens.accessToken)).toMatchObject({
      status: 401,
      body: { error: { code: "unauthorized" } },
    });
  });
});

describe("POST /auth/logout", () => {
  it("revokes both tokens", async () => {
    const { tokens, http } = await signIn(api.url, "agent");

    await http.post("/auth/logout").expect(204);

    expect(await http.get("/auth/user")).toMatchObject({ status: 401 });
    expect(await postRefresh(tokens.refreshToken)).toMatchObject({ status: 401 });
  });

  it("keeps the user's session on another device", async () => {
    const firstDevice = await signIn(api.url, "agent");
    const secondDevice = await signIn(api.url, "agent");

    await firstDevice.http.post("/auth/logout").expect(204);

    expect(await secondDevice.http.get("/auth/user")).toMatchObject({ status: 200 });
  });
});

it("returns a changed role from GET /auth/user", async () => {
  const { http } = await signIn(api.url, "agent");

  await api.storage.updateUser({ ...api.users.agent, role: "supervisor" });

  expect((await http.get("/auth/user")).body).toEqual({ user: { ...api.users.agent, role: "supervisor" } });
});
