import { noop } from "es-toolkit";
import {
  AccessDeniedError,
  CancelledError,
  ChipError,
  InactivityTimeoutError,
  TagLostError,
} from "@/chip/errors";
import { extractFaceImage } from "@/chip/files/dg2";
import { extractPlaceOfBirth } from "@/chip/files/dg11";
import { DATA_GROUP_NUMBER } from "@/chip/files/elementaryFiles";
import { guardTransport } from "@/chip/guardTransport";
import { checkIntegrity } from "@/chip/integrity/checkIntegrity";
import type { PassportData } from "@/chip/PassportTransfer";
import { readPassportData } from "@/chip/readPassportData";
import type { ChipReadFailure, ChipReadOptions, ChipReadResult } from "@/chip/types";

function classifyError(error: ChipError): ChipReadFailure {
  if (error instanceof CancelledError) {
    return "cancelled";
  }
  if (error instanceof AccessDeniedError) {
    return "accessDenied";
  }
  return error instanceof InactivityTimeoutError || error instanceof TagLostError ? "timeout" : "unreadable";
}

function buildResult({ fields, dg1, dg2, dg11, sod }: PassportData): ChipReadResult {
  const dataGroups = new Map<number, Uint8Array>([
    [DATA_GROUP_NUMBER.dg1, dg1],
    [DATA_GROUP_NUMBER.dg2, dg2],
  ]);
  // DG11 does not identify the holder, so it is checked only if it was read.
  if (dg11.length > 0) {
    dataGroups.set(DATA_GROUP_NUMBER.dg11, dg11);
  }
  return {
    outcome: "read",
    fields,
    placeOfBirth: extractPlaceOfBirth(dg11),
    faceImage: extractFaceImage(dg2),
    integrityStatus: checkIntegrity(sod, dataGroups),
  };
}

/**
 * Reads a passport chip (ICAO Doc 9303); docs/chip.md describes the layers. Every failure of the chip or of
 * `transport` is an outcome. The promise rejects only if `getRandomBytes` or `onProgress` fails.
 */
export async function readChip(options: ChipReadOptions): Promise<ChipReadResult> {
  const transport = guardTransport(options.transport, options.signal);
  try {
    const passportData = await readPassportData({ ...options, transport }).finally(() => {
      // Not awaited: a transport that hangs or fails here must not delay or replace the result.
      transport.disconnect().catch(noop);
    });
    return buildResult(passportData);
  } catch (error) {
    if (error instanceof ChipError) {
      return { outcome: classifyError(error) };
    }
    throw error;
  }
}
