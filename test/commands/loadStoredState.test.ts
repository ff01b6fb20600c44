import { loadStoredState } from "@/commands/loadStoredState";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";

let device: TestDevice;

beforeEach(async () => {
  device = await createOfflineDevice("supervisor");
});

function getSession() {
  return device.services.sessionStore.getState().session;
}

it("restores the session without a request", async () => {
  await device.restartApp();

  expect(getSession().user.role).toBe("supervisor");
  expect(device.transport.requests).toEqual([]);
});

it("discards the session that the secure store kept through a reinstall", async () => {
  await device.adapters.databaseFile.delete();

  await device.restartApp();

  expect(getSession()).toBeNull();
});

it("restores the session on a retry after the secure store is unlocked", async () => {
  device.adapters.secureStore.isLocked = true;
  await expect(device.restartApp()).rejects.toThrow();
  device.adapters.secureStore.isLocked = false;

  await loadStoredState(device.services);

  expect(getSession().user.role).toBe("supervisor");
});

it("deletes the temporary files of the previous launch", async () => {
  device.adapters.temporaryFiles.fileNames.add("passport.jpg");

  await device.restartApp();

  expect(device.adapters.temporaryFiles.fileNames.size).toBe(0);
});

it("starts with a crash report when a temporary file cannot be deleted", async () => {
  device.adapters.temporaryFiles.deleteAll = () => {
    throw new Error("The file is in use");
  };

  await device.restartApp();

  expect(device.adapters.crashReporter.reports).toMatchObject([{ source: "startup" }]);
});

it("keeps the appearance across a restart", async () => {
  device.services.preferenceStore.setState({ appearance: "dark" });

  await device.restartApp();

  expect(device.services.preferenceStore.getState().appearance).toBe("dark");
});
