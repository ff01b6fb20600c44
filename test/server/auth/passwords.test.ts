import { hashPassword, verifyPassword } from "@/server/auth/passwords";

it("rejects a different password", async () => {
  expect(await verifyPassword("gangway-2028", await hashPassword("gangway-2027"))).toBe(false);
});

it("accepts the same password in another Unicode normalization form", async () => {
  const passwordHash = await hashPassword("landgång-2027".normalize("NFC"));

  expect(await verifyPassword("landgång-2027".normalize("NFD"), passwordHash)).toBe(true);
});

it("salts each hash", async () => {
  expect(await hashPassword("gangway-2027")).not.toBe(await hashPassword("gangway-2027"));
});
