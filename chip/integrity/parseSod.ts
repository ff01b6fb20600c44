// EF.SOD is a CMS SignedData (RFC 5652) whose content lists a hash for each data group (ICAO 9303-10 §4.6.2).
import { ContentInfo, SignedData, type SignerInfo } from "@peculiar/asn1-cms";
import { AsnConvert } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, type SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { attempt } from "es-toolkit";
import { decodeUnsigned } from "@/chip/encoding/bytes";
import { normalizeBer } from "@/chip/encoding/normalizeBer";
import { ASN1_TAG, decodeTlvList, getTlvValue } from "@/chip/encoding/tlv";
import { ProtocolError } from "@/chip/errors";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";

export interface Sod {
  hashOid: string;
  dataGroupHashes: { dataGroupNumber: number; hash: Uint8Array }[];
  /** The encoding of `hashOid` and `dataGroupHashes`, called LDSSecurityObject. */
  signedContent: Uint8Array;
  signerInfo: SignerInfo;
  /** The keys of the certificates in EF.SOD. */
  publicKeys: SubjectPublicKeyInfo[];
}

function decodeSignedContent(signedContent: Uint8Array): Pick<Sod, "hashOid" | "dataGroupHashes"> {
  const [, hashAlgorithm, hashList] = decodeTlvList(
    getTlvValue(normalizeBer(signedContent), ASN1_TAG.sequence)
  );
  if (!(hashAlgorithm && hashList)) {
    throw new ProtocolError("LDSSecurityObject has fewer than 3 members");
  }
  return {
    hashOid: AsnConvert.parse(hashAlgorithm.encoding, AlgorithmIdentifier).algorithm,
    dataGroupHashes: decodeTlvList(hashList.value).map(({ value }) => ({
      dataGroupNumber: decodeUnsigned(getTlvValue(value, ASN1_TAG.integer)),
      hash: getTlvValue(value, ASN1_TAG.octetString),
    })),
  };
}

function decodeSod(file: Uint8Array): Sod {
  const contentInfo = AsnConvert.parse(
    normalizeBer(getTlvValue(file, ELEMENTARY_FILES.sod.tag)),
    ContentInfo
  );
  const {
    encapContentInfo,
    signerInfos,
    certificates = [],
  } = AsnConvert.parse(contentInfo.content, SignedData);
  const content = encapContentInfo.eContent?.single;
  const [signerInfo] = signerInfos;
  if (!(content && signerInfo)) {
    throw new ProtocolError("SignedData has no eContent or no SignerInfo");
  }
  const signedContent = new Uint8Array(content.buffer);
  const publicKeys = Array.from(certificates).flatMap(
    ({ certificate }) => certificate?.tbsCertificate.subjectPublicKeyInfo ?? []
  );
  return { ...decodeSignedContent(signedContent), signedContent, signerInfo, publicKeys };
}

/** Returns `null` if `file` is empty, truncated or malformed. */
export function parseSod(file: Uint8Array): Sod | null {
  const [, sod] = attempt(() => decodeSod(file));
  return sod;
}

export function isDataGroupListed(sod: Sod | null, dataGroupNumber: number): boolean {
  return sod?.dataGroupHashes.some((entry) => entry.dataGroupNumber === dataGroupNumber) ?? false;
}
