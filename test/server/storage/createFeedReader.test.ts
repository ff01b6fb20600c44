import type { ServerStorage } from "@/server/storage/types";
import { createRemoteDevice, type RemoteDevice } from "@/test/support/api/createRemoteDevice";
import { openTestStorage } from "@/test/support/api/openTestStorage";

let storage: ServerStorage;
let device: RemoteDevice;
let voyageId: string;

beforeAll(async () => {
  storage = await openTestStorage("postgres");
  device = createRemoteDevice(storage);
});
afterAll(() => storage.close());
beforeEach(async () => {
  voyageId = (await device.addVoyage()).id;
});

function readFeed() {
  return storage.listChangedPassengers(voyageId, new Date(0), 10);
}

it("reuses the item of an unchanged passenger", async () => {
  await device.addPassenger(voyageId);
  const [firstItem] = await readFeed();

  const items = await readFeed();

  expect(items).toContain(firstItem);
});

it("returns a passenger who changed since the last read at the new position", async () => {
  const { id } = await device.addPassenger(voyageId, { cabin: "1" });
  await device.addPassenger(voyageId, { cabin: "2" });
  await readFeed();

  await device.editPassenger(id, { cabin: "3" });

  expect((await readFeed()).map(({ passenger }) => passenger.cabin)).toEqual(["2", "3"]);
});
