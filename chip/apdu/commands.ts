// Every command that the reader sends.
import { numberToBytesBE } from "@noble/curves/utils.js";
import { hexToBytes } from "@noble/hashes/utils.js";
import { type CommandApdu, MAX_EXTENDED_LE, MAX_SHORT_LC, MAX_SHORT_LE, NO_BYTES } from "@/chip/apdu/apdu";
import { encodeUnsigned } from "@/chip/encoding/bytes";
import { encodeTlv } from "@/chip/encoding/tlv";

export const CLA = { plain: 0x00, secureMessaging: 0x0c, chained: 0x10 } as const;

export const INS = {
  manageSecurityEnvironment: 0x22,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  select: 0xa4,
  readBinary: 0xb0,
  readBinaryOdd: 0xb1,
} as const;

export const SELECT_P1 = { masterFile: 0x00, elementaryFile: 0x02, application: 0x04 } as const;
const SELECT_P2_NO_RESPONSE_DATA = 0x0c;
const MSE_P1_SET_FOR_MUTUAL_AUTHENTICATION = 0xc1;
const MSE_P2_AUTHENTICATION_TEMPLATE = 0xa4;
const MASTER_FILE_ID = hexToBytes("3F00");
const PASSPORT_APPLICATION_ID = hexToBytes("A0000002471001");

/** READ BINARY with INS B0 holds the offset in 15 bits of P1 P2. */
export const MAX_READ_BINARY_OFFSET = 0x7f_ff;
export const ODD_READ_BINARY_TAG = { data: 0x53, offset: 0x54 } as const;

/** SELECT has no Le, because some chips reject one. */
function buildSelect(p1: number, data: Uint8Array): CommandApdu {
  return { cla: CLA.plain, ins: INS.select, p1, p2: SELECT_P2_NO_RESPONSE_DATA, data };
}

/** Selects the chip's root directory, which contains EF.CardAccess. ISO/IEC 7816-4 allows both forms. */
export function buildSelectMasterFile(form: "withFileId" | "withoutFileId"): CommandApdu {
  return buildSelect(SELECT_P1.masterFile, form === "withFileId" ? MASTER_FILE_ID : NO_BYTES);
}

/** Selects the directory that contains the data groups and EF.SOD. */
export function buildSelectApplication(): CommandApdu {
  return buildSelect(SELECT_P1.application, PASSPORT_APPLICATION_ID);
}

export function buildSelectFile(fileId: number): CommandApdu {
  return buildSelect(SELECT_P1.elementaryFile, numberToBytesBE(fileId, 2));
}

export function buildReadBinary(offset: number, length: number): CommandApdu {
  return { cla: CLA.plain, ins: INS.readBinary, p1: offset >> 8, p2: offset & 0xff, le: length };
}

/** Reads past `MAX_READ_BINARY_OFFSET`. The response data is a TLV, and Le includes its header. */
export function buildOddReadBinary(offset: number, length: number): CommandApdu {
  const data = encodeTlv(ODD_READ_BINARY_TAG.offset, encodeUnsigned(offset));
  const le = encodeTlv(ODD_READ_BINARY_TAG.data, new Uint8Array(length)).length;
  return { cla: CLA.plain, ins: INS.readBinaryOdd, p1: 0, p2: 0, data, le };
}

export function buildGetChallenge(nonceLength: number): CommandApdu {
  return { cla: CLA.plain, ins: INS.getChallenge, p1: 0, p2: 0, le: nonceLength };
}

export function buildExternalAuthenticate(data: Uint8Array, le: number): CommandApdu {
  return { cla: CLA.plain, ins: INS.externalAuthenticate, p1: 0, p2: 0, data, le };
}

/** MSE:Set AT starts PACE. It has no Le, because some chips reject one. */
export function buildSetAuthenticationTemplate(data: Uint8Array): CommandApdu {
  return {
    cla: CLA.plain,
    ins: INS.manageSecurityEnvironment,
    p1: MSE_P1_SET_FOR_MUTUAL_AUTHENTICATION,
    p2: MSE_P2_AUTHENTICATION_TEMPLATE,
    data,
  };
}

/** One step of PACE. A response is as long as its command, so long `data` needs an extended Le. */
export function buildGeneralAuthenticate(data: Uint8Array, isLastStep: boolean): CommandApdu {
  const le = data.length > MAX_SHORT_LC ? MAX_EXTENDED_LE : MAX_SHORT_LE;
  return { cla: isLastStep ? CLA.plain : CLA.chained, ins: INS.generalAuthenticate, p1: 0, p2: 0, data, le };
}
