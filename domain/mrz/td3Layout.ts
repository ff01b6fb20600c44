// The layout of a passport's machine-readable zone: ICAO Doc 9303 Part 4, size TD3.

export const FILLER = "<";
export const NAME_SEPARATOR = "<<";
export const LINE_COUNT = 2;
export const LINE_LENGTH = 44;
export const NAME_FIELD_LENGTH = 39;
export const DOC_NUMBER_LENGTH = 9;
/** Germany is the only state whose MRZ code does not have three letters. */
export const GERMANY_CODES = { mrz: "D<<", iso: "DEU" };

const FIELD_POSITIONS = {
  docType: { lineIndex: 0, offset: 0, length: 2 },
  docIssuer: { lineIndex: 0, offset: 2, length: 3 },
  name: { lineIndex: 0, offset: 5, length: NAME_FIELD_LENGTH },
  docNumber: { lineIndex: 1, offset: 0, length: DOC_NUMBER_LENGTH },
  docNumberCheckDigit: { lineIndex: 1, offset: 9, length: 1 },
  nationality: { lineIndex: 1, offset: 10, length: 3 },
  birthDate: { lineIndex: 1, offset: 13, length: 6 },
  birthDateCheckDigit: { lineIndex: 1, offset: 19, length: 1 },
  sex: { lineIndex: 1, offset: 20, length: 1 },
  docExpiry: { lineIndex: 1, offset: 21, length: 6 },
  docExpiryCheckDigit: { lineIndex: 1, offset: 27, length: 1 },
  optionalData: { lineIndex: 1, offset: 28, length: 14 },
  optionalDataCheckDigit: { lineIndex: 1, offset: 42, length: 1 },
  compositeCheckDigit: { lineIndex: 1, offset: 43, length: 1 },
};
type Td3Field = keyof typeof FIELD_POSITIONS;

const COMPOSITE_FIELDS = ["docNumber", "birthDate", "docExpiry", "optionalData"] as const;

/** Returns the characters of `field` as printed, including fillers. */
export function readField(lines: readonly string[], field: Td3Field): string {
  const { lineIndex, offset, length } = FIELD_POSITIONS[field];
  return lines[lineIndex]?.slice(offset, offset + length) ?? "";
}

/** Returns the characters that the composite check digit covers. */
export function readCompositeText(lines: readonly string[]): string {
  return COMPOSITE_FIELDS.map(
    (field) => readField(lines, field) + readField(lines, `${field}CheckDigit`)
  ).join("");
}
