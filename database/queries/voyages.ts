import { sql } from "@/database/kysely";
import { getManifestCounts, type ManifestCounts } from "@/database/queries/manifest";
import type { Connection } from "@/database/schema";
import type { Voyage, VoyageCounts } from "@/domain/schemas/voyage";

const DOWNLOAD_COLUMNS = ["id", "cursor", "isDownloaded", "serverCountsJson"] as const;

interface VoyageSyncRow {
  id: string;
  cursor: string | null;
  isDownloaded: number;
  serverCountsJson: string | null;
}

export type VoyageDownloadStatus = "notStarted" | "partial" | "complete";

export interface VoyageSummary extends Pick<Voyage, "id" | "name" | "ship" | "startDate" | "endDate"> {
  /** Counted on this device once the download is complete; until then, as the server last reported them. */
  counts: VoyageCounts;
  downloadState: VoyageDownloadStatus;
}

export interface VoyageDetails extends Pick<VoyageSummary, "counts" | "downloadState"> {
  voyage: Voyage;
  /** The server version behind `voyage`. A change to these values carries it. */
  baseVersion: number;
  /** Counts of the passengers that are stored on this device. */
  manifestCounts: ManifestCounts;
}

function getDownloadState({ cursor, isDownloaded }: VoyageSyncRow): VoyageDownloadStatus {
  if (isDownloaded) {
    return "complete";
  }
  return cursor === null ? "notStarted" : "partial";
}

/** Returns `null` if the device's own counts take precedence. */
function getServerCounts({ isDownloaded, serverCountsJson }: VoyageSyncRow): VoyageCounts | null {
  return isDownloaded || serverCountsJson === null ? null : JSON.parse(serverCountsJson);
}

/** Returns the voyages that are not deleted, ordered by start date. */
export async function listVoyageSummaries(connection: Connection): Promise<VoyageSummary[]> {
  const rows = await connection
    .selectFrom("voyages")
    .select([
      ...DOWNLOAD_COLUMNS,
      sql<string>`json ->> 'name'`.as("name"),
      sql<string>`json ->> 'ship'`.as("ship"),
      sql<string>`json ->> 'startDate'`.as("startDate"),
      sql<string>`json ->> 'endDate'`.as("endDate"),
    ])
    .where(sql<boolean>`NOT json ->> 'deleted'`)
    .orderBy("startDate")
    .orderBy("name")
    .execute();

  const summaries: VoyageSummary[] = [];
  for (const row of rows) {
    const { id, name, ship, startDate, endDate } = row;
    const counts = getServerCounts(row) ?? (await getManifestCounts(connection, id));
    summaries.push({ id, name, ship, startDate, endDate, counts, downloadState: getDownloadState(row) });
  }
  return summaries;
}

/** Returns `null` for a voyage that is unknown or deleted. */
export async function findVoyageDetails(
  connection: Connection,
  voyageId: string
): Promise<VoyageDetails | null> {
  const row = await connection
    .selectFrom("voyages")
    .select([...DOWNLOAD_COLUMNS, "json", "serverVersion"])
    .where("id", "=", voyageId)
    .where(sql<boolean>`NOT json ->> 'deleted'`)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const manifestCounts = await getManifestCounts(connection, voyageId);
  return {
    voyage: JSON.parse(row.json),
    baseVersion: row.serverVersion,
    counts: getServerCounts(row) ?? manifestCounts,
    manifestCounts,
    downloadState: getDownloadState(row),
  };
}

/** Until this is true, a lookup without candidates does not prove that the passenger is not on the voyage. */
export async function isVoyageDownloaded(connection: Connection, voyageId: string): Promise<boolean> {
  const row = await connection
    .selectFrom("voyages")
    .select("isDownloaded")
    .where("id", "=", voyageId)
    .executeTakeFirst();
  return row?.isDownloaded === 1;
}
