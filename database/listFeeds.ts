import { sql } from "@/database/kysely";
import type { Connection } from "@/database/schema";
import type { IsoDate } from "@/domain/dates";

/** The device's position in the passenger feed of one voyage. */
export interface Feed {
  voyageId: string;
  voyageVersion: number;
  cursor: string | null;
  isDownloaded: number;
}

/** Returns the feeds of `voyageIds` and of each voyage with an accepted change, if the server has the voyage. */
export function listFeeds(connection: Connection, voyageIds: string[]): Promise<Feed[]> {
  const acceptedVoyageIds = connection
    .selectFrom("queuedChanges")
    .select("voyageId")
    .where("state", "=", "accepted");
  return connection
    .selectFrom("voyages")
    .select(["id as voyageId", "serverVersion as voyageVersion", "cursor", "isDownloaded"])
    .where("serverVersion", ">", 0)
    .where((builder) => builder("id", "in", voyageIds).or("id", "in", acceptedVoyageIds))
    .execute();
}

/**
 * Returns the voyages whose download has started, and those that overlap `period`.
 * A queued deletion does not end the subscription, because the feed can hold a check-in that cancels it.
 */
export async function listSubscribedVoyageIds(
  connection: Connection,
  period: { startDate: IsoDate; endDate: IsoDate }
): Promise<string[]> {
  const rows = await connection
    .selectFrom("voyages")
    .select("id")
    .where(sql<boolean>`NOT serverJson ->> 'deleted'`)
    .where((builder) =>
      builder.or([
        builder("cursor", "is not", null),
        builder("isDownloaded", "=", 1),
        sql<boolean>`(json ->> 'startDate' <= ${period.endDate} AND json ->> 'endDate' >= ${period.startDate})`,
      ])
    )
    .execute();
  return rows.map(({ id }) => id);
}
