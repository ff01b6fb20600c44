import { parseLines } from "@/test/support/import/parseLines";

const HEADER = "Surname;Given names;Sex;DOB;Cabin";
const VALID_ROWS = ["Bauer;Jan;M;1959-11-02;6118", "Holm;Ida;F;1974-06-30;0412"];

it.each([
  ["Name;Cabin", "van der Berg, Eva Maria;1"],
  ["Passenger name;Cabin", "van der Berg/Eva Maria MRS;1"],
  ["Name;First name", "van der Berg;Eva Maria"],
  ["Name;Surname", "Eva Maria;van der Berg"],
  ["Last name;First name;Middle name", "van der Berg;Eva;Maria"],
  ["Full name;Surname;Given names", "Mrs E. van der Berg;van der Berg;Eva Maria"],
])("reads the names under %j", async (header, line) => {
  const { rows } = await parseLines([header, line]);

  expect(rows[0].fields).toMatchObject({ surname: "van der Berg", givenNames: "Eva Maria" });
});

it.each([
  ["Name;Cabin", "Eva Maria Berg;1"],
  ["Name;Cabin", "Jan Bauer, Jr.;1"],
  ["Name;Surname", "Eva Berg;Berg"],
])("does not guess the surname under %j in %j", async (header, line) => {
  const { rows } = await parseLines([header, line]);

  expect(rows[0].exclusion.cause.code).toBe("ambiguousName");
});

it.each([
  ["Total;2;;;", "skipped", "notPassenger"],
  ["2 passengers", "skipped", "notPassenger"],
  ["Deck 8;;;;", "skipped", "notPassenger"],
  ["19. Date and signature by master, authorized agent or officer", "skipped", "notPassenger"],
  ["TBA;TBA;;;8042", "rejected", "missingName"],
  ['"""";Eva;F;1988-03-14;8042', "rejected", "invalidName"],
  [";;F;1988-03-14;8042", "rejected", "missingName"],
  ["M\ufffdller;Eva;F;1988-03-14;8042", "rejected", "invalidName"],
  ["Berg;Eva;F;1988-03-14;80;42", "rejected", "misalignedCells"],
  ["Berg;Jr;Nils;M;1988-03-14;", "rejected", "misalignedCells"],
  ["Berg;F;1988-03-14;8042", "rejected", "misalignedCells"],
])("marks %j as %s with %s", async (line, outcome, code) => {
  const { rows } = await parseLines([HEADER, ...VALID_ROWS, line]);

  expect(rows.at(-1).exclusion).toMatchObject({ outcome, cause: { code } });
});

it.each(["Total;Eva;F;1988-03-14;8042", "Berg;;;;", "Berg;Eva"])(
  "accepts %j as a passenger",
  async (line) => {
    const { rows } = await parseLines([HEADER, ...VALID_ROWS, line]);

    expect(rows.at(-1).exclusion).toBeUndefined();
  }
);

it("keeps a row whose invalid value is left blank", async () => {
  const { rows } = await parseLines([HEADER, "Berg;Eva;F;31/02/1988;8042"]);

  expect(rows[0]).toMatchObject({
    exclusion: undefined,
    fields: { surname: "Berg", birthDate: null },
    validationErrors: [{ code: "invalidDate", field: "birthDate", value: "31/02/1988" }],
  });
});

it("writes the accompanying adult into the notes", async () => {
  const { rows } = await parseLines(["Surname;Remarks;Accompanied by", "Berg;Nut allergy;Eva Berg"]);

  expect(rows[0].fields.notes).toBe("Accompanying adult: Eva Berg\nNut allergy");
});

it("omits a repeated header row", async () => {
  const { rows } = await parseLines([HEADER, VALID_ROWS[0], HEADER, VALID_ROWS[1]]);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
});

it("rejects a second header with another column order", async () => {
  const lines = [HEADER, VALID_ROWS[0], "Given names;Surname;Sex;DOB;Cabin", "Ida;Holm;F;;"];

  await expect(parseLines(lines)).rejects.toThrow("Rows 1 and 3 start lists with different columns.");
});

it.each(["Berg;Sweden;SE", "Berg;;SE"])("combines two columns for one field in %j", async (line) => {
  const { rows } = await parseLines(["Surname;Nationality;Citizenship", line]);

  expect(rows[0].fields.nationality).toBe("SWE");
});

it("rejects two columns that disagree on one field", async () => {
  await expect(parseLines(["Surname;Cabin;Stateroom", "Berg;8042;6118"])).rejects.toThrow(
    "The columns “Cabin” and “Stateroom” mean the same, but differ in row 2."
  );
});

it("lists each column with the fields that it fills", async () => {
  const { columns } = await parseLines(["Name;Cabin;Dining;;", "Berg, Eva;8042;Late;VIP;"]);

  expect(columns).toEqual([
    { header: "Name", fields: ["surname", "givenNames"] },
    { header: "Cabin", fields: ["cabin"] },
    { header: "Dining", fields: [] },
    { header: "Column 4", fields: [] },
  ]);
});
