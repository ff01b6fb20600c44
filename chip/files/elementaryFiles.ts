import { MAX_SHORT_PLAINTEXT_LENGTH } from "@/chip/apdu/secureMessaging";

/** Each file is one TLV. Its first bytes hold a one-byte tag and at most four length bytes. */
export const FILE_HEADER_LENGTH = 5;
const TD3_DG1_LENGTH = 93;
const KIBIBYTE = 1024;

export interface ElementaryFile {
  fileId: number;
  tag: number;
  /** The length to request before the file length is known. Some chips reject a read past the end. */
  firstReadLength: number;
  /** A file that declares more is not transferred. */
  maxLength: number;
}

/** The files that the reader uses (ICAO 9303-10). DG means data group. */
export const ELEMENTARY_FILES = {
  /** The chip's PACE variants. The only file that is readable without authentication. */
  cardAccess: { fileId: 0x01_1c, tag: 0x31, firstReadLength: FILE_HEADER_LENGTH, maxLength: 4 * KIBIBYTE },
  /** The MRZ. */
  dg1: { fileId: 0x01_01, tag: 0x61, firstReadLength: TD3_DG1_LENGTH, maxLength: KIBIBYTE },
  /** The face image. */
  dg2: { fileId: 0x01_02, tag: 0x75, firstReadLength: MAX_SHORT_PLAINTEXT_LENGTH, maxLength: 256 * KIBIBYTE },
  /** Optional personal details. */
  dg11: { fileId: 0x01_0b, tag: 0x6b, firstReadLength: FILE_HEADER_LENGTH, maxLength: 64 * KIBIBYTE },
  /** The document security object: the signed hashes of the data groups. */
  sod: { fileId: 0x01_1d, tag: 0x77, firstReadLength: MAX_SHORT_PLAINTEXT_LENGTH, maxLength: 32 * KIBIBYTE },
} as const satisfies Record<string, ElementaryFile>;

/** Identifies a data group in EF.SOD. */
export const DATA_GROUP_NUMBER = { dg1: 1, dg2: 2, dg11: 11 } as const;
