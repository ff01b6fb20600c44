import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { omit } from "es-toolkit";
import { getPassengerPath } from "@/constants/routes";
import { draftDocumentCheck } from "@/dev/seed/changeDrafts";
import { comparePassport } from "@/domain/documents/comparePassport";
import { test as baseTest } from "@/e2e/support/fixtures";
import { saveScreenshots, saveScreenshotsInAllSizes } from "@/e2e/support/saveScreenshots";
import { buildEditChange, completeChange } from "@/test/support/api/pendingChanges";
import { signIn } from "@/test/support/api/signIn";
import { buildPassengerFields } from "@/test/support/builders";

const GREEN = { checked: true, signed: true };
const EXPIRED_FIELDS = { givenNames: "Priya", surname: "Anand", cabin: "9006", docExpiry: "2024-06-01" };
const OVERRIDE_REASON = "Emergency travel document seen at the desk";

const test = baseTest.extend({
  addPassenger: async ({ api }, provide) => {
    const voyage = await api.addVoyage();
    await provide((fields, progress) =>
      api.addPassenger(voyage.id, { bookingCode: "NF-20417", ...fields }, progress)
    );
  },
  openPassenger: ({ appUrl, launchDevice }, provide) =>
    provide(async (passenger, { role = "agent", query = "" } = {}) => {
      const device = await launchDevice(role);
      await device.page.goto(`${appUrl}${getPassengerPath(passenger)}${query}`);
      await expect(device.getByRole("heading", "Passenger")).toBeVisible();
      return device;
    }),
});

async function pushChange(api, change) {
  const client = await signIn(api.url, "agent");
  await client.pushChanges([change]);
}

function pushScan(api, passenger, passportOverrides) {
  const passportFields = omit(buildPassengerFields(passportOverrides), ["bookingCode", "cabin", "notes"]);
  const comparison = comparePassport(passenger, passportFields);
  return pushChange(api, completeChange(draftDocumentCheck(passenger, randomUUID(), comparison)));
}

test("green", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger({}, GREEN));

  await expect(device.getText("All checks passed")).toBeVisible();
  await saveScreenshots(device, "passenger/green");
});

test("amber", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger({}, { checked: true }));

  await expect(device.getText("Signature missing")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "passenger/amber");
});

test("missing fields with a long name", async ({ addPassenger, openPassenger }) => {
  const names = { givenNames: "María de los Ángeles Guadalupe", surname: "Featherstonehaugh-Cholmondeley" };
  const device = await openPassenger(
    await addPassenger({ ...names, placeOfBirth: null, docExpiry: null, cabin: null })
  );
  await expect(device.getText("Details missing")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "passenger/long-name");

  await device.getButton("Passport expiry: missing").scrollIntoViewIfNeeded();

  await saveScreenshots(device, "passenger/missing-fields");
});

for (const role of ["agent", "supervisor"]) {
  test(`red for the role ${role}`, async ({ addPassenger, openPassenger }) => {
    const device = await openPassenger(await addPassenger(EXPIRED_FIELDS, GREEN), { role });

    await expect(device.getText("Cannot board")).toBeVisible();
    await saveScreenshots(device, `passenger/red-${role}`);
  });
}

test("override", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger(EXPIRED_FIELDS, GREEN), { role: "supervisor" });
  await device.pressButton("Override status");
  await device.getField("Reason").fill(OVERRIDE_REASON);
  await saveScreenshots(device, "passenger/override");

  await device.pressButton("Save override");
  await expect(device.getText("Allowed by a supervisor")).toBeVisible();
  await saveScreenshots(device, "passenger/overridden");

  await device.getText("Added to the manifest").scrollIntoViewIfNeeded();
  await saveScreenshots(device, "passenger/audit-entries");
});

