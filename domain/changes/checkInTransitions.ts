import { appendBookingCodeSuffix } from "@/domain/bookingCodes";
import type { ChangeContext, PassengerTransition, RecordReader } from "@/domain/changes/types";
import { assignFields, getNextVersion, hasConcurrentWrite } from "@/domain/changes/versions";
import type { Passenger } from "@/domain/schemas/passenger";
import type { PassengerChange } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";

export const NOT_CHECKED_IN = {
  checkedIn: false,
  checkedInAt: null,
  checkedInBy: null,
  checkedInByName: null,
  checkInVersions: {},
} satisfies Partial<Passenger>;

/** Reverts a deletion. The booking code gets a suffix if another passenger has taken it since. */
async function restorePassenger(
  passenger: Passenger,
  change: PassengerChange,
  reader: RecordReader
): Promise<Passenger> {
  let { bookingCode } = passenger;
  for (let suffix = 1; await reader.isBookingCodeTaken(passenger.voyageId, bookingCode); suffix += 1) {
    bookingCode = appendBookingCodeSuffix(passenger.bookingCode, suffix);
  }
  const restored = { ...passenger, deleted: false };
  return bookingCode === passenger.bookingCode ? restored : assignFields(restored, { bookingCode }, change);
}

/** Never rejects, because the passenger is already aboard. The first check-in to arrive sets the time and the user. */
export async function applyCheckIn(
  previous: Passenger,
  change: PassengerChange,
  { reader, author }: ChangeContext
): Promise<PassengerTransition> {
  const passenger = previous.deleted ? await restorePassenger(previous, change, reader) : previous;
  return {
    action: "checkIn",
    passenger: {
      ...passenger,
      checkedIn: true,
      checkedInAt: passenger.checkedInAt ?? change.createdAt,
      checkedInBy: passenger.checkedInBy ?? author.id,
      checkedInByName: passenger.checkedInByName ?? author.displayName,
      checkInVersions: { ...passenger.checkInVersions, [change.deviceId]: getNextVersion(passenger) },
    },
  };
}

/** Has no effect if another device made a check-in that the author of the undo had not seen. */
export function applyUndoCheckIn(
  passenger: Passenger,
  reason: string,
  change: PassengerChange
): PassengerTransition {
  if (hasConcurrentWrite(passenger.checkInVersions, change)) {
    return {
      action: "undoCheckIn",
      passenger,
      detail: reason,
      keptValues: [{ field: "checkedIn", value: true, requestedValue: false }],
    };
  }
  return { action: "undoCheckIn", passenger: { ...passenger, ...NOT_CHECKED_IN }, detail: reason };
}

export function applyDelete(passenger: Passenger): PassengerTransition {
  if (passenger.checkedIn) {
    throw new ChangeRejectedError(
      "passengerCheckedIn",
      `Passenger ${passenger.id} is checked in and cannot be deleted`
    );
  }
  return { action: "delete", passenger: { ...passenger, deleted: true } };
}
