import {
  BAC_KEY_LENGTH,
  BAC_MESSAGE_LENGTH,
  BAC_NONCE_LENGTH,
  decryptBacMessage,
  deriveBacKeys,
  deriveBacSession,
  encryptBacMessage,
} from "@/chip/access/bacMessages";
import type { Terminal } from "@/chip/access/types";
import { MAX_SHORT_LE } from "@/chip/apdu/apdu";
import { executeCommand } from "@/chip/apdu/channel";
import { buildExternalAuthenticate, buildGetChallenge } from "@/chip/apdu/commands";
import type { Session } from "@/chip/apdu/secureMessaging";
import { formatStatusWord, isLengthError, STATUS_WORD } from "@/chip/apdu/statusWords";
import { AccessDeniedError, ProtocolError } from "@/chip/errors";

/** Chips report a wrong key with various status words, so only these do not count as one. */
const BAC_UNAVAILABLE_STATUS_WORDS: readonly number[] = [
  STATUS_WORD.functionNotSupported,
  STATUS_WORD.referencedDataNotFound,
  STATUS_WORD.instructionNotSupported,
];

/** Basic Access Control (ICAO 9303-11 §4.3): both sides prove that they know the access key. */
export async function establishBacSession(terminal: Terminal, le = BAC_MESSAGE_LENGTH): Promise<Session> {
  const { plainChannel, accessKey, getRandomBytes } = terminal;
  const chipNonce = await executeCommand(plainChannel, buildGetChallenge(BAC_NONCE_LENGTH));
  if (chipNonce.length !== BAC_NONCE_LENGTH) {
    throw new ProtocolError(`BAC nonce has length ${chipNonce.length}, expected ${BAC_NONCE_LENGTH}`);
  }

  const keys = deriveBacKeys(accessKey);
  const terminalShare = {
    nonce: getRandomBytes(BAC_NONCE_LENGTH),
    keyMaterial: getRandomBytes(BAC_KEY_LENGTH),
  };
  const { data, statusWord } = await plainChannel.sendCommand(
    buildExternalAuthenticate(encryptBacMessage(keys, terminalShare, chipNonce), le)
  );
  // Some chips accept only the maximum Le.
  if (isLengthError(statusWord) && le !== MAX_SHORT_LE) {
    return establishBacSession(terminal, MAX_SHORT_LE);
  }
  if (BAC_UNAVAILABLE_STATUS_WORDS.includes(statusWord)) {
    throw new ProtocolError(`BAC is unavailable: status word ${formatStatusWord(statusWord)}`);
  }
  if (statusWord !== STATUS_WORD.success) {
    throw new AccessDeniedError(`BAC was rejected with status word ${formatStatusWord(statusWord)}`);
  }

  return deriveBacSession(decryptBacMessage(keys, data, terminalShare.nonce), terminalShare);
}
