import { buffer } from "node:stream/consumers";
import { fromBufferPromise } from "yauzl";
import { ApiError } from "@/server/http/ApiError";

const MAX_UNZIPPED_MEGABYTES = 100;
const MAX_UNZIPPED_BYTES = MAX_UNZIPPED_MEGABYTES * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
const WORKBOOK_PART_PATTERN = /^xl\/.*\.(?:xml|rels)$/;

/** Maps a path in the archive to its XML. */
export type WorkbookParts = Record<string, Buffer>;

export function createWorkbookTooLargeError(cause: string): ApiError {
  return new ApiError("workbookTooLarge", `${cause} Copy only the passenger list into a new file.`);
}

/** The declared sizes can be trusted, because yauzl stops inflating an entry that exceeds its own. */
export async function unzipWorkbook(bytes: Buffer): Promise<WorkbookParts> {
  const archive = await fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ENTRY_COUNT) {
    throw createWorkbookTooLargeError("The workbook has too many sheets or pictures.");
  }
  const parts: WorkbookParts = {};
  let unzippedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (WORKBOOK_PART_PATTERN.test(entry.fileName)) {
      unzippedByteCount += entry.uncompressedSize;
      if (unzippedByteCount > MAX_UNZIPPED_BYTES) {
        throw createWorkbookTooLargeError(`The workbook unpacks to more than ${MAX_UNZIPPED_MEGABYTES} MB.`);
      }
      parts[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
    }
  }
  return parts;
}
