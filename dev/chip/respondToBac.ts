import {
  BAC_KEY_LENGTH,
  BAC_NONCE_LENGTH,
  decryptBacMessage,
  deriveBacKeys,
  deriveBacSession,
  encryptBacMessage,
} from "@/chip/access/bacMessages";
import { STATUS_WORD } from "@/chip/apdu/statusWords";
import { buildResponse, type Handshake } from "@/dev/chip/chipApdus";
import type { ResolvedChipOptions } from "@/dev/chip/types";

/** The chip's side of BAC, starting with the response to GET CHALLENGE. */
export function* respondToBac({ accessKey, getRandomBytes }: ResolvedChipOptions): Handshake {
  const chipShare = { nonce: getRandomBytes(BAC_NONCE_LENGTH), keyMaterial: getRandomBytes(BAC_KEY_LENGTH) };
  const terminalMessage = yield buildResponse(STATUS_WORD.success, chipShare.nonce);

  const keys = deriveBacKeys(accessKey);
  const terminalShare = decryptBacMessage(keys, terminalMessage, chipShare.nonce);
  yield {
    ...buildResponse(STATUS_WORD.success, encryptBacMessage(keys, chipShare, terminalShare.nonce)),
    newSession: deriveBacSession(chipShare, terminalShare),
  };
}
