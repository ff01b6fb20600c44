import { MAX_SHORT_PLAINTEXT_LENGTH } from "@/chip/apdu/secureMessaging";
import { ProtocolError } from "@/chip/errors";

const EXTENDED_BLOCK_LENGTH = 1000;
/** The lengths to try after a rejected read, in descending order. */
const FALLBACK_BLOCK_LENGTHS = [MAX_SHORT_PLAINTEXT_LENGTH, 192, 128, 64, 32];
const MIN_BLOCK_LENGTH = Math.min(...FALLBACK_BLOCK_LENGTHS);
/** The maximum that padding, data objects and the status word add to a protected response. */
const RESPONSE_OVERHEAD_LENGTH = 38;

/** Tracks how many bytes one READ BINARY requests. The length only decreases during the read of a passport. */
export class BlockSizer {
  blockLength = EXTENDED_BLOCK_LENGTH;

  limitToTransport(maxTransceiveLength: number): void {
    this.limitLength(maxTransceiveLength - RESPONSE_OVERHEAD_LENGTH);
  }

  /** Chips without extended length fail in many ways, including silence, so any failed extended read disables it. */
  recordFailure(requestedLength: number): void {
    if (requestedLength > MAX_SHORT_PLAINTEXT_LENGTH) {
      this.limitLength(MAX_SHORT_PLAINTEXT_LENGTH);
    }
  }

  recordLengthError(requestedLength: number, suggestedLength: number): void {
    const nextLength = [suggestedLength, ...FALLBACK_BLOCK_LENGTHS].find(
      (length) => length >= MIN_BLOCK_LENGTH && length < requestedLength
    );
    if (nextLength === undefined) {
      throw new ProtocolError(`READ BINARY of length ${requestedLength} was rejected as too long`);
    }
    this.limitLength(Math.min(nextLength, MAX_SHORT_PLAINTEXT_LENGTH));
  }

  private limitLength(maxLength: number): void {
    this.blockLength = Math.max(MIN_BLOCK_LENGTH, Math.min(this.blockLength, maxLength));
  }
}
