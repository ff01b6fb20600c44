import { randomUUID } from "node:crypto";
import { hashRulesText } from "@/domain/boardingRules";
import { NOT_CHECKED_IN } from "@/domain/changes/checkInTransitions";
import { NO_OVERRIDE } from "@/domain/changes/fieldTransitions";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Passenger, PassengerFields } from "@/domain/schemas/passenger";
import type { Signature } from "@/domain/schemas/signature";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { VersionedRecord } from "@/domain/schemas/versioning";
import type { Voyage, VoyageFields } from "@/domain/schemas/voyage";
import { buildStrokesSvg, MIN_STROKE_POINT_COUNT, type Stroke } from "@/domain/strokesSvg";

const TIMESTAMP = "2027-06-03T10:00:00.000Z";
const VOYAGE_ID = "00000000-0000-4000-8000-000000000001";
const PASSENGER_ID = "00000000-0000-4000-8000-000000000002";
const USER_ID = "00000000-0000-4000-8000-000000000003";
const USER_NAME = "Jonas Lind";
const RULES_TEXT = "Follow the crew's safety instructions.";

function buildVersionedRecord(id: string): VersionedRecord {
  return { id, version: 1, updatedAt: TIMESTAMP, deleted: false, fieldVersions: {}, deviceVersions: {} };
}

export function buildStaffUser(overrides: Partial<StaffUser> = {}): StaffUser {
  return {
    id: USER_ID,
    email: "jonas@example.com",
    displayName: USER_NAME,
    role: "agent",
    active: true,
    ...overrides,
  };
}

export function buildVoyageFields(overrides: Partial<VoyageFields> = {}): VoyageFields {
  return {
    name: "Norwegian Fjords",
    ship: "MS Aurora Bay",
    startDate: "2027-06-03",
    endDate: "2027-06-10",
    rulesText: RULES_TEXT,
    ...overrides,
  };
}

export function buildVoyage(overrides: Partial<Voyage> = {}): Voyage {
  const { rulesVersion = 1, rulesText = RULES_TEXT } = overrides;
  return {
    ...buildVersionedRecord(VOYAGE_ID),
    ...buildVoyageFields(),
    rulesVersion,
    rulesHistory: [{ version: rulesVersion, text: rulesText, textHash: hashRulesText(rulesText) }],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns the fields of an adult with a complete record. */
export function buildPassengerFields(overrides: Partial<PassengerFields> = {}): PassengerFields {
  return {
    bookingCode: "NF-20417",
    givenNames: "Maja Linnea",
    surname: "Åkesson",
    sex: "F",
    birthDate: "1988-03-14",
    placeOfBirth: "Malmö",
    nationality: "SWE",
    docType: "P",
    docNumber: "AA3018275",
    docIssuer: "SWE",
    docExpiry: "2036-02-09",
    cabin: "8042",
    notes: null,
    ...overrides,
  };
}

/** Returns a passenger of `buildVoyage()` who has no document check and no signature. */
export function buildPassenger(overrides: Partial<Passenger> = {}): Passenger {
  return {
    ...buildVersionedRecord(PASSENGER_ID),
    ...buildPassengerFields(),
    ...NOT_CHECKED_IN,
    ...NO_OVERRIDE,
    voyageId: VOYAGE_ID,
    status: "amber",
    statusReasons: ["documentNotChecked", "signatureMissing"],
    chipVerified: false,
    ...overrides,
  };
}

/** Returns an MRZ match for `buildPassenger()`. */
export function buildDocumentCheck(overrides: Partial<DocumentCheck> = {}): DocumentCheck {
  const { docNumber, birthDate } = buildPassengerFields();
  return {
    id: randomUUID(),
    passengerId: PASSENGER_ID,
    method: "mrz",
    result: "match",
    mismatchFields: [],
    comparedValues: { docNumber, birthDate },
    passportFields: {},
    passengerVersion: 1,
    baseVersion: 0,
    deviceId: "device-a",
    checkedAt: TIMESTAMP,
    checkedBy: USER_ID,
    checkedByName: USER_NAME,
    ...overrides,
  };
}

/** Returns one looping stroke of `pointCount` points. */
export function buildStrokes(pointCount = MIN_STROKE_POINT_COUNT): Stroke[] {
  const points = Array.from({ length: pointCount }, (_, index) => ({
    x: 30 + index * 2 + 14 * Math.cos(index / 3),
    y: 60 + 30 * Math.sin(index / 3) * Math.cos(index / 17),
  }));
  return [points];
}

/** Returns a signature of `buildPassenger()` for the rules of `buildVoyage()`. */
export function buildSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    id: randomUUID(),
    passengerId: PASSENGER_ID,
    rulesVersion: 1,
    rulesTextHash: hashRulesText(RULES_TEXT),
    strokesSvg: buildStrokesSvg(buildStrokes()),
    passengerVersion: 1,
    signerName: null,
    signedAt: TIMESTAMP,
    capturedBy: USER_ID,
    capturedByName: USER_NAME,
    ...overrides,
  };
}
