import type { VoyageStorage } from "@/server/storage/types";
import { type ChangeSubmission, commitChanges } from "@/server/sync/commitChanges";

/** Commits changes that are expected to apply, and throws if any is rejected. */
export async function commitOrThrow(storage: VoyageStorage, submissions: ChangeSubmission[]): Promise<void> {
  const results = await commitChanges(storage, submissions);
  const rejection = results.find((result) => result.outcome === "rejected");
  if (rejection) {
    throw new Error(
      `Change ${rejection.id} was rejected with ${rejection.reason.code}: ${rejection.reason.message}`
    );
  }
}
