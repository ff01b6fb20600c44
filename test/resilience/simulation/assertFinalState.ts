// biome-ignore-all lint/suspicious/noMisplacedAssertion: The property test calls these functions.
import { countBy, pick, sortBy, uniq } from "es-toolkit";
import { readManifestEntries, selectVoyageEntries } from "@/database/queries/manifest";
import { createRecordReader, listChildRecords } from "@/database/readRecords";
import type { Connection } from "@/database/schema";
import type { Passenger } from "@/domain/schemas/passenger";
import type { VoyageCounts } from "@/domain/schemas/voyage";
import { calculateStatus } from "@/domain/status/calculateStatus";
import type { PassengerFeedItem } from "@/server/storage/types";
import {
  assertActionsAppliedOnce,
  assertCabinEditsMerged,
  assertCheckInsPreserved,
} from "@/test/resilience/simulation/oracle";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { ServerVoyage, Simulation } from "@/test/resilience/simulation/types";

const INJECTED_ERROR_PATTERN = /Simulated status|disk is full/;
const MANIFEST_FIELDS = ["cabin", "status", "override", "checkedIn"] as const;

function listActivePassengers({ items }: ServerVoyage): Passenger[] {
  return items.map(({ passenger }) => passenger).filter(({ deleted }) => !deleted);
}

function countPassengers(passengers: Passenger[]): VoyageCounts {
  const { green = 0, amber = 0, red = 0 } = countBy(passengers, ({ status }) => status);
  const checkedIn = passengers.filter((passenger) => passenger.checkedIn).length;
  return { total: passengers.length, checkedIn, green, amber, red };
}

function assertServerConsistent(serverVoyage: ServerVoyage): void {
  const { voyage, items } = serverVoyage;
  const rulesTexts = voyage.rulesHistory.map(({ text }) => text);
  const bookingCodes = listActivePassengers(serverVoyage).map(({ bookingCode }) => bookingCode);
  expect(rulesTexts).toEqual(uniq(rulesTexts));
  expect(bookingCodes).toEqual(uniq(bookingCodes));

  for (const { passenger, documentChecks, signatures, auditEntries } of items) {
    const entryCounts = countBy(auditEntries, ({ action }) => action);
    expect(documentChecks).toHaveLength(entryCounts.documentCheck ?? 0);
    expect(signatures).toHaveLength(entryCounts.signature ?? 0);
    expect(passenger).toMatchObject(calculateStatus({ passenger, voyage, documentChecks, signatures }));
    expect({ checkedIn: passenger.checkedIn, deleted: passenger.deleted || voyage.deleted }).not.toEqual({
      checkedIn: true,
      deleted: true,
    });
  }
}

async function readDeviceItems(connection: Connection, voyageId: string): Promise<PassengerFeedItem[]> {
  const aggregates = await createRecordReader(connection).listPassengerAggregates(voyageId);
  const auditEntries = await listChildRecords(connection, "auditEntries", {
    "passengers.voyageId": voyageId,
  });
  return sortBy(aggregates, [({ passenger }) => passenger.id]).map((aggregate) => ({
    ...aggregate,
    auditEntries: auditEntries.filter(({ passengerId }) => passengerId === aggregate.passenger.id),
  }));
}

async function assertDeviceEqualsServer(device: SimulatedDevice, serverVoyage: ServerVoyage): Promise<void> {
  const { voyage, items } = serverVoyage;
  const { database } = device.services;
  const details = await device.findVoyageDetails(voyage.id);
  if (voyage.deleted) {
    expect(details).toBeNull();
    return;
  }
  expect(details?.voyage).toEqual(voyage);
  expect(await database.read((connection) => readDeviceItems(connection, voyage.id))).toEqual(items);

  const entries = await database.read((connection) =>
    readManifestEntries(selectVoyageEntries(connection, voyage.id))
  );
  expect(sortBy(entries, ["passengerId"])).toMatchObject(
    listActivePassengers(serverVoyage).map((passenger) => pick(passenger, MANIFEST_FIELDS))
  );
}

/** The items of each of `serverVoyages` must be in ascending passenger id. */
export async function assertFinalState(simulation: Simulation, serverVoyages: ServerVoyage[]): Promise<void> {
  const { api, devices, network } = simulation;
  const reportedErrors = devices.flatMap(({ adapters }) => adapters.crashReporter.reports);
  expect(reportedErrors.filter(({ error }) => !INJECTED_ERROR_PATTERN.test(String(error)))).toEqual([]);
  expect([...network.pushStatusCodes].filter((statusCode) => statusCode !== 200)).toEqual([]);

  const items = serverVoyages.flatMap((serverVoyage) => serverVoyage.items);
  assertActionsAppliedOnce(
    simulation,
    items.flatMap(({ auditEntries }) => auditEntries)
  );
  for (const item of items) {
    assertCheckInsPreserved(simulation, item);
    assertCabinEditsMerged(simulation, item);
  }

  const listedVoyages = await api.storage.listVoyages();
  for (const serverVoyage of serverVoyages) {
    const { id, deleted } = serverVoyage.voyage;
    assertServerConsistent(serverVoyage);
    expect(listedVoyages.find((voyage) => voyage.id === id)?.counts).toEqual(
      deleted ? undefined : countPassengers(listActivePassengers(serverVoyage))
    );
  }

  for (const device of devices) {
    expect(await device.listQueuedChanges()).toEqual([]);
    for (const serverVoyage of serverVoyages) {
      await assertDeviceEqualsServer(device, serverVoyage);
    }
  }
}
