import { once } from "es-toolkit";
import { z } from "zod";
import type { PushResult } from "@/domain/schemas/api";
import { pendingChangeSchema } from "@/domain/schemas/pendingChange";
import { describeValidationError } from "@/domain/schemas/primitives";
import type { RejectionCode } from "@/domain/schemas/rejection";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { AccountStorage } from "@/server/storage/types";
import type { CommitQueue } from "@/server/sync/CommitQueue";
import type { ChangeSubmission } from "@/server/sync/commitChanges";

const identifiedInputSchema = z.object({ id: z.string() });

interface PushContext {
  storage: AccountStorage;
  commitQueue: CommitQueue;
}

function rejectMalformedChange(input: unknown, error: z.ZodError): PushResult {
  return {
    id: identifiedInputSchema.safeParse(input).data?.id ?? null,
    outcome: "rejected",
    reason: { code: "invalidChange" satisfies RejectionCode, message: describeValidationError(error) },
  };
}

/** An unknown author, as after a restore from backup, counts as a deactivated agent, whose check-ins apply. */
function resolveAuthor(users: StaffUser[], authorId: string): StaffUser {
  const author = users.find(({ id }) => id === authorId);
  return author ?? { id: authorId, email: "", displayName: "Unknown user", role: "agent", active: false };
}

/**
 * Parses and applies `inputs` in order, in one batch for each run of changes to the same voyage.
 * Returns one result for each input.
 */
export async function pushChanges(
  { storage, commitQueue }: PushContext,
  inputs: unknown[],
  sender: StaffUser
): Promise<PushResult[]> {
  const listUsers = once(() => storage.listUsers());
  const results: PushResult[] = [];
  let batch: ChangeSubmission[] = [];

  for (const input of inputs) {
    const { data: change, error } = pendingChangeSchema.safeParse(input);
    if (error || change.voyageId !== batch[0]?.change.voyageId) {
      results.push(...(await commitQueue.commitBatch(batch)));
      batch = [];
    }
    if (error) {
      results.push(rejectMalformedChange(input, error));
    } else {
      const author =
        change.authorId === sender.id ? sender : resolveAuthor(await listUsers(), change.authorId);
      batch.push({ change, author, sender });
    }
  }
  return [...results, ...(await commitQueue.commitBatch(batch))];
}
