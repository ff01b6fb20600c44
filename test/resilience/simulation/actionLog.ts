// Runs commands and records them in the action log, without reading the device's queue.
import { sumBy } from "es-toolkit";
import { editPassenger } from "@/commands/passengerCommands";
import { discardChange } from "@/commands/rejectedChangeCommands";
import type { RejectedChange } from "@/database/queries/rejectedChanges";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { LoggedAction, Simulation } from "@/test/resilience/simulation/types";

interface PassengerScreen {
  passenger: { id: string; voyageId: string };
  auditEntries: { id: string }[];
}

/** Returns a text that no earlier change contains. */
export function createUniqueText({ devices }: Simulation): string {
  return `T${sumBy(devices, ({ generatedIds }) => generatedIds.length)}`;
}

/** Logs nothing if `runCommand` throws or makes no change. */
export async function logAction(
  { actionLog }: Simulation,
  device: SimulatedDevice,
  { passenger, auditEntries }: PassengerScreen,
  { action, assignedFields = [] }: Pick<LoggedAction, "action"> & { assignedFields?: string[] },
  runCommand: () => Promise<unknown>
): Promise<void> {
  const earlierIds = [...device.generatedIds];
  await runCommand();
  const changeId = device.generatedIds.slice(earlierIds.length).at(-1);
  if (changeId) {
    actionLog.push({
      changeId,
      device,
      voyageId: passenger.voyageId,
      passengerId: passenger.id,
      action,
      assignedFields,
      seenChangeIds: new Set([...earlierIds, ...auditEntries.map(({ id }) => id)]),
      isDiscarded: false,
    });
  }
}

export async function fixBookingCode(
  simulation: Simulation,
  device: SimulatedDevice,
  passengerId: string
): Promise<void> {
  const details = await device.getDetails(passengerId);
  await logAction(simulation, device, details, { action: "edit", assignedFields: ["bookingCode"] }, () =>
    editPassenger(device.services, details, { bookingCode: createUniqueText(simulation) })
  );
}

export async function discardRejectedChange(
  { actionLog }: Simulation,
  device: SimulatedDevice,
  { change, isCreate }: RejectedChange
): Promise<void> {
  await discardChange(device.services, change.id);
  const isAgent = device.services.sessionManager.getSession().user.role === "agent";
  for (const logged of actionLog.filter((each) => each.device === device)) {
    const dependsOnChange = isCreate && [logged.passengerId, logged.voyageId].includes(change.entityId);
    // An agent may not discard a check-in, so the oracle still expects it on the server.
    const isPermitted = !(isAgent && logged.action === "checkIn");
    logged.isDiscarded ||= isPermitted && (logged.changeId === change.id || dependsOnChange);
  }
}
