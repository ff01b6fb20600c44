/** The titles that the chip read screen shares with the NFC sheet of iOS. */
export const CHIP_READ_TITLES = {
  waiting: "Hold the phone to the passport",
  reading: "Keep the phone still",
  resuming: "Put the phone back",
  timeout: "Chip not read – keep the phone still and retry",
  accessDenied: "The chip did not unlock",
  unreadable: "This chip can’t be read",
} as const;
