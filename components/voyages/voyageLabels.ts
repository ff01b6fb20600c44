import { STATUS_LABELS } from "@/constants/labels";
import type { VoyageSummary } from "@/database/queries/voyages";
import { type Status, statusSchema } from "@/domain/schemas/status";
import type { VoyageCounts } from "@/domain/schemas/voyage";
import { formatCount, formatQuantity } from "@/formatting/counts";
import { formatDateRange } from "@/formatting/dates";

const NO_PASSENGERS_LABEL = "No passengers";

/** "MS Aurora Bay · 3–10 Jun 2027" */
export function formatShipAndDates(voyage: Pick<VoyageSummary, "ship" | "startDate" | "endDate">): string {
  return `${voyage.ship} · ${formatDateRange(voyage)}`;
}

/** "1,284 of 2,040 checked in" */
export function formatCheckInCount({ checkedIn, total }: VoyageCounts): string {
  return total === 0 ? NO_PASSENGERS_LABEL : `${formatCount(checkedIn)} of ${formatCount(total)} checked in`;
}

/** "2,040 passengers" */
export function formatPassengerCount({ total }: VoyageCounts): string {
  return total === 0 ? NO_PASSENGERS_LABEL : formatQuantity(total, "passenger");
}

/** "2,040 booked" */
export function formatBookedCount({ total }: VoyageCounts): string {
  return total === 0 ? NO_PASSENGERS_LABEL : `${formatCount(total)} booked`;
}

/** "1,702 clear" */
export function formatStatusCount(counts: VoyageCounts, status: Status): string {
  return `${formatCount(counts[status])} ${STATUS_LABELS[status].toLowerCase()}`;
}

/** "1,702 clear, 311 to do, 27 stop" */
export function formatStatusCounts(counts: VoyageCounts): string {
  return statusSchema.options.map((status) => formatStatusCount(counts, status)).join(", ");
}
