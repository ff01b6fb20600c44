import { retry } from "es-toolkit";
import { sql } from "kysely";
import { DatabaseError } from "pg";
import { createFeedReader } from "@/server/storage/createFeedReader";
import type { Database } from "@/server/storage/databaseSchema";
import { findRecords } from "@/server/storage/findRecords";
import { selectPassengerAggregates } from "@/server/storage/passengerQueries";
import type { VoyageStorage, VoyageTransaction } from "@/server/storage/types";
import { writeRecords } from "@/server/storage/writeRecords";

const UNIQUE_VIOLATION = "23505";
const DEADLOCK_DETECTED = "40P01";
const MAX_CONFLICT_RETRY_COUNT = 2;

/** Transactions of two voyages hold different locks, so both can insert the same change id or passenger id. */
function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof DatabaseError && (error.code === UNIQUE_VIOLATION || error.code === DEADLOCK_DETECTED)
  );
}

function runLockedTransaction<Result>(
  database: Database,
  voyageId: string,
  operation: (transaction: VoyageTransaction) => Promise<Result>
): Promise<Result> {
  // Under a stricter isolation level, reads would not see the commits of the lock's previous holders.
  const transactionBuilder = database.transaction().setIsolationLevel("read committed");
  return transactionBuilder.execute(async (transaction) => {
    // Unlike a row lock, an advisory lock also covers a voyage that has no row yet.
    await sql`select pg_advisory_xact_lock(hashtextextended(${voyageId}, 0))`.execute(transaction);
    return operation({
      findRecords: (keys) => findRecords(transaction, voyageId, keys),
      listPassengerAggregates: () =>
        selectPassengerAggregates(transaction).where("voyage_id", "=", voyageId).execute(),
      writeRecords: (writes) => writeRecords(transaction, voyageId, writes),
    });
  });
}

export function createVoyageStorage(database: Database): VoyageStorage {
  return {
    async listVoyages() {
      const rows = await database
        .selectFrom("voyages")
        .innerJoin("voyage_summaries", "voyage_id", "id")
        .select(["record", "summary"])
        .where("deleted", "=", false)
        .orderBy("start_date")
        .orderBy("id")
        .execute();
      return rows.map(({ record, summary }) => ({ ...record, counts: summary.counts }));
    },

    async findVoyage(voyageId) {
      const row = await database
        .selectFrom("voyages")
        .select("record")
        .where("id", "=", voyageId)
        .executeTakeFirst();
      return row?.record ?? null;
    },

    listChangedPassengers: createFeedReader(database),

    runVoyageTransaction: (voyageId, operation) =>
      retry(() => runLockedTransaction(database, voyageId, operation), {
        retries: MAX_CONFLICT_RETRY_COUNT,
        shouldRetry: isWriteConflict,
      }),
  };
}
