import { buildAuditEntry, listChangedValues } from "@/domain/changes/buildAuditEntry";
import { applyCheckIn, applyDelete, applyUndoCheckIn } from "@/domain/changes/checkInTransitions";
import { createPassengerVersion } from "@/domain/changes/createPassengerVersion";
import { applyDocumentCheck, applySignature } from "@/domain/changes/evidenceTransitions";
import {
  applyCreate,
  applyEdit,
  applyOverride,
  createBlankPassenger,
} from "@/domain/changes/fieldTransitions";
import type {
  ChangeContext,
  ChangeResult,
  PassengerAggregate,
  PassengerTransition,
  RecordReader,
} from "@/domain/changes/types";
import { hasConcurrentWrite, incrementVersion } from "@/domain/changes/versions";
import type { Passenger } from "@/domain/schemas/passenger";
import { getPassengerAction, getPassengerId, type PassengerChange } from "@/domain/schemas/pendingChange";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { Voyage } from "@/domain/schemas/voyage";
import { calculateStatus } from "@/domain/status/calculateStatus";

async function loadAggregate(change: PassengerChange, reader: RecordReader): Promise<PassengerAggregate> {
  const passengerId = getPassengerId(change);
  const aggregate = await reader.findPassengerAggregate(passengerId);
  if (getPassengerAction(change) === "create") {
    if (aggregate) {
      throw new ChangeRejectedError("alreadyExists", `Passenger ${passengerId} already exists`);
    }
    return { passenger: createBlankPassenger(change), documentChecks: [], signatures: [] };
  }
  if (aggregate?.passenger.voyageId !== change.voyageId) {
    throw new ChangeRejectedError(
      "passengerNotFound",
      `Passenger ${passengerId} does not exist in voyage ${change.voyageId}`
    );
  }
  if (
    [...aggregate.documentChecks, ...aggregate.signatures].some(
      ({ id }) => id === change.entityId && change.entity !== "passenger"
    )
  ) {
    throw new ChangeRejectedError("alreadyExists", `${change.entity} ${change.entityId} already exists`);
  }
  return aggregate;
}

function applyAction(
  passenger: Passenger,
  voyage: Voyage,
  change: PassengerChange,
  context: ChangeContext
): PassengerTransition | Promise<PassengerTransition> {
  if (change.entity === "documentCheck") {
    return applyDocumentCheck(passenger, change, context.author);
  }
  if (change.entity === "signature") {
    return applySignature(passenger, voyage, change, context.author);
  }
  if (change.op === "delete") {
    return applyDelete(passenger);
  }
  const { payload } = change;
  switch (payload.action) {
    case "create":
      return applyCreate(passenger, payload.fields, context);
    case "edit":
      return applyEdit(passenger, payload.fields, change, context);
    case "checkIn":
      return applyCheckIn(passenger, change, context);
    case "undoCheckIn":
      return applyUndoCheckIn(passenger, payload.reason, change);
    case "override":
      return applyOverride(passenger, payload, change);
  }
}

export async function applyPassengerChange(
  change: PassengerChange,
  context: ChangeContext
): Promise<ChangeResult> {
  const voyage = await context.reader.findVoyage(change.voyageId);
  if (!voyage) {
    throw new ChangeRejectedError("voyageNotFound", `Voyage ${change.voyageId} does not exist`);
  }
  const previous = await loadAggregate(change, context.reader);
  const transition = await applyAction(previous.passenger, voyage, change, context);
  const { action, detail = "", keptValues = [], addedDocumentChecks = [], addedSignatures = [] } = transition;

  const statusResult = calculateStatus({
    passenger: transition.passenger,
    voyage,
    documentChecks: [...previous.documentChecks, ...addedDocumentChecks],
    signatures: [...previous.signatures, ...addedSignatures],
  });
  const { passenger, auditEntries } = createPassengerVersion(
    transition.passenger,
    statusResult,
    change,
    context
  );

  const restoresVoyage = action === "checkIn" && voyage.deleted;
  const merged = restoresVoyage || hasConcurrentWrite(previous.passenger.deviceVersions, change);
  const changedValues =
    action === "create" ? [] : listChangedValues(previous.passenger, transition.passenger);
  const auditEntry = buildAuditEntry(passenger, change, context, {
    action,
    detail,
    merged,
    changedValues,
    keptValues,
  });

  return {
    outcome: merged ? "merged" : "applied",
    record: passenger,
    writes: {
      voyages: restoresVoyage ? [incrementVersion({ ...voyage, deleted: false }, change, context)] : [],
      passengers: [passenger],
      documentChecks: addedDocumentChecks,
      signatures: addedSignatures,
      auditEntries: [auditEntry, ...auditEntries],
    },
  };
}
