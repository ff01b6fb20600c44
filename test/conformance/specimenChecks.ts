// Each check serves specimen files from a simulated chip, reads it with readChip, and throws on a difference.
import { deepStrictEqual, ok, strictEqual } from "node:assert/strict";
import { z } from "zod";
import { parsePaceInfos } from "@/chip/access/paceVariants";
import { extractMrzLines } from "@/chip/files/dg1";
import { createPhotoDataUri } from "@/chip/photo/createPhotoDataUri";
import { decodeJpeg2000 } from "@/chip/photo/decodeJpeg2000";
import { hashFaceImage } from "@/chip/photo/hashFaceImage";
import type { ChipReadResult } from "@/chip/types";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import type { ChipFiles } from "@/dev/chip/types";
import { readAccessKey } from "@/domain/mrz/accessKey";
import { formatMrzDate } from "@/domain/mrz/mrzDates";
import { flipBits } from "@/test/chip/support/hex";
import { buildFiles, MRZ_LINES, readTransport } from "@/test/chip/support/passports";
import type { SpecimenFile, SpecimenSet } from "@/test/conformance/specimenFiles";

/** Decoders reconstruct truncated wavelet coefficients differently. */
const MAX_SAMPLE_DIFFERENCE = 25;

const stateCodeSchema = z.string().transform((code) => (code === "D" ? "DEU" : code));
const dg1Schema = z.object({
  document_code: z.string(),
  issuing_state: stateCodeSchema,
  surname: z.string(),
  given_names: z.string(),
  document_number: z.string(),
  nationality: stateCodeSchema,
  date_of_birth: z.string(),
  sex: z.string(),
  date_of_expiry: z.string(),
});
const pixelSchema = z.object({ x: z.number(), y: z.number(), rgb: z.array(z.number()) });
const dg2Schema = z.object({
  image_format: z.string(),
  image_sha256: z.string().toLowerCase(),
  image_width: z.number(),
  image_height: z.number(),
  reference_pixels: z.object({ samples: z.array(pixelSchema) }).optional(),
});
const sodSchema = z.object({ signature_valid: z.boolean() });
const cardAccessSchema = z.object({
  pace_infos: z.array(z.object({ protocol_oid: z.string(), parameter_id: z.number() })),
});

type SpecimenCheck = (file: SpecimenFile, set: SpecimenSet) => Promise<void>;

/** An invented passport supplies the files that `files` lacks. With EF.CardAccess the chip has no BAC. */
async function readSpecimen(files: ChipFiles): Promise<Extract<ChipReadResult, { outcome: "read" }>> {
  const accessKey = readAccessKey(files.dg1 ? extractMrzLines(files.dg1) : MRZ_LINES);
  const transport = createSimulatedChip(
    { ...buildFiles(), ...files },
    { isPaceOnly: files.cardAccess !== undefined }
  );
  const result = await readTransport(transport, { accessKey });
  ok(result.outcome === "read", `outcome is ${result.outcome}, expected read`);
  return result;
}

async function checkDg1({ bytes, expected }: SpecimenFile): Promise<void> {
  const { fields } = await readSpecimen({ dg1: bytes });
  const actual = {
    document_code: fields.docType,
    issuing_state: fields.docIssuer,
    surname: fields.surname,
    given_names: fields.givenNames,
    document_number: fields.docNumber,
    nationality: fields.nationality,
    date_of_birth: formatMrzDate(fields.birthDate),
    sex: fields.sex,
    date_of_expiry: formatMrzDate(fields.docExpiry),
  };
  deepStrictEqual(actual, dg1Schema.parse(expected));
}

function checkPixels(image: Uint8Array, expected: z.infer<typeof dg2Schema>): void {
  const { width, height, channelCount, samples } = decodeJpeg2000(image);
  deepStrictEqual([width, height], [expected.image_width, expected.image_height]);
  for (const { x, y, rgb } of expected.reference_pixels?.samples ?? []) {
    const offset = (y * width + x) * channelCount;
    const pixel = samples.subarray(offset, offset + channelCount);
    const isClose = pixel.every(
      (sample, index) => Math.abs(sample - Number(rgb[index])) <= MAX_SAMPLE_DIFFERENCE
    );
    ok(isClose, `Pixel (${x}, ${y}) is ${pixel}, expected ${rgb}`);
  }
}

async function checkDg2(file: SpecimenFile): Promise<void> {
  const expected = dg2Schema.parse(file.expected);
  const { faceImage } = await readSpecimen({ dg2: file.bytes });
  ok(faceImage, "faceImage is null");
  strictEqual(faceImage.format, expected.image_format);
  strictEqual(hashFaceImage(faceImage), expected.image_sha256);
  ok(createPhotoDataUri(faceImage), "createPhotoDataUri returned null");
  if (faceImage.format === "jpeg2000") {
    checkPixels(faceImage.bytes, expected);
  }
}

async function checkSod({ bytes, expected }: SpecimenFile, set: SpecimenSet): Promise<void> {
  const [dg1, dg2, dg11] = ["EF_DG1.bin", "EF_DG2.bin", "EF_DG11.bin"].map(
    (fileName) => set.files.find(({ name }) => name === fileName)?.bytes
  );
  ok(dg1 && dg2, "EF_DG1.bin or EF_DG2.bin is missing");
  const files = { dg1, dg2, dg11, sod: bytes };
  const expectedStatus = sodSchema.parse(expected).signature_valid ? "valid" : "invalid";
  strictEqual((await readSpecimen(files)).integrityStatus, expectedStatus);
  strictEqual((await readSpecimen({ ...files, dg2: flipBits(dg2, -1) })).integrityStatus, "invalid");
  strictEqual((await readSpecimen({ ...files, sod: flipBits(bytes, -1) })).integrityStatus, "invalid");
}

async function checkCardAccess({ bytes, expected }: SpecimenFile): Promise<void> {
  const actual = parsePaceInfos(bytes).map(({ mapping, cipher, parameterId }) => ({
    protocol_oid: `0.4.0.127.0.7.2.2.4.${mapping}.${cipher}`,
    parameter_id: parameterId,
  }));
  deepStrictEqual(actual, cardAccessSchema.parse(expected).pace_infos);
  strictEqual((await readSpecimen({ cardAccess: bytes })).integrityStatus, "valid");
}

const CHECKS: Record<string, SpecimenCheck> = {
  DG1: checkDg1,
  DG2: checkDg2,
  SOD: checkSod,
  CardAccess: checkCardAccess,
};

/** Returns the check for a name such as `EF_DG2_all_fields.bin`, or `undefined` if the reader does not use the file. */
export function findSpecimenCheck(fileName: string): SpecimenCheck | undefined {
  const [, fileType = ""] = fileName.split(/[_.]/);
  return CHECKS[fileType];
}
