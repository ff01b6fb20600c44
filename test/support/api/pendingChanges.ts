import { randomUUID } from "node:crypto";
import {
  type ChangeDraft,
  type ChangeOrigin,
  draftPassengerUpsert,
  type PassengerReference,
} from "@/dev/seed/changeDrafts";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import type { PassengerFields } from "@/domain/schemas/passenger";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import { buildPassengerFields } from "@/test/support/builders";

/** Returns `draft` as a new change, by default one that the test agent made on `device-a`. */
export function completeChange(draft: ChangeDraft, origin: Partial<ChangeOrigin> = {}): PendingChange {
  return {
    ...draft,
    id: randomUUID(),
    authorId: TEST_USERS.agent.id,
    deviceId: "device-a",
    createdAt: new Date().toISOString(),
    ...origin,
  };
}

export function buildCreateChange(
  voyageId: string,
  overrides: Partial<PassengerFields> = {},
  passengerId: string = randomUUID()
): PendingChange {
  const fields = buildPassengerFields(overrides);
  return completeChange(
    draftPassengerUpsert({ id: passengerId, voyageId, version: 0 }, { action: "create", fields })
  );
}

export function buildEditChange(
  passenger: PassengerReference,
  fields: Partial<PassengerFields>,
  origin?: Partial<ChangeOrigin>
): PendingChange {
  return completeChange(draftPassengerUpsert(passenger, { action: "edit", fields }), origin);
}

export function buildCheckInChange(
  passenger: PassengerReference,
  origin?: Partial<ChangeOrigin>
): PendingChange {
  return completeChange(draftPassengerUpsert(passenger, { action: "checkIn" }), origin);
}
