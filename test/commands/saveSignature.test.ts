import { saveSignature } from "@/commands/saveSignature";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { buildStrokes } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

let device: TestDevice;
let details: PassengerDetails;

beforeEach(async () => {
  device = await createOfflineDevice();
  const voyage = await addDownloadedVoyage(device.services);
  details = await addLocalPassenger(device.services, voyage.id, {}, { checked: true });
});

it("turns a passenger green whose only reason is the missing signature", async () => {
  await saveSignature(device.services, details, buildStrokes(20));

  expect((await device.getPassenger(details.passenger.id)).status).toBe("green");
});

it("rejects fewer than 20 stroke points", async () => {
  await expect(saveSignature(device.services, details, buildStrokes(19))).rejects.toMatchObject({
    code: "invalidChange",
  });
});

it("stores a stale signature when the rules changed during signing", async () => {
  await addDownloadedVoyage(device.services, { version: 2, rulesVersion: 2, rulesText: "New rules" });

  await saveSignature(device.services, details, buildStrokes());

  expect((await device.getPassenger(details.passenger.id)).statusReasons).toEqual(["signatureStale"]);
});
