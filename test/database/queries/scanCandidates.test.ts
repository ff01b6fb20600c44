import type { Services } from "@/commands/createServices";
import type { PassengerInput } from "@/commands/passengerCommands";
import { findBookingEntries, findScanCandidates } from "@/database/queries/scanCandidates";
import { parseMrz } from "@/domain/mrz/parseMrz";
import type { MrzFields } from "@/domain/mrz/types";
import nameCases from "@/test/fixtures/name-match-cases.json";
import { buildVoyage } from "@/test/support/builders";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

const VOYAGE_ID = buildVoyage().id;

let services: Services;

beforeEach(async () => {
  ({ services } = await createOfflineDevice());
  await addDownloadedVoyage(services);
});

async function addPassenger(input: PassengerInput, voyageId = VOYAGE_ID) {
  return (await addLocalPassenger(services, voyageId, input)).passenger.id;
}

function findCandidates(passport: Partial<MrzFields> = {}, excludedPassengerId?: string) {
  return services.database.read((connection) =>
    findScanCandidates(connection, VOYAGE_ID, buildMrzFields(passport), excludedPassengerId)
  );
}

describe("findScanCandidates", () => {
  it("prefers the docNumber to the name", async () => {
    await addPassenger({ docNumber: null });
    const passengerId = await addPassenger({ surname: "Berg", docNumber: "X1" });

    const candidates = await findCandidates({ docNumber: "X1" });

    expect(candidates).toMatchObject({ matchedBy: "docNumber", entries: [{ passengerId }] });
  });

  it("prefers a name with the birthDate to the name alone", async () => {
    await addPassenger({ birthDate: "1959-11-02" });
    const passengerId = await addPassenger({ birthDate: "1988-03-14" });

    const candidates = await findCandidates({ docNumber: "X1", birthDate: "1988-03-14" });

    expect(candidates).toMatchObject({ matchedBy: "nameAndBirthDate", entries: [{ passengerId }] });
  });

  it("does not match two unknown birth dates", async () => {
    const passengerId = await addPassenger({ birthDate: null });

    const candidates = await findCandidates({ docNumber: "X1", birthDate: null });

    expect(candidates).toMatchObject({ matchedBy: "name", entries: [{ passengerId }] });
  });

  it("does not match a twin", async () => {
    await addPassenger({ givenNames: "Elsa", docNumber: null });

    expect((await findCandidates({ givenNames: "MAJA" })).entries).toEqual([]);
  });

  it.each(["givenNames", "surname"])("matches a record without %s by name", async (field) => {
    await addPassenger({ [field]: null, docNumber: null, birthDate: null });

    expect((await findCandidates()).entries).toHaveLength(1);
  });

  it.each([
    [
      { surname: "Гончар", givenNames: "Юрко" },
      { surname: "HONCHAR", givenNames: "YURKO" },
    ],
    [
      { surname: "Devi", givenNames: "Sita" },
      { surname: "SITA DEVI", givenNames: "" },
    ],
  ])("matches %j by name despite another initial", async (record, passport) => {
    await addPassenger({ ...record, docNumber: null, birthDate: null });

    expect((await findCandidates(passport)).entries).toHaveLength(1);
  });

  it("ignores other voyages", async () => {
    const otherVoyage = await addDownloadedVoyage(services, { id: services.adapters.random.createUuid() });
    await addPassenger({}, otherVoyage.id);

    expect((await findCandidates()).entries).toEqual([]);
  });

  it("omits excludedPassengerId", async () => {
    const passengerId = await addPassenger({});

    expect((await findCandidates({}, passengerId)).entries).toEqual([]);
  });

  it.each(nameCases)(
    "agrees with the name comparison for $id",
    async ({ record, mrzNameField, expected }) => {
      const lines = [`P<GBR${mrzNameField}`, "5382049173GBR8403179F3108228<<<<<<<<<<<<<<04"];
      await addPassenger(record);

      const { entries } = await findCandidates(parseMrz(lines, "2027-06-01").fields);

      const hasDifference = Object.keys(expected).some(
        (field) => record[field] && expected[field] !== "equal"
      );
      expect(entries).toHaveLength(hasDifference ? 0 : 1);
    }
  );
});

describe("findBookingEntries", () => {
  it.each([
    ["NF-1001", "NF-1001", 1],
    ["NF-1001", "NF-1001-2", 1],
    ["A".repeat(64), `${"A".repeat(62)}-2`, 1],
    ["NF-1001-1", "NF-1001-2", 0],
    ["NF-100", "NF-1001", 0],
    ["NF", "NF-1001", 0],
    ["NF-%", "NF-1001", 0],
  ])("for %s with the stored code %s returns %i entries", async (scannedCode, bookingCode, expectedCount) => {
    await addPassenger({ bookingCode });

    const entries = await services.database.read((connection) =>
      findBookingEntries(connection, VOYAGE_ID, scannedCode)
    );

    expect(entries).toHaveLength(expectedCount);
  });

  it("returns all 120 passengers who share a code", async () => {
    for (let suffixNumber = 1; suffixNumber <= 120; suffixNumber += 1) {
      await addPassenger({ bookingCode: `CHOIR-${suffixNumber}` });
    }

    const entries = await services.database.read((connection) =>
      findBookingEntries(connection, VOYAGE_ID, "CHOIR")
    );

    expect(entries).toHaveLength(120);
  });
});
