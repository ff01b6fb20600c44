import {
  Attribute,
  CertificateChoices,
  CertificateSet,
  CMSVersion,
  ContentInfo,
  DigestAlgorithmIdentifiers,
  EncapsulatedContent,
  EncapsulatedContentInfo,
  IssuerAndSerialNumber,
  id_contentType,
  id_messageDigest,
  id_signedData,
  SignedData,
  SignerIdentifier,
  SignerInfo,
  SignerInfos,
} from "@peculiar/asn1-cms";
import { sha512WithRSAEncryption } from "@peculiar/asn1-rsa";
import { AsnConvert, AsnObjectIdentifierConverter, OctetString } from "@peculiar/asn1-schema";
import {
  AlgorithmIdentifier,
  AttributeTypeAndValue,
  AttributeValue,
  Certificate,
  Name,
  RelativeDistinguishedName,
  type SubjectPublicKeyInfo,
  TBSCertificate,
  Validity,
} from "@peculiar/asn1-x509";
import { ASN1_TAG, encodeTlv } from "@/chip/encoding/tlv";
import { ELEMENTARY_FILES } from "@/chip/files/elementaryFiles";
import { encodeSmallInteger } from "@/dev/chip/buildDataGroups";
import type { DocumentSigner } from "@/dev/chip/createTestSigner";

const LDS_SECURITY_OBJECT_OID = "2.23.136.1.1.1";
const LDS_SECURITY_OBJECT_VERSION = 0;
const COMMON_NAME_OID = "2.5.4.3";
const SERIAL_NUMBER = Uint8Array.of(1).buffer;
const ISSUER_SIGNATURE_LENGTH = 256;
const ISSUER_NAME = "Pierside Test CSCA";

function serializeAsn1(value: unknown): Uint8Array {
  return new Uint8Array(AsnConvert.serialize(value));
}

function buildName(commonName: string): Name {
  const value = new AttributeValue({ printableString: commonName });
  return new Name([
    new RelativeDistinguishedName([new AttributeTypeAndValue({ type: COMMON_NAME_OID, value })]),
  ]);
}

/** No issuer exists, so the certificate's own signature is all zeros. Its algorithm is independent of the signer's. */
function buildCertificateSet(subjectPublicKeyInfo: SubjectPublicKeyInfo): CertificateSet {
  const certificate = new Certificate({
    tbsCertificate: new TBSCertificate({
      serialNumber: SERIAL_NUMBER,
      signature: sha512WithRSAEncryption,
      issuer: buildName(ISSUER_NAME),
      validity: new Validity({ notBefore: new Date("2020-01-01"), notAfter: new Date("2045-01-01") }),
      subject: buildName("Pierside Test Document Signer"),
      subjectPublicKeyInfo,
    }),
    signatureAlgorithm: sha512WithRSAEncryption,
    signatureValue: new ArrayBuffer(ISSUER_SIGNATURE_LENGTH),
  });
  return new CertificateSet([new CertificateChoices({ certificate })]);
}

function buildSignedContent(dataGroups: ReadonlyMap<number, Uint8Array>, signer: DocumentSigner): Uint8Array {
  const entries = Array.from(dataGroups, ([dataGroupNumber, file]) =>
    encodeTlv(
      ASN1_TAG.sequence,
      encodeSmallInteger(dataGroupNumber),
      encodeTlv(ASN1_TAG.octetString, signer.calculateHash(file))
    )
  );
  return encodeTlv(
    ASN1_TAG.sequence,
    encodeSmallInteger(LDS_SECURITY_OBJECT_VERSION),
    serializeAsn1(new AlgorithmIdentifier({ algorithm: signer.hashOid })),
    encodeTlv(ASN1_TAG.sequence, ...entries)
  );
}

function buildSignerInfo(signedContent: Uint8Array, signer: DocumentSigner): SignerInfo {
  const contentType = AsnObjectIdentifierConverter.toASN(LDS_SECURITY_OBJECT_OID).toBER();
  const messageDigest = AsnConvert.serialize(new OctetString(signer.calculateHash(signedContent)));
  const signedAttrs = [
    new Attribute({ attrType: id_contentType, attrValues: [contentType] }),
    new Attribute({ attrType: id_messageDigest, attrValues: [messageDigest] }),
  ];
  const issuerAndSerialNumber = new IssuerAndSerialNumber({
    issuer: buildName(ISSUER_NAME),
    serialNumber: SERIAL_NUMBER,
  });
  return new SignerInfo({
    version: CMSVersion.v1,
    sid: new SignerIdentifier({ issuerAndSerialNumber }),
    digestAlgorithm: new AlgorithmIdentifier({ algorithm: signer.hashOid }),
    signedAttrs,
    signatureAlgorithm: signer.signatureAlgorithm,
    signature: new OctetString(
      signer.signMessage(encodeTlv(ASN1_TAG.set, ...signedAttrs.map(serializeAsn1)))
    ),
  });
}

/** Builds EF.SOD for `dataGroups`, which maps each data group number to its file. */
export function buildSod(dataGroups: ReadonlyMap<number, Uint8Array>, signer: DocumentSigner): Uint8Array {
  const signedContent = buildSignedContent(dataGroups, signer);
  const signedData = new SignedData({
    version: CMSVersion.v3,
    digestAlgorithms: new DigestAlgorithmIdentifiers([
      new AlgorithmIdentifier({ algorithm: signer.hashOid }),
    ]),
    encapContentInfo: new EncapsulatedContentInfo({
      eContentType: LDS_SECURITY_OBJECT_OID,
      eContent: new EncapsulatedContent({ single: new OctetString(signedContent) }),
    }),
    certificates: signer.publicKey ? buildCertificateSet(signer.publicKey) : undefined,
    signerInfos: new SignerInfos([buildSignerInfo(signedContent, signer)]),
  });
  const contentInfo = new ContentInfo({
    contentType: id_signedData,
    content: AsnConvert.serialize(signedData),
  });
  return encodeTlv(ELEMENTARY_FILES.sod.tag, serializeAsn1(contentInfo));
}
