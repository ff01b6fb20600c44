import type { Services } from "@/commands/createServices";
import {
  checkInPassenger,
  createPassenger,
  deletePassenger,
  editPassenger,
  overrideStatus,
  undoCheckIn,
} from "@/commands/passengerCommands";
import { switchUser } from "@/commands/sessionCommands";
import { SessionEndedError } from "@/sync/errors";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { dropRequest, FEED_ROUTE } from "@/test/support/device/interceptors";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;
let services: Services;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("agent");
  ({ services } = device);
});

function getDetails() {
  return device.getDetails(fixture.passengerId);
}

async function listQueuedPayloads() {
  return (await device.listQueuedChanges()).map(({ change }) => change.payload);
}

describe("createPassenger", () => {
  it("saves a passenger with only a surname as amber", async () => {
    const passengerId = await createPassenger(services, fixture.voyageId, { surname: "Berg" });

    expect(await device.getPassenger(passengerId)).toMatchObject({
      status: "amber",
      bookingCode: expect.stringMatching(/\w{4}/),
    });
  });

  it.each([
    ["no name", { cabin: "9001" }],
    ["a docNumber of 10 characters", { surname: "Berg", docNumber: "A123456789" }],
    ["a future birthDate", { surname: "Berg", birthDate: "2199-01-01" }],
  ])("rejects %s", async (_description, input) => {
    await expect(createPassenger(services, fixture.voyageId, input)).rejects.toMatchObject({
      code: "invalidChange",
    });

    expect(await listQueuedPayloads()).toEqual([]);
  });

  it("rejects a booking code that is taken in the voyage", async () => {
    const { bookingCode } = await device.getPassenger(fixture.passengerId);

    const creation = createPassenger(services, fixture.voyageId, {
      surname: "Berg",
      bookingCode: bookingCode.toLowerCase(),
    });

    await expect(creation).rejects.toMatchObject({ code: "bookingCodeTaken" });
  });
});

describe("editPassenger", () => {
  it("queues only the changed fields", async () => {
    const details = await getDetails();

    await editPassenger(services, details, { surname: details.passenger.surname, cabin: "9001" });

    expect(await listQueuedPayloads()).toEqual([{ action: "edit", fields: { cabin: "9001" } }]);
  });

  it("queues nothing without a changed field", async () => {
    const details = await getDetails();

    await editPassenger(services, details, { cabin: details.passenger.cabin });

    expect(await listQueuedPayloads()).toEqual([]);
  });

  it("generates a booking code for a cleared one", async () => {
    await editPassenger(services, await getDetails(), { bookingCode: null });

    expect(await listQueuedPayloads()).toMatchObject([{ fields: { bookingCode: expect.any(String) } }]);
  });

  it("gives consecutive edits the server's version as baseVersion", async () => {
    const { version } = await fixture.api.getPassenger(fixture.passengerId);

    await editPassenger(services, await getDetails(), { cabin: "9001" });
    await editPassenger(services, await getDetails(), { cabin: "9002" });

    expect((await device.listQueuedChanges()).map(({ change }) => change.baseVersion)).toEqual([
      version,
      version,
    ]);
  });
});

describe("checkInPassenger", () => {
  it("checks in a green passenger", async () => {
    await checkInPassenger(services, await getDetails());

    expect((await getDetails()).passenger).toMatchObject({
      checkedIn: true,
      checkedInBy: fixture.api.users.agent.id,
    });
  });

  it("sends no request", async () => {
    await checkInPassenger(services, await getDetails());

    expect(device.transport.requests).toEqual([]);
  });

  it("queues one change for two concurrent calls", async () => {
    const details = await getDetails();

    const results = await Promise.all([
      checkInPassenger(services, details),
      checkInPassenger(services, details),
    ]);

    expect(results).toEqual(["checkedIn", "alreadyCheckedIn"]);
    expect(await listQueuedPayloads()).toEqual([{ action: "checkIn" }]);
  });

  it.each([
    ["amber", { placeOfBirth: null }],
    ["red", { docExpiry: "2001-01-01" }],
  ])("rejects a passenger whom a pull has turned %s", async (_status, fields) => {
    const greenDetails = await getDetails();
    await fixture.api.editPassenger(fixture.passengerId, fields);
    await device.synchronize();

    await expect(checkInPassenger(services, greenDetails)).rejects.toMatchObject({ code: "statusNotGreen" });
  });

  it("rejects a stale signature when the new rules arrive before the passenger", async () => {
    await fixture.api.editVoyage(fixture.voyageId, { rulesText: "New rules" });
    device.transport.interceptRequests(FEED_ROUTE, dropRequest);
    await device.synchronize();

    await expect(checkInPassenger(services, await getDetails())).rejects.toMatchObject({
      code: "statusNotGreen",
    });
  });

  it("requires a session", async () => {
    await switchUser(services);

    await expect(checkInPassenger(services, await getDetails())).rejects.toThrow(SessionEndedError);
  });
});

describe("undoCheckIn", () => {
  beforeEach(() => device.checkInPassenger(fixture.passengerId));

  it("reverts the check-in", async () => {
    await undoCheckIn(services, await getDetails(), "Wrong passenger");

    expect((await getDetails()).passenger.checkedIn).toBe(false);
  });

  it("records the reason in the audit entry", async () => {
    await undoCheckIn(services, await getDetails(), "Wrong passenger");

    const { auditEntries } = await getDetails();
    expect(auditEntries.at(-1)).toMatchObject({ action: "undoCheckIn", detail: "Wrong passenger" });
  });

  it("rejects a blank reason", async () => {
    await expect(undoCheckIn(services, await getDetails(), " ")).rejects.toMatchObject({
      code: "invalidChange",
    });
  });
});

describe("overrideStatus", () => {
  it("allows the check-in of a red passenger", async () => {
    await device.signIn("supervisor");
    await editPassenger(services, await getDetails(), { docExpiry: "2001-01-01" });

    await overrideStatus(services, await getDetails(), "green", "0123456789");

    expect(await checkInPassenger(services, await getDetails())).toBe("checkedIn");
  });

  it.each([
    ["agent", "0123456789", "forbidden"],
    ["admin", "0123456789", "forbidden"],
    ["supervisor", "012345678", "invalidChange"],
  ])("rejects role %s with reason %s as %s", async (role, reason, code) => {
    await device.signIn(role);

    await expect(overrideStatus(services, await getDetails(), "red", reason)).rejects.toMatchObject({ code });
  });
});

describe("deletePassenger", () => {
  it("deletes the passenger on the server", async () => {
    await device.signIn("admin");

    await deletePassenger(services, await getDetails());
    await device.synchronize();

    expect((await fixture.api.getPassenger(fixture.passengerId)).deleted).toBe(true);
  });

  it("rejects an agent", async () => {
    await expect(deletePassenger(services, await getDetails())).rejects.toMatchObject({ code: "forbidden" });
  });

  it("rejects a checked-in passenger", async () => {
    await device.signIn("admin");
    await device.checkInPassenger(fixture.passengerId);

    await expect(deletePassenger(services, await getDetails())).rejects.toMatchObject({
      code: "passengerCheckedIn",
    });
  });
});
