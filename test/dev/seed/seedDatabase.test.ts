import { createMemoryStorage } from "@/dev/api/createMemoryStorage";
import { buildVoyagePlans } from "@/dev/seed/buildVoyagePlans";
import { searchPassports } from "@/dev/seed/searchPassports";
import { seedDatabase } from "@/dev/seed/seedDatabase";
import { seedGeneratedVoyage } from "@/dev/seed/seedGeneratedVoyage";
import type { VoyageWithCounts } from "@/domain/schemas/api";
import { documentCheckPayloadSchema } from "@/domain/schemas/documentCheck";
import { passengerFieldsSchema } from "@/domain/schemas/passenger";
import { signaturePayloadSchema } from "@/domain/schemas/signature";
import { statusReasonSchema } from "@/domain/schemas/status";
import type { PassengerFeedItem, ServerStorage } from "@/server/storage/types";
import { buildStaffUser } from "@/test/support/builders";

const NOW = new Date(2027, 5, 3, 13, 42);

let storage: ServerStorage;
let voyages: VoyageWithCounts[];
let boardingItems: PassengerFeedItem[];

beforeAll(async () => {
  storage = createMemoryStorage();
  await seedDatabase(storage, NOW);
  voyages = await storage.listVoyages();
  boardingItems = await storage.listChangedPassengers(findVoyage("Norwegian Fjords").id, new Date(0), 3000);
});

function findVoyage(voyageName) {
  return voyages.find(({ name }) => name === voyageName);
}

function findBoardingItem(fullName) {
  return boardingItems.find(({ passenger }) => `${passenger.givenNames} ${passenger.surname}` === fullName);
}

describe("seedDatabase", () => {
  it.each([
    ["Scottish Isles", "2027-05-18", { total: 188 }],
    ["Norwegian Fjords", "2027-06-03", { total: 2040 }],
    ["Baltic Capitals", "2027-06-10", { total: 1876, checkedIn: 0 }],
    ["Adriatic Islands", "2027-06-14", { total: 12, green: 5, amber: 4, red: 3 }],
    ["Iceland Circle", "2027-07-02", { total: 0 }],
  ])("adds %s on %s with the counts %j", (name, startDate, counts) => {
    expect(findVoyage(name)).toMatchObject({ startDate, counts, rulesVersion: 2 });
  });

  it("covers every status reason", () => {
    const reasons = boardingItems.flatMap(({ passenger }) => passenger.statusReasons);

    expect(new Set(reasons)).toEqual(new Set(statusReasonSchema.options));
  });

  it.each([
    ["Chidi Abara", { status: "green", checkedIn: true }],
    ["Maja Linnea Åkesson", { statusReasons: ["signatureMissing"], chipVerified: true }],
    ["Nils Åkesson", { statusReasons: ["documentNotChecked", "signatureMissing"] }],
    ["Tuva Åkesson", { status: "green", checkedIn: false }],
    ["Priya Anand", { statusReasons: ["documentExpiresBeforeVoyageEnd"] }],
    ["Henrik Novak", { override: "green", status: "green", checkedIn: true }],
    ["Grace Okafor", { status: "amber", checkedIn: true }],
  ])("gives %s the state %j", (fullName, expected) => {
    expect(findBoardingItem(fullName).passenger).toMatchObject(expected);
  });

  it("merges a change of Inés Castillo only", () => {
    const mergedItems = boardingItems.filter(({ auditEntries }) => auditEntries.some(({ merged }) => merged));

    expect(mergedItems).toEqual([findBoardingItem("Inés Castillo")]);
  });

  it("dates no audit entry after now", () => {
    const auditTimes = boardingItems.flatMap(({ auditEntries }) => auditEntries.map(({ at }) => at));

    expect(auditTimes.filter((time) => time > NOW.toISOString())).toEqual([]);
  });

  it("stores only values that a push would accept", () => {
    const fieldsSchema = passengerFieldsSchema.strip();
    const parseResults = boardingItems.flatMap(({ passenger, documentChecks, signatures }) => [
      fieldsSchema.safeParse(passenger),
      ...documentChecks.map((check) => documentCheckPayloadSchema.safeParse(check)),
      ...signatures.map((signature) => signaturePayloadSchema.safeParse(signature)),
    ]);

    expect(parseResults.filter(({ success }) => !success)).toEqual([]);
  });

  it("plans the same passengers on every run", () => {
    expect(buildVoyagePlans("2027-06-03")).toEqual(buildVoyagePlans("2027-06-03"));
  });

  it("adds nothing to a database that has a user", async () => {
    const usedStorage = createMemoryStorage();
    await usedStorage.insertAccount({ user: buildStaffUser(), passwordHash: "hash" });

    await seedDatabase(usedStorage, NOW);

    expect(await usedStorage.listUsers()).toEqual([buildStaffUser()]);
    expect(await usedStorage.listVoyages()).toEqual([]);
  });
});

describe("searchPassports", () => {
  it("returns the featured passports for an empty query", async () => {
    const passports = await searchPassports(storage, "");

    expect(passports.map(({ name }) => name)).toEqual([
      "Nils Åkesson",
      "Maja Linnea Åkesson",
      "Samira Haddad",
      "Katherine Lindsay",
      "David Morgan",
      "Priya Anand",
      "Léo Dubois",
      "Lena Vogt",
    ]);
  });

  it("finds one document number on two voyages", async () => {
    expect(await searchPassports(storage, "cb774190")).toMatchObject([
      { name: "Rui Almeida", voyageName: "Norwegian Fjords" },
      { name: "Rui Almeida", voyageName: "Baltic Capitals" },
    ]);
  });

  it("returns an MRZ with the document number of a generated passenger's record", async () => {
    const { passenger } = boardingItems.find((item) => item.passenger.bookingCode === "NF-22000");

    const [{ mrzLines }] = await searchPassports(storage, "NF-22000");

    expect(mrzLines[1]).toContain(passenger.docNumber);
  });

  it("returns at most 20 passports", async () => {
    expect(await searchPassports(storage, "a")).toHaveLength(20);
  });
});

it.each([
  [true, "green"],
  [false, "amber"],
])("seedGeneratedVoyage with withSignatures %s adds only %s passengers", async (withSignatures, status) => {
  const emptyStorage = createMemoryStorage();

  await seedGeneratedVoyage(emptyStorage, { passengerCount: 300, withSignatures });

  expect(await emptyStorage.listVoyages()).toMatchObject([
    { counts: { total: 300, [status]: 300, checkedIn: 0 } },
  ]);
});
