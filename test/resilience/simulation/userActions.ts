import {
  checkInPassenger,
  createPassenger,
  deletePassenger,
  editPassenger,
  overrideStatus,
  type PassengerInput,
  undoCheckIn,
} from "@/commands/passengerCommands";
import { isPassengerFieldChange, retryChange } from "@/commands/rejectedChangeCommands";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { saveSignature } from "@/commands/saveSignature";
import { setOpenVoyage } from "@/commands/syncCommands";
import { createVoyage, deleteVoyage, editVoyage } from "@/commands/voyageCommands";
import type { VoyageFields } from "@/domain/schemas/voyage";
import {
  createUniqueText,
  discardRejectedChange,
  fixBookingCode,
  logAction,
} from "@/test/resilience/simulation/actionLog";
import type { UserContext } from "@/test/resilience/simulation/UserContext";
import {
  buildDocumentCheck,
  buildPassengerFields,
  buildStrokes,
  buildVoyageFields,
} from "@/test/support/builders";

/** Few enough that devices often choose the same one. */
export const BOOKING_CODES: [string, string, string] = ["NF-1", "NF-2", "NF-3"];

function editPassengerFields(user: UserContext, input: PassengerInput): Promise<void> {
  return user.runOnPassenger({
    action: "edit",
    assignedFields: Object.keys(input),
    isOffered: ({ bookingCode }) => bookingCode !== input.bookingCode,
    run: (services, details) => editPassenger(services, details, input),
  });
}

function editVoyageFields(user: UserContext, input: Partial<VoyageFields>): Promise<void> {
  return user.runOnVoyage((services, details) => editVoyage(services, details, input), "admin");
}

export const USER_ACTIONS = {
  createPassenger: (user) =>
    user.runOnVoyage(async (services, { voyage }) => {
      const { simulation, device } = user;
      const passenger = { id: device.getNextId(), voyageId: voyage.id };
      const fields = buildPassengerFields({ bookingCode: user.selectValue(BOOKING_CODES) });
      await logAction(simulation, device, { passenger, auditEntries: [] }, { action: "create" }, () =>
        createPassenger(services, voyage.id, fields)
      );
      simulation.passengerIds.unshift(passenger.id);
    }),

  editCabin: (user) => editPassengerFields(user, { cabin: createUniqueText(user.simulation) }),

  editBookingCode: (user) =>
    editPassengerFields(user, {
      bookingCode: user.selectValue(BOOKING_CODES),
      cabin: createUniqueText(user.simulation),
    }),

  editDocument: (user) =>
    editPassengerFields(
      user,
      user.selectValue<PassengerInput>([
        { docNumber: createUniqueText(user.simulation) },
        { docExpiry: "2027-06-09" },
        { birthDate: "2009-06-05" },
        { placeOfBirth: null },
      ])
    ),

  checkDocument: (user) =>
    user.runOnPassenger({
      action: "documentCheck",
      run(services, details) {
        const { docNumber, birthDate } = details.passenger;
        const check = buildDocumentCheck({
          method: user.selectValue(["mrz", "nfc"]),
          result: user.selectValue(["match", "match", "mismatch"]),
          comparedValues: { docNumber, birthDate },
          passportFields: { docExpiry: "2036-02-09" },
        });
        return saveDocumentCheck(services, details, check);
      },
    }),

  signRules: (user) =>
    user.runOnPassenger({
      action: "signature",
      run: (services, details) => saveSignature(services, details, buildStrokes()),
    }),

  checkIn: (user) =>
    user.runOnPassenger({
      action: "checkIn",
      assignedFields: ["checkedIn"],
      isOffered: ({ checkedIn, status }) => !checkedIn && status === "green",
      run: checkInPassenger,
    }),

  undoCheckIn: (user) =>
    user.runOnPassenger({
      action: "undoCheckIn",
      assignedFields: ["checkedIn"],
      isOffered: ({ checkedIn }) => checkedIn,
      run: (services, details) => undoCheckIn(services, details, "Left the ship"),
    }),

  overrideStatus: (user) =>
    user.runOnPassenger({
      action: "override",
      assignedFields: ["override"],
      role: "supervisor",
      run: (services, details) =>
        overrideStatus(
          services,
          details,
          user.selectValue(["green", "green", "red", "none"]),
          "Captain's decision"
        ),
    }),

  deletePassenger: (user) =>
    user.runOnPassenger({
      action: "delete",
      role: "admin",
      isOffered: ({ checkedIn }) => !checkedIn,
      run: deletePassenger,
    }),

  async createVoyage({ simulation, device }) {
    await device.switchToRole("admin");
    simulation.voyageIds.unshift(await createVoyage(device.services, buildVoyageFields()));
  },

  editRules: (user) => editVoyageFields(user, { rulesText: createUniqueText(user.simulation) }),

  editDates: (user) =>
    editVoyageFields(
      user,
      user.selectValue<Partial<VoyageFields>>([
        { startDate: "2027-06-08" },
        { endDate: "2027-06-07" },
        { endDate: "2037-01-01" },
      ])
    ),

  deleteVoyage: (user) => user.runOnVoyage(deleteVoyage, "admin"),

  openVoyage: (user) => user.runOnVoyage((services, { voyage }) => setOpenVoyage(services, voyage.id)),

  retryChange: (user) =>
    user.runOnRejectedChange(async ({ change }) => {
      await retryChange(user.device.services, change.id);
      user.simulation.situations.add("rejected change retried");
    }),

  fixChange: (user) =>
    user.runOnRejectedChange(async ({ change }) => {
      if (isPassengerFieldChange(change)) {
        await fixBookingCode(user.simulation, user.device, change.entityId);
        user.simulation.situations.add("rejected change fixed");
      }
    }),

  discardChange: (user) =>
    user.runOnRejectedChange(async (rejectedChange) => {
      await discardRejectedChange(user.simulation, user.device, rejectedChange);
      user.simulation.situations.add("rejected change discarded");
    }),
} satisfies Record<string, (user: UserContext) => Promise<void>>;

export type UserActionName = keyof typeof USER_ACTIONS;
