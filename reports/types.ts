import type { PassengerAggregate } from "@/domain/changes/types";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Voyage, VoyageCounts } from "@/domain/schemas/voyage";

/** Who created a report, and how current its data was. */
export interface ReportMetadata {
  authorName: string;
  createdAt: Date;
  lastSyncAt: string | null;
  pendingCount: number;
}

export type VoyageReportEntry = Pick<
  Passenger,
  | "givenNames"
  | "surname"
  | "cabin"
  | "nationality"
  | "checkedIn"
  | "checkedInAt"
  | "status"
  | "statusReasons"
  | "override"
  | "overrideReason"
>;

export interface VoyageReportData {
  voyage: Voyage;
  counts: VoyageCounts & { missingData: number; needsReview: number };
  /** In the order of printing. */
  entries: VoyageReportEntry[];
}

export interface PassengerReportData extends PassengerAggregate {
  voyage: Voyage;
}

export interface Report {
  html: string;
  fileName: string;
}
