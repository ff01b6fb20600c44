import { PACE_CIPHER, PACE_MAPPING, type PaceInfo } from "@/chip/access/paceVariants";
import { DATA_GROUP_NUMBER } from "@/chip/files/elementaryFiles";
import { buildCardAccess } from "@/dev/chip/buildCardAccess";
import { buildDg1, buildDg2, buildDg11, type Dg2Options } from "@/dev/chip/buildDataGroups";
import { buildSod } from "@/dev/chip/buildSod";
import { createTestSigner, type DocumentSigner } from "@/dev/chip/createTestSigner";
import { getUndisplayablePortrait, selectPortrait } from "@/dev/chip/portraits/selectPortrait";
import type { ChipFiles } from "@/dev/chip/types";

const BRAINPOOL_P256_PARAMETER_ID = 13;
export const DEFAULT_PACE_INFO: PaceInfo = {
  mapping: PACE_MAPPING.ecdhGeneric,
  cipher: PACE_CIPHER.aes128,
  parameterId: BRAINPOOL_P256_PARAMETER_ID,
};

export interface ChipContents {
  mrzLines: readonly string[];
  /** Without it the chip has no DG11. */
  placeOfBirth?: string | null;
  /** The bytes of the image. Defaults to a drawn portrait. With `none` the chip has no DG2. */
  photo?: Uint8Array | "none" | "undisplayable";
  dg2Options?: Dg2Options;
  /** With an empty list the chip has no EF.CardAccess, and supports only BAC. */
  paceInfos?: readonly PaceInfo[];
  /** EF.SOD is signed for another DG1, as if the MRZ had been changed after issue. */
  isAltered?: boolean;
  signer?: DocumentSigner;
}

/** Builds and signs the files of an invented passport. */
export function buildChipFiles({
  mrzLines,
  placeOfBirth,
  photo = selectPortrait(mrzLines),
  dg2Options,
  paceInfos = [DEFAULT_PACE_INFO],
  isAltered = false,
  signer = createTestSigner(),
}: ChipContents): ChipFiles {
  const dg1 = buildDg1(mrzLines);
  const signedDataGroups = new Map<number, Uint8Array>([
    [DATA_GROUP_NUMBER.dg1, isAltered ? buildDg1([]) : dg1],
  ]);
  if (photo !== "none") {
    const image = photo === "undisplayable" ? getUndisplayablePortrait() : photo;
    signedDataGroups.set(DATA_GROUP_NUMBER.dg2, buildDg2(image, dg2Options));
  }
  if (placeOfBirth) {
    signedDataGroups.set(DATA_GROUP_NUMBER.dg11, buildDg11(placeOfBirth));
  }
  return {
    cardAccess: paceInfos.length > 0 ? buildCardAccess(paceInfos) : undefined,
    dg1,
    dg2: signedDataGroups.get(DATA_GROUP_NUMBER.dg2),
    dg11: signedDataGroups.get(DATA_GROUP_NUMBER.dg11),
    sod: buildSod(signedDataGroups, signer),
  };
}
