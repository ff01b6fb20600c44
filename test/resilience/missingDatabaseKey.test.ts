import { noop } from "es-toolkit";
import { eraseUnreadableData } from "@/commands/sessionCommands";
import { ENCRYPTION_KEY_ITEM } from "@/database/openConnection";
import { setUpPendingCheckIn } from "@/test/resilience/setUpPendingCheckIn";

const fixture = setUpPendingCheckIn();

describe("a launch without the database key", () => {
  let secureItems: Map<string, string>;
  let encryptionKey: string;

  beforeEach(async () => {
    secureItems = fixture.device.adapters.secureStore.items;
    encryptionKey = secureItems.get(ENCRYPTION_KEY_ITEM);
    secureItems.delete(ENCRYPTION_KEY_ITEM);
    await fixture.device.restartApp().catch(noop);
  });

  it("fails with the name of the missing item", async () => {
    await expect(fixture.device.restartApp()).rejects.toThrow(`no item ${ENCRYPTION_KEY_ITEM}`);
  });

  it("creates no new key", () => {
    expect(secureItems.has(ENCRYPTION_KEY_ITEM)).toBe(false);
  });

  it("keeps the check-in for a launch that has the key again", async () => {
    secureItems.set(ENCRYPTION_KEY_ITEM, encryptionKey);

    await fixture.device.restartApp();
    await fixture.device.synchronize();

    expect((await fixture.getServerPassenger()).checkedIn).toBe(true);
  });

  it("succeeds after the user erases the data", async () => {
    await eraseUnreadableData(fixture.device.services);

    await expect(fixture.device.restartApp()).resolves.toBeUndefined();
  });
});
