import { crc32, inflateSync } from "node:zlib";
import { base64 } from "@scure/base";
import { range } from "es-toolkit";
import { extractFaceImage } from "@/chip/files/dg2";
import { createPhotoDataUri } from "@/chip/photo/createPhotoDataUri";
import { decodeJpeg2000 } from "@/chip/photo/decodeJpeg2000";
import { encodePng } from "@/chip/photo/encodePng";
import { hashFaceImage } from "@/chip/photo/hashFaceImage";
import { buildDg2 } from "@/dev/chip/buildDataGroups";
import portraits from "@/dev/chip/portraits/portraits.json";
import gradients from "@/test/chip/support/gradients.json";
import { formatHex, parseHex } from "@/test/chip/support/hex";

const MARKERS = { SIZ: "FF51", COD: "FF52", QCD: "FF5C", SOT: "FF90", colr: "636F6C72" };

function buildGradient(channelCount) {
  const samples = range(40).flatMap((y) =>
    range(48).flatMap((x) => [5 * x, 6 * y, 128].slice(0, channelCount))
  );
  return { width: 48, height: 40, channelCount, samples: Uint8Array.from(samples) };
}

function patchGradient(markerName, offset, hex, name = "jp2") {
  const bytes = base64.decode(gradients[name]);
  bytes.set(parseHex(hex), Buffer.from(bytes).indexOf(MARKERS[markerName], 0, "hex") + offset);
  return bytes;
}

/** Returns a greyscale codestream of 1024 × 1024 pixels. By default it has one code-block in one packet. */
function buildCodestream(packets, codingStyle = "FF52 000C 00 00 0001 00 00 08 08 00 01") {
  const segments = [
    "FF4F",
    "FF51 0029 0000 00000400 00000400 00000000 00000000 00000400 00000400 00000000 00000000 0001 070101",
    codingStyle,
    "FF5C 0004 40 40",
    "FF90 000A 0000 00000000 00 01",
    `FF93 ${packets}`,
    "FFD9",
  ];
  return parseHex(segments.join(""));
}

describe("decodeJpeg2000", () => {
  it.each(["jp2", "codestream", "tiled", "layered", "segmentationSymbols", "predictableTermination"])(
    "decodes every pixel of the %s gradient",
    (name) => {
      expect(decodeJpeg2000(base64.decode(gradients[name]))).toEqual(buildGradient(3));
    }
  );

  it("decodes a greyscale image to one channel", () => {
    expect(decodeJpeg2000(base64.decode(gradients.greyscale))).toEqual(buildGradient(1));
  });

  it("decodes a tile-part that declares length 0", () => {
    expect(decodeJpeg2000(patchGradient("SOT", 6, "00000000"))).toEqual(buildGradient(3));
  });

  it("ignores bytes after the image", () => {
    expect(decodeJpeg2000(Uint8Array.of(...base64.decode(gradients.jp2), 0, 0, 0))).toEqual(buildGradient(3));
  });

  it("terminates when the codestream ends inside a packet header", () => {
    const [mainHeader] = formatHex(base64.decode(gradients.codestream)).split(MARKERS.SOT);

    expect(decodeJpeg2000(parseHex(`${mainHeader} FF90000A 0000 0000000F 0001 FF93 C0`)).width).toBe(48);
  });

  it.each([
    ["SIZ", 6, "7FFFFFFF", "Image dimensions 2147483647 × 40"],
    ["SIZ", 22, "00000001 00000001", "48 × 40 tiles exceed"],
    ["SIZ", 22, "00000000", "tiles exceed"],
    ["SIZ", 38, "FFFF", "componentCount is 65535"],
    ["SIZ", 44, "0202", "Component 1 is subsampled"],
    ["COD", 6, "FFFF", "layerCount 65535"],
    ["COD", 9, "FF", "levelCount 255"],
    ["COD", 10, "00", "Code-block size exponent 2"],
    ["COD", 12, "01", "Code-block style 1"],
    ["COD", 12, "02", "Code-block style 2"],
    ["COD", 12, "04", "Code-block style 4"],
    ["COD", 12, "08", "Code-block style 8"],
    ["QCD", 0, "FF53", "Marker 0xff53"],
    ["SOT", 6, "7FFFFFFF", "is truncated"],
    ["colr", 7, "00000012", "color space 18"],
  ])("rejects %s offset %i with value %s: %s", (markerName, offset, hex, expectedMessage) => {
    expect(() => decodeJpeg2000(patchGradient(markerName, offset, hex))).toThrow(expectedMessage);
  });

  it("rejects a packet header that declares 256 MB of data", () => {
    expect(() => decodeJpeg2000(buildCodestream("EFFF7FFE 80000000"))).toThrow(
      `codedLength ${2 ** 28} exceeds`
    );
  });

  it("rejects a packet header that declares 37 coding passes over a million samples", () => {
    expect(() => decodeJpeg2000(buildCodestream("FF780000"))).toThrow(
      `samplePassCount ${37 * 1024 * 1024} exceeds`
    );
  });

  it("rejects 10,001 packets", () => {
    const threeLayersOf4096Precincts = "FF52 000D 01 00 0003 00 00 02 02 00 01 44";

    expect(() => decodeJpeg2000(buildCodestream("00".repeat(10_001), threeLayersOf4096Precincts))).toThrow(
      "packetCount exceeds 10000"
    );
  });

  it("rejects precincts of 2 × 2 pixels", () => {
    expect(() => decodeJpeg2000(patchGradient("COD", 16, "11", "layered"))).toThrow(
      "Precinct size exponent 1"
    );
  });
});

