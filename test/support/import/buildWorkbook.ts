import { escape as escapeXml, mapValues, uniq } from "es-toolkit";
import { strToU8, zipSync } from "fflate";

const NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const FIRST_CUSTOM_FORMAT_ID = 164;
const EXCEL_EPOCH_MS = Date.parse("1899-12-30");
const DAY_MS = 86_400_000;

interface FormattedNumber {
  value: number;
  formatCode: string;
}

type Cell = string | number | FormattedNumber;

interface SheetDraft {
  /** At most 26 cells each. */
  rows: Cell[][];
  name?: string;
  isHidden?: boolean;
  /** Applies to the whole workbook. */
  uses1904Dates?: boolean;
  mergedRanges?: string[];
  /** Appended to the sheet's rows unchanged. */
  extraRowXml?: string;
}

export function buildDateCell(isoDate: string): FormattedNumber {
  return { value: (Date.parse(isoDate) - EXCEL_EPOCH_MS) / DAY_MS, formatCode: "dd/mm/yyyy" };
}

function buildCellXml(cell: Cell, reference: string, formatCodes: string[]): string {
  if (typeof cell === "string") {
    return cell && `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
  }
  return typeof cell === "number"
    ? `<c r="${reference}"><v>${cell}</v></c>`
    : `<c r="${reference}" s="${formatCodes.indexOf(cell.formatCode) + 1}"><v>${cell.value}</v></c>`;
}

function buildSheetXml(
  { rows, mergedRanges = [], extraRowXml = "" }: SheetDraft,
  formatCodes: string[]
): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) => {
      const columnLetter = String.fromCharCode("A".charCodeAt(0) + columnIndex);
      return buildCellXml(cell, `${columnLetter}${rowIndex + 1}`, formatCodes);
    });
    return `<row r="${rowIndex + 1}">${cellElements.join("")}</row>`;
  });
  return `<worksheet xmlns="${NAMESPACE}">
    <sheetData>${rowElements.join("")}${extraRowXml}</sheetData>
    <mergeCells>${mergedRanges.map((range) => `<mergeCell ref="${range}"/>`).join("")}</mergeCells>
  </worksheet>`;
}

function buildStylesXml(formatCodes: string[]): string {
  const formats = formatCodes.map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`
  );
  const styles = formatCodes.map((_, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`);
  return `<styleSheet xmlns="${NAMESPACE}">
    <numFmts>${formats.join("")}</numFmts>
    <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/>${styles.join("")}</cellXfs>
  </styleSheet>`;
}

export function buildZip(files: Record<string, string>): Buffer {
  return Buffer.from(zipSync(mapValues(files, (text) => strToU8(text))));
}

/** Returns an XLSX file with only the parts that a reader needs. */
export function buildWorkbook(...sheets: SheetDraft[]): Buffer {
  const cells = sheets.flatMap(({ rows }) => rows.flat());
  const formatCodes = uniq(cells.flatMap((cell) => (typeof cell === "object" ? [cell.formatCode] : [])));
  const sheetElements = sheets.map(
    ({ name = "Passengers", isHidden }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${isHidden ? "hidden" : "visible"}" r:id="rId${index}"/>`
  );
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${index}.xml"/>`
  );
  const properties = `<workbookPr date1904="${Number(sheets.some(({ uses1904Dates }) => uses1904Dates))}"/>`;
  return buildZip({
    "xl/workbook.xml": `<workbook xmlns="${NAMESPACE}" xmlns:r="${RELATIONSHIPS}">${properties}<sheets>${sheetElements.join("")}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationships.join("")}</Relationships>`,
    "xl/styles.xml": buildStylesXml(formatCodes),
    ...Object.fromEntries(
      sheets.map((sheet, index) => [`xl/worksheets/sheet${index}.xml`, buildSheetXml(sheet, formatCodes)])
    ),
  });
}
