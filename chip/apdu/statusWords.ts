/** The last two bytes of a response, SW1 SW2 (ISO/IEC 7816-4). */
export const STATUS_WORD = {
  success: 0x90_00,
  /** A warning: the file ended before Le bytes. The response can contain data. */
  endOfFile: 0x62_82,
  authenticationFailed: 0x63_00,
  wrongLength: 0x67_00,
  securityStatusNotSatisfied: 0x69_82,
  secureMessagingIncorrect: 0x69_88,
  wrongData: 0x6a_80,
  functionNotSupported: 0x6a_81,
  fileNotFound: 0x6a_82,
  referencedDataNotFound: 0x6a_88,
  offsetOutsideFile: 0x6b_00,
  /** 6Cxx: SW2 is the Le that the chip accepts. */
  wrongLe: 0x6c_00,
  instructionNotSupported: 0x6d_00,
} as const;

const SW1_MASK = 0xff_00;
const SW2_MASK = 0x00_ff;

export function isLengthError(statusWord: number): boolean {
  return statusWord === STATUS_WORD.wrongLength || (statusWord & SW1_MASK) === STATUS_WORD.wrongLe;
}

/** Returns the Le that a length error suggests, or 0 if it suggests none. */
export function getSuggestedLength(statusWord: number): number {
  return statusWord & SW2_MASK;
}

export function isPastEndOfFile(statusWord: number): boolean {
  return statusWord === STATUS_WORD.endOfFile || statusWord === STATUS_WORD.offsetOutsideFile;
}

export function formatStatusWord(statusWord: number): string {
  return statusWord.toString(16).toUpperCase().padStart(4, "0");
}
