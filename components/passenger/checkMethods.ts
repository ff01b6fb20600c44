import { openChipRead, openPassportScan } from "@/components/passenger/navigation";

/** How the passenger screen presents each `method` of a document check. */
export const CHECK_METHODS = {
  mrz: {
    row: { title: "Passport scan", icon: "id-card", fill: "teal" },
    matchLabel: "Matches",
    uncheckedLabel: "Not scanned",
    startLabel: "Scan",
    repeatLabel: "Scan again",
    sourceLabel: "Passport",
    startCheck: openPassportScan,
  },
  nfc: {
    row: { title: "Passport chip", icon: "hardware-chip", fill: "indigo" },
    matchLabel: "Verified",
    uncheckedLabel: "Not read",
    startLabel: "Read chip",
    repeatLabel: "Read chip again",
    sourceLabel: "Chip",
    startCheck: openChipRead,
  },
} as const;
