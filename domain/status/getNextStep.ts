import type { Passenger } from "@/domain/schemas/passenger";
import type { StatusReason } from "@/domain/schemas/status";

export type BoardingStep =
  | "scanPassport"
  | "completeDetails"
  | "signRules"
  | "checkIn"
  | "scanNextPassenger"
  | "askSupervisor";

const STEPS_BY_REASON: Record<StatusReason, BoardingStep> = {
  documentExpiresBeforeVoyageEnd: "askSupervisor",
  documentMismatch: "askSupervisor",
  unaccompaniedMinor: "completeDetails",
  documentNotChecked: "scanPassport",
  documentRecheckRequired: "scanPassport",
  requiredFieldsMissing: "completeDetails",
  signatureMissing: "signRules",
  signatureStale: "signRules",
};

/** Returns the agent's next action for `passenger`. */
export function getNextStep({ checkedIn, status, statusReasons, override }: Passenger): BoardingStep {
  if (checkedIn) {
    return "scanNextPassenger";
  }
  if (status === "green") {
    return "checkIn";
  }
  const steps = override === "red" ? [] : statusReasons.map((reason) => STEPS_BY_REASON[reason]);
  // A scan comes first because it can resolve other reasons: it fills blank fields and corrects docExpiry.
  return steps.includes("scanPassport") ? "scanPassport" : (steps[0] ?? "askSupervisor");
}
