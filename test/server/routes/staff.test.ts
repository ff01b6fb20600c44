import { TEST_LOGINS } from "@/dev/testLogins";
import { isActiveAdmin } from "@/domain/administrators";
import { updateStaffUser } from "@/server/auth/updateStaffUser";
import { STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { postLogin, type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

const NEW_USER = {
  email: "lena@example.com",
  displayName: "Lena Vogt",
  role: "agent",
  password: "first password",
};

describe.each(STORAGE_KINDS)("%s storage", (storage) => {
  let api: TestApi;
  let admin: SignedInClient;

  beforeEach(async () => {
    api = await startTestApi({ storage });
    admin = await signIn(api.url, "admin");
  });
  afterEach(() => api.close());

  function patchUser(role, update) {
    return admin.http.patch(`/staff/${api.users[role].id}`).send(update);
  }

  it("lists the users without their password hashes", async () => {
    const { body } = await admin.http.get("/staff");

    expect(new Set(body.users)).toEqual(new Set(Object.values(api.users)));
  });

  it("adds a user who can sign in", async () => {
    const { body } = await admin.http.post("/staff").send(NEW_USER);

    expect(await postLogin(api.url, NEW_USER)).toMatchObject({ status: 200, body: { user: body.user } });
  });

  it("rejects a new user whose email differs only in letter case", async () => {
    const response = await admin.http.post("/staff").send({ ...NEW_USER, email: "Agent@Pierside.test" });

    expect(response).toMatchObject({ status: 409, body: { error: { code: "emailTaken" } } });
  });

  it("rejects an update to another user's email", async () => {
    const response = await patchUser("agent", { email: api.users.supervisor.email });

    expect(response).toMatchObject({ status: 409, body: { error: { code: "emailTaken" } } });
  });

  it.each([
    [{ password: "short" }, "password: Use at least 10 characters"],
    [{ displayName: " " }, "displayName: Enter a name"],
    [{ role: "captain" }, "role: "],
    [{ isActive: false }, "isActive"],
  ])("names the invalid field of the update %j", async (update, message) => {
    const { body } = await patchUser("agent", update).expect(400);

    expect(body.error.message).toContain(message);
  });

  it("returns userNotFound for a malformed id", async () => {
    const response = await admin.http.patch("/staff/unknown").send({ active: false });

    expect(response).toMatchObject({ status: 404, body: { error: { code: "userNotFound" } } });
  });

  it("applies a role change to an open session", async () => {
    const agent = await signIn(api.url, "agent");

    await patchUser("agent", { role: "supervisor" });

    expect((await agent.http.get("/auth/user")).body.user).toEqual({
      ...api.users.agent,
      role: "supervisor",
    });
  });

  it("replaces the password on a reset", async () => {
    await patchUser("agent", { password: "second password" });

    expect(await postLogin(api.url, TEST_LOGINS.agent)).toMatchObject({ status: 401 });
    expect(await postLogin(api.url, { ...TEST_LOGINS.agent, password: "second password" })).toMatchObject({
      status: 200,
    });
  });

  it.each([
    ["a password reset", [{ password: "second password" }]],
    ["a deactivation that was reverted", [{ active: false }, { active: true }]],
  ])("rejects the tokens from before %s", async (_title, updates) => {
    const { http, tokens } = await signIn(api.url, "agent");

    for (const update of updates) {
      await patchUser("agent", update).expect(200);
    }

    expect(await http.get("/auth/user")).toMatchObject({ status: 401 });
    expect(await http.post("/auth/refresh").send(tokens)).toMatchObject({ status: 401 });
  });

  it("lets a reactivated user sign in", async () => {
    await patchUser("agent", { active: false }).expect(200);

    await patchUser("agent", { active: true });

    expect(await postLogin(api.url, TEST_LOGINS.agent)).toMatchObject({ status: 200 });
  });

  describe.each([{ role: "agent" }, { active: false }])("the update %j of an administrator", (update) => {
    it("is rejected if the only other one is deactivated", async () => {
      await patchUser("supervisor", { role: "admin", active: false }).expect(200);

      expect(await patchUser("admin", update)).toMatchObject({
        status: 409,
        body: { error: { code: "lastActiveAdmin" } },
      });
    });

    it("is applied if another one is active", async () => {
      await patchUser("supervisor", { role: "admin" });

      expect(await patchUser("admin", update)).toMatchObject({ status: 200, body: { user: update } });
    });

    it("leaves one active when the last two are updated concurrently", async () => {
      const userIds = [api.users.admin.id, api.users.supervisor.id];
      // Also opens a second pooled connection, without which the updates below would not overlap.
      await Promise.all(userIds.map((id) => updateStaffUser(api.storage, id, { role: "admin" })));

      await Promise.allSettled(userIds.map((id) => updateStaffUser(api.storage, id, update)));

      expect((await api.storage.listUsers()).filter(isActiveAdmin)).toHaveLength(1);
    });
  });
});
