import { extractMrzFields } from "@/chip/files/dg1";
import { extractFaceImage } from "@/chip/files/dg2";
import { extractPlaceOfBirth } from "@/chip/files/dg11";
import { buildDg1, buildDg2, buildDg11 } from "@/dev/chip/buildDataGroups";
import { parseHex } from "@/test/chip/support/hex";
import { MRZ_LINES } from "@/test/chip/support/passports";

describe("extractMrzFields", () => {
  it.each([
    ["a truncated file", buildDg1(MRZ_LINES).subarray(0, 50)],
    ["the three lines of an identity card", buildDg1(["I".repeat(30), "1".repeat(30), "A".repeat(30)])],
    ["a failed check digit", buildDg1([MRZ_LINES[0], MRZ_LINES[1].replace("880314", "880315")])],
  ])("returns null for %s", (_, dg1) => {
    expect(extractMrzFields(dg1, "2027-06-01")).toBeNull();
  });
});

describe("extractFaceImage", () => {
  it.each([
    ["iso19794", "FFD8FFE0", "jpeg"],
    ["iso19794", "0000000C6A5020200D0A870A", "jpeg2000"],
    ["iso19794", "FF4FFF51", "jpeg2000"],
    ["iso39794", "FFD8FFE0", "jpeg"],
    ["iso39794", "FF4FFF51", "jpeg2000"],
  ])("reads the %s image %s as %s", (encoding, hex, format) => {
    const bytes = parseHex(hex);

    expect(extractFaceImage(buildDg2(bytes, { encoding }))).toEqual({ format, bytes });
  });

  it("skips feature points", () => {
    const bytes = parseHex("FFD8FFE0");

    expect(extractFaceImage(buildDg2(bytes, { featurePointCount: 3 })).bytes).toEqual(bytes);
  });

  it("returns null for a PNG image", () => {
    expect(extractFaceImage(buildDg2(parseHex("89504E47")))).toBeNull();
  });
});

describe("extractPlaceOfBirth", () => {
  it.each([
    ["MALMÖ", "MALMÖ"],
    ["ANYTOWN<MN", "ANYTOWN, MN"],
    [" SÃO PAULO<<<", "SÃO PAULO"],
    ["<<<", null],
    ["OSLO\u0000", null],
  ])("converts %j to %j", (stored, expected) => {
    expect(extractPlaceOfBirth(buildDg11(stored))).toBe(expected);
  });

  it.each([
    ["101 characters", buildDg11("A".repeat(101))],
    ["invalid UTF-8", parseHex("6B07 5F1104 4BD64C4E")],
    ["a file with only a full name", parseHex("6B04 5F0E01 41")],
  ])("returns null for %s", (_, dg11) => {
    expect(extractPlaceOfBirth(dg11)).toBeNull();
  });
});
