import { createCipheriv, createHash } from "node:crypto";
import { AES_128, AES_192, AES_256, TRIPLE_DES } from "@/chip/crypto/cipherSuites";
import { deriveSessionKeys } from "@/chip/crypto/keyDerivation";
import { createSeededRandom } from "@/dev/chip/createSeededRandom";
import { formatHex, parseHex } from "@/test/chip/support/hex";

describe.each([
  { cipherName: "des-ede-cbc", hashName: "sha1", keyLength: 16, suite: TRIPLE_DES },
  { cipherName: "aes-128-cbc", hashName: "sha1", keyLength: 16, suite: AES_128 },
  { cipherName: "aes-192-cbc", hashName: "sha256", keyLength: 24, suite: AES_192 },
  { cipherName: "aes-256-cbc", hashName: "sha256", keyLength: 32, suite: AES_256 },
])("$cipherName compared with node:crypto", ({ cipherName, hashName, keyLength, suite }) => {
  const getRandomBytes = createSeededRandom(cipherName);
  const key = getRandomBytes(keyLength);
  const plaintext = getRandomBytes(1008);
  const iv = suite.deriveIv(key, getRandomBytes(suite.blockLength));
  const ciphertext = new Uint8Array(
    createCipheriv(cipherName, key, iv).setAutoPadding(false).update(plaintext)
  );

  it("encrypts to the same ciphertext", () => {
    expect(suite.encrypt(key, plaintext, iv)).toEqual(ciphertext);
  });

  it("decrypts a ciphertext at an unaligned offset", () => {
    expect(suite.decrypt(key, Uint8Array.of(1, ...ciphertext).subarray(1), iv)).toEqual(plaintext);
  });

  it(`derives keys with ${hashName}`, () => {
    const digest = createHash(hashName).update(parseHex("ABCD 00000001")).digest();

    expect(formatHex(deriveSessionKeys(suite, parseHex("ABCD")).encryptionKey)).toBe(
      formatHex(digest.subarray(0, keyLength))
    );
  });
});
