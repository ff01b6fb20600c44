import { sha256 } from "@noble/hashes/sha2.js";
import { buildDg1, buildDg11 } from "@/dev/chip/buildDataGroups";
import { createTestSigner } from "@/dev/chip/createTestSigner";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { flipBits, formatHex, parseHex } from "@/test/chip/support/hex";
import { createPkcs1Signer } from "@/test/chip/support/nodeSigners";
import { buildFiles, FIELDS, readFiles, VALID_READ } from "@/test/chip/support/passports";

const INVALID_READ = { outcome: "read", integrityStatus: "invalid" };
const ALTERED_DG1 = buildDg1(buildMrzLines({ ...FIELDS, surname: "OTHER" }));

describe("a chip that alters or withholds files", () => {
  const files = buildFiles();

  it.each([
    ["DG1 has another surname", { dg1: ALTERED_DG1 }],
    ["one bit of DG2 differs", { dg2: flipBits(files.dg2, 2000) }],
    ["DG11 has another place of birth", { dg11: buildDg11("OSLO") }],
    ["DG2 is hidden", { dg2: undefined }],
    ["EF.SOD is hidden", { sod: undefined }],
    ["DG2 is truncated", { dg2: files.dg2.subarray(0, 2000) }],
    ["EF.SOD is truncated", { sod: files.sod.subarray(0, -1) }],
    ["EF.SOD is not a SignedData", { sod: parseHex("7704 01020304") }],
    ["DG2 declares 16 MB", { dg2: parseHex("75 83FFFFFF 00") }],
    ["DG2 declares 4 GB", { dg2: parseHex("75 84FFFFFFFF 00") }],
    ["EF.SOD does not list the DG2", { sod: buildFiles({ photo: "none" }).sod }],
  ])("is invalid when %s", async (_, changes) => {
    expect(await readFiles({ ...files, ...changes })).toMatchObject(INVALID_READ);
  });

  it("is invalid when built with isAltered", async () => {
    expect(await readFiles(buildFiles({ isAltered: true }))).toMatchObject(INVALID_READ);
  });

  it.each([
    ["hidden", undefined],
    ["truncated", files.dg11.subarray(0, -1)],
  ])("has no placeOfBirth when a listed DG11 is %s", async (_, dg11) => {
    expect(await readFiles({ ...files, dg11 })).toMatchObject({
      ...VALID_READ,
      placeOfBirth: null,
    });
  });

  it("ignores a DG11 that EF.SOD does not list", async () => {
    const result = await readFiles({ ...buildFiles({ placeOfBirth: null }), dg11: buildDg11("OSLO") });

    expect(result).toMatchObject({ ...VALID_READ, placeOfBirth: null });
  });

  it("is invalid when DG2 is hidden behind an unsupported hash", async () => {
    const md5Files = buildFiles({ signer: createPkcs1Signer("md5") });

    expect(await readFiles({ ...md5Files, dg2: undefined })).toMatchObject(INVALID_READ);
  });
});

describe.each([
  ["an unknown signature algorithm", createPkcs1Signer("sha256", "1.2.3.4")],
  ["no certificate", { ...createTestSigner(), publicKey: null }],
])("a chip with %s", (_, signer) => {
  const files = buildFiles({ signer });

  it("is unsupported when the hashes match", async () => {
    expect(await readFiles(files)).toMatchObject({ integrityStatus: "unsupported" });
  });

  it("is invalid when DG1 is altered", async () => {
    expect(await readFiles({ ...files, dg1: ALTERED_DG1 })).toMatchObject(INVALID_READ);
  });

  it("is invalid when the hash in EF.SOD is altered to match", async () => {
    const sod = parseHex(
      formatHex(files.sod).replace(formatHex(sha256(files.dg1)), formatHex(sha256(ALTERED_DG1)))
    );

    expect(await readFiles({ ...files, dg1: ALTERED_DG1, sod })).toMatchObject(INVALID_READ);
  });
});
