import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { extractMrz } from "@/domain/mrz/extractMrz";
import ocrCases from "@/test/fixtures/ocr-frames.json";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { scoreOcrFrames } from "@/test/support/scoreOcrFrames";

const FIRST_LINE = "P<GBRTHORNWICK<<ISOLDE<MAE<<<<<<<<<<<<<<<<<<";
const SECOND_LINE = "5382049173GBR8403179F3108228<<<<<<<<<<<<<<04";
const LINES = [FIRST_LINE, SECOND_LINE];

function buildLines(overrides) {
  return buildMrzLines(buildMrzFields(overrides));
}

function replaceText(lines, text, replacement) {
  return lines.map((line) => line.replace(text, replacement));
}

describe("extractMrz on recorded frames", () => {
  it("reads at least 75% of the passports", () => {
    const { correctCount } = scoreOcrFrames(["docNumber", "birthDate", "docExpiry"]);

    expect(correctCount / ocrCases.length).toBeGreaterThanOrEqual(0.75);
  });

  it.each(["docNumber", "birthDate", "docExpiry", "surname", "givenNames", "sex", "nationality"])(
    "accepts no incorrect %s",
    (fieldName) => {
      expect(scoreOcrFrames([fieldName]).incorrectCount).toBe(0);
    }
  );
});

describe("extractMrz repair", () => {
  it.each([
    ["letters in a date", "8403179", "B4O3I79"],
    ["digits in a state code", "GBR", "68R"],
    ["a glyph read twice in the nationality", "3GBR", "3G6BR"],
    ["digits in a name", "ISOLDE", "1S0LDE"],
    ["letters in the padding", "<<<<<<<<<<", "<<<<KcceS<"],
    ["guillemets", "<<<<", "««"],
    ["a guillemet for the name separator", "WICK<<", "WICK«"],
    ["a guillemet between given names", "ISOLDE<", "ISOLDE«"],
    ["a less-than-or-equal sign", "WICK<<", "WICK<≤"],
    ["a Cyrillic lookalike", "P<", "\u0420<"],
    ["dropped fillers", "<<<<<<<<<<", ""],
    ["spaces", "GBR", " GBR "],
    ["noise before the line", /^/, "| ae "],
    ["noise after the line", /$/, " oe :"],
  ])("repairs %s", (_, text, replacement) => {
    const frame = ["538204917", ...replaceText(LINES, text, replacement)];

    expect(extractMrz([frame, frame])).toEqual(LINES);
  });

  it.each([
    ["reversed lines", [SECOND_LINE, "PASSPORT", FIRST_LINE]],
    ["consecutive fragments", [FIRST_LINE, "5382049173GBR", "8403179F3108228<<<<<<", "<<<<<<<<04"]],
    ["fragments with dropped fillers", [FIRST_LINE, "5382049173GBR8403179F3108228<<<<", "<04"]],
    [
      "unordered fragments",
      [SECOND_LINE.slice(30), FIRST_LINE.slice(0, 19), SECOND_LINE.slice(0, 30), FIRST_LINE.slice(19)],
    ],
    [
      "a short line 2 before the printed number",
      [FIRST_LINE, "5382049173GBR8403179F3108228<<<<<04", "538204917"],
    ],
  ])("reads %s", (_, frame) => {
    expect(extractMrz([frame, frame])).toEqual(LINES);
  });

  it("does not move a doubled birthDate digit into the nationality", () => {
    const lines = buildLines({ docNumber: "AA3018275", nationality: "ARG", birthDate: "2001-12-25" });
    const frame = ["AA3018275", ...replaceText(lines, "ARG0", "ARGO0")];

    expect(extractMrz([frame, frame])).toEqual(lines);
  });

  it("ignores a misaligned last frame", () => {
    expect(extractMrz([LINES, LINES, replaceText(LINES, "538204917", "5382049917")])).toEqual(LINES);
  });

  it("outvotes a misread digit", () => {
    expect(extractMrz([LINES, LINES, replaceText(LINES, "840317", "840817")])).toEqual(LINES);
  });

  it.each([
    ["no frames", []],
    ["one frame", [LINES]],
    ["frames without line 1", [[SECOND_LINE], [SECOND_LINE]]],
    ["a tied date digit", [LINES, replaceText(LINES, "840317", "840817")]],
    ["a tied sex", [LINES, replaceText(LINES, "9F3", "9M3")]],
    ["a passport older than the last 6 frames", [LINES, LINES, [], [], [], [], []]],
  ])("returns null for %s", (_, frames) => {
    expect(extractMrz(frames)).toBeNull();
  });

  it.each([
    ["line 1 ends within the name", /LDE<MAE<+/, ""],
    ["the composite check digit is missing", "<04", "<"],
    ["the nationality is not a state code", "3GBR", "3GHR"],
  ])("returns null when %s", (_, text, replacement) => {
    const frame = replaceText(LINES, text, replacement);

    expect(extractMrz([frame, frame])).toBeNull();
  });
});

