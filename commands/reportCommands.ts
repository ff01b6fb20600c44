import { noop, withTimeout } from "es-toolkit";
import type { PdfFile, PdfTools } from "@/adapters/interfaces/pdfTools";
import type { Services } from "@/commands/createServices";
import { getQueueCounts } from "@/database/changeQueue";
import { getDeviceState } from "@/database/deviceState";
import { listReportEntries } from "@/database/queries/listReportEntries";
import { findPassengerDetails } from "@/database/queries/passengerDetails";
import { findVoyageDetails } from "@/database/queries/voyages";
import type { Connection } from "@/database/schema";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import { buildPassengerReport } from "@/reports/buildPassengerReport";
import { buildVoyageReport } from "@/reports/buildVoyageReport";
import type { PassengerReportData, Report, VoyageReportData } from "@/reports/types";

/** expo-print never settles if the system terminates its web view. */
const PDF_TIMEOUT_MS = 180_000;

export type ReportRequest = { kind: "voyage"; voyageId: string } | { kind: "passenger"; passengerId: string };

async function readVoyageData(connection: Connection, voyageId: string): Promise<VoyageReportData> {
  const details = await findVoyageDetails(connection, voyageId);
  if (!details) {
    throw new ChangeRejectedError("voyageNotFound", `Voyage ${voyageId} is unknown or deleted`);
  }
  const { voyage, manifestCounts, downloadState } = details;
  if (downloadState !== "complete") {
    throw new Error(`downloadState of voyage ${voyageId} is ${downloadState}; expected complete`);
  }
  return { voyage, counts: manifestCounts, entries: await listReportEntries(connection, voyageId) };
}

async function readPassengerData(connection: Connection, passengerId: string): Promise<PassengerReportData> {
  const details = await findPassengerDetails(connection, passengerId);
  if (!details || details.passenger.deleted) {
    throw new ChangeRejectedError("passengerNotFound", `Passenger ${passengerId} is unknown or deleted`);
  }
  return details;
}

/** Uses one database operation, so that no write can make the counts, the rows and the sync state disagree. */
export function buildReport(
  { adapters, database, sessionManager }: Services,
  request: ReportRequest
): Promise<Report> {
  return database.read(async (connection) => {
    const { lastSyncAt } = await getDeviceState(connection);
    const { pendingCount } = await getQueueCounts(connection);
    const authorName = sessionManager.getSession().user.displayName;
    const metadata = { authorName, createdAt: adapters.clock.getCurrentTime(), lastSyncAt, pendingCount };
    return request.kind === "voyage"
      ? buildVoyageReport(await readVoyageData(connection, request.voyageId), metadata)
      : buildPassengerReport(await readPassengerData(connection, request.passengerId), metadata);
  });
}

/**
 * Printing cannot be cancelled and can outlast a sign-out, so a file that is finished after
 * `signal` aborted or after `PDF_TIMEOUT_MS` is deleted.
 */
export async function createReportPdf(
  services: Services,
  pdfTools: PdfTools,
  request: ReportRequest,
  signal: AbortSignal
): Promise<PdfFile> {
  const { html, fileName } = await buildReport(services, request);
  const pdfPromise = pdfTools.createPdf(html, fileName);
  try {
    const pdfFile = await withTimeout(() => pdfPromise, PDF_TIMEOUT_MS);
    if (signal.aborted) {
      throw new Error("signal aborted before createPdf finished");
    }
    return pdfFile;
  } catch (error) {
    pdfPromise.then((pdfFile) => pdfTools.deletePdf(pdfFile)).catch(noop);
    throw error;
  }
}
