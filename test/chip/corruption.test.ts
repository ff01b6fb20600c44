// Seeded property tests. A crash or a hang fails the property that caused it.
import { base64 } from "@scure/base";
import fc from "fast-check";
import { extractFaceImage } from "@/chip/files/dg2";
import { createPhotoDataUri } from "@/chip/photo/createPhotoDataUri";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import { buildDg2 } from "@/dev/chip/buildDataGroups";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import portraits from "@/dev/chip/portraits/portraits.json";
import gradients from "@/test/chip/support/gradients.json";
import { flipBits, parseHex } from "@/test/chip/support/hex";
import { buildFiles, buildImageBytes, readFiles, readTransport } from "@/test/chip/support/passports";
import { mapResponses, recordCommands } from "@/test/chip/support/transports";

const SEED = 9303;
const PHOTO = buildImageBytes(300);
const BAC_FILES = buildFiles({ photo: PHOTO });
const PACE_FILES = buildFiles({ photo: PHOTO, paceInfos: [{ ...DEFAULT_PACE_INFO, parameterId: 8 }] });

const corruptionArbitrary = fc.record({
  kind: fc.constantFrom("flipBits", "flipBits", "truncate", "insertHugeLength"),
  index: fc.oneof(fc.nat(200), fc.nat(100_000)),
  mask: fc.integer({ min: 1, max: 255 }),
});

function corruptBytes(bytes, { kind, index, mask }) {
  const offset = index % bytes.length;
  if (kind === "flipBits") {
    return flipBits(bytes, offset, mask);
  }
  const head = bytes.subarray(0, offset);
  return kind === "truncate"
    ? head
    : Uint8Array.of(...head, ...parseHex("84FFFFFFFF"), ...bytes.subarray(offset + 5));
}

describe("corrupted responses", () => {
  it.each([
    ["BAC", BAC_FILES, 60],
    ["PACE", PACE_FILES, 30],
  ])("never change the data of a read with %s", async (_, files, numRuns) => {
    const completeRead = recordCommands(createSimulatedChip(files));
    const expectedResult = await readTransport(completeRead);

    await fc.assert(
      fc.asyncProperty(
        fc.nat(completeRead.commands.length - 1),
        corruptionArbitrary,
        async (targetIndex, corruption) => {
          const transport = mapResponses(createSimulatedChip(files), (response, index) =>
            index === targetIndex ? corruptBytes(response, corruption) : response
          );

          // A corrupted status word of the last authentication step is indistinguishable from a rejection.
          expect([expectedResult, { outcome: "accessDenied" }]).toContainEqual(
            await readTransport(transport)
          );
        }
      ),
      { seed: SEED, numRuns }
    );
  });

  it("end the read within 500 APDUs when they continue forever", async () => {
    const responseArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 300 }),
      fc.uint8Array({ maxLength: 300 }).map((data) => Uint8Array.of(...data, 0x90, 0x00)),
      fc.constantFrom("9000", "6282", "6700", "6A82", "6B00", "6C00", "6C40", "3183030000 9000").map(parseHex)
    );

    await fc.assert(
      fc.asyncProperty(
        fc.nat(10),
        fc.array(responseArbitrary, { minLength: 1, maxLength: 3 }),
        async (firstIndex, responses) => {
          const transport = recordCommands(
            mapResponses(createSimulatedChip(BAC_FILES), (response, index) =>
              index < firstIndex ? response : responses[index % responses.length]
            )
          );

          expect(await readTransport(transport)).not.toMatchObject({ integrityStatus: "valid" });
          expect(transport.commands.length).toBeLessThanOrEqual(500);
        }
      ),
      { seed: SEED, numRuns: 300 }
    );
  });
});

describe("corrupted files", () => {
  it.each(["dg1", "dg2"])("make a read invalid or unreadable when %s is affected", async (fileName) => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async (corruption) => {
        const result = await readFiles({
          ...BAC_FILES,
          [fileName]: corruptBytes(BAC_FILES[fileName], corruption),
        });

        expect(["invalid", "unreadable"]).toContain(result.integrityStatus ?? result.outcome);
      }),
      { seed: SEED, numRuns: 30 }
    );
  });

  it("never yield a placeOfBirth in a valid read when dg11 is affected", async () => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async (corruption) => {
        const result = await readFiles({ ...BAC_FILES, dg11: corruptBytes(BAC_FILES.dg11, corruption) });

        expect(result).not.toMatchObject({ integrityStatus: "valid", placeOfBirth: expect.any(String) });
      }),
      { seed: SEED, numRuns: 30 }
    );
  });

  it("never make an altered DG2 valid or unsupported when EF.SOD is affected", async () => {
    const dg2 = flipBits(BAC_FILES.dg2, -1);

    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async (corruption) => {
        const result = await readFiles({ ...BAC_FILES, dg2, sod: corruptBytes(BAC_FILES.sod, corruption) });

        expect(result.integrityStatus).toBe("invalid");
      }),
      { seed: SEED, numRuns: 200 }
    );
  });

  it("stop the transfer at a header that declares more than 256 KB", async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 256 * 1024, max: 2 ** 32 - 1 }), async (declaredLength) => {
        const dg2 = new Uint8Array(100_000);
        dg2.set(parseHex(`75 84 ${declaredLength.toString(16).padStart(8, "0")}`));
        const transport = recordCommands(createSimulatedChip({ ...BAC_FILES, dg2 }));

        await readTransport(transport);

        expect(transport.commands.length).toBeLessThan(20);
      }),
      { seed: SEED, numRuns: 20 }
    );
  });

  it.each(["iso19794", "iso39794"])("yield at most a view into DG2 with encoding %s", (encoding) => {
    fc.assert(
      fc.property(corruptionArbitrary, (corruption) => {
        const dg2 = corruptBytes(buildDg2(PHOTO, { encoding }), corruption);

        expect([undefined, dg2.buffer]).toContain(extractFaceImage(dg2)?.bytes.buffer);
      }),
      { seed: SEED, numRuns: 500 }
    );
  });
});

describe("corrupted images", () => {
  it.each([
    ["JP2", "jpeg2000", gradients.jp2],
    ["tiled JP2", "jpeg2000", gradients.tiled],
    ["layered JP2", "jpeg2000", gradients.layered],
    ["JPEG", "jpeg", portraits.male[0]],
  ])("yield a data URI or null for %s", (_, format, image) => {
    const bytes = base64.decode(image);

    fc.assert(
      fc.property(corruptionArbitrary, (corruption) => {
        const dataUri = createPhotoDataUri({ format, bytes: corruptBytes(bytes, corruption) });

        expect(dataUri === null || dataUri.startsWith("data:image/")).toBe(true);
      }),
      { seed: SEED, numRuns: 200 }
    );
  });
});
