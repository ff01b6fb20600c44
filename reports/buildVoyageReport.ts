import { millisecondsToMinutes } from "date-fns/millisecondsToMinutes";
import type { Tone } from "@/constants/colors";
import { STATUS_COLOR_LABELS } from "@/constants/labels";
import { statusSchema } from "@/domain/schemas/status";
import { needsReview } from "@/domain/status/calculateStatus";
import { formatCount } from "@/formatting/counts";
import { formatDateRange } from "@/formatting/dates";
import { formatListName } from "@/formatting/passengers";
import { buildFileName } from "@/reports/buildFileName";
import { buildMetadataSection, buildTitleSection } from "@/reports/headerSections";
import { type Html, html } from "@/reports/html";
import { createBlockSection, type Section } from "@/reports/layout/paginateSections";
import { renderDocument } from "@/reports/layout/renderDocument";
import { buildFieldSection, buildTableSection, type Column } from "@/reports/layout/tableSections";
import { buildTextBlock, type Paragraph } from "@/reports/layout/textBlocks";
import { describeStatus, describeStatusReasons, isOverridden, NO_VALUE } from "@/reports/statusTexts";
import { formatCheckInTime, formatZonedTimestamp } from "@/reports/timestamps";
import type { Report, ReportMetadata, VoyageReportData, VoyageReportEntry } from "@/reports/types";

const DOCUMENT_TYPE = "Boarding report";
const TILE = { width: 133, height: 63, padding: 8 };

type NumberedEntry = VoyageReportEntry & { rowNumber: number };

function renderCountTile(count: number, label: Paragraph, tone: Tone): Html {
  const { content } = buildTextBlock([{ text: formatCount(count), variant: "title" }, label]);
  return html`<div class="tile ${tone}" style="width: ${TILE.width}px; min-height: ${TILE.height}px; padding: ${TILE.padding}px">${content}</div>`;
}

function buildCountSection({ counts }: VoyageReportData): Section {
  const tiles = [
    renderCountTile(counts.total, { text: "Passengers", variant: "strong" }, "neutral"),
    renderCountTile(counts.checkedIn, { text: "Checked in", variant: "strong" }, "primary"),
    ...statusSchema.options.map((status) => renderCountTile(counts[status], describeStatus(status), status)),
  ];
  return createBlockSection({ content: html`<div class="row">${tiles}</div>`, height: TILE.height });
}

function buildExceptionSection({ counts, entries }: VoyageReportData): Section {
  const countsByLabel = {
    "Not checked in": counts.total - counts.checkedIn,
    "Missing data": counts.missingData,
    "Overridden by a supervisor": entries.filter(isOverridden).length,
    "On board and need review": counts.needsReview,
  };
  return buildFieldSection(
    Object.entries(countsByLabel).map(([label, count]) => ({
      label,
      value: { text: formatCount(count), variant: "heading" },
    }))
  );
}

function listColumns(createdAt: Date): Column<NumberedEntry>[] {
  return [
    {
      label: "No.",
      width: 40,
      getParagraphs: ({ rowNumber }) => [{ text: `${rowNumber}`, variant: "caption" }],
    },
    {
      label: "Status",
      width: 70,
      getParagraphs: ({ status }) => [{ text: STATUS_COLOR_LABELS[status], variant: "strong", status }],
      getCacheKey: ({ status }) => status,
    },
    { label: "Guest", width: 161, getParagraphs: (entry) => [{ text: formatListName(entry) }] },
    {
      label: "Cabin",
      width: 50,
      getParagraphs: ({ cabin }) => [{ text: cabin ?? NO_VALUE }],
      getCacheKey: ({ cabin }) => cabin,
    },
    {
      label: "Nationality",
      width: 73,
      getParagraphs: ({ nationality }) => [{ text: nationality ?? NO_VALUE }],
      getCacheKey: ({ nationality }) => nationality,
    },
    {
      label: "Checked in",
      width: 84,
      getParagraphs: ({ checkedInAt }) => [
        { text: checkedInAt ? formatCheckInTime(checkedInAt, createdAt) : NO_VALUE },
      ],
      getCacheKey: ({ checkedInAt }) => checkedInAt && millisecondsToMinutes(Date.parse(checkedInAt)),
    },
    {
      label: "Open reasons",
      width: 219,
      getParagraphs: (entry) => describeStatusReasons(entry, "caption"),
      getCacheKey: ({ checkedIn, status, statusReasons, override, overrideReason }) =>
        `${checkedIn} ${status} ${statusReasons} ${override} ${overrideReason}`,
    },
  ];
}

export function buildVoyageReport(data: VoyageReportData, metadata: ReportMetadata): Report {
  const { voyage, entries } = data;
  const { createdAt } = metadata;
  const sections = [
    buildTitleSection(DOCUMENT_TYPE, voyage.name, [voyage.ship, formatDateRange(voyage)]),
    buildMetadataSection(metadata),
    buildCountSection(data),
    buildExceptionSection(data),
    buildTableSection({
      columns: listColumns(createdAt),
      rows: entries.map((entry, index) => ({ rowNumber: index + 1, ...entry })),
      emptyText: "This voyage has no passengers yet.",
      isHighlighted: (entry) => needsReview(entry) || isOverridden(entry),
    }),
  ];
  return {
    html: renderDocument([DOCUMENT_TYPE, voyage.name, formatZonedTimestamp(createdAt)], sections),
    fileName: buildFileName(DOCUMENT_TYPE, voyage.name, createdAt),
  };
}
