import type { Unsubscribe } from "@/adapters/interfaces/system";
import type { ChipReadOptions, ChipReadResult } from "@/chip/types";

/** `off`: the user can enable NFC in the system settings. `absent`: the device has no NFC reader. */
export type NfcAvailability = "available" | "off" | "absent";

export type NfcReadOptions = Omit<ChipReadOptions, "transport">;

export interface NfcReader {
  getAvailability(): Promise<NfcAvailability>;
  /** Calls `onChange` when NFC is switched on or off. */
  subscribe(onChange: () => void): Unsubscribe;
  openSettings(): Promise<void>;
  /** Runs `readChip` in one NFC session, and releases the hardware after every outcome. */
  readChip(options: NfcReadOptions): Promise<ChipReadResult>;
}
