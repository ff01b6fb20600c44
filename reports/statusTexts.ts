import {
  OVERRIDE_LABELS,
  STATUS_COLOR_LABELS,
  STATUS_LABELS,
  STATUS_REASON_LABELS,
} from "@/constants/labels";
import type { Status } from "@/domain/schemas/status";
import { needsReview } from "@/domain/status/calculateStatus";
import type { PrintTextVariant } from "@/reports/layout/metrics";
import type { Paragraph } from "@/reports/layout/textBlocks";
import type { VoyageReportEntry } from "@/reports/types";

export const NO_VALUE = "–";

/** A green override that a new red reason has invalidated no longer determines the status. */
export function isOverridden({ override, status }: VoyageReportEntry): boolean {
  return override === status;
}

/** The glyph and "Amber · To do", which explains the color to a reader who does not know the app. */
export function describeStatus(status: Status): Paragraph {
  return { text: `${STATUS_COLOR_LABELS[status]} · ${STATUS_LABELS[status]}`, variant: "strong", status };
}

/** Returns the review flag, the override and the open reasons, as far as they apply. */
export function describeStatusReasons(entry: VoyageReportEntry, variant: PrintTextVariant): Paragraph[] {
  const { statusReasons, override, overrideReason } = entry;
  const paragraphs: Paragraph[] = [];
  if (needsReview(entry)) {
    paragraphs.push({ text: "NEEDS REVIEW", variant: "flag" });
  }
  if (override !== "none" && isOverridden(entry)) {
    paragraphs.push(
      { text: "OVERRIDE", variant: "flag" },
      { text: `${OVERRIDE_LABELS[override]}: “${overrideReason}”`, variant }
    );
  }
  if (statusReasons.length > 0) {
    paragraphs.push({
      text: statusReasons.map((reason) => STATUS_REASON_LABELS[reason]).join(" · "),
      variant,
    });
  }
  return paragraphs;
}
