// Each command takes the PassengerDetails that the user saw, whose baseVersion decides conflicts.
import { pickBy } from "es-toolkit";
import type { Services } from "@/commands/createServices";
import { resubmitRejectedFields } from "@/commands/rejectedChangeCommands";
import { type ChangeDraft, enqueueChange, submitChange, updateQueue } from "@/commands/submitChange";
import { getPassengerDetails, type PassengerDetails } from "@/database/queries/passengerDetails";
import { generateBookingCode } from "@/domain/bookingCodes";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { PassengerPayload } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { Override } from "@/domain/schemas/status";

/** Parsed field values. A `null` booking code is replaced by a generated one. */
export type PassengerInput = Partial<Omit<PassengerFields, "bookingCode">> & { bookingCode?: string | null };

function buildDraft({ passenger, baseVersion }: PassengerDetails, payload: PassengerPayload): ChangeDraft {
  return {
    entity: "passenger",
    op: "upsert",
    entityId: passenger.id,
    voyageId: passenger.voyageId,
    baseVersion,
    payload,
  };
}

/** Resolves to the id of the new passenger. */
export async function createPassenger(
  services: Services,
  voyageId: string,
  input: PassengerInput
): Promise<string> {
  const { random } = services.adapters;
  const entityId = random.createUuid();
  const fields = { ...input, bookingCode: input.bookingCode ?? generateBookingCode(random.getRandomBytes) };
  await submitChange(services, {
    entity: "passenger",
    op: "upsert",
    entityId,
    voyageId,
    baseVersion: 0,
    payload: { action: "create", fields },
  });
  return entityId;
}

/** Submits the values that differ from `details`. This also fixes a rejected create or edit of the passenger. */
export function editPassenger(
  services: Services,
  details: PassengerDetails,
  input: PassengerInput
): Promise<void> {
  const bookingCode =
    input.bookingCode === null
      ? generateBookingCode(services.adapters.random.getRandomBytes)
      : input.bookingCode;
  const fields = pickBy(
    { ...input, bookingCode },
    (value, field) => value !== undefined && value !== details.passenger[field]
  );

  return updateQueue(services, async (connection) => {
    if (Object.keys(fields).length > 0) {
      await enqueueChange(services, connection, buildDraft(details, { action: "edit", fields }));
    }
    await resubmitRejectedFields(connection, details.passenger.id);
  });
}

export function deletePassenger(
  services: Services,
  { passenger, baseVersion }: PassengerDetails
): Promise<void> {
  return submitChange(services, {
    entity: "passenger",
    op: "delete",
    entityId: passenger.id,
    voyageId: passenger.voyageId,
    baseVersion,
    payload: {},
  });
}

/** Checks the stored status, not the one in `details`, which a pull may have outdated. */
export function checkInPassenger(
  services: Services,
  details: PassengerDetails
): Promise<"checkedIn" | "alreadyCheckedIn"> {
  const passengerId = details.passenger.id;
  return updateQueue(services, async (connection) => {
    const { checkedIn, status } = (await getPassengerDetails(connection, passengerId)).passenger;
    if (checkedIn) {
      return "alreadyCheckedIn";
    }
    if (status !== "green") {
      throw new ChangeRejectedError(
        "statusNotGreen",
        `Passenger ${passengerId} has status ${status}; expected green`
      );
    }
    await enqueueChange(services, connection, buildDraft(details, { action: "checkIn" }));
    return "checkedIn";
  });
}

export function undoCheckIn(services: Services, details: PassengerDetails, reason: string): Promise<void> {
  return submitChange(services, buildDraft(details, { action: "undoCheckIn", reason }));
}

/** The `override` "none" removes an override. */
export function overrideStatus(
  services: Services,
  details: PassengerDetails,
  override: Override,
  reason: string
): Promise<void> {
  const overriddenReasonCodes = details.passenger.statusReasons;
  return submitChange(
    services,
    buildDraft(details, { action: "override", override, reason, overriddenReasonCodes })
  );
}
