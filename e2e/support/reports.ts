import { expect } from "@playwright/test";
import { extractText } from "unpdf";
import type { Device } from "@/e2e/support/Device";

interface PrintedReport {
  /** The text of each page, with each run of whitespace replaced by one space. */
  pageTexts: string[];
  requestedUrls: string[];
}

const WHITESPACE_PATTERN = /\s+/g;
const FIRST_PAGE_PATTERN = /^Page 1 of \d+$/;

export function waitForPreview(device: Device): Promise<void> {
  return expect(device.getText(FIRST_PAGE_PATTERN)).toBeVisible();
}

/** Prints the HTML that the app passed to its PDF adapter, and reads the resulting PDF. */
export async function printPreviewedReport(device: Device): Promise<PrintedReport> {
  await waitForPreview(device);
  const html = await device.page.getByTitle("PDF preview").getAttribute("srcdoc");
  const requestedUrls: string[] = [];
  const page = await device.page.context().newPage();
  page.on("request", (request) => requestedUrls.push(request.url()));
  await page.setContent(html ?? "");
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdf));
  return { pageTexts: text.map((pageText) => pageText.replace(WHITESPACE_PATTERN, " ")), requestedUrls };
}
