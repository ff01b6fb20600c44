import { readFileSync } from "node:fs";
import { importResultSchema, MAX_IMPORT_BYTES } from "@/domain/schemas/passengerImport";
import expectedPassengers from "@/test/fixtures/import/expected.json";
import { type SignedInClient, signIn } from "@/test/support/api/signIn";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";

const readFixture = (fileName: string) => readFileSync(`test/fixtures/import/${fileName}`);
const CLEAN_TEXT = readFixture("clean.csv").toString();

let api: TestApi;
let admin: SignedInClient;
let voyageId: string;

beforeAll(async () => {
  api = await startTestApi({ storage: "postgres" });
  admin = await signIn(api.url, "admin");
});

beforeEach(async () => {
  voyageId = (await api.addVoyage()).id;
});

afterAll(() => api.close());

function postFile(contents: string | Buffer | undefined, query = {}) {
  return admin.http.post(`/voyages/${voyageId}/import`).query(query).send(contents);
}

async function importFile(contents: string | Buffer, query = {}) {
  return importResultSchema.parse((await postFile(contents, query).expect(200)).body);
}

async function listPassengers() {
  return (await admin.getPage(voyageId)).passengers;
}

it.each(["clean.csv", "excel-europe.csv", "booking-export-us.csv", "second-sheet-1904.xlsx"])(
  "stores the passengers of %s",
  async (fileName) => {
    await importFile(readFixture(fileName));

    expect(await listPassengers()).toMatchObject(expectedPassengers);
  }
);

it.each(["text/csv; charset=utf-16", "application/json", "application/vnd.ms-excel"])(
  "ignores the Content-Type %s",
  async (contentType) => {
    const { body } = await postFile(CLEAN_TEXT).set("Content-Type", contentType);

    expect(body.counts.created).toBe(4);
  }
);

it("writes nothing in a dry run", async () => {
  await importFile(CLEAN_TEXT, { dryRun: true });

  expect(await listPassengers()).toEqual([]);
});

it("returns the result of the import in a dry run", async () => {
  const preview = await importFile(CLEAN_TEXT, { dryRun: true });

  expect(await importFile(CLEAN_TEXT, { dryRun: false })).toEqual(preview);
});

it("counts the rows by outcome", async () => {
  const { counts } = await importFile(`${CLEAN_TEXT}NF-1005,,,F,,,,,,\nTotal,5`);

  expect(counts).toEqual({ created: 4, updated: 0, unchanged: 0, rejected: 1, skipped: 1, incomplete: 1 });
});

it("stores an incomplete row as amber", async () => {
  await importFile("Surname,Given names\nBauer,Jan");

  expect(await listPassengers()).toMatchObject([
    { status: "amber", statusReasons: expect.arrayContaining(["requiredFieldsMissing"]) },
  ]);
});

it("names the administrator in the audit entry", async () => {
  await importFile("Surname,Given names\nBauer,Jan");

  const { auditEntries } = await admin.getPage(voyageId);

  expect(auditEntries).toMatchObject([{ action: "create", byUser: api.users.admin.id }]);
});

it("applies dateOrder", async () => {
  await importFile("Surname,DOB\nBauer,02/11/1959", { dateOrder: "mdy" });

  expect(await listPassengers()).toMatchObject([{ birthDate: "1959-02-11" }]);
});

it("creates no duplicate when confirmations are concurrent", async () => {
  const results = await Promise.all([importFile(CLEAN_TEXT), importFile(CLEAN_TEXT), importFile(CLEAN_TEXT)]);

  expect(results.map(({ counts }) => counts.created).sort()).toEqual([0, 0, 4]);
});

it("writes nothing for the same list in another form", async () => {
  await importFile(CLEAN_TEXT);
  const passengers = await listPassengers();

  await importFile(readFixture("excel-europe.csv"));

  expect(await listPassengers()).toEqual(passengers);
});

it("updates a value that an earlier import changed", async () => {
  await importFile("Surname,Passport,Cabin\nBauer,A1,1001");
  await importFile("Surname,Passport,Cabin\nBauer,A1,1002");

  await importFile("Surname,Passport,Cabin\nBauer,A1,1003");

  expect(await listPassengers()).toMatchObject([{ cabin: "1003" }]);
});

it("keeps the boarding progress of an updated passenger", async () => {
  await api.addPassenger(
    voyageId,
    { surname: "Bauer", docNumber: "A1", docExpiry: "2199-01-01" },
    { checkedIn: true }
  );

  await importFile("Surname,Passport,Cabin\nBauer,A1,9110");

  expect(await listPassengers()).toMatchObject([{ cabin: "9110", checkedIn: true, status: "green" }]);
});

it("recognizes a passenger whose every identifier was corrected on a device", async () => {
  const corrections = { surname: "Bower", docNumber: "B2", birthDate: "1959-02-11", bookingCode: "XY" };
  const text = "Surname,Passport,DOB,Booking\nBauer,A1,1959-11-02,NF";
  await importFile(text);
  await api.editPassenger((await listPassengers())[0].id, corrections);

  await importFile(text);

  expect(await listPassengers()).toMatchObject([corrections]);
});

it("does not restore a deleted passenger", async () => {
  await importFile("Surname,Given names\nBauer,Jan");
  await api.deletePassenger((await listPassengers())[0].id);

  await importFile("Surname,Given names\nBauer,Jan");

  expect(await listPassengers()).toMatchObject([{ deleted: true }]);
});

it.each([
  ["a file over 10 MB", 413, "payloadTooLarge", Buffer.alloc(MAX_IMPORT_BYTES + 1), {}],
  ["a PDF", 415, "unsupportedFile", "%PDF-1.7", {}],
  ["no body", 422, "noPassengerRows", undefined, {}],
  ["ambiguous dates", 422, "dateOrderRequired", "Surname,DOB\nBauer,02/11/1959", { dateOrder: "" }],
  ["an unknown dateOrder", 400, "invalidRequest", CLEAN_TEXT, { dateOrder: "european" }],
  ["a dryRun without a value", 400, "invalidRequest", CLEAN_TEXT, { dryRun: "" }],
  ["a misspelled dryRun", 400, "invalidRequest", CLEAN_TEXT, { dryrun: true }],
])("answers %s with %i %s", async (_, status, code, contents, query) => {
  expect(await postFile(contents, query)).toMatchObject({ status, body: { error: { code } } });
});

it("rejects an import into a deleted voyage", async () => {
  await api.deleteVoyage(voyageId);

  expect(await postFile(CLEAN_TEXT)).toMatchObject({
    status: 404,
    body: { error: { code: "voyageNotFound" } },
  });
});
