import { uniqBy } from "es-toolkit";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { Passenger } from "@/domain/schemas/passenger";

export interface MergeSummary {
  isLatestChangeMerged: boolean;
  /** For each field, the latest conflict whose kept value the passenger still has. */
  keptValues: AuditEntry["keptValues"];
}

/** `auditEntries` must be in the order of application. */
export function summarizeMerges(passenger: Passenger, auditEntries: readonly AuditEntry[]): MergeSummary {
  const latestVersion = auditEntries.at(-1)?.passengerVersion;
  const currentKeptValues = auditEntries
    .flatMap(({ keptValues }) => keptValues)
    .filter(({ field, value }) => passenger[field] === value);
  return {
    isLatestChangeMerged: auditEntries.some(
      ({ merged, passengerVersion }) => merged && passengerVersion === latestVersion
    ),
    keptValues: uniqBy(currentKeptValues.reverse(), ({ field }) => field),
  };
}
