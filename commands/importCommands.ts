import type { Services } from "@/commands/createServices";
import {
  type DateOrder,
  type ImportResult,
  importErrorCodeSchema,
  importResultSchema,
} from "@/domain/schemas/passengerImport";
import { ApiError } from "@/sync/errors";

/** Allows for a 10 MB upload on a slow connection. */
const IMPORT_TIMEOUT_MS = 180_000;

export interface ImportRequest {
  voyageId: string;
  fileName: string;
  bytes: ArrayBuffer;
  dateOrder?: DateOrder;
}

function sendImportRequest(
  { api }: Services,
  request: ImportRequest,
  { dryRun }: { dryRun: boolean }
): Promise<ImportResult> {
  const config = {
    method: "POST",
    url: `/voyages/${request.voyageId}/import`,
    params: { dryRun, dateOrder: request.dateOrder },
    headers: { "Content-Type": "application/octet-stream" },
    data: request.bytes,
    timeout: IMPORT_TIMEOUT_MS,
  };
  return api.sendRequest(config, importResultSchema);
}

/**
 * Writes nothing. If the file needs a `dateOrder` that `request` lacks, only the result's `ambiguousDate`
 * is meaningful: it holds the readings for the user to choose from.
 */
export async function previewImport(services: Services, request: ImportRequest): Promise<ImportResult> {
  // The server must first have this device's queued changes, which can include the voyage itself.
  await services.syncEngine.synchronize("openVoyage");
  try {
    return await sendImportRequest(services, request, { dryRun: true });
  } catch (error) {
    if (error instanceof ApiError && error.code === importErrorCodeSchema.enum.dateOrderRequired) {
      return sendImportRequest(services, { ...request, dateOrder: "dmy" }, { dryRun: true });
    }
    throw error;
  }
}

/** Repeating it is safe, for example after a lost response. */
export async function confirmImport(services: Services, request: ImportRequest): Promise<ImportResult> {
  const result = await sendImportRequest(services, request, { dryRun: false });
  services.syncScheduler.requestFullSync();
  return result;
}
