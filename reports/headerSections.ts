import { APP_NAME } from "@/constants/labels";
import { formatCount } from "@/formatting/counts";
import { renderLogo } from "@/reports/drawings";
import { html } from "@/reports/html";
import { CONTENT_WIDTH } from "@/reports/layout/metrics";
import { createBlockSection, type Section } from "@/reports/layout/paginateSections";
import { buildFieldSection } from "@/reports/layout/tableSections";
import { buildTextBlock, joinParts } from "@/reports/layout/textBlocks";
import { formatZonedTimestamp } from "@/reports/timestamps";
import type { ReportMetadata } from "@/reports/types";

const LOGO_SIZE = 40;
const BRAND_WIDTH = 90;
const TEXT_WIDTH = CONTENT_WIDTH - BRAND_WIDTH;

export function buildTitleSection(documentType: string, title: string, subtitleParts: string[]): Section {
  const label = buildTextBlock([{ text: documentType, variant: "label" }], TEXT_WIDTH);
  const text = buildTextBlock(
    [
      { text: title, variant: "title" },
      { text: joinParts(subtitleParts), variant: "large" },
    ],
    TEXT_WIDTH
  );
  return createBlockSection({
    content: html`<header class="row">
      <div style="width: ${TEXT_WIDTH}px"><div class="document-type">${label.content}</div>${text.content}</div>
      <div class="brand centered">${renderLogo(LOGO_SIZE)}<p class="heading">${APP_NAME}</p></div>
    </header>`,
    height: label.height + text.height,
  });
}

export function buildMetadataSection({
  authorName,
  createdAt,
  lastSyncAt,
  pendingCount,
}: ReportMetadata): Section {
  return buildFieldSection([
    { label: "Created by", value: { text: authorName } },
    { label: "Created on", value: { text: formatZonedTimestamp(createdAt) } },
    { label: "Last synced", value: { text: lastSyncAt ? formatZonedTimestamp(lastSyncAt) : "Never" } },
    {
      label: "Pending changes",
      value:
        pendingCount > 0
          ? { text: `${formatCount(pendingCount)} not yet synced`, variant: "flag" }
          : { text: "None" },
    },
  ]);
}
