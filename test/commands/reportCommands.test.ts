import { randomUUID } from "node:crypto";
import { deletePassenger, overrideStatus } from "@/commands/passengerCommands";
import { buildReport } from "@/commands/reportCommands";
import { savePassengerPage } from "@/database/savePulledRecords";
import type { Role } from "@/domain/schemas/staffUser";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { getReportText } from "@/test/support/reports";

const VOYAGE = buildVoyage();

async function createServicesWithVoyage(role?: Role) {
  const { services } = await createOfflineDevice(role);
  await addDownloadedVoyage(services);
  return services;
}

async function buildVoyageText(services) {
  return getReportText((await buildReport(services, { kind: "voyage", voyageId: VOYAGE.id })).html);
}

it("lists the stored passengers in the order of the manifest", async () => {
  const services = await createServicesWithVoyage();
  await addLocalPassenger(services, VOYAGE.id, { surname: "Zhang", nationality: "CHN" }, { signed: true });
  await addLocalPassenger(services, VOYAGE.id, { surname: "Åkesson" }, { checkedIn: true });

  expect(await buildVoyageText(services)).toMatch(
    /1 Green Åkesson, .* SWE \d+ \w+ \d\d:\d\d 2 Amber Zhang, .* CHN – Passport not checked/
  );
});

it("omits the passengers who are not on the manifest", async () => {
  const services = await createServicesWithVoyage("admin");
  const otherVoyage = await addDownloadedVoyage(services, { id: randomUUID() });
  await addLocalPassenger(services, otherVoyage.id);
  await deletePassenger(services, await addLocalPassenger(services, VOYAGE.id));

  expect(await buildVoyageText(services)).toMatch(/ 0 Passengers .* This voyage has no passengers yet/);
});

it("reads the reason of an override", async () => {
  const services = await createServicesWithVoyage("supervisor");
  await overrideStatus(services, await addLocalPassenger(services, VOYAGE.id), "red", "Port police hold");

  expect(await buildVoyageText(services)).toContain("Stopped by a supervisor: “Port police hold”");
});

it("names the signed-in user as the author", async () => {
  expect(await buildVoyageText(await createServicesWithVoyage())).toContain("Created by Jonas Lind");
});

it("counts the pending changes", async () => {
  const services = await createServicesWithVoyage();
  await addLocalPassenger(services, VOYAGE.id);
  await addLocalPassenger(services, VOYAGE.id);

  expect(await buildVoyageText(services)).toContain("Pending changes 2 not yet synced");
});

it("rejects a partly downloaded voyage", async () => {
  const { services } = await createOfflineDevice();
  const records = { passengers: [buildPassenger()], documentChecks: [], signatures: [], auditEntries: [] };
  await services.database.write((connection) =>
    savePassengerPage(connection, { voyage: VOYAGE, ...records, nextCursor: VOYAGE.updatedAt, hasMore: true })
  );

  await expect(buildVoyageText(services)).rejects.toThrow("is partial; expected complete");
});

it("rejects a deleted passenger", async () => {
  const services = await createServicesWithVoyage("admin");
  const details = await addLocalPassenger(services, VOYAGE.id);
  await deletePassenger(services, details);

  await expect(
    buildReport(services, { kind: "passenger", passengerId: details.passenger.id })
  ).rejects.toMatchObject({
    code: "passengerNotFound",
  });
});
