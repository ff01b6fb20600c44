import { randomUUID } from "node:crypto";
import { editVoyage } from "@/commands/voyageCommands";
import { listVoyageSummaries } from "@/database/queries/voyages";
import { saveVoyageList } from "@/database/savePulledRecords";
import { buildVoyage } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

const SERVER_COUNTS = { total: 12, checkedIn: 1, green: 5, amber: 4, red: 3 };

let device: TestDevice;

beforeEach(async () => {
  device = await createOfflineDevice("admin");
});

function saveListedVoyages(...voyages) {
  const listedVoyages = voyages.map((voyage) => ({ ...voyage, counts: SERVER_COUNTS }));
  return device.services.database.write((connection) => saveVoyageList(connection, listedVoyages));
}

function listSummaries() {
  return device.services.database.read(listVoyageSummaries);
}

describe("listVoyageSummaries", () => {
  it("orders the voyages by startDate", async () => {
    await saveListedVoyages(
      buildVoyage({ id: randomUUID(), name: "Adriatic", startDate: "2027-06-05" }),
      buildVoyage({ id: randomUUID(), name: "Baltic", startDate: "2027-06-01" })
    );

    expect((await listSummaries()).map(({ name }) => name)).toEqual(["Baltic", "Adriatic"]);
  });

  it("returns the server's counts before the download", async () => {
    await saveListedVoyages(buildVoyage());

    expect(await listSummaries()).toMatchObject([{ downloadState: "notStarted", counts: SERVER_COUNTS }]);
  });

  it("includes queued changes in the counts after the download", async () => {
    const voyage = await addDownloadedVoyage(device.services);
    await saveListedVoyages(voyage);

    await addLocalPassenger(device.services, voyage.id, {}, { checkedIn: true });

    expect(await listSummaries()).toMatchObject([
      { downloadState: "complete", counts: { total: 1, checkedIn: 1, green: 1, amber: 0, red: 0 } },
    ]);
  });

  it("omits a deleted voyage", async () => {
    await addDownloadedVoyage(device.services, { deleted: true });

    expect(await listSummaries()).toEqual([]);
  });
});

describe("findVoyageDetails", () => {
  it("returns null for an unknown voyage", async () => {
    expect(await device.findVoyageDetails(randomUUID())).toBeNull();
  });

  it("returns the server's version as baseVersion under a queued edit", async () => {
    const { id } = await addDownloadedVoyage(device.services, { version: 4 });

    await editVoyage(device.services, await device.findVoyageDetails(id), { name: "Baltic" });

    expect(await device.findVoyageDetails(id)).toMatchObject({ baseVersion: 4, voyage: { name: "Baltic" } });
  });
});
