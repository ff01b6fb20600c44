import { PACE_CIPHER, PACE_MAPPING } from "@/chip/access/paceVariants";
import { INS } from "@/chip/apdu/commands";
import { CURVES } from "@/chip/crypto/curves";
import { DH_GROUPS } from "@/chip/crypto/dhGroups";
import { createPhotoDataUri } from "@/chip/photo/createPhotoDataUri";
import type { ChipReadProgress } from "@/chip/types";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import { flipBits, parseHex } from "@/test/chip/support/hex";
import {
  ACCESS_KEY,
  buildFiles,
  buildImageBytes,
  FIELDS,
  readFiles,
  readTransport,
  VALID_READ,
} from "@/test/chip/support/passports";
import { countCommands, mapResponses, recordCommands } from "@/test/chip/support/transports";

const WRONG_ACCESS_KEY = { ...ACCESS_KEY, birthDate: "880514" };

describe("readChip", () => {
  it("returns the passport's data", async () => {
    const photo = buildImageBytes(4000);

    expect(await readFiles(buildFiles({ photo, placeOfBirth: "MALMÖ" }))).toEqual({
      outcome: "read",
      fields: FIELDS,
      placeOfBirth: "MALMÖ",
      faceImage: { format: "jpeg", bytes: photo },
      integrityStatus: "valid",
    });
  });

  it("selects the century of birthDate by referenceDate", async () => {
    const result = await readTransport(createSimulatedChip(buildFiles()), { referenceDate: "2090-01-01" });

    expect(result.fields.birthDate).toBe("2088-03-14");
  });

  it.each([
    ["has no DG2", "none"],
    ["has an image of unknown format", parseHex("01020304")],
  ])("returns no faceImage when the passport %s", async (_, photo) => {
    expect(await readFiles(buildFiles({ photo }))).toMatchObject({ ...VALID_READ, faceImage: null });
  });

  it("returns a faceImage that cannot be displayed", async () => {
    const result = await readFiles(buildFiles({ photo: "undisplayable" }));

    expect(result).toMatchObject({ ...VALID_READ, faceImage: { format: "jpeg2000" } });
    expect(createPhotoDataUri(result.faceImage)).toBeNull();
  });

  it("returns unreadable for a tag without the passport application", async () => {
    expect(await readFiles(buildFiles(), { isUnreadable: true })).toEqual({ outcome: "unreadable" });
  });

  it("returns unreadable without DG1", async () => {
    expect(await readFiles({ ...buildFiles(), dg1: undefined })).toEqual({ outcome: "unreadable" });
  });

  it("returns unreadable when every block has a wrong MAC", async () => {
    const transport = mapResponses(createSimulatedChip(buildFiles()), (response) =>
      response.length > 100 ? flipBits(response, -3) : response
    );

    expect(await readTransport(transport)).toEqual({ outcome: "unreadable" });
  });
});

describe("access control", () => {
  it.each([
    ...CURVES.map(({ name, parameterId }) => [name, { parameterId }]),
    ...DH_GROUPS.map(({ name, parameterId }) => [name, { mapping: PACE_MAPPING.dhGeneric, parameterId }]),
    ...Object.entries(PACE_CIPHER).map(([name, cipher]) => [name, { cipher }]),
  ])("completes PACE with %s", async (_, changes) => {
    const files = buildFiles({ paceInfos: [{ ...DEFAULT_PACE_INFO, ...changes }] });

    expect(await readFiles(files, { isPaceOnly: true })).toMatchObject(VALID_READ);
  });

  it.each([
    ["only BAC", [], false],
    ["only PACE", [DEFAULT_PACE_INFO], true],
    ["both protocols", [DEFAULT_PACE_INFO], false],
  ])("returns accessDenied for a wrong birthDate on a chip with %s", async (_, paceInfos, isPaceOnly) => {
    const transport = createSimulatedChip(buildFiles({ paceInfos }), { isPaceOnly });

    expect(await readTransport(transport, { accessKey: WRONG_ACCESS_KEY })).toEqual({
      outcome: "accessDenied",
    });
  });

  it("does not retry a rejected access key", async () => {
    const transport = recordCommands(createSimulatedChip(buildFiles()));

    await readTransport(transport, { accessKey: WRONG_ACCESS_KEY });

    expect(countCommands(transport.commands, INS.externalAuthenticate)).toBe(1);
  });

  it("uses BAC when EF.CardAccess is malformed", async () => {
    expect(await readFiles({ ...buildFiles(), cardAccess: parseHex("3104 30FFFFFF") })).toMatchObject(
      VALID_READ
    );
  });

  it("uses BAC when a 2048-bit DH key exceeds maxTransceiveLength", async () => {
    const paceInfos = [{ ...DEFAULT_PACE_INFO, mapping: PACE_MAPPING.dhGeneric, parameterId: 2 }];

    expect(await readFiles(buildFiles({ paceInfos }), { maxTransceiveLength: 261 })).toMatchObject(
      VALID_READ
    );
  });
});

describe("progress of a read with tag loss at half of the photo", () => {
  const snapshots: ChipReadProgress[] = [];

  beforeAll(async () => {
    const transport = createSimulatedChip(buildFiles(), {
      tagLossFractions: [0.5],
      maxTransceiveLength: 261,
    });
    await readTransport(transport, { onProgress: (progress) => snapshots.push(progress) });
  });

  it("passes each phase once, in order", () => {
    const phases = snapshots
      .map(({ phase }) => phase)
      .filter((phase, index, all) => phase !== all[index - 1]);

    expect(phases).toEqual([
      "waitingForTag",
      "authenticating",
      "readingFields",
      "readingPhoto",
      "checkingIntegrity",
    ]);
  });

  it.each(["overallFraction", "photoFraction"])("raises %s monotonically from 0 to 1", (key) => {
    const fractions = snapshots.map((progress) => progress[key]);

    expect(fractions).toEqual([0, ...fractions.slice(1, -1), 1].sort((left, right) => left - right));
  });

  it("has the fields before the first byte of the photo", () => {
    expect(snapshots.find(({ fields }) => fields)).toMatchObject({ fields: FIELDS, photoFraction: 0 });
  });

  it("keeps its position while isResuming", () => {
    expect(snapshots.filter(({ isResuming }) => isResuming)).toMatchObject([
      { phase: "readingPhoto", photoFraction: expect.closeTo(0.5, 1) },
    ]);
  });
});
