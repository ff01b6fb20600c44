import { randomUUID } from "node:crypto";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { ServerStorage, SessionRenewal } from "@/server/storage/types";
import { openTestStorage, STORAGE_KINDS } from "@/test/support/api/openTestStorage";
import { buildStaffUser } from "@/test/support/builders";

const NOW = new Date("2027-06-03T10:00:00Z");
const ACCESS_TOKEN_EXPIRY = new Date("2027-06-03T11:00:00Z");
const INITIAL_SESSION_EXPIRY = new Date("2027-06-05T10:00:00Z");
const RENEWED_SESSION_EXPIRY = new Date("2027-06-10T10:00:00Z");

describe.each(STORAGE_KINDS)("%s storage", (kind) => {
  let storage: ServerStorage;
  let user: StaffUser;
  let renewal: SessionRenewal;

  beforeAll(async () => {
    storage = await openTestStorage(kind);
  });
  afterAll(() => storage.close());

  beforeEach(async () => {
    user = buildStaffUser({ id: randomUUID(), email: `${randomUUID()}@example.com` });
    const refreshTokenHash = randomUUID();
    renewal = {
      refreshTokenHash,
      sessionExpiresAt: RENEWED_SESSION_EXPIRY,
      accessTokenHash: randomUUID(),
      accessTokenExpiresAt: ACCESS_TOKEN_EXPIRY,
    };
    await storage.insertAccount({ user, passwordHash: "hash" });
    await storage.insertSession({ refreshTokenHash, userId: user.id, expiresAt: INITIAL_SESSION_EXPIRY });
  });

  it("finds an account by email", async () => {
    expect(await storage.findAccount(user.email)).toEqual({ user, passwordHash: "hash" });
  });

  it("returns null for an unknown email", async () => {
    expect(await storage.findAccount("unknown@example.com")).toBeNull();
  });

  it("does not insert a second account with the same email", async () => {
    const isInserted = await storage.insertAccount({
      user: { ...user, id: randomUUID() },
      passwordHash: "other",
    });

    expect(isInserted).toBe(false);
    expect(await storage.findAccount(user.email)).toEqual({ user, passwordHash: "hash" });
  });

  it("lists a deactivated user", async () => {
    await storage.updateUser({ ...user, active: false });

    expect(await storage.listUsers()).toContainEqual({ ...user, active: false });
  });

  it("returns the user of a renewed session", async () => {
    expect(await storage.renewSession(renewal, NOW)).toEqual(user);
  });

  it("does not renew an expired session", async () => {
    expect(await storage.renewSession(renewal, INITIAL_SESSION_EXPIRY)).toBeNull();
  });

  it("does not renew the session of a deactivated user", async () => {
    await storage.updateUser({ ...user, active: false });

    expect(await storage.renewSession(renewal, NOW)).toBeNull();
  });

  describe("after a renewal", () => {
    let nextRenewal: SessionRenewal;

    beforeEach(async () => {
      await storage.renewSession(renewal, NOW);
      nextRenewal = { ...renewal, accessTokenHash: randomUUID() };
    });

    it("finds the user of the access token", async () => {
      expect(await storage.findSessionUser(renewal.accessTokenHash, NOW)).toEqual(user);
    });

    it("finds no user once the access token has expired", async () => {
      expect(await storage.findSessionUser(renewal.accessTokenHash, ACCESS_TOKEN_EXPIRY)).toBeNull();
    });

    it("keeps the session beyond its initial expiry", async () => {
      expect(await storage.renewSession(nextRenewal, INITIAL_SESSION_EXPIRY)).toEqual(user);
    });

    it("revokes every access token of a deleted session", async () => {
      await storage.renewSession(nextRenewal, NOW);

      await storage.deleteSession(renewal.accessTokenHash);

      expect(await storage.findSessionUser(nextRenewal.accessTokenHash, NOW)).toBeNull();
    });

    it("deletes an expired access token without its session", async () => {
      await storage.deleteExpiredTokens(ACCESS_TOKEN_EXPIRY);

      expect(await storage.findSessionUser(renewal.accessTokenHash, NOW)).toBeNull();
      expect(await storage.renewSession(nextRenewal, NOW)).toEqual(user);
    });

    it("deletes an expired session", async () => {
      await storage.deleteExpiredTokens(RENEWED_SESSION_EXPIRY);

      expect(await storage.renewSession(nextRenewal, NOW)).toBeNull();
    });
  });
});
