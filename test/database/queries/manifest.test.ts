import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { deletePassenger, editPassenger } from "@/commands/passengerCommands";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { editVoyage } from "@/commands/voyageCommands";
import {
  countManifestEntries,
  getManifestCounts,
  listCabinEntries,
  listManifestEntries,
  type ManifestCriteria,
} from "@/database/queries/manifest";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { EMPTY_MANIFEST_FILTER } from "@/domain/manifestFilter";
import { buildDocumentCheck } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

let device: TestDevice;
let voyageId: string;

beforeAll(async () => {
  device = await createOfflineDevice("admin");
  const { services } = device;
  ({ id: voyageId } = await addDownloadedVoyage(services));
  let bookingCount = 0;

  function addPassenger(fields, steps) {
    bookingCount += 1;
    return addLocalPassenger(services, voyageId, { bookingCode: `NF-${bookingCount}`, ...fields }, steps);
  }

  await addPassenger({ surname: "Zhang", placeOfBirth: null, bookingCode: "QX-771" });
  await addPassenger({ surname: "Müller", givenNames: "Jürgen", cabin: "7a" }, { checkedIn: true });
  await addPassenger({ surname: "Okafor", docExpiry: "2027-06-01", docNumber: "B5512345" }, { signed: true });

  const chipHolder = await addPassenger({ surname: "Åkesson", cabin: "7A" }, { signed: true });
  await saveDocumentCheck(services, chipHolder, buildDocumentCheck({ method: "nfc" }));

  const checkedIn = await addPassenger(
    { surname: "de Vries", birthDate: "1975-04-03", cabin: "6120" },
    { checkedIn: true }
  );
  await editPassenger(services, checkedIn, { docExpiry: "2027-06-01" });

  await deletePassenger(services, await addPassenger({ surname: "Deleted" }));
  const otherVoyage = await addDownloadedVoyage(services, { id: randomUUID() });
  await addLocalPassenger(services, otherVoyage.id, { surname: "Müller", cabin: "7A" });
});

function buildCriteria({ searchQuery = "", ...filter }) {
  return { voyageId, searchQuery, filter: { ...EMPTY_MANIFEST_FILTER, ...filter } };
}

function runQuery(query, ...parameters) {
  return device.services.database.read((connection) => query(connection, ...parameters));
}

async function listSurnames(criteria, limit = 50) {
  const entries = await runQuery(listManifestEntries, buildCriteria(criteria), limit);
  return entries.map(({ surname }) => surname);
}

describe("listManifestEntries", () => {
  it("orders the voyage's passengers by normalized name", async () => {
    expect(await listSurnames({})).toEqual(["Åkesson", "de Vries", "Müller", "Okafor", "Zhang"]);
  });

  it("returns the first entries up to the limit", async () => {
    expect(await listSurnames({}, 2)).toEqual(["Åkesson", "de Vries"]);
  });

  it.each([
    [{ statuses: ["green"] }, ["Åkesson", "Müller"]],
    [{ statuses: ["amber"] }, ["Zhang"]],
    [{ statuses: ["red"] }, ["de Vries", "Okafor"]],
    [{ statuses: ["amber", "red"] }, ["de Vries", "Okafor", "Zhang"]],
    [{ checkedIn: true }, ["de Vries", "Müller"]],
    [{ checkedIn: false }, ["Åkesson", "Okafor", "Zhang"]],
    [{ conditions: ["missingData"] }, ["Zhang"]],
    [{ conditions: ["signatureMissing"] }, ["Zhang"]],
    [{ conditions: ["chipNotVerified"] }, ["de Vries", "Müller", "Okafor", "Zhang"]],
    [{ conditions: ["needsReview"] }, ["de Vries"]],
    [{ conditions: ["needsReview", "missingData"] }, []],
    [{ statuses: ["green"], checkedIn: false }, ["Åkesson"]],
    [{ statuses: ["red"], searchQuery: "oka" }, ["Okafor"]],
  ])("filters by %j", async (filter, expectedSurnames) => {
    expect(await listSurnames(filter)).toEqual(expectedSurnames);
  });

  it.each([
    ["muller", ["Müller"]],
    ["Mueller", ["Müller"]],
    ["jurg MÜL", ["Müller"]],
    ["kesso", ["Åkesson"]],
    ["b55123", ["Okafor"]],
    ["6120", ["de Vries"]],
    ["qx-771", ["Zhang"]],
    ["1975-04-03", ["de Vries"]],
    ["04/03/1975", ["de Vries"]],
    ["3 Apr 1975", ["de Vries"]],
    ["muller zhang", []],
    ["deleted", []],
    ["z%g", []],
    ["zh_ng", []],
    ["x' OR 'x'='x", []],
  ])("searches for %j", async (searchQuery, expectedSurnames) => {
    expect(await listSurnames({ searchQuery })).toEqual(expectedSurnames);
  });

  it("returns the values of a row", async () => {
    const [entry] = await runQuery(listManifestEntries, buildCriteria({ searchQuery: "zhang" }), 1);

    expect(entry).toMatchObject({
      cabin: "8042",
      status: "amber",
      primaryReason: "documentNotChecked",
      checkedIn: false,
      missingFields: ["placeOfBirth"],
    });
  });
});

it("counts the entries that match the criteria", async () => {
  expect(await runQuery(countManifestEntries, buildCriteria({ checkedIn: true, searchQuery: "maja" }))).toBe(
    1
  );
});

it("counts the passengers of the voyage by category", async () => {
  expect(await runQuery(getManifestCounts, voyageId)).toEqual({
    total: 5,
    checkedIn: 2,
    green: 2,
    amber: 1,
    red: 2,
    missingData: 1,
    needsReview: 1,
  });
});

it("lists a cabin's passengers regardless of letter case", async () => {
  const entries = await runQuery(listCabinEntries, voyageId, "7A");

  expect(entries.map(({ surname }) => surname)).toEqual(["Åkesson", "Müller"]);
});

it.each([
  [16, 16],
  [0, 17],
])("lists %i passengers for a cabin that %i share", async (expectedCount, passengerCount) => {
  const voyage = await addDownloadedVoyage(device.services, { id: randomUUID() });
  for (const index of range(passengerCount)) {
    await addLocalPassenger(device.services, voyage.id, { bookingCode: `NF-${index}`, cabin: "TBA" });
  }

  expect(await runQuery(listCabinEntries, voyage.id, "TBA")).toHaveLength(expectedCount);
});

describe("after a change", () => {
  let criteria: ManifestCriteria;
  let details: PassengerDetails;

  beforeEach(async () => {
    const voyage = await addDownloadedVoyage(device.services, { id: randomUUID() });
    details = await addLocalPassenger(device.services, voyage.id, { surname: "Berg" }, { signed: true });
    criteria = { ...buildCriteria({}), voyageId: voyage.id };
  });

  it("lists a renamed passenger once", async () => {
    await editPassenger(device.services, details, { surname: "Lund" });

    expect(await runQuery(listManifestEntries, criteria, 50)).toMatchObject([{ surname: "Lund" }]);
  });

  it("counts a stale signature as missing", async () => {
    const filter = { ...EMPTY_MANIFEST_FILTER, conditions: ["signatureMissing"] };

    await editVoyage(device.services, await device.findVoyageDetails(criteria.voyageId), {
      rulesText: "New rules",
    });

    expect(await runQuery(countManifestEntries, { ...criteria, filter })).toBe(1);
  });
});
