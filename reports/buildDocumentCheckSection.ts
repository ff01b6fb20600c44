import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import { evaluateDocumentChecks } from "@/domain/status/evaluateDocumentChecks";
import { describeMismatch } from "@/formatting/boarding";
import type { Section } from "@/reports/layout/paginateSections";
import { buildTableSection } from "@/reports/layout/tableSections";
import type { Paragraph } from "@/reports/layout/textBlocks";
import { formatZonedTimestamp } from "@/reports/timestamps";
import type { PassengerReportData } from "@/reports/types";

const METHOD_LABELS = { mrz: "Passport scan", nfc: "Passport chip" };
const MATCH_LABELS = { mrz: "Matches", nfc: "Verified" };

function describeResult(check: DocumentCheck, isEffective: boolean): Paragraph[] {
  const paragraphs: Paragraph[] =
    check.result === "match"
      ? [{ text: MATCH_LABELS[check.method], variant: "strong", status: "green" }]
      : [{ text: "Mismatch", variant: "strong", status: "red" }, { text: describeMismatch(check) }];
  return isEffective ? paragraphs : [...paragraphs, { text: "NO LONGER COUNTS", variant: "flag" }];
}

/** Lists every check, and flags those that do not count for the current status. */
export function buildDocumentCheckSection({ passenger, documentChecks }: PassengerReportData): Section {
  const { currentMatches, openMismatches } = evaluateDocumentChecks(documentChecks, passenger);
  const effectiveChecks = [...currentMatches, ...openMismatches];
  return buildTableSection({
    title: "Document checks",
    columns: [
      { label: "Check", width: 174, getParagraphs: ({ method }) => [{ text: METHOD_LABELS[method] }] },
      {
        label: "Result",
        width: 174,
        getParagraphs: (check) => describeResult(check, effectiveChecks.includes(check)),
      },
      {
        label: "Checked on",
        width: 175,
        getParagraphs: ({ checkedAt }) => [{ text: formatZonedTimestamp(checkedAt) }],
      },
      { label: "Checked by", width: 174, getParagraphs: ({ checkedByName }) => [{ text: checkedByName }] },
    ],
    rows: documentChecks,
    emptyText: "The passport has not been checked.",
  });
}
