// The padding of leading zeros is checked in crypto/keyAgreement.test.ts, and differing signature
// algorithms in integrity/signatures.test.ts.
import { PACE_MAPPING } from "@/chip/access/paceVariants";
import { decodeResponse } from "@/chip/apdu/apdu";
import { INS } from "@/chip/apdu/commands";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { parseHex } from "@/test/chip/support/hex";
import {
  ACCESS_KEY,
  buildFiles,
  buildImageBytes,
  FIELDS,
  MRZ_LINES,
  readFiles,
  readTransport,
  VALID_READ,
} from "@/test/chip/support/passports";
import { countCommands, mapResponses, recordCommands } from "@/test/chip/support/transports";

const INTEGRATED_PACE_INFO = { ...DEFAULT_PACE_INFO, mapping: PACE_MAPPING.ecdhIntegrated };
const PACE_FILES = buildFiles({ paceInfos: [DEFAULT_PACE_INFO] });

describe("access control quirks", () => {
  it("pads a docNumber under 9 characters", async () => {
    const transport = createSimulatedChip(
      buildFiles({ mrzLines: buildMrzLines({ ...FIELDS, docNumber: "AB1234" }) })
    );

    expect(
      await readTransport(transport, { accessKey: { ...ACCESS_KEY, docNumber: "AB1234" } })
    ).toMatchObject(VALID_READ);
  });

  it("reads a chip whose BAC returns 6A88", async () => {
    expect(await readFiles(PACE_FILES, { isPaceOnly: true })).toMatchObject(VALID_READ);
  });

  it("does not start BAC when PACE succeeds", async () => {
    const transport = recordCommands(createSimulatedChip(PACE_FILES));

    await readTransport(transport);

    expect(countCommands(transport.commands, INS.getChallenge)).toBe(0);
  });

  it("names the supported one of several PACEInfos with tag 84", async () => {
    const paceInfos = [INTEGRATED_PACE_INFO, { ...DEFAULT_PACE_INFO, parameterId: 14 }];
    const transport = recordCommands(createSimulatedChip(buildFiles({ paceInfos }), { isPaceOnly: true }));

    expect(await readTransport(transport)).toMatchObject(VALID_READ);
    expect(transport.commands.find(({ ins }) => ins === INS.manageSecurityEnvironment).data).toEqual(
      parseHex("800A04007F00070202040202 830101 84010E")
    );
  });

  it("falls back to BAC when no PACEInfo is supported", async () => {
    expect(await readFiles(buildFiles({ paceInfos: [INTEGRATED_PACE_INFO] }))).toMatchObject(VALID_READ);
  });

  it("falls back to BAC when the chip rejects its own PACE variant", async () => {
    expect(await readFiles(PACE_FILES, { rejectsPace: true })).toMatchObject(VALID_READ);
  });

  it("returns unreadable for a chip with only integrated mapping", async () => {
    const files = buildFiles({ paceInfos: [INTEGRATED_PACE_INFO] });

    expect(await readFiles(files, { isPaceOnly: true })).toEqual({ outcome: "unreadable" });
  });

  it("sends no Le on SELECT or MSE", async () => {
    expect(await readFiles(PACE_FILES, { isPaceOnly: true, rejectsLeOnSelectAndMse: true })).toMatchObject(
      VALID_READ
    );
  });

  it.each(["6A81", "6A86", "6A87", "6982"])("continues when SELECT MF returns %s", async (statusWord) => {
    const options = { isPaceOnly: true, selectMasterFileStatusWord: Number.parseInt(statusWord, 16) };

    expect(await readFiles(PACE_FILES, options)).toMatchObject(VALID_READ);
  });

  it("leaves the preselected application when SELECT MF rejects the file ID", async () => {
    expect(await readFiles(PACE_FILES, { isPaceOnly: true, rejectsMasterFileId: true })).toMatchObject(
      VALID_READ
    );
  });

  it("repeats BAC with the maximum Le after 6700", async () => {
    expect(await readFiles(buildFiles(), { requiresMaxLeInBac: true })).toMatchObject(VALID_READ);
  });

  it.each([
    ["ECDH", { parameterId: 8 }],
    ["DH", { mapping: PACE_MAPPING.dhGeneric, parameterId: 0 }],
  ])("completes %s with a shared secret that has a leading zero", async (_, changes) => {
    const files = buildFiles({ paceInfos: [{ ...DEFAULT_PACE_INFO, ...changes }] });

    expect(await readFiles(files, { isPaceOnly: true, forcesLeadingZero: true })).toMatchObject(VALID_READ);
  });
});

