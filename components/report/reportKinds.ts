import type { ReportRequest } from "@/commands/reportCommands";

export type ReportKind = ReportRequest["kind"];

export const REPORT_KINDS = [
  {
    value: "voyage",
    label: "Voyage report",
    description: "The counts, then every passenger with status, cabin and check-in time.",
  },
  {
    value: "passenger",
    label: "Guest PDF",
    description: "One passenger’s details, passport checks, signed rules and signature.",
  },
] as const satisfies { value: ReportKind; label: string; description: string }[];