describe("encodePng", () => {
  const png = Buffer.from(
    encodePng({ width: 1, height: 2, channelCount: 3, samples: parseHex("112233 445566") })
  );
  const dataChunk = png.subarray(png.indexOf("IDAT"), png.indexOf("IEND") - 4);

  it("writes the header of an 8-bit RGB image", () => {
    expect(new Uint8Array(png.subarray(0, 29))).toEqual(
      parseHex("89504E470D0A1A0A 0000000D 49484452 00000001 00000002 08 02 000000")
    );
  });

  it("writes unfiltered scanlines", () => {
    expect(formatHex(inflateSync(dataChunk.subarray(4, -4)))).toBe("0011223300445566");
  });

  it("writes the CRC that node:zlib calculates", () => {
    expect(dataChunk.readUInt32BE(dataChunk.length - 4)).toBe(crc32(dataChunk.subarray(0, -4)));
  });
});

describe("createPhotoDataUri", () => {
  it("embeds a JPEG unchanged", () => {
    const [jpeg] = portraits.male;

    expect(createPhotoDataUri({ format: "jpeg", bytes: base64.decode(jpeg) })).toBe(
      `data:image/jpeg;base64,${jpeg}`
    );
  });

  it("converts JPEG 2000 to PNG", () => {
    const dataUri = createPhotoDataUri({ format: "jpeg2000", bytes: base64.decode(gradients.jp2) });

    expect(dataUri).toBe(`data:image/png;base64,${base64.encode(encodePng(buildGradient(3)))}`);
  });

  it.each([...[...portraits.female, ...portraits.male].entries()])(
    "displays drawn portrait %i",
    (_, portrait) => {
      expect(createPhotoDataUri(extractFaceImage(buildDg2(base64.decode(portrait))))).toMatch(
        /^data:image\//
      );
    }
  );

  it.each([
    ["JPEG 2000 with the arithmetic coding bypass", "jpeg2000", base64.decode(portraits.undisplayable)],
    ["an empty JPEG 2000", "jpeg2000", new Uint8Array(0)],
    ["a JPEG without a frame header", "jpeg", parseHex("FFD8 FFE00002 FFD9")],
    ["a JPEG of 65535 × 65535 pixels", "jpeg", parseHex("FFD8 FFC0000B 08 FFFF FFFF 01011100")],
  ])("returns null for %s", (_, format, bytes) => {
    expect(createPhotoDataUri({ format, bytes })).toBeNull();
  });
});

describe("hashFaceImage", () => {
  it("returns the SHA-256 in lowercase hexadecimal", () => {
    expect(hashFaceImage({ format: "jpeg", bytes: parseHex("616263") })).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
    );
  });
});
