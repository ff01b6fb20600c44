import { FILLER, readField } from "@/domain/mrz/td3Layout";

type MrzLines = readonly [string, string];

/** Returns the text that is printed above the MRZ on the photo page. */
export function buildPrintedLines(mrzLines: MrzLines): string[] {
  const readText = (field: "docNumber" | "name"): string =>
    readField(mrzLines, field).split(FILLER).filter(Boolean).join(" ");
  return ["Passport No.", readText("docNumber"), "Name", readText("name")];
}

/** Returns the lines that OCR finds on the photo page. */
export function buildPageText(mrzLines: MrzLines): string[] {
  return [...buildPrintedLines(mrzLines), ...mrzLines];
}
