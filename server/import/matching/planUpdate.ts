import type { PassengerAggregate } from "@/domain/changes/types";
import { buildNotes, parseNotes } from "@/domain/minors";
import { compareNames } from "@/domain/names/compareNames";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import {
  PASSENGER_FIELDS,
  type Passenger,
  type PassengerField,
  type PassengerFields,
} from "@/domain/schemas/passenger";
import type { ValidationError } from "@/domain/schemas/passengerImport";
import { evaluateDocumentChecks } from "@/domain/status/evaluateDocumentChecks";
import type { BookingCodeAllocator } from "@/server/import/matching/BookingCodeAllocator";
import { removeLeadingZeros } from "@/server/import/matching/identity";
import type { RowFields } from "@/server/import/types";

/** The `deviceId` of every imported change. It distinguishes imported values from corrections. */
export const IMPORT_DEVICE_ID = "import";

interface PassengerUpdate {
  changedFields: Partial<PassengerFields>;
  /** One for each differing value that the import may not overwrite. */
  validationErrors: ValidationError[];
}

function isConfirmedBy(check: DocumentCheck, passenger: Passenger, field: PassengerField): boolean {
  if (field === "surname" || field === "givenNames") {
    return (
      Boolean(check.passportFields[field]) && compareNames(passenger, check.passportFields)[field] === "equal"
    );
  }
  const confirmedValues: Partial<PassengerFields> = { ...check.passportFields, ...check.comparedValues };
  return confirmedValues[field] === passenger[field];
}

function findOverwriteError(
  { passenger, documentChecks }: PassengerAggregate,
  field: PassengerField
): ValidationError | null {
  const { currentMatches } = evaluateDocumentChecks(documentChecks, passenger);
  if (passenger[field] !== null && currentMatches.some((check) => isConfirmedBy(check, passenger, field))) {
    return {
      code: "confirmedByPassport",
      message: "Not used. A passport check confirmed the current value.",
    };
  }
  const lastWrite = passenger.fieldVersions[field];
  if (lastWrite && lastWrite.deviceId !== IMPORT_DEVICE_ID) {
    return { code: "correctedOnDevice", message: "Not used. The current value was corrected on a phone." };
  }
  return null;
}

/** The accompanying adult and the other notes are two fields of the form, so neither blanks the other. */
function mergeNotes(storedNotes: string | null, fileNotes: string | null): string | null {
  if (fileNotes === null || fileNotes === storedNotes) {
    return storedNotes;
  }
  const stored = parseNotes(storedNotes);
  const imported = parseNotes(fileNotes);
  return buildNotes({
    accompanyingAdult: imported.accompanyingAdult ?? stored.accompanyingAdult,
    otherNotes: imported.otherNotes || stored.otherNotes,
  });
}

/** A number that only lost its leading zeros in a spreadsheet is not a new value. */
function isCurrentValue(storedValue: string | null, fileValue: string): boolean {
  return storedValue !== null && (storedValue === fileValue || removeLeadingZeros(storedValue) === fileValue);
}

/** Returns the values of `rowFields` that replace the stored ones. A blank value replaces nothing. */
export function planUpdate(
  aggregate: PassengerAggregate,
  rowFields: RowFields,
  allocator: BookingCodeAllocator
): PassengerUpdate {
  const { passenger } = aggregate;
  const fields = { ...rowFields, notes: mergeNotes(passenger.notes, rowFields.notes) };
  const changedEntries: [PassengerField, string][] = [];
  const validationErrors: ValidationError[] = [];

  function isCurrent(field: PassengerField, value: string): boolean {
    return field === "bookingCode"
      ? allocator.isCurrentCode(passenger.bookingCode, value)
      : isCurrentValue(passenger[field], value);
  }

  for (const field of PASSENGER_FIELDS) {
    const value = fields[field];
    if (value === null || isCurrent(field, value)) {
      continue;
    }
    const overwriteError = findOverwriteError(aggregate, field);
    if (overwriteError) {
      validationErrors.push({ ...overwriteError, field, value });
    } else {
      changedEntries.push([field, field === "bookingCode" ? allocator.allocateCode(value) : value]);
    }
  }
  return { changedFields: Object.fromEntries(changedEntries), validationErrors };
}
