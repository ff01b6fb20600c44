/** A failure that a chip or the NFC link can cause. `readChip` converts each one to an outcome. */
export class ChipError extends Error {}

/** `NfcTransport` rejected a call. */
export class TagLostError extends ChipError {}

export class InactivityTimeoutError extends ChipError {}

/** The read was aborted. An `NfcTransport` rejects with it when the user closes the system's NFC sheet. */
export class CancelledError extends ChipError {}

/** The chip rejected the access key. */
export class AccessDeniedError extends ChipError {}

/** The chip sent malformed data, a wrong MAC or an unexpected status word. */
export class ProtocolError extends ChipError {}

/** The chip rejected the transfer of a file in several sessions. */
export class UnreadableFileError extends ChipError {}

/** EF.SOD is well-formed, but uses an algorithm that the reader does not implement. */
export class UnsupportedAlgorithmError extends ChipError {}

/** DG1 is missing, or holds no valid passport MRZ. A new session would return the same bytes. */
export class InvalidMrzError extends ChipError {}
