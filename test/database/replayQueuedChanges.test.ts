import { saveSignature } from "@/commands/saveSignature";
import { createVoyage, deleteVoyage, editVoyage } from "@/commands/voyageCommands";
import { buildStrokes, buildVoyageFields } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { dropRequest, dropResponse, FEED_ROUTE, PUSH_ROUTE } from "@/test/support/device/interceptors";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;
let restorePushes: () => void;

beforeEach(async () => {
  device = await fixture.addSyncedDevice("admin");
  restorePushes = device.transport.interceptRequests(PUSH_ROUTE, dropRequest);
});

function getVoyageDetails() {
  return device.findVoyageDetails(fixture.voyageId);
}

describe("a pull under a queued passenger change", () => {
  it("shows the server's copy with the change applied", async () => {
    await device.checkInPassenger(fixture.passengerId);
    await fixture.api.editPassenger(fixture.passengerId, { cabin: "9001" });

    await device.synchronize();

    expect(await device.getPassenger(fixture.passengerId)).toMatchObject({ cabin: "9001", checkedIn: true });
  });

  it("lists the change's audit entry once, after the server's", async () => {
    await device.checkInPassenger(fixture.passengerId);
    await fixture.api.editPassenger(fixture.passengerId, { cabin: "9001" });

    await device.synchronize();

    const { auditEntries } = await device.getDetails(fixture.passengerId);
    expect(auditEntries.map(({ action }) => action)).toEqual([
      "create",
      "documentCheck",
      "signature",
      "edit",
      "checkIn",
    ]);
  });

  it.each([
    ["the passenger was deleted", () => fixture.api.deletePassenger(fixture.passengerId)],
    ["the voyage was deleted", () => fixture.api.deleteVoyage(fixture.voyageId)],
    ["the rules changed", () => fixture.api.editVoyage(fixture.voyageId, { rulesText: "New rules" })],
    [
      "the status became red",
      () => fixture.api.editPassenger(fixture.passengerId, { docExpiry: "2001-01-01" }),
    ],
  ])("keeps a check-in on the manifest after %s", async (_description, changeOnServer) => {
    await device.checkInPassenger(fixture.passengerId);
    await changeOnServer();

    await device.synchronize();

    expect(await getVoyageDetails()).toMatchObject({ counts: { checkedIn: 1 } });
  });

  it("keeps a new passenger whose booking code another device took", async () => {
    await addLocalPassenger(device.services, fixture.voyageId, { bookingCode: "NF-1" }, { checkedIn: true });
    await fixture.api.addPassenger(fixture.voyageId, { bookingCode: "NF-1" });
    await fixture.api.editVoyage(fixture.voyageId, { name: "Baltic Capitals" });

    await device.synchronize();

    expect((await getVoyageDetails()).counts).toMatchObject({ total: 3, checkedIn: 1 });
  });
});

describe("an accepted check-in before its pull", () => {
  beforeEach(async () => {
    restorePushes();
    device.transport.interceptRequests(FEED_ROUTE, dropRequest);
    await device.checkInPassenger(fixture.passengerId);
    await device.synchronize();
  });

  it("is not counted as pending", async () => {
    expect((await device.getQueueCounts()).pendingCount).toBe(0);
  });

  it("stays visible when the voyage is rebuilt", async () => {
    await fixture.api.editVoyage(fixture.voyageId, { name: "Baltic Capitals" });

    await device.synchronize();

    expect(await getVoyageDetails()).toMatchObject({
      voyage: { name: "Baltic Capitals" },
      counts: { checkedIn: 1 },
    });
  });
});

describe("a pull under a queued voyage change", () => {
  it("shows the fields of both devices", async () => {
    await editVoyage(device.services, await getVoyageDetails(), { name: "Baltic Capitals" });
    await fixture.api.editVoyage(fixture.voyageId, { ship: "MS Solvik" });

    await device.synchronize();

    expect((await getVoyageDetails()).voyage).toMatchObject({ name: "Baltic Capitals", ship: "MS Solvik" });
  });

  it("applies queued rules to a pulled passenger", async () => {
    await editVoyage(device.services, await getVoyageDetails(), { rulesText: "New rules" });
    await fixture.addGreenPassenger();

    await device.synchronize();

    expect((await getVoyageDetails()).counts).toMatchObject({ green: 0, amber: 2 });
  });

  it("keeps a signature for the queued rules valid on the server", async () => {
    await editVoyage(device.services, await getVoyageDetails(), { rulesText: "New rules" });
    await saveSignature(device.services, await device.getDetails(fixture.passengerId), buildStrokes());
    await fixture.api.editPassenger(fixture.passengerId, { cabin: "9001" });
    await device.synchronize();

    restorePushes();
    await device.synchronize();

    const serverPassenger = await fixture.api.getPassenger(fixture.passengerId);
    expect(serverPassenger.status).toBe("green");
    expect(await device.getPassenger(fixture.passengerId)).toEqual(serverPassenger);
  });

  it("does not apply rules edits twice after a lost push response", async () => {
    await editVoyage(device.services, await getVoyageDetails(), { rulesText: "Second rules" });
    await editVoyage(device.services, await getVoyageDetails(), { rulesText: "Third rules" });
    restorePushes();
    device.transport.interceptRequests(PUSH_ROUTE, dropResponse);

    await device.synchronize();

    expect((await getVoyageDetails()).voyage.rulesVersion).toBe(3);
  });

  it("keeps a voyage that the server does not list yet", async () => {
    const voyageId = await createVoyage(device.services, buildVoyageFields({ name: "Baltic Capitals" }));

    await device.synchronize();

    expect((await device.findVoyageDetails(voyageId)).voyage.name).toBe("Baltic Capitals");
  });

  it("keeps a deleted voyage hidden", async () => {
    await deleteVoyage(device.services, await getVoyageDetails());
    await fixture.addGreenPassenger();

    await device.synchronize();

    expect(await getVoyageDetails()).toBeNull();
  });
});
