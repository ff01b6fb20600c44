import type { Passenger, PassengerFields } from "@/domain/schemas/passenger";
import type { Role } from "@/domain/schemas/staffUser";
import { startTestApi, type TestApi } from "@/test/support/api/startTestApi";
import { createTestDevice, type TestDevice } from "@/test/support/device/createTestDevice";

export interface SyncFixture {
  api: TestApi;
  /** A voyage that starts today. */
  voyageId: string;
  /** A green passenger of that voyage. */
  passengerId: string;
  addGreenPassenger(fields?: Partial<PassengerFields>): Promise<Passenger>;
  /** Returns a signed-in device that has not synced. */
  addDevice(role?: Role | null): Promise<TestDevice>;
  /** Returns a signed-in device after one full sync, with an empty request log. */
  addSyncedDevice(role?: Role): Promise<TestDevice>;
  /** Syncs `device` while the API rejects every change. Returns the id of the oldest queued change. */
  rejectQueuedChanges(device: TestDevice): Promise<string | undefined>;
}

async function createSyncFixture(devices: TestDevice[]): Promise<SyncFixture> {
  const api = await startTestApi();
  const { id: voyageId } = await api.addVoyage();

  function addGreenPassenger(fields?: Partial<PassengerFields>): Promise<Passenger> {
    return api.addPassenger(voyageId, fields, { checked: true, signed: true });
  }

  async function addDevice(role?: Role | null): Promise<TestDevice> {
    const device = await createTestDevice(api, role);
    devices.push(device);
    return device;
  }

  async function addSyncedDevice(role?: Role): Promise<TestDevice> {
    const device = await addDevice(role);
    await device.synchronize();
    device.transport.clearRequests();
    return device;
  }

  async function rejectQueuedChanges(device: TestDevice): Promise<string | undefined> {
    api.setFaults({ rejectsPushes: true });
    await device.synchronize();
    api.setFaults({ rejectsPushes: false });
    return (await device.listQueuedChanges())[0]?.change.id;
  }

  const { id: passengerId } = await addGreenPassenger();
  return { api, voyageId, passengerId, addGreenPassenger, addDevice, addSyncedDevice, rejectQueuedChanges };
}

/** Registers Jest hooks that fill the returned object with a new API for each test of the file. */
export function setUpSyncFixture(): SyncFixture {
  const fixture = {} as SyncFixture;
  const devices: TestDevice[] = [];

  beforeEach(async () => {
    Object.assign(fixture, await createSyncFixture(devices));
  });
  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.close()));
    await fixture.api.close();
  });
  return fixture;
}
