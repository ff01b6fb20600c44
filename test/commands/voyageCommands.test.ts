import { createVoyage, deleteVoyage, editVoyage } from "@/commands/voyageCommands";
import type { VoyageDetails } from "@/database/queries/voyages";
import { buildVoyageFields } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

let device: TestDevice;
let details: VoyageDetails;

beforeEach(async () => {
  device = await createOfflineDevice("admin");
  const voyage = await addDownloadedVoyage(device.services, {
    startDate: "2027-06-03",
    endDate: "2027-06-10",
  });
  details = await device.findVoyageDetails(voyage.id);
});

describe("createVoyage", () => {
  it("stores a voyage that needs no download", async () => {
    const voyageId = await createVoyage(device.services, buildVoyageFields({ name: "Baltic" }));

    expect(await device.findVoyageDetails(voyageId)).toMatchObject({
      voyage: { name: "Baltic", rulesVersion: 1 },
      downloadState: "complete",
    });
  });

  it.each(["agent", "supervisor"])("rejects role %s", async (role) => {
    const { services } = await createOfflineDevice(role);

    await expect(createVoyage(services, buildVoyageFields())).rejects.toMatchObject({ code: "forbidden" });
  });
});

describe("editVoyage", () => {
  it("queues only the changed fields", async () => {
    await editVoyage(device.services, details, buildVoyageFields({ ship: "MS Solvik" }));

    const [{ change }] = await device.listQueuedChanges();
    expect(change.payload).toEqual({ fields: { ship: "MS Solvik" } });
  });

  it("queues nothing without a changed field", async () => {
    await editVoyage(device.services, details, { name: details.voyage.name, ship: undefined });

    expect(await device.listQueuedChanges()).toEqual([]);
  });

  it("recalculates the passengers for a new endDate", async () => {
    await addLocalPassenger(device.services, details.voyage.id, { docExpiry: "2027-06-10" });

    await editVoyage(device.services, details, { endDate: "2027-06-11" });

    expect((await device.findVoyageDetails(details.voyage.id)).counts.red).toBe(1);
  });

  it("rejects an endDate before the startDate", async () => {
    await expect(editVoyage(device.services, details, { endDate: "2027-06-02" })).rejects.toMatchObject({
      code: "invalidDateRange",
    });
  });
});

describe("deleteVoyage", () => {
  it("hides the voyage", async () => {
    await deleteVoyage(device.services, details);

    expect(await device.findVoyageDetails(details.voyage.id)).toBeNull();
  });

  it("rejects a voyage with a check-in", async () => {
    await addLocalPassenger(device.services, details.voyage.id, {}, { checkedIn: true });

    await expect(deleteVoyage(device.services, details)).rejects.toMatchObject({ code: "voyageHasCheckIns" });
  });
});
