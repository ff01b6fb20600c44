import { buildDateCell, buildWorkbook, buildZip } from "@/test/support/import/buildWorkbook";
import { parseFile } from "@/test/support/import/parseLines";

const ROWS = [
  ["Surname", "Cabin"],
  ["Bauer", 6118],
];
const CENTRAL_HEADER_SIGNATURE = Buffer.from("504b0102", "hex");
const UNCOMPRESSED_SIZE_OFFSET = 24;

function buildZipWithDeclaredSize(declaredByteCount: number) {
  const bytes = buildZip({ "xl/workbook.xml": " ".repeat(1_000_000) });
  bytes.writeUInt32LE(declaredByteCount, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return bytes;
}

it.each([
  ["Date of birth", buildDateCell("1959-11-02"), { birthDate: "1959-11-02" }],
  ["Date of birth", buildDateCell("1925-01-31"), { birthDate: "1925-01-31" }],
  ["Date of birth", 32_216, { birthDate: "1988-03-14" }],
  ["Cabin", { value: 412, formatCode: "0000" }, { cabin: "0412" }],
  ["Cabin", { value: 8042, formatCode: "#,##0.00" }, { cabin: "8042" }],
  ["Booking code", { value: 1001, formatCode: '"NF-"0' }, { bookingCode: "NF-1001" }],
  ["Passport number", { value: 123_456_789, formatCode: "0.00E+00" }, { docNumber: "123456789" }],
])("reads the %s cell %j as %j", async (header, cell, expectedFields) => {
  const { rows } = await parseFile(
    buildWorkbook({
      rows: [
        ["Surname", header],
        ["Bauer", cell],
      ],
    })
  );

  expect(rows[0].fields).toMatchObject(expectedFields);
});

it("counts a serial number from 1904 in a workbook with that date system", async () => {
  const sheet = {
    uses1904Dates: true,
    rows: [
      ["Surname", "DOB"],
      ["Bauer", 30_754],
    ],
  };

  const { rows } = await parseFile(buildWorkbook(sheet));

  expect(rows[0].fields.birthDate).toBe("1988-03-14");
});

it("applies a merged cell to each of its rows", async () => {
  const { rows } = await parseFile(buildWorkbook({ rows: [...ROWS, ["Berg"]], mergedRanges: ["B2:B3"] }));

  expect(rows.map(({ fields }) => fields.cabin)).toEqual(["6118", "6118"]);
});

it.each([
  ["a cover sheet", { name: "Cover", rows: [["MS Aurora Bay"]] }],
  ["a hidden list", { name: "Old", isHidden: true, rows: [ROWS[0], ["Berg", 1]] }],
])("ignores %s", async (_, otherSheet) => {
  const { rows } = await parseFile(buildWorkbook(otherSheet, { rows: ROWS }));

  expect(rows.map(({ fields }) => fields.surname)).toEqual(["Bauer"]);
});

it("names the sheets of a workbook with two lists", async () => {
  const workbook = buildWorkbook({ name: "Guests", rows: ROWS }, { name: "Crew", rows: ROWS });

  await expect(parseFile(workbook)).rejects.toMatchObject({
    code: "severalTables",
    message: expect.stringContaining("“Guests” and “Crew”"),
  });
});

it("rejects dates that a spreadsheet converted only where the day can be a month", async () => {
  const rows = [
    ["Surname", "DOB"],
    ["Bauer", buildDateCell("1959-02-11")],
    ["Berg", "14/03/1988"],
  ];

  await expect(parseFile(buildWorkbook({ rows }))).rejects.toMatchObject({ code: "conflictingDateOrder" });
});

it("accepts an empty formatted cell in the last row of the sheet", async () => {
  const extraRowXml = '<row r="1048576"><c r="XFD1048576" s="0"/></row>';

  const { rows } = await parseFile(buildWorkbook({ rows: ROWS, extraRowXml }));

  expect(rows).toHaveLength(1);
});

it.each([
  ['<row r="1048576"><c r="A1048576"><v>1</v></c></row>', "tooManyRows"],
  ['<row r="19000"><c r="XFD19000"><v>1</v></c></row>', "workbookTooLarge"],
  ['<row r="4000000000"/>', "workbookTooLarge"],
  ['<row><c r="A4000000000"/></row>', "workbookTooLarge"],
])("rejects a sheet with %s as %s", async (extraRowXml, code) => {
  await expect(parseFile(buildWorkbook({ rows: ROWS, extraRowXml }))).rejects.toMatchObject({ code });
});

it.each([
  ["an archive that unpacks to 2 GB", "workbookTooLarge", buildZipWithDeclaredSize(2_000_000_000)],
  ["an archive that understates its size", "damagedFile", buildZipWithDeclaredSize(100)],
  ["a truncated workbook", "damagedFile", buildWorkbook({ rows: ROWS }).subarray(0, 300)],
  ["a Word document", "unsupportedFile", buildZip({ "word/document.xml": "<document/>" })],
])("rejects %s as %s", async (_, code, bytes) => {
  await expect(parseFile(bytes)).rejects.toMatchObject({ code });
});
