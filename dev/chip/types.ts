import type { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import type { GetRandomBytes } from "@/chip/types";
import type { AccessKey } from "@/domain/mrz/types";

/** The bytes of each file on a chip. The chip supports the PACE variants that `cardAccess` lists. */
export type ChipFiles = Partial<Record<keyof typeof ELEMENTARY_FILES, Uint8Array>>;

export interface SimulatedChipOptions {
  /** Defaults to the values in DG1. */
  accessKey?: AccessKey;
  /** Defaults to a generator with a fixed seed. */
  getRandomBytes?: GetRandomBytes;

  // The NFC link.
  /** Defaults to a transport with extended length. 261 means short APDUs only. */
  maxTransceiveLength?: number;
  /** The time until the tag is in range, for each `connect`. */
  connectDelayMs?: number;
  /** The time for each APDU. */
  latencyMs?: number;
  /** The call that never settles: `connect` simulates no tag, and `transceive` no response. */
  unresponsiveCall?: "connect" | "transceive";
  /** The tag is lost once at each of these fractions of DG2. */
  tagLossFractions?: readonly number[];
  /** The tag is lost on every extended-length command. */
  losesTagOnExtendedLength?: boolean;

  // Access control.
  /** The tag has no passport application, like a payment card. */
  isUnreadable?: boolean;
  /** BAC returns 6A88. */
  isPaceOnly?: boolean;
  /** MSE:Set AT fails, although EF.CardAccess lists the variant. */
  rejectsPace?: boolean;
  /** The chip searches for a PACE key whose shared secret starts with a zero byte. This takes seconds. */
  forcesLeadingZero?: boolean;
  rejectsLeOnSelectAndMse?: boolean;
  /** SELECT MF returns this status word, but EF.CardAccess is readable. */
  selectMasterFileStatusWord?: number;
  /** SELECT MF with the file ID 3F00 fails, and the passport application stays selected. */
  rejectsMasterFileId?: boolean;
  /** EXTERNAL AUTHENTICATE returns 6700 unless its Le is the maximum. */
  requiresMaxLeInBac?: boolean;

  // Reading.
  /** READ BINARY with a larger Le returns `lengthError`. */
  maxReadLength?: number;
  /** 6700, which is the default, or 6Cxx. */
  lengthError?: "wrongLength" | "wrongLe";
  /** The response to an Le that exceeds the file. Defaults to the remaining data with 9000. */
  pastEndResponse?: { statusWord: number; hasData: boolean };
  /** Every READ BINARY of this file returns `statusWord`. */
  failedRead?: { fileName: keyof ChipFiles; statusWord: number };
  /** A rejected command has no MAC and does not increment the send sequence counter for its response. */
  skipsCounterOnRejection?: boolean;
}

/** The options after the defaults for BAC and PACE are applied. */
export type ResolvedChipOptions = SimulatedChipOptions &
  Required<Pick<SimulatedChipOptions, "accessKey" | "getRandomBytes">>;
