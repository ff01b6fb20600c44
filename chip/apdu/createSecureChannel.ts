import { concatBytes } from "@noble/hashes/utils.js";
import {
  type CommandApdu,
  encodeCommandHeader,
  encodeLengthField,
  MAX_EXTENDED_LE,
  MAX_SHORT_LE,
  NO_BYTES,
  type ResponseApdu,
} from "@/chip/apdu/apdu";
import type { Channel } from "@/chip/apdu/channel";
import { CLA } from "@/chip/apdu/commands";
import {
  appendMac,
  decryptData,
  encryptData,
  incrementCounter,
  MAX_SHORT_PLAINTEXT_LENGTH,
  SECURE_MESSAGING_TAG,
  type Session,
  verifyMac,
} from "@/chip/apdu/secureMessaging";
import { isLengthError, isPastEndOfFile, STATUS_WORD } from "@/chip/apdu/statusWords";
import { decodeUnsigned } from "@/chip/encoding/bytes";
import { encodeTlv, getTlvValue } from "@/chip/encoding/tlv";

function protectCommand(session: Session, command: CommandApdu): CommandApdu {
  const { ins, p1, p2, data = NO_BYTES, le = 0 } = command;
  const header = { cla: command.cla | CLA.secureMessaging, ins, p1, p2 };
  const isExtended = le > MAX_SHORT_PLAINTEXT_LENGTH;
  const leObject = le > 0 ? encodeTlv(SECURE_MESSAGING_TAG.le, encodeLengthField(le, isExtended)) : NO_BYTES;
  const dataObjects = concatBytes(encryptData(session, ins, data), leObject);
  return {
    ...header,
    data: appendMac(session, dataObjects, encodeCommandHeader(header)),
    le: isExtended ? MAX_EXTENDED_LE : MAX_SHORT_LE,
  };
}

function unprotectResponse(session: Session, ins: number, response: ResponseApdu): ResponseApdu {
  const dataObjects = verifyMac(session, response.data);
  return {
    data: decryptData(session, ins, dataObjects),
    statusWord: decodeUnsigned(getTlvValue(dataObjects, SECURE_MESSAGING_TAG.statusWord)),
  };
}

/** Many chips send these rejections without a MAC. They have no data, so they can only shorten a read. */
function isPlainRejection({ data, statusWord }: ResponseApdu): boolean {
  return (
    data.length === 0 &&
    (isLengthError(statusWord) || isPastEndOfFile(statusWord) || statusWord === STATUS_WORD.fileNotFound)
  );
}

/** Wraps `plainChannel` in secure messaging (ICAO 9303-11 §9.8). A `ProtocolError` ends the session. */
export function createSecureChannel(plainChannel: Channel, session: Session): Channel {
  return {
    async sendCommand(command) {
      incrementCounter(session);
      const response = await plainChannel.sendCommand(protectCommand(session, command));
      incrementCounter(session);
      return isPlainRejection(response) ? response : unprotectResponse(session, command.ins, response);
    },
  };
}
