import type { RejectedChange } from "@/database/queries/rejectedChanges";
import type { PassengerPayload, PendingChange } from "@/domain/schemas/pendingChange";
import { formatFullName } from "@/formatting/passengers";
import { describeRejection } from "@/hooks/formatErrorMessage";

const ACTION_NOUNS: Record<PassengerPayload["action"], string> = {
  create: "Details",
  edit: "Changes",
  checkIn: "Check-in",
  undoCheckIn: "Undone check-in",
  override: "Override",
};
const ENTITY_NOUNS = { voyage: "Changes", documentCheck: "Passport check", signature: "Signature" };

function describeChange(change: PendingChange, isCreate: boolean, recordName: string): string {
  if (isCreate) {
    return `${recordName} could not be added`;
  }
  if (change.op === "delete") {
    return `${recordName} could not be deleted`;
  }
  const noun =
    change.entity === "passenger" ? ACTION_NOUNS[change.payload.action] : ENTITY_NOUNS[change.entity];
  return `${noun} for ${recordName} not synced`;
}

export function describeRejectedChange({ change, isCreate, lastError, passenger, voyage }: RejectedChange): {
  title: string;
  cause: string;
} {
  const recordName = passenger ? formatFullName(passenger) : (voyage?.name ?? "A voyage");
  const cause =
    lastError === "bookingCodeTaken" && passenger
      ? `Booking code ${passenger.bookingCode} is already in use`
      : describeRejection(lastError ?? "");
  return { title: describeChange(change, isCreate, recordName), cause };
}
