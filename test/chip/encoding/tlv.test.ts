import { decodeTlvList, encodeTlv, getTlvValue } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";
import { formatHex, parseHex } from "@/test/chip/support/hex";

describe("encodeTlv", () => {
  it.each([
    [127, "5F2E7F"],
    [128, "5F2E8180"],
    [256, "5F2E820100"],
    [65_536, "5F2E83010000"],
  ])("encodes value length %i with header %s", (length, expectedHeader) => {
    expect(formatHex(encodeTlv(0x5f_2e, new Uint8Array(length)).subarray(0, -length))).toBe(expectedHeader);
  });
});

describe("getTlvValue", () => {
  it("descends along tagPath past other tags", () => {
    expect(getTlvValue(parseHex("61 08 020101 5F1F02ABCD"), 0x61, 0x5f_1f)).toEqual(parseHex("ABCD"));
  });

  it("names a missing tag", () => {
    expect(() => getTlvValue(parseHex("020101"), 0x61)).toThrow("TLV with tag 0x61 is missing");
  });
});

describe("decodeTlvList", () => {
  it.each([
    ["a truncated tag", "5F"],
    ["a truncated length", "61 8201"],
    ["a truncated value", "61 03 0102"],
    ["an indefinite length", "61 80 0000"],
    ["a length of 4 GB", "61 84FFFFFFFF"],
  ])("rejects %s", (_, hex) => {
    expect(() => decodeTlvList(parseHex(hex))).toThrow(ProtocolError);
  });
});
