import type { CameraPermission } from "@/adapters/interfaces/camera";
import type { NfcAvailability } from "@/adapters/interfaces/nfcReader";

/** How the chip of the presented passport responds. `pace` and `bac` are normal reads with that protocol only. */
export type ChipBehavior =
  | "pace"
  | "bac"
  | "slow"
  | "tagLoss"
  | "alteredData"
  | "noPhoto"
  | "undisplayablePhoto"
  | "timeout"
  | "accessDenied"
  | "unreadable";

/** The passport that the simulated camera sees and the simulated NFC reader touches. */
export interface PresentedPassport {
  mrzLines: readonly [string, string];
  placeOfBirth: string | null;
}

/** The state of the simulated hardware. It survives a restart of the app, as real hardware does. */
export interface Simulation {
  isMenuHidden: boolean;
  isAirplaneMode: boolean;
  clockOffsetHours: number;
  /** Makes the database fail on reads, on writes, or when it is opened. */
  storageFault: "none" | "read" | "write" | "open";
  passport: PresentedPassport | null;
  /** The text of the QR code that the simulated camera sees. */
  qrCode: string | null;
  cameraPermission: CameraPermission;
  /** `corruptedCheckDigit` alters what the camera sees of the passport, but not its chip. */
  cameraFault: "none" | "corruptedCheckDigit" | "mountError";
  nfcAvailability: NfcAvailability;
  chipBehavior: ChipBehavior;
}

export const SIMULATION_ITEM = "simulation";

export const DEFAULT_SIMULATION: Simulation = {
  isMenuHidden: false,
  isAirplaneMode: false,
  clockOffsetHours: 0,
  storageFault: "none",
  passport: null,
  qrCode: null,
  cameraPermission: "granted",
  cameraFault: "none",
  nfcAvailability: "available",
  chipBehavior: "pace",
};
