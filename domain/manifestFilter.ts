import type { Status } from "@/domain/schemas/status";

export const MANIFEST_CONDITIONS = [
  "missingData",
  "signatureMissing",
  "chipNotVerified",
  "needsReview",
] as const;
export type ManifestCondition = (typeof MANIFEST_CONDITIONS)[number];

export interface ManifestFilter {
  /** A passenger must have one of these. An empty list matches every status. */
  statuses: Status[];
  /** `null` matches both values. */
  checkedIn: boolean | null;
  /** A passenger must meet all of these. */
  conditions: ManifestCondition[];
}

export const EMPTY_MANIFEST_FILTER: ManifestFilter = { statuses: [], checkedIn: null, conditions: [] };
