// Secure messaging (ICAO 9303-11 §9.8) encrypts and authenticates APDUs. This file has the
// data objects that commands and responses share; createSecureChannel.ts assembles them.
import { bytesToNumberBE, equalBytes, numberToBytesBE } from "@noble/curves/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { NO_BYTES } from "@/chip/apdu/apdu";
import type { SessionKeys } from "@/chip/crypto/keyDerivation";
import { addPadding, removePadding } from "@/chip/crypto/padding";
import { hasPrefix } from "@/chip/encoding/bytes";
import { decodeTlvList, encodeTlv, findTlvValue } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";

export const SECURE_MESSAGING_TAG = {
  oddInsCryptogram: 0x85,
  cryptogram: 0x87,
  mac: 0x8e,
  le: 0x97,
  statusWord: 0x99,
} as const;

const PADDING_INDICATOR = Uint8Array.of(0x01);

/** The longest response data that fits a short response once it is protected with AES. */
export const MAX_SHORT_PLAINTEXT_LENGTH = 223;

/** The result of BAC or PACE. */
export interface Session extends SessionKeys {
  /** One cipher block. Both sides increment it before each command and each response, which prevents replay. */
  sendSequenceCounter: Uint8Array;
}

export function incrementCounter(session: Session): void {
  const { length } = session.sendSequenceCounter;
  const nextValue = BigInt.asUintN(length * 8, bytesToNumberBE(session.sendSequenceCounter) + 1n);
  session.sendSequenceCounter = numberToBytesBE(nextValue, length);
}

function getCryptogramFormat(ins: number): { tag: number; prefix: Uint8Array } {
  return ins % 2 === 0
    ? { tag: SECURE_MESSAGING_TAG.cryptogram, prefix: PADDING_INDICATOR }
    : { tag: SECURE_MESSAGING_TAG.oddInsCryptogram, prefix: NO_BYTES };
}

/** Returns the cryptogram data object for `data`, or no bytes if `data` is empty. */
export function encryptData(session: Session, ins: number, data: Uint8Array): Uint8Array {
  if (data.length === 0) {
    return NO_BYTES;
  }
  const { cipherSuite, encryptionKey, sendSequenceCounter } = session;
  const { tag, prefix } = getCryptogramFormat(ins);
  const iv = cipherSuite.deriveIv(encryptionKey, sendSequenceCounter);
  return encodeTlv(
    tag,
    prefix,
    cipherSuite.encrypt(encryptionKey, addPadding(data, cipherSuite.blockLength), iv)
  );
}

/** Returns the plaintext of the cryptogram in `dataObjects`, or no bytes if there is none. */
export function decryptData(session: Session, ins: number, dataObjects: Uint8Array): Uint8Array {
  const { cipherSuite, encryptionKey, sendSequenceCounter } = session;
  const { tag, prefix } = getCryptogramFormat(ins);
  const cryptogram = findTlvValue(dataObjects, tag);
  if (!cryptogram) {
    return NO_BYTES;
  }
  const ciphertext = cryptogram.subarray(prefix.length);
  if (!hasPrefix(cryptogram, prefix) || ciphertext.length % cipherSuite.blockLength !== 0) {
    throw new ProtocolError(`Cryptogram of length ${cryptogram.length} is malformed`);
  }
  const iv = cipherSuite.deriveIv(encryptionKey, sendSequenceCounter);
  return removePadding(cipherSuite.decrypt(encryptionKey, ciphertext, iv));
}

function calculateMac(session: Session, dataObjects: Uint8Array, commandHeader?: Uint8Array): Uint8Array {
  const { cipherSuite, macKey, sendSequenceCounter } = session;
  const paddedHeader = commandHeader ? addPadding(commandHeader, cipherSuite.blockLength) : NO_BYTES;
  return cipherSuite.calculateMac(macKey, concatBytes(sendSequenceCounter, paddedHeader, dataObjects));
}

/** Appends the MAC data object. The MAC of a command also covers `commandHeader`. */
export function appendMac(session: Session, dataObjects: Uint8Array, commandHeader?: Uint8Array): Uint8Array {
  const mac = calculateMac(session, dataObjects, commandHeader);
  return concatBytes(dataObjects, encodeTlv(SECURE_MESSAGING_TAG.mac, mac));
}

/** Verifies the MAC data object at the end of `data`, and returns the data objects that it covers. */
export function verifyMac(session: Session, data: Uint8Array, commandHeader?: Uint8Array): Uint8Array {
  const mac = decodeTlvList(data).at(-1);
  if (mac?.tag !== SECURE_MESSAGING_TAG.mac) {
    throw new ProtocolError("Secure messaging MAC is missing");
  }
  const dataObjects = data.subarray(0, -mac.encoding.length);
  if (!equalBytes(mac.value, calculateMac(session, dataObjects, commandHeader))) {
    throw new ProtocolError("Secure messaging MAC is incorrect");
  }
  return dataObjects;
}
