import {
  array,
  assert,
  constantFrom,
  date,
  integer,
  oneof,
  property,
  record,
  string,
  stringMatching,
} from "fast-check";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { corruptCheckDigit } from "@/dev/passports/corruptCheckDigit";
import { extractMrz } from "@/domain/mrz/extractMrz";
import { parseMrz } from "@/domain/mrz/parseMrz";
import mrzCases from "@/test/fixtures/mrz-cases.json";
import ocrCases from "@/test/fixtures/ocr-frames.json";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

const REFERENCE_DATE = "2027-06-01";
const PROPERTY_OPTIONS = { seed: 9303, numRuns: 500 };

const dateArbitrary = date({
  min: new Date("1990-01-01"),
  max: new Date(REFERENCE_DATE),
  noInvalidDate: true,
}).map((instant) => instant.toISOString().slice(0, 10));
const passportArbitrary = record({
  docNumber: stringMatching(/^[A-Z0-9]{6,9}$/),
  surname: constantFrom("NG", "BAKK", "VAN DER KOLK"),
  givenNames: constantFrom("KIM", "ERIK", "ANNA ESTHER"),
  nationality: constantFrom("SWE", "DEU", "GBR", "BGD"),
  birthDate: dateArbitrary,
  docExpiry: dateArbitrary,
  sex: constantFrom("F", "M", "X"),
}).map(buildMrzFields);
const corruptionArbitrary = record({
  index: constantFrom(9, 19, 27, 42, 43),
  increment: integer({ min: 1, max: 9 }),
});
/** Each item is the text that OCR misreads in one frame, with its replacement. */
const misreadingsArbitrary = array(
  constantFrom(["", ""], ["0", "O"], ["1", "I"], ["8", "B"], ["<<<<", "<<K<"], ["<<<<", "<"], ["2", " 2"]),
  { minLength: 2, maxLength: 6 }
);

describe("extractMrz", () => {
  it.each(mrzCases.filter(({ expected }) => expected.valid))(
    "returns clean frames of $id unchanged",
    ({ lines }) => {
      expect(extractMrz([lines, lines])).toEqual(lines);
    }
  );

  it("returns any clean passport unchanged", () => {
    assert(
      property(passportArbitrary.map(buildMrzLines), (lines) => {
        expect(extractMrz([lines, lines])).toEqual(lines);
      }),
      PROPERTY_OPTIONS
    );
  });

  it("returns a corrupted check digit as read", () => {
    assert(
      property(passportArbitrary, corruptionArbitrary, (passport, corruption) => {
        const lines = corruptCheckDigit(buildMrzLines(passport), corruption);

        expect(extractMrz([lines, lines])).toEqual(lines);
      }),
      PROPERTY_OPTIONS
    );
  });

  it("never repairs a corrupted check digit in noisy frames", () => {
    assert(
      property(
        passportArbitrary,
        corruptionArbitrary,
        misreadingsArbitrary,
        (passport, corruption, misreadings) => {
          const [firstLine, secondLine] = corruptCheckDigit(buildMrzLines(passport), corruption);
          const frames = misreadings.map(([text, replacement]) => [
            passport.docNumber,
            firstLine,
            secondLine.replace(text, replacement),
          ]);

          expect(parseMrz(extractMrz(frames) ?? [], REFERENCE_DATE).valid).toBe(false);
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it("never mixes two passports", () => {
    const passportsArbitrary = array(passportArbitrary.map(buildMrzLines), { minLength: 2, maxLength: 2 });

    assert(
      property(passportsArbitrary, array(constantFrom(0, 1), { maxLength: 6 }), (passports, indexes) => {
        const frames = indexes.map((index) => passports[index]);

        expect([null, ...passports]).toContainEqual(extractMrz(frames));
      }),
      PROPERTY_OPTIONS
    );
  });

  it("returns null or TD3 lines for arbitrary text", () => {
    const lineArbitrary = oneof(
      string({ unit: "binary", maxLength: 150, size: "max" }),
      stringMatching(/^[P<K0-9?([\\]{0,100}$/, { size: "max" }),
      constantFrom(...ocrCases[0].frames.flat())
    );

    assert(
      property(array(array(lineArbitrary, { maxLength: 100, size: "max" }), { maxLength: 8 }), (frames) => {
        expect(extractMrz(frames)?.join("\n") ?? "").toMatch(/^(?:[A-Z0-9<]{44}\n[A-Z0-9<]{44})?$/);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 }
    );
  });

  it("terminates on a printed line of many words that resemble fillers", () => {
    const [, secondLine] = buildMrzLines(buildMrzFields());
    const frame = [`${"KK ".repeat(25)}AB`, `P<SWE${"K".repeat(88)}<<<ZAB`, secondLine];

    expect(extractMrz([frame, frame])).toBeNull();
  });

  it("ignores an oversized line", () => {
    const lines = buildMrzLines(buildMrzFields());
    const frame = [...lines, "0<".repeat(1_000_000)];

    expect(extractMrz([frame, frame])).toEqual(lines);
  });
});
