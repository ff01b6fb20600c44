import { range } from "es-toolkit";
import { TEST_LOGINS } from "@/dev/testLogins";
import { STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { postLogin, type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

const { email, password } = TEST_LOGINS.agent;

describe.each(STORAGE_KINDS)("%s storage", (storage) => {
  let api: TestApi;
  let agent: SignedInClient;

  beforeEach(async () => {
    api = await startTestApi({ storage });
    agent = await signIn(api.url, "agent");
  });
  afterEach(() => api.close());

  function postPassword(client, overrides = {}) {
    return client.http
      .post("/auth/password")
      .send({ currentPassword: password, newPassword: "second password", ...overrides });
  }

  function failPasswordChanges(failureCount) {
    return Promise.all(
      range(failureCount).map(() => postPassword(agent, { currentPassword: "wrong" }).expect(403))
    );
  }

  async function resetPasswordAfterNextAccountRead() {
    const admin = await signIn(api.url, "admin");
    const account = await api.storage.findAccount(email);
    jest.spyOn(api.storage, "findAccount").mockImplementationOnce(async () => {
      await admin.http
        .patch(`/staff/${api.users.agent.id}`)
        .send({ password: "assigned password" })
        .expect(200);
      return account;
    });
  }

  it("accepts the new password at login", async () => {
    await postPassword(agent, { newPassword: "second password" }).expect(204);

    const { status } = await postLogin(api.url, { email, password: "second password" });

    expect(status).toBe(200);
  });

  it("ends only the user's other sessions", async () => {
    const clients = [agent, await signIn(api.url, "agent"), await signIn(api.url, "supervisor")];

    await postPassword(agent);

    const responses = await Promise.all(
      clients.map(({ http, tokens }) => http.post("/auth/refresh").send(tokens))
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  it.each([
    [{ currentPassword: "wrong" }, 403, "wrongPassword"],
    [{ newPassword: "short" }, 400, "invalidRequest"],
  ])("answers %j with %d %s", async (overrides, status, code) => {
    expect(await postPassword(agent, overrides)).toMatchObject({ status, body: { error: { code } } });
  });

  it.each([
    [9, 204],
    [10, 429],
  ])("answers the right password after %d failures with %d", async (failureCount, status) => {
    await failPasswordChanges(failureCount);

    expect(await postPassword(agent)).toMatchObject({ status });
  });

  it("does not count the failures of another user", async () => {
    await failPasswordChanges(10);

    expect(await postPassword(await signIn(api.url, "supervisor"))).toMatchObject({ status: 204 });
  });

  it("rejects a change that overlaps a password reset", async () => {
    await resetPasswordAfterNextAccountRead();

    expect(await postPassword(agent)).toMatchObject({ status: 401 });
  });

  it("rejects a login that overlaps a password reset", async () => {
    await resetPasswordAfterNextAccountRead();

    expect(await postLogin(api.url, { email, password })).toMatchObject({ status: 401 });
  });
});
