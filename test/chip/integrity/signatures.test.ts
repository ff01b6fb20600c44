import { p256 } from "@noble/curves/nist.js";
import { id_rsaEncryption, id_sha256WithRSAEncryption } from "@peculiar/asn1-rsa";
import { base64 } from "@scure/base";
import { CURVES } from "@/chip/crypto/curves";
import { checkIntegrity } from "@/chip/integrity/checkIntegrity";
import { parseSod } from "@/chip/integrity/parseSod";
import { buildSod } from "@/dev/chip/buildSod";
import { createTestSigner } from "@/dev/chip/createTestSigner";
import { flipBits, parseHex } from "@/test/chip/support/hex";
import { createEcdsaSigner, createPkcs1Signer, createPssSigner } from "@/test/chip/support/nodeSigners";
import opensslSods from "@/test/chip/support/opensslSods.json";

const DATA_GROUPS = new Map([[1, parseHex("6103010203")]]);

function checkSigner(signer) {
  return checkIntegrity(parseSod(buildSod(DATA_GROUPS, signer)), DATA_GROUPS);
}

describe.each([
  ["RSA PKCS#1", (hashName) => createPkcs1Signer(hashName)],
  ["RSA-PSS", (hashName) => createPssSigner(hashName, 20)],
  ["ECDSA", (hashName) => createEcdsaSigner(hashName, "brainpoolP256r1")],
])("%s signatures of node:crypto", (_, createSigner) => {
  it.each(["sha1", "sha224", "sha256", "sha384", "sha512"])("returns valid with %s", (hashName) => {
    expect(checkSigner(createSigner(hashName))).toBe("valid");
  });

  it("returns invalid when one bit of the signature differs", () => {
    const sod = flipBits(buildSod(DATA_GROUPS, createSigner("sha256")), -1);

    expect(checkIntegrity(parseSod(sod), DATA_GROUPS)).toBe("invalid");
  });
});

describe.each(["explicit", "named"])("ECDSA with %s curve parameters", (paramEncoding) => {
  it.each(CURVES)("returns valid on $name", ({ name }) => {
    expect(checkSigner(createEcdsaSigner("sha256", name, paramEncoding))).toBe("valid");
  });

  it("returns unsupported on brainpoolP256t1", () => {
    expect(checkSigner(createEcdsaSigner("sha256", "brainpoolP256t1", paramEncoding))).toBe("unsupported");
  });
});

// The option -stream writes indefinite lengths, and the signed content as a segmented OCTET STRING.
describe.each(Object.entries(opensslSods))("EF.SOD of %s", (_, encodedSod) => {
  const sod = base64.decode(encodedSod);

  it("returns valid for the signed data group", () => {
    expect(checkIntegrity(parseSod(sod), DATA_GROUPS)).toBe("valid");
  });

  it("returns invalid for another data group", () => {
    expect(checkIntegrity(parseSod(sod), new Map([[1, parseHex("6103010204")]]))).toBe("invalid");
  });
});

describe("checkIntegrity", () => {
  it("accepts an ECDSA signature with a high S", () => {
    const signer = createTestSigner();
    function signMessage(message) {
      const signature = p256.Signature.fromBytes(signer.signMessage(message), "der");
      const highS = signature.hasHighS() ? signature.s : p256.Point.Fn.neg(signature.s);
      return new p256.Signature(signature.r, highS).toBytes("der");
    }

    expect(checkSigner({ ...signer, signMessage })).toBe("valid");
  });

  it("uses SignerInfo's SHA-256 when the certificate is signed with SHA-512", () => {
    expect(checkSigner(createPkcs1Signer("sha256", id_sha256WithRSAEncryption))).toBe("valid");
  });

  it("uses digestAlgorithm when signatureAlgorithm is rsaEncryption", () => {
    expect(checkSigner(createPkcs1Signer("sha384", id_rsaEncryption))).toBe("valid");
  });

  it("finds the signer's certificate after another certificate", () => {
    const sod = parseSod(buildSod(DATA_GROUPS, createTestSigner()));
    const publicKeys = [createPkcs1Signer("sha256").publicKey, ...sod.publicKeys];

    expect(checkIntegrity({ ...sod, publicKeys }, DATA_GROUPS)).toBe("valid");
  });

  it("returns invalid for the certificate of another signer", () => {
    const { publicKey } = createEcdsaSigner("sha256", "prime256v1");

    expect(checkSigner({ ...createTestSigner(), publicKey })).toBe("invalid");
  });

  it.each([
    ["MD5", () => createPkcs1Signer("md5")],
    ["an unknown signature algorithm", () => createPkcs1Signer("sha256", "1.2.3.4")],
    ["a PSS salt that is longer than the hash", () => createPssSigner("sha256", 64)],
    ["a missing certificate", () => ({ ...createTestSigner(), publicKey: null })],
  ])("returns unsupported for %s", (_, createSigner) => {
    expect(checkSigner(createSigner())).toBe("unsupported");
  });
});
