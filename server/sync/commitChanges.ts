import { addHours } from "date-fns/addHours";
import { applyChange } from "@/domain/changes/applyChange";
import type { ChangeResult } from "@/domain/changes/types";
import type { IsoDate } from "@/domain/dates";
import { assertChangePermitted } from "@/domain/permissions";
import type { PushResult } from "@/domain/schemas/api";
import { findRequestedBookingCode, getPassengerId, type PendingChange } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { AppliedChange, LookupKeys, VoyageStorage, VoyageTransaction } from "@/server/storage/types";
import { RecordBuffer } from "@/server/sync/RecordBuffer";

const MAX_UTC_OFFSET_HOURS = 14;

/** A change that `pendingChangeSchema` accepts, with the user who made it and the user who submits it. */
export interface ChangeSubmission {
  change: PendingChange;
  author: StaffUser;
  sender: StaffUser;
}

type AcceptedResult = Pick<ChangeResult, "outcome" | "record">;

/** Returns the date in UTC+14, so that no device's current date counts as the future. */
function getLatestCurrentDate(): IsoDate {
  return addHours(Date.now(), MAX_UTC_OFFSET_HOURS).toISOString().slice(0, "YYYY-MM-DD".length);
}

function collectLookupKeys(changes: PendingChange[]): Required<LookupKeys> {
  return {
    changeIds: changes.map(({ id }) => id),
    passengerIds: changes.filter((change) => change.entity !== "voyage").map(getPassengerId),
    bookingCodes: changes.flatMap((change) => findRequestedBookingCode(change) ?? []),
  };
}

async function replayChange(
  buffer: RecordBuffer,
  change: PendingChange,
  { recordId, outcome }: AppliedChange
): Promise<AcceptedResult> {
  const record =
    change.entity === "voyage"
      ? await buffer.findVoyage()
      : (await buffer.findPassengerAggregate(getPassengerId(change)))?.passenger;
  if (record?.id !== recordId) {
    throw new ChangeRejectedError(
      "alreadyExists",
      `Change ${change.id} was already applied to record ${recordId}`
    );
  }
  return { outcome, record };
}

async function applyNewChange(
  buffer: RecordBuffer,
  { change, author, sender }: ChangeSubmission
): Promise<AcceptedResult> {
  assertChangePermitted(change, { sender, author });
  const result = await applyChange(change, {
    reader: buffer,
    author,
    sender,
    today: getLatestCurrentDate(),
    getNextUpdatedAt: () => buffer.getNextUpdatedAt(),
  });
  buffer.addResult(change.id, result);
  return result;
}

async function applySubmission(buffer: RecordBuffer, submission: ChangeSubmission): Promise<PushResult> {
  const { id } = submission.change;
  const appliedChange = buffer.findAppliedChange(id);
  try {
    // A replay needs no permission: it writes nothing, and the sender's role may have changed since.
    const { outcome, record } = appliedChange
      ? await replayChange(buffer, submission.change, appliedChange)
      : await applyNewChange(buffer, submission);
    return { id, outcome, record };
  } catch (error) {
    if (error instanceof ChangeRejectedError) {
      return { id, outcome: "rejected", reason: { code: error.code, message: error.message } };
    }
    throw error;
  }
}

/** Has the contract of `commitChanges`, for a caller that already holds the voyage's lock. */
export async function applySubmissions(
  transaction: VoyageTransaction,
  submissions: ChangeSubmission[]
): Promise<PushResult[]> {
  const buffer = await RecordBuffer.load(
    transaction,
    collectLookupKeys(submissions.map(({ change }) => change))
  );
  const results: PushResult[] = [];
  for (const submission of submissions) {
    results.push(await applySubmission(buffer, submission));
  }
  await buffer.flushWrites();
  return results;
}

/**
 * Applies `submissions`, which must have the same `voyageId`, in order and in one transaction.
 * Returns one result for each. A rejected change does not affect the others.
 */
export async function commitChanges(
  storage: VoyageStorage,
  submissions: ChangeSubmission[]
): Promise<PushResult[]> {
  const voyageId = submissions[0]?.change.voyageId;
  if (voyageId === undefined) {
    return [];
  }
  if (submissions.some(({ change }) => change.voyageId !== voyageId)) {
    throw new Error(`Expected voyageId ${voyageId} in all ${submissions.length} submissions`);
  }
  return await storage.runVoyageTransaction(voyageId, (transaction) =>
    applySubmissions(transaction, submissions)
  );
}
