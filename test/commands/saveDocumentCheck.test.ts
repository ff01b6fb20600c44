import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { buildDocumentCheck } from "@/test/support/builders";
import { createOfflineDevice } from "@/test/support/device/createOfflineDevice";
import type { TestDevice } from "@/test/support/device/createTestDevice";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";

let device: TestDevice;
let details: PassengerDetails;

beforeEach(async () => {
  device = await createOfflineDevice();
  const voyage = await addDownloadedVoyage(device.services);
  details = await addLocalPassenger(device.services, voyage.id, {}, { signed: true });
});

it.each([
  [
    { method: "mrz", result: "match" },
    { status: "green", chipVerified: false },
  ],
  [
    { method: "nfc", result: "match" },
    { status: "green", chipVerified: true },
  ],
  [
    { method: "nfc", result: "mismatch", mismatchFields: ["birthDate"] },
    { status: "red", chipVerified: false },
  ],
])("turns the check %j into %j", async (check, expected) => {
  await saveDocumentCheck(device.services, details, buildDocumentCheck(check));

  expect(await device.getPassenger(details.passenger.id)).toMatchObject(expected);
});

it("takes the passport's docExpiry in the same change", async () => {
  const { pendingCount } = await device.getQueueCounts();

  await saveDocumentCheck(
    device.services,
    details,
    buildDocumentCheck({ passportFields: { docExpiry: "2030-01-01" } })
  );

  expect((await device.getPassenger(details.passenger.id)).docExpiry).toBe("2030-01-01");
  expect((await device.getQueueCounts()).pendingCount).toBe(pendingCount + 1);
});
