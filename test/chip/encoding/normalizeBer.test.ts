import { normalizeBer } from "@/chip/encoding/normalizeBer";
import { parseHex } from "@/test/chip/support/hex";

describe("normalizeBer", () => {
  it.each([
    ["keeps DER", "3005 020101 0500", "3005 020101 0500"],
    ["converts an indefinite length", "3080 020101 0000", "3003 020101"],
    ["continues after a nested indefinite length", "300A A080 020101 0000 020102", "3008 A003 020101 020102"],
    ["keeps zero bytes inside a value", "3080 04020000 0000", "3004 04020000"],
    ["joins segments of indefinite length", "2480 0401AA 0402BBCC 0000", "0403 AABBCC"],
    ["joins segments of definite length", "2406 0401AA 0401BB", "0402 AABB"],
    ["drops padding after the TLV", "3003 020101 FFFF", "3003 020101"],
  ])("%s", (_, hex, expectedHex) => {
    expect(normalizeBer(parseHex(hex))).toEqual(parseHex(expectedHex));
  });

  it("rejects 10,000 nested sequences", () => {
    expect(() => normalizeBer(parseHex("3080".repeat(10_000)))).toThrow("BER nesting exceeds depth 32");
  });
});
