import { FILLER, NAME_SEPARATOR, readField } from "@/domain/mrz/td3Layout";

type MrzLines = readonly [string, string];

/** Returns the fields that are printed above the MRZ on the photo page. */
export function listPrintedFields(mrzLines: MrzLines): [label: string, value: string][] {
  const [surname = "", givenNames = ""] = readField(mrzLines, "name").split(NAME_SEPARATOR);
  const values = {
    "Passport No.": readField(mrzLines, "docNumber"),
    Surname: surname,
    "Given names": givenNames,
  };
  return Object.entries(values).map(([label, value]) => [label, value.replaceAll(FILLER, " ").trim()]);
}

/** Returns the lines that OCR finds on the photo page. */
export function buildPageText(mrzLines: MrzLines): string[] {
  return [...listPrintedFields(mrzLines).flat(), ...mrzLines];
}
