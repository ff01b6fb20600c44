import { buildStaffUser } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";

const HOUR_MS = 3_600_000;

let device: TestDevice;

beforeEach(async () => {
  device = await createOfflineDevice();
});

/** Sets the device's clock to `hourCount` hours after the sign-in. */
function setClock(hourCount) {
  device.adapters.clock.offsetMs = hourCount * HOUR_MS;
}

function getSessionState() {
  return device.services.sessionStore.getState();
}

describe.each([
  ["while the app runs", () => device.services.sessionManager.checkOfflineAccess()],
  ["across restarts", () => device.restartApp()],
])("the 72-hour window %s", (_description, checkWindow) => {
  it.each([
    { clockHours: [71.9], isSignedIn: true },
    { clockHours: [72], isSignedIn: false },
    { clockHours: [70, 0, 1.9], isSignedIn: true },
    { clockHours: [70, 0, 2.1], isSignedIn: false },
    { clockHours: [-100, -27.9], isSignedIn: false },
    { clockHours: [73, 1], isSignedIn: false },
  ])(
    "gives isSignedIn $isSignedIn after the clock shows the hours $clockHours",
    async ({ clockHours, isSignedIn }) => {
      for (const hourCount of clockHours) {
        setClock(hourCount);
        await checkWindow();
      }

      expect(getSessionState().session !== null).toBe(isSignedIn);
    }
  );
});

it("does not extend the window with a token refresh", async () => {
  const { sessionManager } = device.services;
  const { user, refreshToken, expiresAt } = sessionManager.getSession();
  setClock(71);
  await sessionManager.updateSession({ user, refreshToken, expiresAt, accessToken: "refreshed" });

  setClock(72);
  await sessionManager.checkOfflineAccess();

  expect(getSessionState()).toEqual({ session: null, endReason: "offlineAccessExpired" });
});

it("does not restore an ended session with a late update", async () => {
  const { sessionManager } = device.services;
  const session = sessionManager.getSession();

  await Promise.all([sessionManager.endSession("signedOut"), sessionManager.updateSession(session)]);
  await device.restartApp();

  expect(getSessionState().session).toBeNull();
});

it("ignores an update for another user", async () => {
  await device.services.sessionManager.updateSession({
    user: buildStaffUser({ id: "other", role: "admin" }),
  });

  expect(getSessionState().session.user.role).toBe("agent");
});
