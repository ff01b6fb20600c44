import { checkInPassenger } from "@/commands/passengerCommands";
import {
  clearLocalData,
  eraseUnreadableData,
  QueueNotEmptyError,
  signIn,
  signOut,
  switchUser,
} from "@/commands/sessionCommands";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("agent");
});

function getSessionState() {
  return device.services.sessionStore.getState();
}

it("starts no session for a wrong password", async () => {
  const { services } = await fixture.addDevice(null);

  const attempt = signIn(services, { email: fixture.api.users.agent.email, password: "incorrect" });

  await expect(attempt).rejects.toMatchObject({ code: "invalidCredentials" });
  expect(services.sessionStore.getState().session).toBeNull();
});

describe("switchUser", () => {
  it("ends the session offline", async () => {
    device.transport.isOffline = true;

    await switchUser(device.services);

    expect(getSessionState()).toEqual({ session: null, endReason: "userSwitched" });
  });

  it("leaves the queue for the next user to push", async () => {
    await device.checkInPassenger(fixture.passengerId);

    await switchUser(device.services);
    await device.signIn("supervisor");
    await device.synchronize();

    const { agent, supervisor } = fixture.api.users;
    const { auditEntries } = await device.getDetails(fixture.passengerId);
    expect(auditEntries.at(-1)).toMatchObject({
      action: "checkIn",
      byUser: agent.id,
      pushedBy: supervisor.id,
    });
  });
});

describe.each([
  ["signOut", signOut],
  ["clearLocalData", clearLocalData],
])("%s with changes that the server lacks", (_name, deleteData) => {
  it("is blocked by a pending change", async () => {
    await device.checkInPassenger(fixture.passengerId);

    await expect(deleteData(device.services)).rejects.toThrow(QueueNotEmptyError);

    await device.synchronize();
    expect((await fixture.api.getPassenger(fixture.passengerId)).checkedIn).toBe(true);
  });

  it("is blocked by a rejected change", async () => {
    await device.checkInPassenger(fixture.passengerId);
    await fixture.rejectQueuedChanges(device);

    await expect(deleteData(device.services)).rejects.toThrow(QueueNotEmptyError);
  });

  it("is blocked by a check-in that is still being written", async () => {
    const checkIn = checkInPassenger(device.services, await device.getDetails(fixture.passengerId));

    await expect(deleteData(device.services)).rejects.toThrow(QueueNotEmptyError);

    expect(await checkIn).toBe("checkedIn");
  });
});

describe("signOut", () => {
  it("leaves nothing on the device, even offline", async () => {
    const { databaseFile, secureStore, temporaryFiles } = device.adapters;
    temporaryFiles.fileNames.add("report.pdf");
    device.transport.isOffline = true;

    await signOut(device.services);

    expect(databaseFile.exists()).toBe(false);
    expect([...secureStore.items.keys(), ...temporaryFiles.fileNames]).toEqual([]);
  });

  it("ends the session offline", async () => {
    device.transport.isOffline = true;

    await signOut(device.services);

    expect(getSessionState()).toEqual({ session: null, endReason: "signedOut" });
  });

  it("revokes the session on the server", async () => {
    const logoutResponse = new Promise((resolve) => {
      device.transport.interceptRequests("POST /auth/logout", (_request, forwardRequest) => {
        const response = forwardRequest();
        resolve(response);
        return response;
      });
    });

    await signOut(device.services);

    expect((await logoutResponse).status).toBe(204);
  });

  it("lets no later sync create a database", async () => {
    await signOut(device.services);

    await device.synchronize();

    expect(device.adapters.databaseFile.exists()).toBe(false);
  });

  it("triggers no live query, which would create a database", async () => {
    const onChange = jest.fn();
    device.services.database.subscribe(onChange);

    await signOut(device.services);

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("clearLocalData", () => {
  it("makes the live queries read an empty database", async () => {
    const refetchedDetails = new Promise((resolve) => {
      device.services.database.subscribe(() => resolve(device.findVoyageDetails(fixture.voyageId)));
    });

    await clearLocalData(device.services);

    expect(await refetchedDetails).toBeNull();
  });

  it("keeps the session for a new download after a restart", async () => {
    await clearLocalData(device.services);
    await device.restartApp();

    await device.synchronize();

    expect((await device.findVoyageDetails(fixture.voyageId)).manifestCounts.total).toBe(1);
  });
});

describe("eraseUnreadableData", () => {
  beforeEach(() => device.checkInPassenger(fixture.passengerId));

  it("keeps a queue that has become readable again", async () => {
    device.adapters.secureStore.isLocked = true;
    await expect(device.restartApp()).rejects.toThrow();
    device.adapters.secureStore.isLocked = false;

    await expect(eraseUnreadableData(device.services)).rejects.toThrow(QueueNotEmptyError);
  });
});
