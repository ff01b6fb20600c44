import { STATUS_LABELS } from "@/constants/labels";
import type { ManifestCondition, ManifestFilter } from "@/domain/manifestFilter";

export const CONDITION_LABELS: Record<ManifestCondition, string> = {
  missingData: "Missing data",
  signatureMissing: "Signature missing",
  chipNotVerified: "Chip not verified",
  needsReview: "Needs review",
};

export function getCheckedInLabel(checkedIn: boolean): string {
  return checkedIn ? "Checked in" : "Not checked in";
}

/** "To do or Stop · Not checked in · Missing data" */
export function describeFilter({ statuses, checkedIn, conditions }: ManifestFilter): string {
  return [
    statuses.map((status) => STATUS_LABELS[status]).join(" or "),
    checkedIn === null ? "" : getCheckedInLabel(checkedIn),
    ...conditions.map((condition) => CONDITION_LABELS[condition]),
  ]
    .filter(Boolean)
    .join(" · ");
}
