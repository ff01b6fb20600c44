import type { Role } from "@/domain/schemas/staffUser";
import { buildStaffUser } from "@/test/support/builders";
import { createTestDevice, type TestDevice } from "@/test/support/device/createTestDevice";

/** Returns a signed-in device without an API, for tests of local behavior. */
export async function createOfflineDevice(role: Role = "agent"): Promise<TestDevice> {
  const device = await createTestDevice({ url: "https://api.invalid" }, null);
  device.transport.isOffline = true;
  await device.services.sessionManager.startSession({
    accessToken: "access",
    refreshToken: "refresh",
    expiresAt: new Date().toISOString(),
    user: buildStaffUser({ role }),
  });
  return device;
}
