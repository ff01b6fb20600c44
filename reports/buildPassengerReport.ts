import { FIELD_LABELS } from "@/constants/labels";
import type { Passenger, PassengerField } from "@/domain/schemas/passenger";
import { getMissingFields } from "@/domain/status/requiredFields";
import { formatDateRange } from "@/formatting/dates";
import { formatFieldValue, formatFullName, formatListName } from "@/formatting/passengers";
import { buildDocumentCheckSection } from "@/reports/buildDocumentCheckSection";
import { buildFileName } from "@/reports/buildFileName";
import { buildSignatureSections } from "@/reports/buildSignatureSections";
import { renderQrCode } from "@/reports/drawings";
import { buildMetadataSection, buildTitleSection } from "@/reports/headerSections";
import { html } from "@/reports/html";
import { CONTENT_WIDTH } from "@/reports/layout/metrics";
import { createBlockSection, type Section } from "@/reports/layout/paginateSections";
import { renderDocument } from "@/reports/layout/renderDocument";
import { buildFieldSection, type Field } from "@/reports/layout/tableSections";
import { buildProseSection, buildTextBlock, type Paragraph } from "@/reports/layout/textBlocks";
import { describeStatus, describeStatusReasons, NO_VALUE } from "@/reports/statusTexts";
import { formatZonedTimestamp } from "@/reports/timestamps";
import type { PassengerReportData, Report, ReportMetadata } from "@/reports/types";

const DOCUMENT_TYPE = "Guest record";
const PRINTED_FIELDS: PassengerField[] = [
  "surname",
  "givenNames",
  "sex",
  "nationality",
  "birthDate",
  "placeOfBirth",
  "cabin",
  "bookingCode",
  "docType",
  "docNumber",
  "docIssuer",
  "docExpiry",
];
const QR_CODE_SIZE = 96;
const SUMMARY_PADDING = 8;
const SUMMARY_TEXT_WIDTH = CONTENT_WIDTH - QR_CODE_SIZE - 3 * SUMMARY_PADDING;

function describeCheckIn({ checkedInAt, checkedInByName }: Passenger): Paragraph[] {
  if (!checkedInAt) {
    return [{ text: "Not checked in", variant: "title" }];
  }
  return [
    { text: "Checked in", variant: "title" },
    { text: `On ${formatZonedTimestamp(checkedInAt)} by ${checkedInByName}`, variant: "large" },
  ];
}

function buildSummarySection(passenger: Passenger): Section {
  const text = buildTextBlock(
    [
      describeStatus(passenger.status),
      ...describeCheckIn(passenger),
      ...describeStatusReasons(passenger, "large"),
    ],
    SUMMARY_TEXT_WIDTH
  );
  return createBlockSection({
    content: html`<div class="row tile ${passenger.status}" style="padding: ${SUMMARY_PADDING}px">
      <div style="width: ${SUMMARY_TEXT_WIDTH}px">${text.content}</div>
      ${renderQrCode(passenger.bookingCode, QR_CODE_SIZE)}
    </div>`,
    height: Math.max(text.height, QR_CODE_SIZE) + 2 * SUMMARY_PADDING,
  });
}

function describeField(passenger: Passenger, field: PassengerField): Field {
  const label = FIELD_LABELS[field];
  const value = passenger[field];
  if (getMissingFields(passenger).some((missingField) => missingField === field)) {
    return { label, value: { text: "MISSING", variant: "flag" } };
  }
  return { label, value: { text: value ? formatFieldValue(field, value) : NO_VALUE, variant: "large" } };
}

export function buildPassengerReport(data: PassengerReportData, metadata: ReportMetadata): Report {
  const { passenger, voyage } = data;
  const { createdAt } = metadata;
  const fullName = formatFullName(passenger);
  const sections = [
    buildTitleSection(DOCUMENT_TYPE, fullName, [voyage.name, voyage.ship, formatDateRange(voyage)]),
    buildMetadataSection(metadata),
    buildSummarySection(passenger),
    buildFieldSection(
      PRINTED_FIELDS.map((field) => describeField(passenger, field)),
      "Details"
    ),
    buildProseSection(FIELD_LABELS.notes, passenger.notes ?? ""),
    buildDocumentCheckSection(data),
    ...buildSignatureSections(data),
  ];
  return {
    html: renderDocument([DOCUMENT_TYPE, fullName, formatZonedTimestamp(createdAt)], sections),
    fileName: buildFileName(DOCUMENT_TYPE, formatListName(passenger), createdAt),
  };
}
