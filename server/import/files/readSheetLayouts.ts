// Reads what read-excel-file does not report, and checks each sheet's size before that library allocates it.
import { posix } from "node:path";
import { getFormatInfo, isValidFormat } from "numfmt";
import { SaxesParser } from "saxes";
import { createWorkbookTooLargeError, type WorkbookParts } from "@/server/import/files/unzipWorkbook";
import { createTooManyRowsError, MAX_ROW_NUMBER } from "@/server/import/limits";

export const WORKBOOK_PATH = "xl/workbook.xml";
const MAX_SHEET_COUNT = 100;
const MAX_CELL_COUNT = 5_000_000;
const CELL_REFERENCE_PATTERN = /^([A-Z]+)(\d+)$/;
const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

type Attributes = Record<string, string | undefined>;

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface SheetLayout {
  isHidden: boolean;
  /** The number of cells that reading the sheet allocates or fills. */
  cellCount: number;
  /** The cells with a whole-number format such as `0000` or `"NF-"0`. */
  formattedCells: (CellPosition & { formatCode: string })[];
  mergedRanges: { first: CellPosition; last: CellPosition }[];
}

/** `visit` receives each element's name without its namespace prefix. */
function visitElements(xml: Buffer | undefined, visit: (name: string, attributes: Attributes) => void): void {
  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on("opentag", ({ name, attributes }) => visit(name.slice(name.indexOf(":") + 1), attributes));
  parser.write(xml?.toString() ?? "");
}

function listElements(xml: Buffer | undefined, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  visitElements(xml, (name, attributes) => {
    if (name === elementName) {
      elements.push(attributes);
    }
  });
  return elements;
}

function parseCellReference(reference = ""): CellPosition {
  const [, letters, digits] = CELL_REFERENCE_PATTERN.exec(reference) ?? [];
  if (!letters) {
    throw new Error(`Expected a cell reference such as B12; got ${reference}`);
  }
  const columnNumber = [...letters].reduce(
    (number, letter) => number * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1,
    0
  );
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function isWholeNumberFormat(formatCode: string): boolean {
  const info = isValidFormat(formatCode) ? getFormatInfo(formatCode) : null;
  return info?.type === "number" && info.maxDecimals === 0;
}

/** Returns the whole-number format, if any, of each style index. */
function readStyleFormats(stylesXml: Buffer | undefined): (string | undefined)[] {
  const formatCodesById = new Map<string, string>();
  const styleFormats: (string | undefined)[] = [];
  let isInCellStyles = false;
  visitElements(stylesXml, (name, { numFmtId = "", formatCode = "" }) => {
    isInCellStyles ||= name === "cellXfs";
    if (name === "numFmt" && isWholeNumberFormat(formatCode)) {
      formatCodesById.set(numFmtId, formatCode);
    } else if (name === "xf" && isInCellStyles) {
      styleFormats.push(formatCodesById.get(numFmtId));
    }
  });
  return styleFormats;
}

function readCellLayout(
  sheetXml: Buffer | undefined,
  styleFormats: (string | undefined)[]
): Omit<SheetLayout, "isHidden"> {
  const formattedCells: SheetLayout["formattedCells"] = [];
  const mergedRanges: SheetLayout["mergedRanges"] = [];
  let position: CellPosition = { rowIndex: 0, columnIndex: 0 };
  let formatCode: string | undefined;
  let lastRowNumber = 0;
  let valueRowCount = 0;
  let valueColumnCount = 0;
  let mergedCellCount = 0;

  function addValue(): void {
    valueRowCount = lastRowNumber;
    valueColumnCount = Math.max(valueColumnCount, position.columnIndex + 1);
    if (valueRowCount > MAX_ROW_NUMBER) {
      throw createTooManyRowsError();
    }
    if (formatCode) {
      formattedCells.push({ ...position, formatCode });
    }
  }

  visitElements(sheetXml, (name, attributes) => {
    if (name === "row") {
      lastRowNumber = Math.max(lastRowNumber + 1, Number(attributes.r) || 0);
    } else if (name === "c") {
      position = parseCellReference(attributes.r);
      formatCode = styleFormats[Number(attributes.s)];
      lastRowNumber = Math.max(lastRowNumber, position.rowIndex + 1);
    } else if (name === "v" || name === "is") {
      addValue();
    } else if (name === "mergeCell") {
      const references = attributes.ref?.split(":") ?? [];
      const range = { first: parseCellReference(references[0]), last: parseCellReference(references.at(-1)) };
      mergedRanges.push(range);
      mergedCellCount += Math.abs(range.last.rowIndex - range.first.rowIndex);
    }
  });
  const cellCount = Math.max(valueRowCount * valueColumnCount, lastRowNumber) + mergedCellCount;
  return { cellCount, formattedCells, mergedRanges };
}

export function has1904Dates(parts: WorkbookParts): boolean {
  const [properties] = listElements(parts[WORKBOOK_PATH], "workbookPr");
  return properties?.date1904 === "1" || properties?.date1904 === "true";
}

/** Returns one layout for each sheet, in the workbook's order. */
export function readSheetLayouts(parts: WorkbookParts): SheetLayout[] {
  const sheets = listElements(parts[WORKBOOK_PATH], "sheet");
  if (sheets.length > MAX_SHEET_COUNT) {
    throw createWorkbookTooLargeError(`The workbook has more than ${MAX_SHEET_COUNT} sheets.`);
  }
  const relationships = listElements(parts["xl/_rels/workbook.xml.rels"], "Relationship");
  const styleFormats = readStyleFormats(parts["xl/styles.xml"]);
  let totalCellCount = 0;

  return sheets.map((sheet) => {
    const relationshipId = Object.entries(sheet).find(([name]) => name.endsWith(":id"))?.[1];
    const target = relationships.find(({ Id }) => Id === relationshipId)?.Target ?? "";
    const layout = readCellLayout(parts[posix.resolve("/xl", target).slice(1)], styleFormats);
    totalCellCount += layout.cellCount;
    if (totalCellCount > MAX_CELL_COUNT) {
      throw createWorkbookTooLargeError(
        `The workbook spans more than ${MAX_CELL_COUNT.toLocaleString("en")} cells.`
      );
    }
    return { ...layout, isHidden: sheet.state === "hidden" || sheet.state === "veryHidden" };
  });
}
