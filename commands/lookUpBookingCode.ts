import type { Services } from "@/commands/createServices";
import type { ManifestEntry } from "@/database/queries/manifest";
import { findBookingEntries } from "@/database/queries/scanCandidates";
import { isVoyageDownloaded } from "@/database/queries/voyages";
import { bookingCodeSchema, MAX_BOOKING_CODE_LENGTH } from "@/domain/schemas/passenger";

/** Includes a lone surrogate, which truncation can leave and a URL cannot encode. */
const UNPRINTABLE_PATTERN = /[\p{C}\s]+/gu;

export interface BookingLookupResult {
  /** The scanned text as one printable line of limited length. */
  bookingCode: string;
  entries: ManifestEntry[];
  isDownloadComplete: boolean;
}

/** Finds the passengers of a scanned or typed code. Text that is not a valid booking code matches none. */
export function lookUpBookingCode(
  { database }: Services,
  voyageId: string,
  text: string
): Promise<BookingLookupResult> {
  const { data: validCode } = bookingCodeSchema.safeParse(text);
  const truncatedText = (validCode ?? text).slice(0, MAX_BOOKING_CODE_LENGTH);
  return database.read(async (connection) => ({
    bookingCode: truncatedText.replace(UNPRINTABLE_PATTERN, " ").trim(),
    entries: validCode ? await findBookingEntries(connection, voyageId, validCode) : [],
    isDownloadComplete: await isVoyageDownloaded(connection, voyageId),
  }));
}
