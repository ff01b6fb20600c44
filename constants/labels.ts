import type { PassengerField, Sex } from "@/domain/schemas/passenger";
import type { RejectionCode } from "@/domain/schemas/rejection";
import type { Role } from "@/domain/schemas/staffUser";
import type { Status, StatusReason } from "@/domain/schemas/status";

export const APP_NAME = "Pierside";

export const TOO_MANY_ATTEMPTS_MESSAGE = "Too many attempts. Wait a few minutes and try again.";

export const ROLE_LABELS: Record<Role, string> = {
  agent: "Agent",
  supervisor: "Supervisor",
  admin: "Administrator",
};

export const SEX_LABELS: Record<Sex, string> = { F: "Female", M: "Male", X: "X" };

export const STATUS_LABELS: Record<Status, string> = { green: "Clear", amber: "To do", red: "Stop" };

export const STATUS_COLOR_LABELS: Record<Status, string> = { green: "Green", amber: "Amber", red: "Red" };

export const STATUS_REASON_LABELS: Record<StatusReason, string> = {
  documentExpiresBeforeVoyageEnd: "Document expires before voyage end",
  documentMismatch: "Passport does not match",
  unaccompaniedMinor: "Under 18 with no adult noted",
  documentNotChecked: "Passport not checked",
  documentRecheckRequired: "Passport must be checked again",
  requiredFieldsMissing: "Details missing",
  signatureMissing: "Signature missing",
  signatureStale: "New rules not signed",
};

export const OVERRIDE_LABELS = { green: "Allowed by a supervisor", red: "Stopped by a supervisor" };

export const FIELD_LABELS: Record<PassengerField, string> = {
  bookingCode: "Booking code",
  givenNames: "Given names",
  surname: "Surname",
  sex: "Sex",
  birthDate: "Date of birth",
  placeOfBirth: "Place of birth",
  nationality: "Nationality",
  docType: "Document type",
  docNumber: "Passport number",
  docIssuer: "Issued by",
  docExpiry: "Passport expiry",
  cabin: "Cabin",
  notes: "Notes",
};

export const REJECTION_LABELS: Record<RejectionCode, string> & Record<string, string> = {
  invalidChange: "Some of the details are not valid",
  forbidden: "This account is not allowed to do that",
  voyageNotFound: "The voyage no longer exists",
  passengerNotFound: "The passenger no longer exists",
  alreadyExists: "It has already been added",
  bookingCodeTaken: "This booking code is already in use",
  invalidDateRange: "The voyage cannot end before it starts",
  passengerCheckedIn: "A checked-in passenger cannot be deleted",
  voyageHasCheckIns: "A voyage with checked-in passengers cannot be deleted",
  statusNotGreen: "The passenger is no longer clear to board",
};
