import { applyPassengerChange } from "@/domain/changes/applyPassengerChange";
import { applyVoyageChange } from "@/domain/changes/applyVoyageChange";
import type { ChangeContext, ChangeResult } from "@/domain/changes/types";
import type { PendingChange } from "@/domain/schemas/pendingChange";

/**
 * Merges `change` into the records of `context.reader` and returns the records to store, with their
 * status recalculated and their audit entries. The device and the server both write through this function.
 *
 * The caller first parses `change` with `pendingChangeSchema` and calls `assertChangePermitted`.
 *
 * @throws {ChangeRejectedError} If the change violates a rule.
 */
export function applyChange(change: PendingChange, context: ChangeContext): Promise<ChangeResult> {
  return change.entity === "voyage"
    ? applyVoyageChange(change, context)
    : applyPassengerChange(change, context);
}
