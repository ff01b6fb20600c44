import type { Services } from "@/commands/createServices";
import type { ManifestEntry } from "@/database/queries/manifest";
import { findPassengerDetails, type PassengerDetails } from "@/database/queries/passengerDetails";
import { findScanCandidates, type ScanCandidates } from "@/database/queries/scanCandidates";
import { isVoyageDownloaded } from "@/database/queries/voyages";
import type { Connection } from "@/database/schema";
import { toIsoDate } from "@/domain/dates";
import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import { readAccessKey } from "@/domain/mrz/accessKey";
import { parseMrz } from "@/domain/mrz/parseMrz";
import type { MrzParseResult } from "@/domain/mrz/types";
import type { Passenger } from "@/domain/schemas/passenger";
import type { ScannedPassport } from "@/store/scanStore";

export interface MrzScan {
  lines: readonly string[];
  voyageId: string;
  /** The passenger to compare with. Without it, the passenger is looked up. */
  passengerId?: string;
}

export interface InvalidScanResult {
  kind: "invalid";
  lines: readonly string[];
  failure: Extract<MrzParseResult, { valid: false }>;
}

export interface ComparedScanResult {
  /** `ambiguousMatch`: a match, while another passenger fits too, such as a twin or a namesake. */
  kind: "match" | "ambiguousMatch" | "mismatch" | "unconfirmed";
  passport: ScannedPassport;
  details: PassengerDetails;
  /** The other passengers of the voyage who may hold the passport. */
  otherEntries: ManifestEntry[];
}

/** The lookup found no passenger, several, or one by name alone. */
export interface UnresolvedScanResult extends ScanCandidates {
  kind: "unresolved";
  passport: ScannedPassport;
  isDownloadComplete: boolean;
}

export type MrzScanResult = InvalidScanResult | ComparedScanResult | UnresolvedScanResult;

/** Whether other passengers match more identifiers than `passenger`, who has no `docNumber`. */
function hasCloserCandidate(passenger: Passenger, { matchedBy }: ScanCandidates): boolean {
  return matchedBy === "docNumber" || (matchedBy === "nameAndBirthDate" && passenger.birthDate === null);
}

/** Returns `null` if the passenger is deleted or not on this device. */
async function compareWithPassenger(
  connection: Connection,
  passengerId: string,
  passport: ScannedPassport
): Promise<ComparedScanResult | null> {
  const details = await findPassengerDetails(connection, passengerId);
  if (!details || details.passenger.deleted) {
    return null;
  }
  const { passenger, voyage } = details;
  const { result, mismatchFields } = comparePassport(passenger, toPassportFields(passport.fields));
  const match: ComparedScanResult = { kind: "match", passport, details, otherEntries: [] };
  if (mismatchFields.length === 0 && passenger.docNumber !== null) {
    return match;
  }
  const candidates = await findScanCandidates(connection, voyage.id, passport.fields, passengerId);
  if (mismatchFields.length === 0 && !hasCloserCandidate(passenger, candidates)) {
    return match;
  }
  const kind = result === "match" && candidates.entries.length > 0 ? "ambiguousMatch" : result;
  return { kind, passport, details, otherEntries: candidates.entries };
}

async function lookUpPassenger(
  connection: Connection,
  voyageId: string,
  passport: ScannedPassport
): Promise<MrzScanResult> {
  const { matchedBy, entries } = await findScanCandidates(connection, voyageId, passport.fields);
  const uniqueEntry = entries.length === 1 && matchedBy !== "name" ? entries[0] : undefined;
  const result = uniqueEntry && (await compareWithPassenger(connection, uniqueEntry.passengerId, passport));
  if (result) {
    return result;
  }
  const isDownloadComplete = await isVoyageDownloaded(connection, voyageId);
  return { kind: "unresolved", passport, matchedBy, entries, isDownloadComplete };
}

/** Parses the lines, finds their passenger and compares the two. It saves nothing. */
export function evaluateMrzScan(
  { adapters, database }: Services,
  { lines, voyageId, passengerId }: MrzScan
): Promise<MrzScanResult> {
  const parseResult = parseMrz(lines, toIsoDate(adapters.clock.getCurrentTime()));
  if (!parseResult.valid) {
    return Promise.resolve({ kind: "invalid", lines, failure: parseResult });
  }
  const passport = { fields: parseResult.fields, accessKey: readAccessKey(lines), passengerId: null };
  return database.read(async (connection) => {
    const result = passengerId ? await compareWithPassenger(connection, passengerId, passport) : null;
    return result ?? lookUpPassenger(connection, voyageId, passport);
  });
}
