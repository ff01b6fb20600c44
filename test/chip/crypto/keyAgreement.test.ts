import { createECDH } from "node:crypto";
import { pow } from "@noble/curves/abstract/modular.js";
import { range } from "es-toolkit";
import { createDhKeyAgreement } from "@/chip/crypto/createDhKeyAgreement";
import { createEcdhKeyAgreement } from "@/chip/crypto/createEcdhKeyAgreement";
import { CURVES } from "@/chip/crypto/curves";
import { DH_GROUPS } from "@/chip/crypto/dhGroups";
import { generateKeyPair } from "@/chip/crypto/keyAgreement";
import { encodeUnsigned } from "@/chip/encoding/bytes";
import { createSeededRandom } from "@/dev/chip/createSeededRandom";
import { formatHex } from "@/test/chip/support/hex";
import { createScriptedRandom } from "@/test/chip/support/transports";

const brainpoolAgreement = createEcdhKeyAgreement(
  CURVES.find(({ name }) => name === "brainpoolP256r1").parameters
);

function createNodeEcdh(curveName, privateKey) {
  const ecdh = createECDH(curveName);
  ecdh.setPrivateKey(encodeUnsigned(privateKey));
  return ecdh;
}

function findPrivateKey(predicate) {
  return range(2, 5000).map(BigInt).find(predicate);
}

describe("ECDH", () => {
  it.each(CURVES)("agrees with node:crypto on $name", ({ name, parameters }) => {
    const keyAgreement = createEcdhKeyAgreement(parameters);
    const { privateKey, publicKey } = generateKeyPair(keyAgreement, createSeededRandom(name));
    const peer = createNodeEcdh(name, 123_456_789n);

    const secret = keyAgreement.calculateSharedSecret(privateKey, peer.getPublicKey());

    expect(formatHex(secret)).toBe(formatHex(peer.computeSecret(publicKey)));
  });
});

describe("ECDH with an x coordinate that has a leading zero", () => {
  const privateKey = findPrivateKey((key) => createNodeEcdh("brainpoolP256r1", key).getPublicKey()[1] === 0);

  it("pads the public key to the field length", () => {
    expect(formatHex(brainpoolAgreement.calculatePublicKey(privateKey))).toMatch(/^0400.{126}$/);
  });

  it("pads the shared secret to the field length", () => {
    const generator = brainpoolAgreement.calculatePublicKey(1n);

    expect(formatHex(brainpoolAgreement.calculateSharedSecret(privateKey, generator))).toMatch(/^00.{62}$/);
  });
});

describe("DH", () => {
  const [{ parameters }] = DH_GROUPS;
  const keyAgreement = createDhKeyAgreement(parameters);

  it.each(DH_GROUPS)(
    "has a generator of the declared order in $name",
    ({ parameters: { generator, order, prime } }) => {
      expect(pow(generator, order, prime)).toBe(1n);
    }
  );

  it("pads a shared secret with a leading zero to the field length", () => {
    const privateKey = findPrivateKey((key) => keyAgreement.calculatePublicKey(key).length === 127);

    const secret = keyAgreement.calculateSharedSecret(privateKey, encodeUnsigned(parameters.generator));

    expect(formatHex(secret)).toMatch(/^00.{254}$/);
  });

  it("omits the leading zero of a public key in a token", () => {
    expect(formatHex(keyAgreement.encodePublicKey(Uint8Array.of(0x00, 0xab)))).toBe("8401AB");
  });
});

describe("generateKeyPair", () => {
  it("skips candidates outside 1 to order - 1", () => {
    const getRandomBytes = createScriptedRandom(["FF".repeat(32), "00".repeat(32), "07".padStart(64, "0")]);

    expect(generateKeyPair(brainpoolAgreement, getRandomBytes).privateKey).toBe(7n);
  });

  it("throws when getRandomBytes returns only zeros", () => {
    expect(() => generateKeyPair(brainpoolAgreement, (length) => new Uint8Array(length))).toThrow(
      "no valid private key"
    );
  });
});
