import { readFileSync } from "node:fs";
import iconv from "iconv-lite";
import expectedPassengers from "@/test/fixtures/import/expected.json";
import { parseFile, parseLines } from "@/test/support/import/parseLines";

const CLEAN_TEXT = readFileSync("test/fixtures/import/clean.csv", "utf8");

it.each([
  ["UTF-16 LE", iconv.encode(CLEAN_TEXT, "utf16le", { addBOM: true })],
  ["UTF-16 BE", iconv.encode(CLEAN_TEXT, "utf16be", { addBOM: true })],
  ["UTF-16 without a byte order mark", iconv.encode(CLEAN_TEXT, "utf16le")],
  ["Windows-1252", iconv.encode(CLEAN_TEXT, "windows-1252")],
  ["decomposed accents", CLEAN_TEXT.normalize("NFD")],
  ["typographic punctuation", CLEAN_TEXT.replace("'", "’").replaceAll("-", "–")],
  ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
  ["pipes", CLEAN_TEXT.replaceAll(",", "|")],
  ["a sep= line", `sep=;\n${CLEAN_TEXT.replaceAll(",", ";")}`],
  ["CR line endings", CLEAN_TEXT.replaceAll("\n", "\r")],
  ["mixed line endings", CLEAN_TEXT.replace("\n", "\r\n")],
  ["empty rows", CLEAN_TEXT.replaceAll("\n", "\n\n,,,\n")],
  ["trailing delimiters", CLEAN_TEXT.replaceAll("\n", ",\n")],
  ["a title with another delimiter", `Ship; voyage; date\n${CLEAN_TEXT}`],
])("reads the list with %s", async (_, contents) => {
  const { rows } = await parseFile(Buffer.from(contents));

  expect(rows.map(({ fields }) => fields)).toMatchObject(expectedPassengers);
});

it("reads a Windows-1252 name among names of another language", async () => {
  const text =
    "Surname;First\nSørensen;Bjørn\nKowalski;Przemyslaw\nNowak;Stanislaw\nWisniewski;Zbigniew\nKaminski;Wojciech";

  const { rows } = await parseFile(iconv.encode(text, "windows-1252"));

  expect(rows[0].fields.surname).toBe("Sørensen");
});

it("reads a UTF-8 name after 500 kB of ASCII", async () => {
  const asciiLines = Array.from({ length: 500 }, () => `Smith,${"x".repeat(1000)}`);

  const { rows } = await parseLines(["Surname,Notes", ...asciiLines, "Müller,"]);

  expect(rows.at(-1).fields.surname).toBe("Müller");
});

it.each([
  ["macroman", "Müller"],
  ["macroman", "Siobhán"],
  ["cp850", "Åkesson"],
  ["windows-1250", "Wałęsa"],
  ["windows-1251", "Иванов"],
])("omits a name in %s: %s", async (encoding, surname) => {
  const { rows } = await parseFile(iconv.encode(`Surname,Given names\n${surname},Anna`, encoding));

  expect(rows[0].fields.surname).toBeNull();
});

it("numbers rows as a spreadsheet does", async () => {
  const { rows } = await parseLines(["Title", "", "Surname,Notes", 'Bauer,"Two', 'lines"', "", "Berg,"]);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

it.each([
  ["is never closed", ['"Bauer,Jan', "Berg,Eva"]],
  ["is closed by the next row's opening quote", ['"Bauer,Jan', '"Berg",Eva']],
  ["is closed by a stray quote in a later row", ['"Bauer,Jan', 'Berg",Eva']],
])("names the row of a quote that %s", async (_, lines) => {
  await expect(parseLines(["Surname,Given names", "Holm,Ida", ...lines])).rejects.toMatchObject({
    code: "unclosedQuote",
    message: expect.stringContaining("row 3"),
  });
});

it.each([
  ["an empty file", "noPassengerRows", ""],
  ["a header without rows", "noPassengerRows", "Surname,Given names\n"],
  ["rows without a header", "headerNotFound", "Bauer,Jan\nBerg,Eva"],
  ["a million empty lines", "headerNotFound", "\n".repeat(1_000_000)],
  ["a row after 60,000 empty lines", "tooManyRows", `Surname,Cabin${"\n".repeat(60_001)}Bauer,1`],
  ["a PDF", "unsupportedFile", "%PDF-1.7\n"],
  ["an XLS workbook", "unsupportedFile", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["an HTML table", "unsupportedFile", "<table><tr><td>Surname</td></tr></table>"],
  ["binary data", "unsupportedFile", Buffer.from([1, 0, 2, 0, 0, 200])],
  ["20,001 rows", "tooManyRows", `Surname,Cabin\n${"Bauer,1\n".repeat(20_001)}`],
  ["200,000 rows", "tooManyRows", `Surname,Cabin\n${"B,1\n".repeat(200_000)}`],
])("rejects %s as %s", async (_, code, contents) => {
  await expect(parseFile(Buffer.from(contents))).rejects.toMatchObject({ code });
});

it("accepts 20,000 rows", async () => {
  const { rows } = await parseFile(Buffer.from(`Surname,Cabin\n${"Bauer,1\n".repeat(20_000)}`));

  expect(rows).toHaveLength(20_000);
});
