import { findEffectiveCheck } from "@/domain/status/findEffectiveCheck";
import { buildDocumentCheck, buildPassenger } from "@/test/support/builders";

describe("findEffectiveCheck", () => {
  it("ignores a check with another method", () => {
    expect(findEffectiveCheck([buildDocumentCheck({ method: "mrz" })], buildPassenger(), "nfc")).toBeNull();
  });

  it("prefers an open mismatch to a later concurrent match", () => {
    const mismatch = buildDocumentCheck({ result: "mismatch", deviceId: "device-a", passengerVersion: 2 });
    const match = buildDocumentCheck({ result: "match", deviceId: "device-b", baseVersion: 1 });

    expect(findEffectiveCheck([mismatch, match], buildPassenger(), "mrz")).toBe(mismatch);
  });

  it("returns the match that supersedes a mismatch", () => {
    const mismatch = buildDocumentCheck({ result: "mismatch" });
    const match = buildDocumentCheck({ result: "match" });

    expect(findEffectiveCheck([mismatch, match], buildPassenger(), "mrz")).toBe(match);
  });
});
