import { noop } from "es-toolkit";
import { createServices, type Services } from "@/commands/createServices";
import { loadStoredState } from "@/commands/loadStoredState";
import { checkInPassenger, editPassenger, type PassengerInput } from "@/commands/passengerCommands";
import { signIn } from "@/commands/sessionCommands";
import { startBackgroundTasks } from "@/commands/startBackgroundTasks";
import {
  getQueueCounts,
  listQueuedChanges,
  type QueueCounts,
  type QueuedChange,
} from "@/database/changeQueue";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { findVoyageDetails, type VoyageDetails } from "@/database/queries/voyages";
import { TEST_LOGINS } from "@/dev/testLogins";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Role } from "@/domain/schemas/staffUser";
import type { SyncResult } from "@/store/syncStore";
import type { SyncScope } from "@/sync/createSyncEngine";
import { createFakeCoreAdapters, type FakeCoreAdapters } from "@/test/support/device/createFakeCoreAdapters";
import { getPassengerDetails } from "@/test/support/device/localRecords";
import { TestTransport } from "@/test/support/device/TestTransport";

/** The app without its screens. It syncs only in `synchronize` until `startBackgroundTasks` is called. */
export class TestDevice {
  readonly adapters: FakeCoreAdapters;
  readonly transport: TestTransport;
  /** Replaced by `restartApp`. */
  services: Services;
  private stopBackgroundTasks = noop;

  constructor(apiUrl: string) {
    this.transport = new TestTransport(apiUrl);
    this.adapters = createFakeCoreAdapters(this.transport);
    this.services = createServices(this.adapters);
  }

  signIn(role: Role): Promise<void> {
    const { email, password } = TEST_LOGINS[role];
    return signIn(this.services, { email, password });
  }

  synchronize(scope: SyncScope = "all"): Promise<SyncResult | "cancelled"> {
    return this.services.syncEngine.synchronize(scope);
  }

  /** Starts the real scheduler. `restartApp` and `close` stop it. */
  startBackgroundTasks(): void {
    this.stopBackgroundTasks();
    this.stopBackgroundTasks = startBackgroundTasks(this.services);
  }

  /** Abandons the requests in progress, and keeps only the database file and the secure store. */
  async restartApp(): Promise<void> {
    await this.stopApp();
    this.services = createServices(this.adapters);
    await loadStoredState(this.services);
  }

  /** Stops the app and frees the memory of its database. */
  async close(): Promise<void> {
    await this.stopApp();
    await this.services.database.destroy();
  }

  getDetails(passengerId: string): Promise<PassengerDetails> {
    return getPassengerDetails(this.services, passengerId);
  }

  async getPassenger(passengerId: string): Promise<Passenger> {
    return (await this.getDetails(passengerId)).passenger;
  }

  findVoyageDetails(voyageId: string): Promise<VoyageDetails | null> {
    return this.services.database.read((connection) => findVoyageDetails(connection, voyageId));
  }

  getQueueCounts(): Promise<QueueCounts> {
    return this.services.database.read(getQueueCounts);
  }

  listQueuedChanges(): Promise<QueuedChange[]> {
    return this.services.database.read(listQueuedChanges);
  }

  async checkInPassenger(passengerId: string): Promise<"checkedIn" | "alreadyCheckedIn"> {
    return checkInPassenger(this.services, await this.getDetails(passengerId));
  }

  async editPassenger(passengerId: string, input: PassengerInput): Promise<void> {
    await editPassenger(this.services, await this.getDetails(passengerId), input);
  }

  private async stopApp(): Promise<void> {
    this.stopBackgroundTasks();
    this.services.syncEngine.cancelSync();
    await this.services.syncEngine.waitUntilIdle();
  }
}

/** Returns a launched device on which `role` is signed in, or nobody for `null`. It uses no Jest global. */
export async function createTestDevice(
  api: { url: string },
  role: Role | null = "agent"
): Promise<TestDevice> {
  const device = new TestDevice(api.url);
  await loadStoredState(device.services);
  if (role) {
    await device.signIn(role);
  }
  return device;
}
