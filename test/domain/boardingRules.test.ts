import { findCurrentSignature, findSignedRulesText, hashRulesText } from "@/domain/boardingRules";
import { buildSignature, buildVoyage } from "@/test/support/builders";

const VOYAGE = buildVoyage({
  rulesVersion: 2,
  rulesText: "New rules",
  rulesHistory: [
    { version: 1, text: "Old rules", textHash: hashRulesText("Old rules") },
    { version: 2, text: "New rules", textHash: hashRulesText("New rules") },
  ],
});

function signRules(rulesVersion, rulesText) {
  return buildSignature({ rulesVersion, rulesTextHash: hashRulesText(rulesText) });
}

describe("hashRulesText", () => {
  it("returns the SHA-256 in hexadecimal", () => {
    expect(hashRulesText("abc")).toBe("ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
  });
});

describe("findSignedRulesText", () => {
  it("returns the text of an earlier version that was signed", () => {
    expect(findSignedRulesText(signRules(1, "Old rules"), VOYAGE)).toBe("Old rules");
  });

  it("returns null when rulesTextHash is not that of the version", () => {
    expect(findSignedRulesText(signRules(2, "Other rules"), VOYAGE)).toBeNull();
  });
});

describe("findCurrentSignature", () => {
  it("returns the last signature for the current rules", () => {
    const signatures = [signRules(2, "New rules"), signRules(2, "New rules"), signRules(1, "Old rules")];

    expect(findCurrentSignature(signatures, VOYAGE)).toBe(signatures[1]);
  });
});
