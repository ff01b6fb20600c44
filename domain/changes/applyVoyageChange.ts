import { isEqual } from "es-toolkit";
import { hashRulesText } from "@/domain/boardingRules";
import { createPassengerVersion, type PassengerVersion } from "@/domain/changes/createPassengerVersion";
import type { ChangeContext, ChangeResult, RecordReader } from "@/domain/changes/types";
import {
  createUnversionedRecord,
  hasConcurrentWrite,
  incrementVersion,
  mergeFields,
} from "@/domain/changes/versions";
import type { VoyageChange } from "@/domain/schemas/pendingChange";
import { describeValidationError } from "@/domain/schemas/primitives";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import { hasValidDateRange, type Voyage, voyageFieldsSchema } from "@/domain/schemas/voyage";
import { calculateStatus } from "@/domain/status/calculateStatus";

const STATUS_INPUT_FIELDS = ["startDate", "endDate", "rulesVersion"] as const;

function addRulesVersion(voyage: Voyage): Voyage {
  const rules = {
    version: voyage.rulesVersion + 1,
    text: voyage.rulesText,
    textHash: hashRulesText(voyage.rulesText),
  };
  return { ...voyage, rulesVersion: rules.version, rulesHistory: [...voyage.rulesHistory, rules] };
}

function createVoyage(change: VoyageChange): Voyage {
  if (change.op === "delete" || change.baseVersion > 0) {
    throw new ChangeRejectedError("voyageNotFound", `Voyage ${change.voyageId} does not exist`);
  }
  const { data: fields, error } = voyageFieldsSchema.safeParse(change.payload.fields);
  if (error) {
    throw new ChangeRejectedError("invalidChange", describeValidationError(error));
  }
  return addRulesVersion({
    ...createUnversionedRecord(change),
    ...fields,
    rulesVersion: 0,
    rulesHistory: [],
    createdAt: change.createdAt,
  });
}

async function updateVoyage(previous: Voyage, change: VoyageChange, reader: RecordReader): Promise<Voyage> {
  if (change.op === "upsert") {
    const voyage = mergeFields(previous, change.payload.fields, change);
    return voyage.rulesText === previous.rulesText ? voyage : addRulesVersion(voyage);
  }
  const aggregates = await reader.listPassengerAggregates(previous.id);
  if (aggregates.some(({ passenger }) => passenger.checkedIn)) {
    throw new ChangeRejectedError(
      "voyageHasCheckIns",
      `Voyage ${previous.id} has checked-in passengers and cannot be deleted`
    );
  }
  return { ...previous, deleted: true };
}

/** Returns a new version of each passenger whose status reasons differ under `voyage`. */
async function recalculatePassengers(
  voyage: Voyage,
  change: VoyageChange,
  context: ChangeContext
): Promise<PassengerVersion[]> {
  const aggregates = await context.reader.listPassengerAggregates(voyage.id);
  return aggregates.flatMap((aggregate) => {
    const statusResult = calculateStatus({ ...aggregate, voyage });
    const isUnchanged = isEqual(statusResult.statusReasons, aggregate.passenger.statusReasons);
    return isUnchanged ? [] : [createPassengerVersion(aggregate.passenger, statusResult, change, context)];
  });
}

export async function applyVoyageChange(change: VoyageChange, context: ChangeContext): Promise<ChangeResult> {
  if (change.entityId !== change.voyageId) {
    throw new ChangeRejectedError(
      "invalidChange",
      `entityId ${change.entityId} differs from voyageId ${change.voyageId}`
    );
  }
  const previous = await context.reader.findVoyage(change.voyageId);
  const updated = previous ? await updateVoyage(previous, change, context.reader) : createVoyage(change);
  if (!hasValidDateRange(updated)) {
    throw new ChangeRejectedError(
      "invalidDateRange",
      `endDate ${updated.endDate} is before startDate ${updated.startDate}`
    );
  }
  const voyage = incrementVersion(updated, change, context);

  const affectsStatus =
    previous !== null && STATUS_INPUT_FIELDS.some((field) => previous[field] !== voyage[field]);
  const passengerVersions = affectsStatus ? await recalculatePassengers(voyage, change, context) : [];

  return {
    outcome: hasConcurrentWrite(voyage.deviceVersions, change) ? "merged" : "applied",
    record: voyage,
    writes: {
      voyages: [voyage],
      passengers: passengerVersions.map(({ passenger }) => passenger),
      documentChecks: [],
      signatures: [],
      auditEntries: passengerVersions.flatMap(({ auditEntries }) => auditEntries),
    },
  };
}
