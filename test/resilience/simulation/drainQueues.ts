import { retryChange } from "@/commands/rejectedChangeCommands";
import { listRejectedChanges, type RejectedChange } from "@/database/queries/rejectedChanges";
import { getPassengerAction } from "@/domain/schemas/pendingChange";
import { discardRejectedChange, fixBookingCode } from "@/test/resilience/simulation/actionLog";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { Simulation } from "@/test/resilience/simulation/types";

/** No check-in depends on a change that is rejected with one of these codes. */
const DISCARDED_CODES = ["passengerCheckedIn", "voyageHasCheckIns", "invalidDateRange"];
const MAX_RESOLUTION_COUNT = 100;

async function resolveRejection(
  simulation: Simulation,
  device: SimulatedDevice,
  rejectedChange: RejectedChange
): Promise<void> {
  const { change, lastError } = rejectedChange;
  if (lastError === "bookingCodeTaken") {
    await fixBookingCode(simulation, device, change.entityId);
  } else if (DISCARDED_CODES.some((code) => code === lastError)) {
    await discardRejectedChange(simulation, device, rejectedChange);
  } else {
    await device.switchToRole(getPassengerAction(change) === "override" ? "supervisor" : "admin");
    await retryChange(device.services, change.id);
  }
}

async function drainQueue(simulation: Simulation, device: SimulatedDevice): Promise<void> {
  for (let resolutionCount = 0; resolutionCount < MAX_RESOLUTION_COUNT; resolutionCount += 1) {
    const { pendingCount, rejectedCount } = await device.getQueueCounts();
    if (pendingCount > rejectedCount) {
      await device.synchronize("openVoyage");
    }
    const [rejectedChange] = await device.services.database.read(listRejectedChanges);
    if (!rejectedChange) {
      return;
    }
    await resolveRejection(simulation, device, rejectedChange);
  }
  throw new Error(`A change is still rejected after ${MAX_RESOLUTION_COUNT} resolutions`);
}

/** Ends the faults, resolves each rejection as a user would, and lets every device pull the result. */
export async function drainQueues(simulation: Simulation): Promise<void> {
  const { devices, network } = simulation;
  for (const device of devices) {
    await device.endFaults();
    await drainQueue(simulation, device);
  }
  while (network.delayedPushes.length > 0) {
    await network.deliverDelayedPush(0);
  }
  await Promise.all(devices.map((device) => device.synchronize("all")));
}
