import { unescape as unescapeHtml } from "es-toolkit";
import type { ReportMetadata } from "@/reports/types";

const TAG_PATTERN = /<[^>]*>/g;
const SPACING_PATTERN = /[\s\u200e]+/g;

export function buildReportMetadata(overrides: Partial<ReportMetadata> = {}): ReportMetadata {
  return {
    authorName: "Noor Sandvik",
    createdAt: new Date("2027-06-03T13:42:00"),
    lastSyncAt: null,
    pendingCount: 0,
    ...overrides,
  };
}

/** Returns the visible text of each page, with one space between elements. */
export function listPageTexts(html: string): string[] {
  return html
    .split('<div class="page">')
    .slice(1)
    .map((page) => unescapeHtml(page.replace(TAG_PATTERN, " ").replace(SPACING_PATTERN, " ").trim()));
}

export function getReportText(html: string): string {
  return listPageTexts(html).join(" ");
}
