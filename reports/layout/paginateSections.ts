// expo-print uses WebKit on iOS, which neither repeats a table header nor keeps a row on one page.
// It does honor forced page breaks, so the pages are composed here from estimated heights. Text
// never has a fixed height: after an underestimate it continues on an extra page and is not clipped.
import { type Html, html } from "@/reports/html";
import { SECTION_GAP } from "@/reports/layout/metrics";

/** Content that stays on one page. */
export interface Block {
  content: Html;
  /** An upper estimate, in CSS pixels. */
  height: number;
}

/** Content that can break between its blocks. */
export interface Section {
  blocks: Block[];
  /** The height that `render` adds to the blocks. */
  headerHeight: number;
  /** Called once for each page of the section, with the blocks on that page. */
  render(contents: Html[]): Html;
}

export function createBlockSection(block: Block): Section {
  return { blocks: [block], headerHeight: 0, render: (contents) => html`${contents}` };
}

/** Returns the content of each page. A section without blocks is omitted. */
export function paginateSections(sections: Section[], pageHeight: number): Html[] {
  let page = new Map<Section, Html[]>();
  let usedHeight = 0;
  const pages = [page];

  for (const section of sections) {
    const overheadHeight = section.headerHeight + SECTION_GAP;
    for (const { content, height } of section.blocks) {
      usedHeight += page.has(section) ? height : overheadHeight + height;
      if (usedHeight > pageHeight && page.size > 0) {
        page = new Map();
        pages.push(page);
        usedHeight = overheadHeight + height;
      }
      page.set(section, [...(page.get(section) ?? []), content]);
    }
  }

  return pages.map(
    (contentsBySection) =>
      html`${[...contentsBySection].map(([{ render }, contents]) => html`<section>${render(contents)}</section>`)}`
  );
}