describe("extractMrz docNumber", () => {
  it.each([
    ["CG4729035", "C64729035"],
    ["CS4729035", "C84729035"],
    ["CL4729035", "C14729035"],
    ["CM4729035", "CW4729035"],
  ])(
    "returns null when the page has %s for %s, which has the same check digit",
    (printedNumber, docNumber) => {
      const frame = [printedNumber, ...buildLines({ docNumber })];

      expect(extractMrz([frame, frame, frame])).toBeNull();
    }
  );

  it.each(["53 820 4917", "5382O49I7", "538204317", "53#..9"])(
    "reads clean frames whose printed number is %s",
    (printedNumber) => {
      const frame = [printedNumber, ...LINES];

      expect(extractMrz([frame, frame])).toEqual(LINES);
    }
  );

  const noisyFrame = replaceText(LINES, "840317", "84O317");

  it("returns null for 3 noisy frames without a printed number", () => {
    expect(extractMrz([noisyFrame, noisyFrame, noisyFrame])).toBeNull();
  });

  it("reads 4 noisy frames without a printed number", () => {
    expect(extractMrz([noisyFrame, noisyFrame, noisyFrame, noisyFrame])).toEqual(LINES);
  });

  it("confirms 2 noisy frames by a printed number with spaces", () => {
    expect(extractMrz([["No. 53 820 4917", ...noisyFrame], noisyFrame])).toEqual(LINES);
  });

  it("replaces O with the 0 that the page has", () => {
    const frame = ["538204917", ...replaceText(LINES, "538204917", "5382O4917")];

    expect(extractMrz([frame, frame])).toEqual(LINES);
  });

  it.each([
    ["ARG", "22472903N"],
    ["ARG", "26472903N"],
    ["CAN", "647290351"],
  ])("keeps the leading digits of %s number %s", (docIssuer, docNumber) => {
    const lines = buildLines({ docIssuer, docNumber, birthDate: "1984-03-17" });
    const frame = [docNumber, ...replaceText(lines, "840317", "84O317")];

    expect(extractMrz([frame, frame])).toEqual(lines);
  });

  it.each(["004729035", "114729035"])("does not confirm the prefix of %s by the page", (docNumber) => {
    const lines = buildLines({ docNumber, birthDate: "1984-03-17" });
    const frame = [docNumber, ...replaceText(lines, "840317", "84O317")];

    expect(extractMrz([frame, frame])).toBeNull();
  });

  it("reads clean frames of a number that starts with 00", () => {
    const lines = buildLines({ docIssuer: "POL", docNumber: "004729035" });

    expect(extractMrz([lines, lines])).toEqual(lines);
  });
});

describe("extractMrz names", () => {
  it.each([
    ["MAE<", "MAEK"],
    ["ISOLDE<MAE", "ISOLDEKMAE"],
    ["ISOLDE<MAE", "ISOLDE<KMAE"],
    ["WICK<<", "WICKS<"],
  ])("restores %s from %s by the printed name", (text, replacement) => {
    const frame = ["Thornwick", "Isolde Mae", ...replaceText(LINES, text, replacement)];

    expect(extractMrz([frame, frame])).toEqual(LINES);
  });

  it("does not shorten a surname to a partly legible printed one", () => {
    const lines = buildLines({ surname: "DE LA CROIX" });
    const noisyFrame = ["DE", ...replaceText(lines, "DE<LA", "DE<KLA")];

    expect(extractMrz([noisyFrame, lines, lines])).toEqual(lines);
  });

  it("reads a guillemet within a surname as one filler", () => {
    const lines = buildLines({ surname: "DE LA CROIX" });
    const frame = replaceText(lines, "DE<LA", "DE«LA");

    expect(extractMrz([frame, frame])).toEqual(lines);
  });

  it("keeps a given name that is printed on its own line", () => {
    const frame = ["THORNWICK", "ISOLDE", "MAE", ...LINES];

    expect(extractMrz([frame, frame])).toEqual(LINES);
  });

  it.each([
    ["BAKK", "KIM"],
    ["ESSEX", "KEES"],
    ["NG", "MARK K"],
    ["WULANDARI", ""],
  ])("keeps the letters of %s %s that resemble fillers", (surname, givenNames) => {
    const lines = buildLines({ surname, givenNames });
    const frame = [surname, givenNames, ...lines];

    expect(extractMrz([frame, frame])).toEqual(lines);
  });
});

describe("extractMrz with two passports", () => {
  const firstTwin = buildLines({ givenNames: "MAJA", docNumber: "AA3018275" });
  const secondTwin = buildLines({ givenNames: "TOVA", docNumber: "AA3018276" });

  it("returns the most recent passport", () => {
    expect(extractMrz([firstTwin, firstTwin, firstTwin, secondTwin, secondTwin])).toEqual(secondTwin);
  });

  it("returns null after one frame of the next passport", () => {
    expect(extractMrz([firstTwin, firstTwin, secondTwin])).toBeNull();
  });

  it("does not take line 1 from the other passport", () => {
    expect(extractMrz([firstTwin, firstTwin, [secondTwin[1]], [secondTwin[1]]])).toBeNull();
  });
});
