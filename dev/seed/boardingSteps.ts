import type { BoardingStep } from "@/dev/seed/types";

export const SCAN_MRZ: BoardingStep = { action: "documentCheck", method: "mrz" };
export const READ_CHIP: BoardingStep = { action: "documentCheck", method: "nfc" };
export const SIGN_RULES: BoardingStep = { action: "signature" };
export const SIGN_PREVIOUS_RULES: BoardingStep = { action: "staleSignature" };
export const CHECK_IN: BoardingStep = { action: "checkIn" };

export const GREEN_STEPS = [SCAN_MRZ, READ_CHIP, SIGN_RULES];
export const CHECKED_IN_STEPS = [...GREEN_STEPS, CHECK_IN];
