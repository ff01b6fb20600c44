import { isUndefined, omitBy } from "es-toolkit";
import { NOT_CHECKED_IN } from "@/domain/changes/checkInTransitions";
import type { ChangeContext, PassengerTransition } from "@/domain/changes/types";
import {
  assignFields,
  createUnversionedRecord,
  hasFieldConflict,
  mergeFields,
} from "@/domain/changes/versions";
import {
  BLANK_PASSENGER_FIELDS,
  hasName,
  isFutureBirthDate,
  PASSENGER_FIELDS,
  type Passenger,
  type PassengerFields,
} from "@/domain/schemas/passenger";
import type { PassengerChange, PassengerPayload } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";

export const NO_OVERRIDE = {
  override: "none",
  overrideReason: null,
  overriddenReasonCodes: [],
} satisfies Partial<Passenger>;

/** Returns the state that a `create` change starts from. */
export function createBlankPassenger(change: PassengerChange): Passenger {
  return {
    ...createUnversionedRecord(change),
    ...BLANK_PASSENGER_FIELDS,
    ...NOT_CHECKED_IN,
    ...NO_OVERRIDE,
    voyageId: change.voyageId,
    bookingCode: "",
    status: "amber",
    statusReasons: [],
    chipVerified: false,
  };
}

/** Checks the rules that the schema of a single field cannot. */
async function assertFieldsValid(
  previous: Passenger,
  next: Passenger,
  { reader, today }: ChangeContext
): Promise<void> {
  if (!hasName(next)) {
    throw new ChangeRejectedError("invalidChange", `Passenger ${next.id} needs a surname or givenNames`);
  }
  if (next.birthDate !== previous.birthDate && isFutureBirthDate(next.birthDate, today)) {
    throw new ChangeRejectedError("invalidChange", `birthDate of passenger ${next.id} is after ${today}`);
  }
  if (
    next.bookingCode !== previous.bookingCode &&
    (await reader.isBookingCodeTaken(next.voyageId, next.bookingCode))
  ) {
    throw new ChangeRejectedError(
      "bookingCodeTaken",
      `bookingCode of passenger ${next.id} is already used in voyage ${next.voyageId}`
    );
  }
}

export async function applyCreate(
  blankPassenger: Passenger,
  fields: Partial<PassengerFields>,
  context: ChangeContext
): Promise<PassengerTransition> {
  const passenger = { ...blankPassenger, ...omitBy(fields, isUndefined) };
  await assertFieldsValid(blankPassenger, passenger, context);
  return { action: "create", passenger };
}

export async function applyEdit(
  previous: Passenger,
  fields: Partial<PassengerFields>,
  change: PassengerChange,
  context: ChangeContext
): Promise<PassengerTransition> {
  const passenger = mergeFields(previous, fields, change);
  await assertFieldsValid(previous, passenger, context);
  const keptValues = PASSENGER_FIELDS.flatMap((field) => {
    const requestedValue = fields[field];
    const value = passenger[field];
    return requestedValue === undefined || requestedValue === value ? [] : [{ field, value, requestedValue }];
  });
  return { action: "edit", passenger, keptValues };
}

/** The override, its reason and its reason codes are merged as one field. */
export function applyOverride(
  previous: Passenger,
  { override, reason, overriddenReasonCodes }: Extract<PassengerPayload, { action: "override" }>,
  change: PassengerChange
): PassengerTransition {
  if (hasFieldConflict(previous, "override", change)) {
    return {
      action: "override",
      passenger: previous,
      detail: reason,
      keptValues: [{ field: "override", value: previous.override, requestedValue: override }],
    };
  }
  const overrideDetails =
    override === "none" ? NO_OVERRIDE : { overrideReason: reason, overriddenReasonCodes };
  const passenger = { ...assignFields(previous, { override }, change), ...overrideDetails };
  return { action: "override", passenger, detail: reason };
}
