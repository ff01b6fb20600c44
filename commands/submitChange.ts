import type { Services } from "@/commands/createServices";
import { insertQueuedChange } from "@/database/changeQueue";
import type { DatabaseOperation } from "@/database/createLocalDatabase";
import { getDeviceState } from "@/database/deviceState";
import { createRecordReader } from "@/database/readRecords";
import type { Connection } from "@/database/schema";
import { saveLocalRecords } from "@/database/writeRecords";
import { applyChange } from "@/domain/changes/applyChange";
import { toIsoDate } from "@/domain/dates";
import { assertChangePermitted } from "@/domain/permissions";
import { type PendingChange, pendingChangeSchema } from "@/domain/schemas/pendingChange";
import { describeValidationError } from "@/domain/schemas/primitives";
import { ChangeRejectedError } from "@/domain/schemas/rejection";

type WithoutOrigin<Change> = Change extends unknown
  ? Omit<Change, "id" | "deviceId" | "authorId" | "createdAt">
  : never;

/** The members of a change that a command decides. */
export type ChangeDraft = WithoutOrigin<PendingChange>;

/**
 * Validates `draft`, applies it to the visible records and appends it to the queue.
 *
 * @throws {ChangeRejectedError}
 */
export async function enqueueChange(
  { adapters, sessionManager }: Services,
  connection: Connection,
  draft: ChangeDraft
): Promise<void> {
  const { user } = sessionManager.getSession();
  const now = adapters.clock.getCurrentTime();
  const { deviceId } = await getDeviceState(connection);
  const { data: change, error } = pendingChangeSchema.safeParse({
    ...draft,
    id: adapters.random.createUuid(),
    deviceId,
    authorId: user.id,
    createdAt: now.toISOString(),
  });
  if (error) {
    throw new ChangeRejectedError("invalidChange", describeValidationError(error));
  }
  const users = { author: user, sender: user };
  assertChangePermitted(change, users);

  const { record, writes } = await applyChange(change, {
    ...users,
    reader: createRecordReader(connection),
    today: toIsoDate(now),
    getNextUpdatedAt: () => change.createdAt,
  });
  await saveLocalRecords(connection, writes);
  await insertQueuedChange(connection, {
    change,
    authorName: user.displayName,
    isCreate: record.version === 1,
  });
}

/** Runs `operation` in one transaction, and requests a push once it is committed. */
export async function updateQueue<Result>(
  services: Services,
  operation: DatabaseOperation<Result>
): Promise<Result> {
  const result = await services.database.write(operation);
  services.syncScheduler.requestSync();
  return result;
}

/** Resolves once the change is stored on the device. It never waits for the network. */
export function submitChange(services: Services, draft: ChangeDraft): Promise<void> {
  return updateQueue(services, (connection) => enqueueChange(services, connection, draft));
}
