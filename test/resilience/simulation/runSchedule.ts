import { compact, invariant, sortBy } from "es-toolkit";
import { loadStoredState } from "@/commands/loadStoredState";
import { setOpenVoyage } from "@/commands/syncCommands";
import { findPassengerDetails } from "@/database/queries/passengerDetails";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import { assertFinalState } from "@/test/resilience/simulation/assertFinalState";
import { drainQueues } from "@/test/resilience/simulation/drainQueues";
import { listSituations } from "@/test/resilience/simulation/listSituations";
import { assertOwnCheckInsVisible } from "@/test/resilience/simulation/oracle";
import { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import { SimulatedNetwork } from "@/test/resilience/simulation/SimulatedNetwork";
import { DEVICE_ROLES, type Step, type UserStep } from "@/test/resilience/simulation/scheduleArbitrary";
import type { ScreenSnapshot, ServerVoyage, Simulation } from "@/test/resilience/simulation/types";
import { UserContext } from "@/test/resilience/simulation/UserContext";
import { BOOKING_CODES, USER_ACTIONS } from "@/test/resilience/simulation/userActions";
import { startTestApi } from "@/test/support/api/startTestApi";
import { buildVoyageFields } from "@/test/support/builders";

/** Gives every device one voyage with two green passengers. */
async function setUpRecords({ api, devices, voyageIds, passengerIds }: Simulation): Promise<void> {
  const voyage = await api.addVoyage(buildVoyageFields());
  const passengers = [
    await api.addPassenger(voyage.id, { bookingCode: BOOKING_CODES[1] }, { checked: true, signed: true }),
    await api.addPassenger(voyage.id, {}, { checked: true, signed: true }),
  ];
  voyageIds.push(voyage.id);
  passengerIds.push(...passengers.map(({ id }) => id));
  for (const [deviceIndex, device] of devices.entries()) {
    await loadStoredState(device.services);
    await device.signIn(DEVICE_ROLES[deviceIndex] ?? "agent");
    setOpenVoyage(device.services, voyage.id);
    await device.synchronize();
  }
}

async function readSnapshot(simulation: Simulation, device: SimulatedDevice): Promise<ScreenSnapshot> {
  const voyages = await Promise.all(simulation.voyageIds.map((id) => device.findVoyageDetails(id)));
  const passengers = await Promise.all(
    simulation.passengerIds.map((id) =>
      device.services.database.read((connection) => findPassengerDetails(connection, id))
    )
  );
  return {
    voyages: compact(voyages),
    passengers: compact(passengers).filter(({ passenger, voyage }) => !(passenger.deleted || voyage.deleted)),
  };
}

async function runUserStep(simulation: Simulation, device: SimulatedDevice, step: UserStep): Promise<void> {
  const { snapshots, situations, actionLog } = simulation;
  const staleSnapshot = step.isScreenStale ? snapshots.get(device) : undefined;
  const snapshot = staleSnapshot ?? (await readSnapshot(simulation, device));
  snapshots.set(device, snapshot);
  const previousActionCount = actionLog.length;
  try {
    await USER_ACTIONS[step.name](new UserContext(simulation, device, snapshot, step));
  } catch (error) {
    // The user sees that the command failed, so nothing is expected of it.
    if (!(error instanceof ChangeRejectedError)) {
      throw error;
    }
  }
  const isLogged = actionLog.length > previousActionCount;
  if (isLogged && staleSnapshot) {
    situations.add("action on a stale screen");
  }
  if (isLogged && device.isSyncInProgress()) {
    situations.add("action during a sync");
  }
}

function runStep(simulation: Simulation, device: SimulatedDevice, step: Step): Promise<void> | void {
  switch (step.type) {
    case "userAction":
      return runUserStep(simulation, device, step);
    case "advanceSync":
      return device.advanceSync(step.scope, step.faults);
    case "deliverDelayedPush":
      return simulation.network.deliverDelayedPush(step.requestIndex);
    case "setClock":
      return device.setClock(step.offsetHours);
    case "switchUser":
      return device.switchToRole(step.role);
    case "restartApp":
      simulation.situations.add(
        device.isSyncInProgress() ? "restart during a sync" : "restart between syncs"
      );
      return device.restartApp();
  }
}

async function readServerVoyages({ api, voyageIds, passengerIds }: Simulation): Promise<ServerVoyage[]> {
  const voyages = await Promise.all(voyageIds.map((id) => api.storage.findVoyage(id)));
  return Promise.all(
    compact(voyages).map(async (voyage) => {
      const items = await api.storage.listChangedPassengers(voyage.id, new Date(0), passengerIds.length);
      return { voyage, items: sortBy(items, [({ passenger }) => passenger.id]) };
    })
  );
}

/** Runs `steps` on a new API with new devices. Throws if an invariant fails, and returns the situations that occurred. */
export async function runSchedule(steps: Step[]): Promise<string[]> {
  const api = await startTestApi();
  const network = new SimulatedNetwork();
  const devices = DEVICE_ROLES.map(
    (_role, deviceIndex) => new SimulatedDevice(api.url, network, deviceIndex)
  );
  const simulation: Simulation = {
    api,
    network,
    devices,
    voyageIds: [],
    passengerIds: [],
    actionLog: [],
    snapshots: new Map(),
    situations: new Set(),
  };
  try {
    await setUpRecords(simulation);
    for (const step of steps) {
      const device = devices[step.deviceIndex];
      invariant(device, `No device has deviceIndex ${step.deviceIndex}`);
      await runStep(simulation, device, step);
      await assertOwnCheckInsVisible(simulation, device);
    }
    await drainQueues(simulation);
    const serverVoyages = await readServerVoyages(simulation);
    await assertFinalState(simulation, serverVoyages);
    return listSituations(simulation, serverVoyages);
  } finally {
    await Promise.all(devices.map((device) => device.close()));
    await api.close();
  }
}
