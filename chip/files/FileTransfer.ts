import { attempt } from "es-toolkit";
import type { ResponseApdu } from "@/chip/apdu/apdu";
import type { Channel } from "@/chip/apdu/channel";
import { buildSelectFile } from "@/chip/apdu/commands";
import {
  formatStatusWord,
  getSuggestedLength,
  isLengthError,
  isPastEndOfFile,
  STATUS_WORD,
} from "@/chip/apdu/statusWords";
import { decodeTlvHeader } from "@/chip/encoding/tlv";
import { ProtocolError, UnreadableFileError } from "@/chip/errors";
import type { BlockSizer } from "@/chip/files/BlockSizer";
import { type ElementaryFile, FILE_HEADER_LENGTH } from "@/chip/files/elementaryFiles";
import { getBlockCapacity, readBlock } from "@/chip/files/readBlock";

/** A shorter block counts as a rejection, so a chip cannot prolong the read by sending single bytes. */
const MIN_RESPONSE_LENGTH = 16;
/** A weak field can cause an error status word, so a rejected command is repeated in a new session. */
const MAX_REJECTION_COUNT = 3;

/** The transfer of one file. It keeps its offset, so a new session continues where the last one failed. */
export class FileTransfer {
  /** The number of bytes received. */
  offset = 0;
  private buffer: Uint8Array;
  /** The offset to read up to: an estimate until `isLengthKnown`. */
  private endOffset: number;
  private isLengthKnown = false;
  private rejectionCount = 0;
  private readonly file: ElementaryFile;
  private readonly blockSizer: BlockSizer;

  constructor(file: ElementaryFile, blockSizer: BlockSizer) {
    this.file = file;
    this.blockSizer = blockSizer;
    this.buffer = new Uint8Array(file.firstReadLength);
    this.endOffset = file.firstReadLength;
  }

  /**
   * Reads the remaining bytes and returns the file. The result is empty if the chip has no such file, and
   * incomplete if the file ends early or declares an invalid length; the check against EF.SOD detects both.
   */
  async readToEnd(channel: Channel, onProgress?: (fraction: number) => void): Promise<Uint8Array> {
    if (this.offset < this.endOffset) {
      await this.selectFile(channel);
    }
    while (this.offset < this.endOffset) {
      await this.readNextBlock(channel);
      if (this.isLengthKnown) {
        onProgress?.(this.offset / this.endOffset);
      }
    }
    return this.buffer.subarray(0, this.offset);
  }

  private async selectFile(channel: Channel): Promise<void> {
    const { statusWord } = await channel.sendCommand(buildSelectFile(this.file.fileId));
    if (statusWord === STATUS_WORD.fileNotFound) {
      this.stopTransfer();
    } else if (statusWord !== STATUS_WORD.success) {
      this.handleRejection(statusWord);
    }
  }

  private async readNextBlock(channel: Channel): Promise<void> {
    const length = Math.min(
      this.endOffset - this.offset,
      getBlockCapacity(this.offset, this.blockSizer.blockLength)
    );
    try {
      this.handleResponse(await readBlock(channel, this.offset, length), length);
    } catch (error) {
      this.blockSizer.recordFailure(length);
      throw error;
    }
  }

  private handleResponse({ data, statusWord }: ResponseApdu, requestedLength: number): void {
    const canExceedFile = !this.isLengthKnown && this.endOffset > FILE_HEADER_LENGTH;
    if (data.length > 0 && (statusWord === STATUS_WORD.success || isPastEndOfFile(statusWord))) {
      this.appendBlock(data.subarray(0, requestedLength));
      if (data.length >= Math.min(requestedLength, MIN_RESPONSE_LENGTH)) {
        this.rejectionCount = 0;
      } else if (this.offset < this.endOffset) {
        this.handleRejection(statusWord);
      }
    } else if (canExceedFile && (isPastEndOfFile(statusWord) || isLengthError(statusWord))) {
      // The file may be shorter than `firstReadLength`. Its header gives the exact length.
      this.endOffset = FILE_HEADER_LENGTH;
    } else if (isLengthError(statusWord)) {
      this.blockSizer.recordLengthError(requestedLength, getSuggestedLength(statusWord));
    } else {
      this.handleRejection(statusWord);
    }
  }

  private appendBlock(block: Uint8Array): void {
    this.buffer.set(block, this.offset);
    this.offset += block.length;
    if (!this.isLengthKnown && this.offset >= FILE_HEADER_LENGTH) {
      this.applyFileHeader();
    }
  }

  private applyFileHeader(): void {
    const [, header] = attempt(() => decodeTlvHeader(this.buffer.subarray(0, this.offset)));
    if (!header || header.totalLength > this.file.maxLength) {
      this.stopTransfer();
      return;
    }
    // A chip can pad a file beyond its TLV.
    this.offset = Math.min(this.offset, header.totalLength);
    const receivedBytes = this.buffer.subarray(0, this.offset);
    this.buffer = new Uint8Array(header.totalLength);
    this.buffer.set(receivedBytes);
    this.endOffset = header.totalLength;
    this.isLengthKnown = true;
  }

  private handleRejection(statusWord: number): void {
    this.rejectionCount += 1;
    const message = `File 0x${this.file.fileId.toString(16)} returned status word ${formatStatusWord(statusWord)} at offset ${this.offset}`;
    if (this.rejectionCount < MAX_REJECTION_COUNT) {
      throw new ProtocolError(message);
    }
    // The part of a genuine file would fail its hash, and a failed read would look like altered data.
    if (!isPastEndOfFile(statusWord)) {
      throw new UnreadableFileError(message);
    }
    this.stopTransfer();
  }

  private stopTransfer(): void {
    this.endOffset = this.offset;
  }
}
