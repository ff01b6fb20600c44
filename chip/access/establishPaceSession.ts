import { bytesToNumberBE, equalBytes } from "@noble/curves/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { hashAccessKey } from "@/chip/access/hashAccessKey";
import { calculatePaceToken, derivePaceSession, PACE_SETUP_TAG, PACE_TAG } from "@/chip/access/paceMessages";
import type { PaceSelection, PaceVariant } from "@/chip/access/paceVariants";
import type { Terminal } from "@/chip/access/types";
import { type CommandApdu, NO_BYTES } from "@/chip/apdu/apdu";
import { executeCommand } from "@/chip/apdu/channel";
import { buildGeneralAuthenticate, buildSetAuthenticationTemplate } from "@/chip/apdu/commands";
import type { Session } from "@/chip/apdu/secureMessaging";
import { formatStatusWord, STATUS_WORD } from "@/chip/apdu/statusWords";
import { generateKeyPair, type KeyAgreement } from "@/chip/crypto/keyAgreement";
import { derivePasswordKey } from "@/chip/crypto/keyDerivation";
import { encodeTlv, getTlvValue } from "@/chip/encoding/tlv";
import { AccessDeniedError, ProtocolError } from "@/chip/errors";

const MRZ_PASSWORD_TYPE = Uint8Array.of(0x01);

function buildSetupCommand({ oid, parameterId, isAmbiguous }: PaceSelection): CommandApdu {
  return buildSetAuthenticationTemplate(
    concatBytes(
      encodeTlv(PACE_SETUP_TAG.protocol, oid),
      encodeTlv(PACE_SETUP_TAG.passwordType, MRZ_PASSWORD_TYPE),
      isAmbiguous ? encodeTlv(PACE_SETUP_TAG.parameterId, Uint8Array.of(parameterId)) : NO_BYTES
    )
  );
}

async function exchangeDataObject(
  terminal: Terminal,
  dataObject: Uint8Array,
  responseTag: number
): Promise<Uint8Array> {
  const command = buildGeneralAuthenticate(encodeTlv(PACE_TAG.authenticationData, dataObject), false);
  return getTlvValue(
    await executeCommand(terminal.plainChannel, command),
    PACE_TAG.authenticationData,
    responseTag
  );
}

/** A wrong access key gives a wrong nonce, which only the token exchange detects. */
async function receiveNonce(terminal: Terminal, { cipherSuite }: PaceVariant): Promise<bigint> {
  const encryptedNonce = await exchangeDataObject(terminal, NO_BYTES, PACE_TAG.encryptedNonce);
  if (encryptedNonce.length === 0 || encryptedNonce.length % cipherSuite.blockLength !== 0) {
    throw new ProtocolError(`PACE nonce of length ${encryptedNonce.length} is not a whole number of blocks`);
  }
  const passwordKey = derivePasswordKey(cipherSuite, hashAccessKey(terminal.accessKey));
  return bytesToNumberBE(cipherSuite.decrypt(passwordKey, encryptedNonce));
}

async function negotiateGenerator(
  terminal: Terminal,
  { keyAgreement }: PaceVariant,
  nonce: bigint
): Promise<KeyAgreement> {
  const { privateKey, publicKey } = generateKeyPair(keyAgreement, terminal.getRandomBytes);
  const dataObject = encodeTlv(PACE_TAG.terminalMappingKey, publicKey);
  const chipPublicKey = await exchangeDataObject(terminal, dataObject, PACE_TAG.chipMappingKey);
  return keyAgreement.mapGenerator(nonce, privateKey, chipPublicKey);
}

async function exchangeTokens(terminal: Terminal, terminalToken: Uint8Array): Promise<Uint8Array> {
  const commandData = encodeTlv(
    PACE_TAG.authenticationData,
    encodeTlv(PACE_TAG.terminalToken, terminalToken)
  );
  const { data, statusWord } = await terminal.plainChannel.sendCommand(
    buildGeneralAuthenticate(commandData, true)
  );
  if (statusWord !== STATUS_WORD.success) {
    throw new AccessDeniedError(`PACE token was rejected with status word ${formatStatusWord(statusWord)}`);
  }
  return getTlvValue(data, PACE_TAG.authenticationData, PACE_TAG.chipToken);
}

/**
 * PACE with generic mapping (ICAO 9303-11 §4.4): a Diffie-Hellman exchange whose generator depends on
 * a nonce that is encrypted with the access key. Both sides derive the same session only with the same key.
 */
export async function establishPaceSession(terminal: Terminal, variant: PaceSelection): Promise<Session> {
  await executeCommand(terminal.plainChannel, buildSetupCommand(variant));
  const nonce = await receiveNonce(terminal, variant);
  const mappedKeyAgreement = await negotiateGenerator(terminal, variant, nonce);

  const { privateKey, publicKey } = generateKeyPair(mappedKeyAgreement, terminal.getRandomBytes);
  const dataObject = encodeTlv(PACE_TAG.terminalEphemeralKey, publicKey);
  const chipPublicKey = await exchangeDataObject(terminal, dataObject, PACE_TAG.chipEphemeralKey);
  // With equal keys both tokens are equal, so a chip without the access key could echo the terminal's.
  if (bytesToNumberBE(chipPublicKey) === bytesToNumberBE(publicKey)) {
    throw new ProtocolError("PACE ephemeral public keys of the chip and the terminal are equal");
  }
  const session = derivePaceSession(
    variant,
    mappedKeyAgreement.calculateSharedSecret(privateKey, chipPublicKey)
  );

  const chipToken = await exchangeTokens(terminal, calculatePaceToken(variant, session, chipPublicKey));
  if (!equalBytes(chipToken, calculatePaceToken(variant, session, publicKey))) {
    throw new ProtocolError("PACE token of the chip is incorrect");
  }
  return session;
}
