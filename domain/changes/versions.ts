import type { ChangeContext } from "@/domain/changes/types";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import type { DeviceVersions, VersionedRecord } from "@/domain/schemas/versioning";

/** Returns the versioning members of a record that no change has been applied to. */
export function createUnversionedRecord(change: PendingChange): VersionedRecord {
  return {
    id: change.entityId,
    version: 0,
    updatedAt: change.createdAt,
    deleted: false,
    fieldVersions: {},
    deviceVersions: {},
  };
}

export function getNextVersion(record: VersionedRecord): number {
  return record.version + 1;
}

export function incrementVersion<Entity extends VersionedRecord>(
  record: Entity,
  change: PendingChange,
  context: ChangeContext
): Entity {
  const version = getNextVersion(record);
  return {
    ...record,
    version,
    updatedAt: context.getNextUpdatedAt(),
    deviceVersions: { ...record.deviceVersions, [change.deviceId]: version },
  };
}

/** Returns true if another device made `write` after the `baseVersion` of `change`. */
function isConcurrentWrite(write: { deviceId: string; version: number }, change: PendingChange): boolean {
  return write.deviceId !== change.deviceId && write.version > change.baseVersion;
}

export function hasConcurrentWrite(deviceVersions: DeviceVersions, change: PendingChange): boolean {
  return Object.entries(deviceVersions).some(([deviceId, version]) =>
    isConcurrentWrite({ deviceId, version }, change)
  );
}

export function hasFieldConflict(record: VersionedRecord, field: string, change: PendingChange): boolean {
  const lastWrite = record.fieldVersions[field];
  return lastWrite !== undefined && isConcurrentWrite(lastWrite, change);
}

/** Assigns `values` regardless of conflicts, and records `change` as the last write of each field. */
export function assignFields<Entity extends VersionedRecord>(
  record: Entity,
  values: NoInfer<Partial<Entity>>,
  change: PendingChange
): Entity {
  const lastWrite = { version: getNextVersion(record), deviceId: change.deviceId };
  const assignedVersions = Object.fromEntries(Object.keys(values).map((field) => [field, lastWrite]));
  return { ...record, ...values, fieldVersions: { ...record.fieldVersions, ...assignedVersions } };
}

/** Assigns each differing value in `values`, except where another device changed that field concurrently. */
export function mergeFields<Entity extends VersionedRecord>(
  record: Entity,
  values: NoInfer<Partial<Entity>>,
  change: PendingChange
): Entity {
  const acceptedValues: Partial<Entity> = {};
  for (const field of Object.keys(values) as (keyof Entity & string)[]) {
    const value = values[field];
    if (value !== undefined && value !== record[field] && !hasFieldConflict(record, field, change)) {
      acceptedValues[field] = value;
    }
  }
  return assignFields(record, acceptedValues, change);
}
