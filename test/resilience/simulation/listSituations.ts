import { uniq } from "es-toolkit";
import type { AuditEntry, AuditedField } from "@/domain/schemas/auditEntry";
import type { ServerVoyage, Simulation } from "@/test/resilience/simulation/types";

function hasField(values: { field: AuditedField }[], expectedField: AuditedField): boolean {
  return values.some(({ field }) => field === expectedField);
}

/** Returns the names of the situations that occurred in a finished schedule. */
export function listSituations(
  { actionLog, devices, network, situations }: Simulation,
  serverVoyages: ServerVoyage[]
): string[] {
  const auditEntries = serverVoyages.flatMap(({ items }) => items).flatMap((item) => item.auditEntries);
  const listEntries = (action: AuditEntry["action"]): AuditEntry[] =>
    auditEntries.filter((entry) => entry.action === action);
  const checkIns = listEntries("checkIn");
  const acceptedIds = network.listAcceptedIds();
  const deletedRecordIds = network.pushResults.flatMap((result) =>
    result.outcome !== "rejected" && result.record.deleted ? result.record.id : []
  );
  const rejectedActions = actionLog.filter(({ changeId }) => network.rejectedChangeIds.has(changeId));

  const hasOccurred = {
    "second check-in of a passenger": checkIns.some(
      ({ changedValues }) => !hasField(changedValues, "checkedIn")
    ),
    "check-in that is not green on arrival": checkIns.some(({ status }) => status !== "green"),
    "check-in restores a passenger": checkIns.some(({ changedValues }) => hasField(changedValues, "deleted")),
    "check-in restores a voyage": serverVoyages.some(
      ({ voyage }) => !voyage.deleted && deletedRecordIds.includes(voyage.id)
    ),
    "check-in after a rejected create": rejectedActions.some(
      ({ action, passengerId }) =>
        action === "create" && checkIns.some((entry) => entry.passengerId === passengerId)
    ),
    "booking code gets a suffix": checkIns.some(({ changedValues }) =>
      hasField(changedValues, "bookingCode")
    ),
    "undo takes effect": listEntries("undoCheckIn").some(({ changedValues }) => changedValues.length > 0),
    "undo of an unseen check-in": listEntries("undoCheckIn").some(({ keptValues }) => keptValues.length > 0),
    "conflicting edit": listEntries("edit").some(({ keptValues }) => keptValues.length > 0),
    "override removed": listEntries("overrideRemoved").length > 0,
    "change received twice": uniq(acceptedIds).length < acceptedIds.length,
    "change applied from a delayed push": network.lateChangeIds.size > 0,
    "rejected change superseded": rejectedActions.some(
      ({ changeId, isDiscarded }) => !(isDiscarded || acceptedIds.includes(changeId))
    ),
    "crash during a sync": devices.some(({ injectedFaults }) => injectedFaults.has("crashBeforeCommit")),
  };
  return uniq([
    ...situations,
    ...Object.entries(hasOccurred).flatMap(([name, isTrue]) => (isTrue ? name : [])),
    ...network.pushResults.flatMap((result) =>
      result.outcome === "rejected" ? `rejected as ${result.reason.code}` : []
    ),
  ]);
}
