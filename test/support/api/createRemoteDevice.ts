import { randomBytes, randomUUID } from "node:crypto";
import {
  type ChangeDraft,
  draftDelete,
  draftDocumentCheck,
  draftPassengerUpsert,
  draftSignature,
  draftVoyageUpsert,
} from "@/dev/seed/changeDrafts";
import { commitOrThrow } from "@/dev/seed/commitOrThrow";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import { hashRulesText } from "@/domain/boardingRules";
import { generateBookingCode } from "@/domain/bookingCodes";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import type { Passenger, PassengerFields } from "@/domain/schemas/passenger";
import { pendingChangeSchema } from "@/domain/schemas/pendingChange";
import type { Role } from "@/domain/schemas/staffUser";
import type { Voyage, VoyageFields } from "@/domain/schemas/voyage";
import { buildStrokesSvg } from "@/domain/strokesSvg";
import type { VoyageStorage } from "@/server/storage/types";
import { completeChange } from "@/test/support/api/pendingChanges";
import { buildPassengerFields, buildStrokes, buildVoyageFields } from "@/test/support/builders";

const VOYAGE_DAY_COUNT = 7;
const SIGNATURE_POINT_COUNT = 100;

/** `checked` and `signed` default to `checkedIn`, so a checked-in passenger is green unless they are false. */
interface BoardingProgress {
  checked?: boolean;
  signed?: boolean;
  checkedIn?: boolean;
}

/** Writes to the server as another device that is up to date. Each method throws if its change is rejected. */
export interface RemoteDevice {
  /** The voyage starts today unless `fields` says otherwise. */
  addVoyage(fields?: Partial<VoyageFields>): Promise<Voyage>;
  editVoyage(voyageId: string, fields: Partial<VoyageFields>): Promise<Voyage>;
  deleteVoyage(voyageId: string): Promise<Voyage>;
  addPassenger(
    voyageId: string,
    fields?: Partial<PassengerFields>,
    progress?: BoardingProgress
  ): Promise<Passenger>;
  editPassenger(passengerId: string, fields: Partial<PassengerFields>): Promise<Passenger>;
  deletePassenger(passengerId: string): Promise<Passenger>;
  /** Includes a deleted passenger. Throws if the server does not have the passenger. */
  getPassenger(passengerId: string): Promise<Passenger>;
}

export function createRemoteDevice(storage: VoyageStorage): RemoteDevice {
  function commitDraft(role: Role, draft: ChangeDraft): Promise<void> {
    const user = TEST_USERS[role];
    const change = pendingChangeSchema.parse(
      completeChange(draft, { authorId: user.id, deviceId: "remote-device" })
    );
    return commitOrThrow(storage, [{ change, author: user, sender: user }]);
  }

  async function getVoyage(voyageId: string): Promise<Voyage> {
    const voyage = await storage.findVoyage(voyageId);
    if (!voyage) {
      throw new Error(`The server has no voyage ${voyageId}`);
    }
    return voyage;
  }

  async function getPassenger(passengerId: string): Promise<Passenger> {
    // A lookup by passenger id covers all voyages, so any voyage id serves as the lock.
    const { aggregates } = await storage.runVoyageTransaction(randomUUID(), (transaction) =>
      transaction.findRecords({ passengerIds: [passengerId] })
    );
    if (!aggregates[0]) {
      throw new Error(`The server has no passenger ${passengerId}`);
    }
    return aggregates[0].passenger;
  }

  async function recordProgress(passenger: Passenger, progress: BoardingProgress): Promise<void> {
    const { checkedIn = false, checked = checkedIn, signed = checkedIn } = progress;
    if (checked) {
      const comparedValues = { docNumber: passenger.docNumber, birthDate: passenger.birthDate };
      await commitDraft("agent", draftDocumentCheck(passenger, randomUUID(), { comparedValues }));
    }
    if (signed) {
      const { rulesVersion, rulesText } = await getVoyage(passenger.voyageId);
      const strokesSvg = buildStrokesSvg(buildStrokes(SIGNATURE_POINT_COUNT));
      const signature = { rulesVersion, rulesTextHash: hashRulesText(rulesText), strokesSvg };
      await commitDraft("agent", draftSignature(passenger, randomUUID(), signature));
    }
    if (checkedIn) {
      await commitDraft("agent", draftPassengerUpsert(passenger, { action: "checkIn" }));
    }
  }

  return {
    getPassenger,

    async addVoyage(overrides = {}) {
      const id = randomUUID();
      const { startDate = toIsoDate(new Date()) } = overrides;
      const endDate = addCalendarDays(startDate, VOYAGE_DAY_COUNT);
      const fields = buildVoyageFields({ startDate, endDate, ...overrides });
      await commitDraft("admin", draftVoyageUpsert({ id, version: 0 }, fields));
      return getVoyage(id);
    },

    async editVoyage(voyageId, fields) {
      await commitDraft("admin", draftVoyageUpsert(await getVoyage(voyageId), fields));
      return getVoyage(voyageId);
    },

    async deleteVoyage(voyageId) {
      await commitDraft("admin", draftDelete(await getVoyage(voyageId)));
      return getVoyage(voyageId);
    },

    async addPassenger(voyageId, overrides = {}, progress = {}) {
      const id = randomUUID();
      const fields = buildPassengerFields({ bookingCode: generateBookingCode(randomBytes), ...overrides });
      await commitDraft(
        "admin",
        draftPassengerUpsert({ id, voyageId, version: 0 }, { action: "create", fields })
      );
      await recordProgress(await getPassenger(id), progress);
      return getPassenger(id);
    },

    async editPassenger(passengerId, fields) {
      const passenger = await getPassenger(passengerId);
      await commitDraft("supervisor", draftPassengerUpsert(passenger, { action: "edit", fields }));
      return getPassenger(passengerId);
    },

    async deletePassenger(passengerId) {
      await commitDraft("admin", draftDelete(await getPassenger(passengerId)));
      return getPassenger(passengerId);
    },
  };
}
