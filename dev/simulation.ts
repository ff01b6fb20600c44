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
  nfcAvailability: "available",
  chipBehavior: "pace",
};
