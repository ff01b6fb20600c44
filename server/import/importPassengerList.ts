import { randomUUID } from "node:crypto";
import { compact, countBy } from "es-toolkit";
import { toIsoDate } from "@/domain/dates";
import type { DateOrder, ImportResult, ImportRow } from "@/domain/schemas/passengerImport";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { ApiError } from "@/server/http/ApiError";
import { IMPORT_DEVICE_ID } from "@/server/import/matching/planUpdate";
import { parsePassengerList } from "@/server/import/parsePassengerList";
import { planImport, type RowWrite } from "@/server/import/planImport";
import type { VoyageStorage, VoyageTransaction } from "@/server/storage/types";
import { applySubmissions, type ChangeSubmission } from "@/server/sync/commitChanges";

const ZERO_COUNTS = { created: 0, updated: 0, unchanged: 0, rejected: 0, skipped: 0 };

interface ImportRequest {
  voyageId: string;
  user: StaffUser;
  bytes: Buffer;
  dryRun: boolean;
  dateOrder: DateOrder | null;
}

/** Throws if a change is rejected, which rolls back the whole import. */
async function applyWrites(
  transaction: VoyageTransaction,
  writes: RowWrite[],
  { voyageId, user }: ImportRequest
): Promise<void> {
  const origin = {
    voyageId,
    deviceId: IMPORT_DEVICE_ID,
    authorId: user.id,
    createdAt: new Date().toISOString(),
  };
  const submissions = writes.map(
    (write): ChangeSubmission => ({
      change: { id: randomUUID(), entity: "passenger", op: "upsert", ...origin, ...write },
      author: user,
      sender: user,
    })
  );
  for (const result of await applySubmissions(transaction, submissions)) {
    if (result.outcome === "rejected") {
      throw new Error(`A planned change to voyage ${voyageId} was rejected: ${result.reason.message}`);
    }
  }
}

function countRows(rows: ImportRow[]): ImportResult["counts"] {
  return {
    ...ZERO_COUNTS,
    ...countBy<ImportRow, string>(rows, ({ outcome }) => outcome),
    incomplete: rows.filter(({ missingFields }) => missingFields.length > 0).length,
  };
}

/** Matches and writes under the voyage's lock, so a repeated or concurrent request duplicates nobody. */
export async function importPassengerList(
  storage: VoyageStorage,
  request: ImportRequest
): Promise<ImportResult> {
  const { voyageId, bytes, dateOrder, dryRun } = request;
  const list = await parsePassengerList(bytes, dateOrder, toIsoDate(new Date()));

  const rows = await storage.runVoyageTransaction(voyageId, async (transaction) => {
    const { voyage } = await transaction.findRecords({});
    if (!voyage || voyage.deleted) {
      throw new ApiError("voyageNotFound", `Voyage ${voyageId} does not exist`);
    }
    const plans = planImport(voyageId, list.rows, await transaction.listPassengerAggregates());
    if (!dryRun) {
      await applyWrites(transaction, compact(plans.map(({ write }) => write)), request);
    }
    return plans.map(({ row }) => row);
  });
  return { columns: list.columns, ambiguousDate: list.ambiguousDate, counts: countRows(rows), rows };
}