test("checked in", async ({ addPassenger, openPassenger }) => {
  await addPassenger({ givenNames: "Nils", bookingCode: "NF-20418" });
  await addPassenger({ givenNames: "Tuva", bookingCode: "NF-20419" }, GREEN);
  const device = await openPassenger(await addPassenger({}, GREEN));

  await device.pressButton("Check in");

  await expect(device.getText("Same cabin")).toBeVisible();
  await saveScreenshotsInAllSizes(device, "passenger/checked-in");
});

test("already checked in when scanned", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger({}, { checkedIn: true }), { query: "?source=qr" });

  await expect(device.getText("Already checked in")).toBeVisible();
  await saveScreenshots(device, "passenger/already-checked-in");
});

test("needs review", async ({ api, addPassenger, openPassenger }) => {
  const { id } = await addPassenger({}, { checkedIn: true });
  const device = await openPassenger(await api.editPassenger(id, { docNumber: "AB1234567" }));

  await expect(device.getText("Needs review")).toBeVisible();
  await saveScreenshots(device, "passenger/needs-review");
});

test("merged", async ({ api, addPassenger, openPassenger }) => {
  const passenger = await addPassenger({}, GREEN);
  await api.editPassenger(passenger.id, { cabin: "4079" });
  await pushChange(
    api,
    buildEditChange(passenger, { cabin: "4181", notes: "Asked for a cabin near the lifts" })
  );
  const device = await openPassenger(passenger);
  await expect(device.getText(/^Merged.*Cabin kept as 4079, not 4181/)).toBeVisible();
  await saveScreenshots(device, "passenger/merged");

  await device.getText("Added to the manifest").scrollIntoViewIfNeeded();

  await saveScreenshots(device, "passenger/merged-audit-entries");
});

test("scan comparison", async ({ api, addPassenger, openPassenger }) => {
  const passenger = await addPassenger({ givenNames: "Maya" });
  await pushScan(api, passenger, { givenNames: "MAJA LINNEA", surname: "AAKESSON" });
  const device = await openPassenger(passenger, { query: "?source=mrz" });

  await expect(device.getText("Use passport name")).toBeVisible();
  await saveScreenshots(device, "passenger/scan-comparison");
});

test("mismatch comparison", async ({ api, addPassenger, openPassenger }) => {
  const passenger = await addPassenger({ birthDate: "1988-05-14" });
  await pushScan(api, passenger, { givenNames: "MAJA LINNEA", surname: "AAKESSON", birthDate: "1988-03-14" });
  const device = await openPassenger(passenger);

  await device.pressButton(/^Passport scan/);

  await expect(device.getText("Scan again")).toBeVisible();
  await saveScreenshots(device, "passenger/mismatch-comparison");
});

test("minor", async ({ addPassenger, openPassenger }) => {
  const birthDate = `${new Date().getFullYear() - 9}-01-01`;
  const device = await openPassenger(
    await addPassenger({ givenNames: "Tuva", birthDate }, { checked: true })
  );

  await expect(device.getText("Under 18 with no adult noted")).toBeVisible();
  await saveScreenshots(device, "passenger/minor");
});

test("undo", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger({}, { checkedIn: true }), { role: "admin" });
  await device.pressButton("More actions");
  await saveScreenshots(device, "passenger/menu");

  await device.pressButton("Undo check-in");

  await expect(device.getText("Reason")).toBeVisible();
  await saveScreenshots(device, "passenger/undo");
});

test("delete", async ({ addPassenger, openPassenger }) => {
  const device = await openPassenger(await addPassenger(), { role: "admin" });

  await device.pressButton("More actions");
  await device.pressButton("Delete passenger");

  await expect(device.getButton("Delete")).toBeVisible();
  await saveScreenshots(device, "passenger/delete");
});

test("deleted on another device", async ({ api, addPassenger, openPassenger }) => {
  const passenger = await addPassenger();
  const device = await openPassenger(passenger);

  await api.deletePassenger(passenger.id);

  await expect(device.getText("Passenger deleted")).toBeVisible();
  await saveScreenshots(device, "passenger/deleted");
});
