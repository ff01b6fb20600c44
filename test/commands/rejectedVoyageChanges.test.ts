import { readRejectedVoyageFields } from "@/commands/rejectedVoyageChanges";
import { createVoyage, editVoyage } from "@/commands/voyageCommands";
import { buildVoyageFields } from "@/test/support/builders";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { setUpSyncFixture } from "@/test/support/device/setUpSyncFixture";

const fixture = setUpSyncFixture();
let device: TestDevice;
let voyageId: string;

beforeEach(async () => {
  ({ id: voyageId } = await fixture.api.addVoyage({ startDate: "2099-06-03", endDate: "2099-06-10" }));
  device = await fixture.addSyncedDevice("admin");
});

async function submitEdit(fields) {
  await editVoyage(device.services, await device.findVoyageDetails(voyageId), fields);
}

describe("an edit whose endDate is before another device's startDate", () => {
  beforeEach(async () => {
    await submitEdit({ name: "Baltic", endDate: "2099-06-05" });
    await fixture.api.editVoyage(voyageId, { startDate: "2099-06-08" });
    await device.synchronize();
  });

  it("keeps its values for the form", async () => {
    const fields = await device.services.database.read((connection) =>
      readRejectedVoyageFields(connection, voyageId)
    );

    expect(fields).toEqual({ name: "Baltic", endDate: "2099-06-05" });
  });

  it.each([
    { name: "Baltic", startDate: "2099-06-08", endDate: "2099-06-09" },
    { name: "Baltic", startDate: "2099-06-01", endDate: "2099-06-05" },
    { name: "Norwegian Fjords", startDate: "2099-06-08", endDate: "2099-06-10" },
  ])("is fixed by an edit to %j", async (fields) => {
    await submitEdit(fields);
    await device.synchronize();

    expect(await fixture.api.storage.findVoyage(voyageId)).toMatchObject(fields);
    expect(await device.listQueuedChanges()).toEqual([]);
  });
});

it("raises rulesVersion once for a rejected rulesText that is corrected", async () => {
  await submitEdit({ rulesText: "No smokng." });
  await fixture.rejectQueuedChanges(device);

  await submitEdit({ rulesText: "No smoking." });
  await device.synchronize();

  expect(await fixture.api.storage.findVoyage(voyageId)).toMatchObject({
    rulesText: "No smoking.",
    rulesVersion: 2,
  });
});

it("delivers the check-in behind a demoted author's create once another administrator saves it", async () => {
  const { storage, users } = fixture.api;
  voyageId = await createVoyage(device.services, buildVoyageFields());
  const { passenger } = await addLocalPassenger(device.services, voyageId, {}, { checkedIn: true });
  await storage.updateUser({ ...users.admin, role: "agent" });
  await storage.updateUser({ ...users.supervisor, role: "admin" });
  await device.synchronize();
  await device.signIn("supervisor");

  await submitEdit({});
  await device.synchronize();

  expect(await fixture.api.getPassenger(passenger.id)).toMatchObject({ checkedIn: true, status: "green" });
});
