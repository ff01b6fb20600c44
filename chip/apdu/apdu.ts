// An APDU is one command to the chip or one response from it (ISO/IEC 7816-4).
import { numberToBytesBE } from "@noble/curves/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { decodeUnsigned } from "@/chip/encoding/bytes";
import { ProtocolError } from "@/chip/errors";

export const MAX_SHORT_LC = 255;
export const MAX_SHORT_LE = 256;
export const MAX_EXTENDED_LE = 65_536;
export const STATUS_WORD_LENGTH = 2;
export const NO_BYTES = new Uint8Array(0);
const EXTENDED_LENGTH_PREFIX = Uint8Array.of(0);

export interface CommandApdu {
  cla: number;
  ins: number;
  p1: number;
  p2: number;
  /** Its length is called Lc. */
  data?: Uint8Array;
  /** The maximum length of the response data. Absent if no data is expected. */
  le?: number;
}

export interface ResponseApdu {
  data: Uint8Array;
  statusWord: number;
}

export function encodeCommandHeader({ cla, ins, p1, p2 }: CommandApdu): Uint8Array {
  return Uint8Array.of(cla, ins, p1, p2);
}

/** Encodes Lc or Le in one byte, or two if `isExtended`. The maximum Le is encoded as zero. */
export function encodeLengthField(length: number, isExtended: boolean): Uint8Array {
  return isExtended ? numberToBytesBE(length % MAX_EXTENDED_LE, 2) : Uint8Array.of(length % MAX_SHORT_LE);
}

export function encodeCommand(command: CommandApdu): Uint8Array {
  const { data = NO_BYTES, le = 0 } = command;
  const isExtended = data.length > MAX_SHORT_LC || le > MAX_SHORT_LE;
  return concatBytes(
    encodeCommandHeader(command),
    isExtended ? EXTENDED_LENGTH_PREFIX : NO_BYTES,
    data.length > 0 ? encodeLengthField(data.length, isExtended) : NO_BYTES,
    data,
    le > 0 ? encodeLengthField(le, isExtended) : NO_BYTES
  );
}

export function decodeResponse(bytes: Uint8Array): ResponseApdu {
  if (bytes.length < STATUS_WORD_LENGTH) {
    throw new ProtocolError(`Response of length ${bytes.length} has no status word`);
  }
  return {
    data: bytes.subarray(0, -STATUS_WORD_LENGTH),
    statusWord: decodeUnsigned(bytes.subarray(-STATUS_WORD_LENGTH)),
  };
}
