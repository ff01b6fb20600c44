import { compact, partition, pick, sortBy } from "es-toolkit";
import type { PassengerAggregate } from "@/domain/changes/types";
import { PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import type { ImportRow } from "@/domain/schemas/passengerImport";
import type { PassengerPayload } from "@/domain/schemas/pendingChange";
import { getMissingFields } from "@/domain/status/requiredFields";
import { BookingCodeAllocator } from "@/server/import/matching/BookingCodeAllocator";
import { derivePassengerId } from "@/server/import/matching/identity";
import { type MatchedRow, matchRows } from "@/server/import/matching/matchRows";
import { planUpdate } from "@/server/import/matching/planUpdate";
import type { Exclusion, ParsedRow } from "@/server/import/types";

export interface RowWrite {
  entityId: string;
  baseVersion: number;
  payload: PassengerPayload;
}

interface RowPlan {
  row: ImportRow;
  write?: RowWrite;
}

function planExcludedRow(
  { rowNumber, fields, validationErrors }: ParsedRow,
  { outcome, cause }: Exclusion
): RowPlan {
  const causes = outcome === "skipped" ? [cause] : [cause, ...validationErrors];
  return {
    row: { rowNumber, outcome, fields, missingFields: [], previousValues: [], validationErrors: causes },
  };
}

function planNewRow(voyageId: string, row: MatchedRow, allocator: BookingCodeAllocator): RowPlan {
  const fields = { ...row.fields, bookingCode: allocator.allocateCode(row.fields.bookingCode) };
  return {
    row: {
      rowNumber: row.rowNumber,
      outcome: "created",
      fields,
      missingFields: getMissingFields(fields),
      previousValues: [],
      validationErrors: row.validationErrors,
    },
    write: {
      entityId: derivePassengerId(voyageId, row.identity),
      baseVersion: 0,
      payload: { action: "create", fields },
    },
  };
}

function planMatchedRow(
  row: MatchedRow,
  match: PassengerAggregate,
  allocator: BookingCodeAllocator
): RowPlan {
  const { passenger } = match;
  const { changedFields, validationErrors } = planUpdate(match, row.fields, allocator);
  const fields = { ...pick(passenger, PASSENGER_FIELDS), ...changedFields };
  const previousValues = PASSENGER_FIELDS.filter((field) => field in changedFields).map((field) => ({
    field,
    value: passenger[field],
  }));
  const isChanged = previousValues.length > 0;
  const payload: PassengerPayload = { action: "edit", fields: changedFields };
  return {
    row: {
      rowNumber: row.rowNumber,
      outcome: isChanged ? "updated" : "unchanged",
      fields,
      missingFields: getMissingFields(fields),
      previousValues,
      validationErrors: [...row.validationErrors, ...validationErrors],
    },
    write: isChanged ? { entityId: passenger.id, baseVersion: passenger.version, payload } : undefined,
  };
}

/** Decides the outcome and the write of each row, given all stored passengers of the voyage. */
export function planImport(
  voyageId: string,
  parsedRows: ParsedRow[],
  aggregates: PassengerAggregate[]
): RowPlan[] {
  const [invalidRows, validRows] = partition(parsedRows, ({ exclusion }) => exclusion !== undefined);
  const matchedRows = matchRows(voyageId, validRows, aggregates);
  const acceptedRows = matchedRows.filter(({ exclusion }) => !exclusion);
  const allocator = new BookingCodeAllocator(
    aggregates.filter(({ passenger }) => !passenger.deleted).map(({ passenger }) => passenger.bookingCode),
    compact(acceptedRows.map(({ fields }) => fields.bookingCode))
  );
  const acceptedPlans = acceptedRows.map((row) =>
    row.match ? planMatchedRow(row, row.match, allocator) : planNewRow(voyageId, row, allocator)
  );
  const excludedPlans = [...invalidRows, ...matchedRows].flatMap((row) =>
    row.exclusion ? [planExcludedRow(row, row.exclusion)] : []
  );
  return sortBy([...acceptedPlans, ...excludedPlans], [({ row }) => row.rowNumber]);
}
