import { parseMrz } from "@/domain/mrz/parseMrz";
import { splitTypedMrz } from "@/domain/mrz/splitTypedMrz";
import mrzCases from "@/test/fixtures/mrz-cases.json";

const NAME = "P<GBRTHORNWICK<<ISOLDE<MAE";
const FIXED_FIELDS = "5382049173GBR8403179F3108228";
const FIRST_LINE = `${NAME}<<<<<<<<<<<<<<<<<<`;
const SECOND_LINE = `${FIXED_FIELDS}<<<<<<<<<<<<<<04`;

describe("splitTypedMrz", () => {
  it.each([
    ["lower case", `${FIRST_LINE}\n${SECOND_LINE}`.toLowerCase()],
    ["spaces", `${FIRST_LINE}\n538204917 3 GBR 840317 9 F 310822 8 <<<<<<<<<<<<<< 04`],
    ["blank lines", `\r\n${FIRST_LINE}\r\n \r\n${SECOND_LINE}\r\n`],
    ["no line break", FIRST_LINE + SECOND_LINE],
    ["a space as the line break", `${FIRST_LINE} ${SECOND_LINE}`],
    ["an additional line break", `${FIRST_LINE}\n${FIXED_FIELDS}\n<<<<<<<<<<<<<<04`],
    ["no fillers after the name", `${NAME}\n${SECOND_LINE}`],
    ["line 2 directly after the name", NAME + SECOND_LINE],
    ["too many fillers after the name", `${FIRST_LINE}<<<<${SECOND_LINE}`],
    ["too few fillers in the optional data", `${FIRST_LINE}\n${FIXED_FIELDS}<<<04`],
    ["too many fillers in the optional data", `${FIRST_LINE}\n${FIXED_FIELDS}${"<".repeat(20)}04`],
  ])("restores the printed lines from text with %s", (_, text) => {
    expect(splitTypedMrz(text)).toEqual([FIRST_LINE, SECOND_LINE]);
  });

  it.each([
    ["ZE550318B<<20", "ZE550318B<<<<<20"],
    ["12<34<20", "12<34<<<<<<<<<20"],
    ["<<<4", "<<<<<<<<<<<<<<<4"],
  ])("pads the optional data %s to %s", (typedEnd, expectedEnd) => {
    const [, secondLine] = splitTypedMrz(`${FIRST_LINE}\n${FIXED_FIELDS}${typedEnd}`);

    expect(secondLine).toBe(FIXED_FIELDS + expectedEnd);
  });

  it("changes no character of complete lines, whether valid or corrupted", () => {
    const printedLines = mrzCases.map(({ lines }) => lines);

    expect(printedLines.map((lines) => splitTypedMrz(lines.join("")))).toEqual(printedLines);
  });

  it.each([
    ["the final check digits are missing", `${FIRST_LINE}\n${FIXED_FIELDS}<<<<<`],
    ["a docNumber digit is missing", FIRST_LINE + SECOND_LINE.slice(1)],
    ["a birthDate digit is missing", `${FIRST_LINE}\n${SECOND_LINE.replace("8403", "843")}`],
    ["the name is too long", `${NAME}${"A".repeat(20)}\n${SECOND_LINE}`],
    ["line 1 is missing", SECOND_LINE],
    ["line 2 is missing", FIRST_LINE],
  ])("yields a format error when %s", (_, text) => {
    expect(parseMrz(splitTypedMrz(text), "2027-06-01")).toEqual({ valid: false, error: "format" });
  });

  it("returns no lines for blank text", () => {
    expect(splitTypedMrz(" \n ")).toEqual([]);
  });
});
