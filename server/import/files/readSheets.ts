import { ApiError } from "@/server/http/ApiError";
import { readCsv } from "@/server/import/files/readCsv";
import { readWorkbook } from "@/server/import/files/readWorkbook";
import type { Sheet } from "@/server/import/types";

const ZIP_SIGNATURE = "504b0304";
const SIGNATURE_BYTE_COUNT = 4;
const UNSUPPORTED_FORMATS = [
  { signature: "d0cf11e0", description: "an old Office file (such as XLS) or has a password" },
  { signature: "25504446", description: "a PDF" },
  { signature: "89504e47", description: "a picture" },
  { signature: "ffd8ff", description: "a picture" },
];

/** Identifies the format by content, because file names and media types are unreliable. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) {
    throw new ApiError("noPassengerRows", "The file is empty. Choose the file that holds the list.");
  }
  const leadingHex = bytes.toString("hex", 0, SIGNATURE_BYTE_COUNT);
  const format = UNSUPPORTED_FORMATS.find(({ signature }) => leadingHex.startsWith(signature));
  if (format) {
    throw new ApiError(
      "unsupportedFile",
      `This file is ${format.description}. Save the list as XLSX or CSV.`
    );
  }
  return leadingHex === ZIP_SIGNATURE ? await readWorkbook(bytes) : [readCsv(bytes)];
}
