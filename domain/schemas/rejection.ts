import { z } from "zod";

export type RejectionCode =
  | "invalidChange"
  | "forbidden"
  | "voyageNotFound"
  | "passengerNotFound"
  | "alreadyExists"
  | "bookingCodeTaken"
  | "invalidDateRange"
  | "passengerCheckedIn"
  | "voyageHasCheckIns"
  /** Raised on the device only: the server never rejects a check-in for its status. */
  | "statusNotGreen";

/** `code` is any string, because a newer server can send codes that this version does not know. */
export const rejectionSchema = z.object({ code: z.string(), message: z.string() });

/** Thrown when a change violates a rule. The change has written nothing. */
export class ChangeRejectedError extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.name = "ChangeRejectedError";
    this.code = code;
  }
}
