import { QueueNotEmptyError } from "@/commands/sessionCommands";
import { REJECTION_LABELS } from "@/constants/labels";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import { ApiError, isPermanentApiError, NetworkError, SessionEndedError } from "@/sync/errors";

const EXPECTED_ERROR_TYPES = [
  ApiError,
  ChangeRejectedError,
  NetworkError,
  QueueNotEmptyError,
  SessionEndedError,
];

/** Returns false for an error that indicates a defect or a storage failure. */
export function isExpectedError(error: unknown): boolean {
  return EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType);
}

export function describeRejection(code: string): string {
  return REJECTION_LABELS[code] ?? "The server did not accept it";
}

/** Returns the sentence that a user sees for `error`. */
export function formatErrorMessage(error: unknown): string {
  if (error instanceof ChangeRejectedError || isPermanentApiError(error)) {
    return `${describeRejection(error.code)}.`;
  }
  if (error instanceof ApiError) {
    return "The server is having trouble. Try again in a moment.";
  }
  if (error instanceof NetworkError) {
    return "The server can’t be reached. Check the connection and try again.";
  }
  if (error instanceof SessionEndedError) {
    return "Sign in again to continue.";
  }
  if (error instanceof QueueNotEmptyError) {
    return "Some changes are only on this phone. Sync them first.";
  }
  return "Something went wrong on this phone. Check that it has free storage and try again.";
}
