import { selectVoyageEntries } from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";

export interface SignatureCounts {
  signedCount: number;
  /** The passengers of `signedCount` who are checked in. */
  checkedInCount: number;
}

/** Counts the passengers on this device who have signed the current rules of the voyage. */
export function countCurrentSignatures(connection: Connection, voyageId: string): Promise<SignatureCounts> {
  const count = connection.fn.countAll<number>();
  return selectVoyageEntries(connection, voyageId)
    .where("isSigned", "=", 1)
    .select([count.as("signedCount"), count.filterWhere("checkedIn", "=", 1).as("checkedInCount")])
    .executeTakeFirstOrThrow();
}
