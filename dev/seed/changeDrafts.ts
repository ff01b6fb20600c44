import type { DocumentCheckPayload } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import type { PassengerPayload, PendingChange } from "@/domain/schemas/pendingChange";
import type { Voyage, VoyageFields } from "@/domain/schemas/voyage";

export type ChangeOrigin = Pick<PendingChange, "id" | "authorId" | "deviceId" | "createdAt">;

type OmitOrigin<Change> = Change extends unknown ? Omit<Change, keyof ChangeOrigin> : never;

/** What a change does, without who made it, where and when. */
export type ChangeDraft = OmitOrigin<PendingChange>;

/** `version` becomes the `baseVersion` of the change. */
type VoyageReference = Pick<Voyage, "id" | "version">;
export type PassengerReference = Pick<Passenger, "id" | "voyageId" | "version">;

export function draftVoyageUpsert(
  { id, version }: VoyageReference,
  fields: Partial<VoyageFields>
): ChangeDraft {
  return {
    entity: "voyage",
    op: "upsert",
    entityId: id,
    voyageId: id,
    baseVersion: version,
    payload: { fields },
  };
}

export function draftPassengerUpsert(
  { id, voyageId, version }: PassengerReference,
  payload: PassengerPayload
): ChangeDraft {
  return { entity: "passenger", op: "upsert", entityId: id, voyageId, baseVersion: version, payload };
}

export function draftDelete(record: VoyageReference | PassengerReference): ChangeDraft {
  const deletion = { op: "delete", entityId: record.id, baseVersion: record.version, payload: {} } as const;
  return "voyageId" in record
    ? { ...deletion, entity: "passenger", voyageId: record.voyageId }
    : { ...deletion, entity: "voyage", voyageId: record.id };
}

/** The check is an MRZ match unless `details` says otherwise. */
export function draftDocumentCheck(
  { id: passengerId, voyageId, version }: PassengerReference,
  entityId: string,
  details: Pick<DocumentCheckPayload, "comparedValues"> & Partial<DocumentCheckPayload>
): ChangeDraft {
  return {
    entity: "documentCheck",
    op: "upsert",
    entityId,
    voyageId,
    baseVersion: version,
    payload: {
      passengerId,
      method: "mrz",
      result: "match",
      mismatchFields: [],
      passportFields: {},
      ...details,
    },
  };
}

export function draftSignature(
  { id: passengerId, voyageId, version }: PassengerReference,
  entityId: string,
  details: { rulesVersion: number; rulesTextHash: string; strokesSvg: string }
): ChangeDraft {
  return {
    entity: "signature",
    op: "upsert",
    entityId,
    voyageId,
    baseVersion: version,
    payload: { passengerId, ...details },
  };
}