describe("READ BINARY quirks", () => {
  it.each([
    ["wrongLength", 256],
    ["wrongLength", 192],
    ["wrongLength", 40],
    ["wrongLe", 256],
    ["wrongLe", 160],
  ])("reduces the block length after %s for an Le over %i", async (lengthError, maxReadLength) => {
    expect(await readFiles(buildFiles(), { lengthError, maxReadLength })).toMatchObject(VALID_READ);
  });

  it("uses short blocks after tag loss on an extended-length read", async () => {
    const transport = recordCommands(createSimulatedChip(buildFiles(), { losesTagOnExtendedLength: true }));

    expect(await readTransport(transport)).toMatchObject(VALID_READ);
    expect(transport.commands.filter(({ le }) => le > 256)).toHaveLength(1);
  });

  it.each([
    ["6282", true],
    ["6282", false],
    ["6B00", true],
    ["6B00", false],
    ["6700", false],
  ])("reads a short DG2 when a read past its end returns %s with hasData %s", async (statusWord, hasData) => {
    const pastEndResponse = { statusWord: Number.parseInt(statusWord, 16), hasData };

    expect(await readFiles(buildFiles({ photo: buildImageBytes(20) }), { pastEndResponse })).toMatchObject(
      VALID_READ
    );
  });

  it("never reads past the end of a file of normal length", async () => {
    const statusWords: number[] = [];
    const chip = createSimulatedChip(PACE_FILES, {
      pastEndResponse: { statusWord: 0x6b_00, hasData: false },
    });

    await readTransport(
      mapResponses(chip, (response) => {
        statusWords.push(decodeResponse(response).statusWord);
        return response;
      })
    );

    expect(new Set(statusWords)).toEqual(new Set([0x90_00]));
  });

  it("ignores padding after the TLV of a file", async () => {
    const files = buildFiles({ photo: buildImageBytes(20) });

    expect(await readFiles({ ...files, dg2: Uint8Array.of(...files.dg2, 0, 0, 0) })).toMatchObject(
      VALID_READ
    );
  });

  it("authenticates again when a rejected read desynchronizes the counter", async () => {
    const transport = recordCommands(
      createSimulatedChip(buildFiles(), { maxReadLength: 256, skipsCounterOnRejection: true })
    );

    expect(await readTransport(transport)).toMatchObject(VALID_READ);
    expect(countCommands(transport.commands, INS.externalAuthenticate)).toBe(2);
  });

  it("finds the block length when each rejected length ends the session", async () => {
    expect(
      await readFiles(buildFiles(), { maxReadLength: 100, skipsCounterOnRejection: true })
    ).toMatchObject(VALID_READ);
  });

  it.each([
    [34_000, 261],
    [70_000, 65_279],
  ])(
    "reads an image of %i bytes with INS B1 at maxTransceiveLength %i",
    async (length, maxTransceiveLength) => {
      const files = buildFiles({ photo: buildImageBytes(length), paceInfos: [DEFAULT_PACE_INFO] });
      const transport = recordCommands(createSimulatedChip(files, { maxTransceiveLength }));

      expect(await readTransport(transport)).toMatchObject(VALID_READ);
      expect(countCommands(transport.commands, INS.readBinaryOdd)).toBeGreaterThan(0);
    }
  );
});

describe.each([
  ["with a MAC", false],
  ["without a MAC", true],
])("a genuine chip that rejects READ BINARY %s", (_, skipsCounterOnRejection) => {
  it.each(["dg2", "sod"])("is unreadable when %s returns 6F00", async (fileName) => {
    const failedRead = { fileName, statusWord: 0x6f_00 };

    expect(await readFiles(buildFiles(), { failedRead, skipsCounterOnRejection })).toEqual({
      outcome: "unreadable",
    });
  });

  it("is valid without placeOfBirth when dg11 returns 6982", async () => {
    const failedRead = { fileName: "dg11", statusWord: 0x69_82 };

    const result = await readFiles(buildFiles(), { failedRead, skipsCounterOnRejection });

    expect(result).toMatchObject({ ...VALID_READ, placeOfBirth: null });
  });
});

describe("data quirks", () => {
  it.each([-4, 0, 4])(
    "trusts the image when the header declares 0 × 0 pixels with a length off by %i",
    async (recordLengthError) => {
      const photo = buildImageBytes(500);

      const result = await readFiles(buildFiles({ photo, dg2Options: { recordLengthError } }));

      expect(result.faceImage.bytes).toEqual(photo);
    }
  );

  it("accepts document code PP", async () => {
    const result = await readFiles(
      buildFiles({ mrzLines: [MRZ_LINES[0].replace("P<", "PP"), MRZ_LINES[1]] })
    );

    expect(result.fields.docType).toBe("PP");
  });

  it("accepts nationality D", async () => {
    const result = await readFiles(
      buildFiles({ mrzLines: MRZ_LINES.map((line) => line.replace("SWE", "D<<")) })
    );

    expect(result.fields.nationality).toBe("DEU");
  });
});
