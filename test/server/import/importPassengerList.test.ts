import fc from "fast-check";
import { createMemoryStorage } from "@/dev/api/createMemoryStorage";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import { importPassengerList } from "@/server/import/importPassengerList";
import { createRemoteDevice } from "@/test/support/api/createRemoteDevice";

/** So few values that most rows share some identifiers with another row. */
const rowArbitrary = fc.tuple(
  fc.constantFrom("Bauer", "Berg"),
  fc.constantFrom("Eva", "Eva Maria", "Jan", ""),
  fc.constantFrom("1959-11-02", "1988-03-14", ""),
  fc.constantFrom("A1", "B2", "C3", ""),
  fc.constantFrom("NF", "NF-1", "XY", "")
);
const fileArbitrary = fc
  .array(rowArbitrary, { minLength: 1, maxLength: 6 })
  .map((rows) => ["Surname,Given names,DOB,Passport,Booking", ...rows].join("\n"));

async function createImporter() {
  const storage = createMemoryStorage();
  const voyage = await createRemoteDevice(storage).addVoyage();
  const request = { voyageId: voyage.id, user: TEST_USERS.admin, dryRun: false, dateOrder: null };
  return (text: string) => importPassengerList(storage, { ...request, bytes: Buffer.from(text) });
}

it("changes nothing when any file is imported a second time", async () => {
  const property = fc.asyncProperty(fileArbitrary, async (file) => {
    const importText = await createImporter();
    await importText(file);

    const { counts } = await importText(file);

    expect(counts).toMatchObject({ created: 0, updated: 0 });
  });
  await fc.assert(property, { numRuns: 300, seed: 20_270_603 });
});

it("finds every imported row again after an overlapping earlier file", async () => {
  const property = fc.asyncProperty(fileArbitrary, fileArbitrary, async (earlierFile, file) => {
    const importText = await createImporter();
    await importText(earlierFile);
    const firstResult = await importText(file);

    const { rows } = await importText(file);

    const repeatedRows = rows.filter((_, index) => firstResult.rows[index].outcome !== "rejected");
    expect(repeatedRows.map(({ outcome }) => outcome)).not.toContain("created");
  });
  await fc.assert(property, { numRuns: 300, seed: 20_270_603 });
});

it("does not duplicate the docNumber of a passenger whose row is rejected", async () => {
  const header = "Surname,Given names,DOB,Passport";
  const importText = await createImporter();
  await importText([header, "Bauer,Jan,1988-03-14,A1", "Berg,Eva,1959-11-02,B2"].join("\n"));

  const { counts } = await importText([header, "Berg,Eva,1959-11-02,A1", "Berg,,1959-11-02,B2"].join("\n"));

  expect(counts).toMatchObject({ created: 0, rejected: 2 });
});
