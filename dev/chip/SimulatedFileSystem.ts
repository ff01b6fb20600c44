import { findKey } from "es-toolkit";
import { MAX_SHORT_LE, type ResponseApdu } from "@/chip/apdu/apdu";
import { INS, MAX_READ_BINARY_OFFSET, ODD_READ_BINARY_TAG, SELECT_P1 } from "@/chip/apdu/commands";
import { STATUS_WORD } from "@/chip/apdu/statusWords";
import { decodeUnsigned } from "@/chip/encoding/bytes";
import { encodeTlv, getTlvValue } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { buildResponse, type ReceivedCommand } from "@/dev/chip/chipApdus";
import type { ChipFiles, SimulatedChipOptions } from "@/dev/chip/types";

/** Responds to SELECT and READ BINARY. */
export class SimulatedFileSystem {
  /** The fraction of DG2 up to the end of the last block read from it. */
  dg2Fraction = 0;
  /** iOS selects the passport application before the app's first command. */
  private isApplicationSelected = true;
  private selectedFile: Uint8Array | undefined;
  private readonly files: ChipFiles;
  private readonly options: SimulatedChipOptions;

  constructor(files: ChipFiles, options: SimulatedChipOptions) {
    this.files = files;
    this.options = options;
  }

  handleSelect({ p1, data }: ReceivedCommand): ResponseApdu {
    if (p1 === SELECT_P1.elementaryFile) {
      this.selectedFile = this.findFile(decodeUnsigned(data));
      return buildResponse(this.selectedFile ? STATUS_WORD.success : STATUS_WORD.fileNotFound);
    }
    if (p1 === SELECT_P1.masterFile && data.length > 0 && this.options.rejectsMasterFileId) {
      return buildResponse(STATUS_WORD.functionNotSupported);
    }
    this.selectedFile = undefined;
    this.isApplicationSelected = p1 === SELECT_P1.application;
    const { selectMasterFileStatusWord = STATUS_WORD.success } = this.options;
    return buildResponse(this.isApplicationSelected ? STATUS_WORD.success : selectMasterFileStatusWord);
  }

  handleReadBinary({ ins, p1, p2, data, le }: ReceivedCommand, isAuthenticated: boolean): ResponseApdu {
    const { maxReadLength = Number.POSITIVE_INFINITY, lengthError, failedRead } = this.options;
    if (!this.selectedFile || (this.isApplicationSelected && !isAuthenticated)) {
      return buildResponse(STATUS_WORD.securityStatusNotSatisfied);
    }
    if (failedRead && this.selectedFile === this.files[failedRead.fileName]) {
      return buildResponse(failedRead.statusWord);
    }
    if (le > maxReadLength) {
      const suggestedLength = maxReadLength < MAX_SHORT_LE ? maxReadLength : 0;
      return buildResponse(
        lengthError === "wrongLe" ? STATUS_WORD.wrongLe + suggestedLength : STATUS_WORD.wrongLength
      );
    }
    if (ins === INS.readBinaryOdd) {
      return this.readDataObject(
        this.selectedFile,
        decodeUnsigned(getTlvValue(data, ODD_READ_BINARY_TAG.offset)),
        le
      );
    }
    const offset = decodeUnsigned(Uint8Array.of(p1, p2));
    return offset > MAX_READ_BINARY_OFFSET
      ? buildResponse(STATUS_WORD.functionNotSupported)
      : this.readBytes(this.selectedFile, offset, le);
  }

  private findFile(fileId: number): Uint8Array | undefined {
    const name = findKey(ELEMENTARY_FILES, (file) => file.fileId === fileId);
    const isInApplication = name !== "cardAccess";
    return name && isInApplication === this.isApplicationSelected ? this.files[name] : undefined;
  }

  private readBytes(file: Uint8Array, offset: number, length: number): ResponseApdu {
    if (offset >= file.length) {
      return buildResponse(STATUS_WORD.offsetOutsideFile);
    }
    const block = file.subarray(offset, offset + length);
    if (file === this.files.dg2) {
      this.dg2Fraction = (offset + block.length) / file.length;
    }
    const { pastEndResponse } = this.options;
    return block.length < length && pastEndResponse
      ? buildResponse(pastEndResponse.statusWord, pastEndResponse.hasData ? block : undefined)
      : buildResponse(STATUS_WORD.success, block);
  }

  /** Returns the longest TLV that fits in `le` bytes. */
  private readDataObject(file: Uint8Array, offset: number, le: number): ResponseApdu {
    let length = le;
    while (length > 0 && encodeTlv(ODD_READ_BINARY_TAG.data, new Uint8Array(length)).length > le) {
      length -= 1;
    }
    const { data, statusWord } = this.readBytes(file, offset, length);
    return buildResponse(statusWord, data.length > 0 ? encodeTlv(ODD_READ_BINARY_TAG.data, data) : data);
  }
}
