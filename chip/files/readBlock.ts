import type { ResponseApdu } from "@/chip/apdu/apdu";
import type { Channel } from "@/chip/apdu/channel";
import {
  buildOddReadBinary,
  buildReadBinary,
  MAX_READ_BINARY_OFFSET,
  ODD_READ_BINARY_TAG,
} from "@/chip/apdu/commands";
import { getTlvValue } from "@/chip/encoding/tlv";

const MAX_DATA_HEADER_LENGTH = 4;

/** Returns how many file bytes at `offset` fit in a response of `blockLength` bytes. */
export function getBlockCapacity(offset: number, blockLength: number): number {
  return offset <= MAX_READ_BINARY_OFFSET ? blockLength : blockLength - MAX_DATA_HEADER_LENGTH;
}

/** Reads at most `length` bytes of the selected file. */
export async function readBlock(channel: Channel, offset: number, length: number): Promise<ResponseApdu> {
  if (offset <= MAX_READ_BINARY_OFFSET) {
    return channel.sendCommand(buildReadBinary(offset, length));
  }
  const { data, statusWord } = await channel.sendCommand(buildOddReadBinary(offset, length));
  return { data: data.length > 0 ? getTlvValue(data, ODD_READ_BINARY_TAG.data) : data, statusWord };
}
