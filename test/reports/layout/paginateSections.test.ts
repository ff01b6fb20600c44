import { html } from "@/reports/html";
import { SECTION_GAP } from "@/reports/layout/metrics";
import { paginateSections, type Section } from "@/reports/layout/paginateSections";

/** The header takes 100 pixels, including the gap. Each block renders its height. */
function buildSection(title: string, blockHeights: number[]): Section {
  return {
    blocks: blockHeights.map((height) => ({ content: html` ${height}`, height })),
    headerHeight: 100 - SECTION_GAP,
    render: (contents) => html`[${title}${contents}]`,
  };
}

function listPages(sections: Section[], pageHeight: number) {
  return paginateSections(sections, pageHeight).map((page) => String(page).replace(/<\/?section>/g, ""));
}

it("fills a page exactly", () => {
  expect(listPages([buildSection("A", [150, 250])], 500)).toEqual(["[A 150 250]"]);
});

it("repeats the header above a block that moves to the next page", () => {
  expect(listPages([buildSection("A", [150, 251, 150])], 500)).toEqual(["[A 150]", "[A 251]", "[A 150]"]);
});

it("keeps a header with its first block", () => {
  expect(listPages([buildSection("A", [250]), buildSection("B", [60])], 500)).toEqual(["[A 250]", "[B 60]"]);
});

it("omits a section without blocks", () => {
  expect(listPages([buildSection("A", []), buildSection("B", [10])], 500)).toEqual(["[B 10]"]);
});

it("adds no blank page before a block that is taller than a page", () => {
  expect(listPages([buildSection("A", [900])], 500)).toEqual(["[A 900]"]);
});
