import { sortBy } from "es-toolkit";
import type { ImportOutcome, ImportRow } from "@/domain/schemas/passengerImport";

export const OUTCOME_LABELS: Record<ImportOutcome, string> = {
  rejected: "Refused",
  created: "New",
  updated: "Updated",
  unchanged: "Unchanged",
  skipped: "Skipped",
};

export interface RowFilter {
  label: string;
  rows: ImportRow[];
}

function hasProblem({ validationErrors, missingFields }: ImportRow): boolean {
  return validationErrors.length > 0 || missingFields.length > 0;
}

/** Returns the filters that have rows. The first one is the most urgent, and lists rejected rows first. */
export function buildRowFilters(rows: ImportRow[]): RowFilter[] {
  const filterByOutcome = (outcome: ImportOutcome): RowFilter => ({
    label: OUTCOME_LABELS[outcome],
    rows: rows.filter((row) => row.outcome === outcome),
  });
  const problemRows = sortBy(rows.filter(hasProblem), [
    ({ outcome }) => outcome !== "rejected",
    ({ validationErrors }) => validationErrors.length === 0,
    "rowNumber",
  ]);
  return [
    { label: "Problems", rows: problemRows },
    filterByOutcome("created"),
    filterByOutcome("updated"),
    { label: "Incomplete", rows: rows.filter(({ missingFields }) => missingFields.length > 0) },
    filterByOutcome("rejected"),
    filterByOutcome("skipped"),
    filterByOutcome("unchanged"),
  ].filter((filter) => filter.rows.length > 0);
}
