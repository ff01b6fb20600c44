import { type CommandApdu, decodeResponse, encodeCommand, type ResponseApdu } from "@/chip/apdu/apdu";
import { formatStatusWord, STATUS_WORD } from "@/chip/apdu/statusWords";
import { ProtocolError } from "@/chip/errors";
import type { NfcTransport } from "@/chip/types";

/** Exchanges APDUs with the chip, in plaintext or with secure messaging. */
export interface Channel {
  sendCommand(command: CommandApdu): Promise<ResponseApdu>;
}

export function createPlainChannel(
  transport: Pick<NfcTransport, "transceive">,
  maxTransceiveLength: number
): Channel {
  return {
    async sendCommand(command) {
      const bytes = encodeCommand(command);
      if (bytes.length > maxTransceiveLength) {
        throw new ProtocolError(
          `Command length ${bytes.length} exceeds maxTransceiveLength ${maxTransceiveLength}`
        );
      }
      return decodeResponse(await transport.transceive(bytes));
    },
  };
}

/** Sends `command` and returns the response data. Throws unless the status word is 9000. */
export async function executeCommand(channel: Channel, command: CommandApdu): Promise<Uint8Array> {
  const { data, statusWord } = await channel.sendCommand(command);
  if (statusWord !== STATUS_WORD.success) {
    throw new ProtocolError(
      `INS 0x${command.ins.toString(16)} returned status word ${formatStatusWord(statusWord)}`
    );
  }
  return data;
}
