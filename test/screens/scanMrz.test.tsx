import { act, screen, waitFor } from "expo-router/testing-library";
import { openAccessKeyScan, openChipRead } from "@/components/passenger/navigation";
import { getPassengerPath } from "@/constants/routes";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildPageText } from "@/dev/passports/buildPageText";
import { corruptCheckDigit } from "@/dev/passports/corruptCheckDigit";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import {
  advanceTime,
  buildPassportText,
  createScanApp,
  type ScanApp,
} from "@/test/support/screens/createScanApp";
import { pressButton } from "@/test/support/screens/interactions";

const CORRUPTED_PASSPORT_TEXT = buildPageText(corruptCheckDigit(buildMrzLines(buildMrzFields())));

let app: ScanApp;

beforeEach(async () => {
  app = await createScanApp();
});

function presentPassport(textLines = buildPassportText()) {
  app.camera.textLines = textLines;
  return advanceTime(3000);
}

describe("MRZ capture", () => {
  it("saves one check for a passport that stays in view", async () => {
    const passenger = await app.addPassenger();
    await app.openScan({ mode: "mrz" });

    await presentPassport();

    expect(await app.readDocumentChecks()).toMatchObject([
      { passengerId: passenger.id, method: "mrz", result: "match" },
    ]);
  });

  it("leaves no photo on disk", async () => {
    await app.addPassenger();
    await app.openScan({ mode: "mrz" });

    await presentPassport();

    expect(app.camera.takePhoto).toHaveBeenCalled();
    expect(app.camera.photoUris.size).toBe(0);
  });

  it("plays only the warning haptic for a checked-in passenger", async () => {
    await app.addPassenger({}, { checkedIn: true });
    await app.openScan({ mode: "mrz" });

    await presentPassport();

    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([["warning"]]);
  });

  it("ignores the previous passenger's passport", async () => {
    const passenger = await app.addPassenger({}, { checkedIn: true });
    await app.openScan({ mode: "mrz", previousPassengerId: passenger.id });

    await presentPassport();
    await advanceTime(10_000);

    expect(screen.getByText("Maja Linnea Åkesson is already checked in")).toBeOnTheScreen();
  });

  it("takes no photo behind a sheet", async () => {
    await app.openScan({ mode: "mrz" });
    await presentPassport();
    app.camera.takePhoto.mockClear();

    await advanceTime(1000);

    expect(app.camera.takePhoto).not.toHaveBeenCalled();
  });

  it.each([
    ["Scan again", "Passport does not match"],
    ["Dismiss", "Same passport as before"],
  ])("after %j with the passport in view shows %j", async (buttonName, expectedText) => {
    await app.addPassenger({ birthDate: "1988-04-13" });
    await app.openScan({ mode: "mrz" });
    await presentPassport();

    await pressButton(buttonName);
    await presentPassport();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("starts the chip read that asked for the scan", async () => {
    const passenger = await app.addPassenger();
    app.renderRoute(getPassengerPath(passenger));
    await screen.findByRole("button", { name: "Scan passport" });
    act(() => openChipRead(passenger));
    await screen.findByText("Unlock the chip");
    act(() => openAccessKeyScan(passenger));

    await presentPassport();

    await waitFor(() =>
      expect(app.adapters.nfcReader.reads).toMatchObject([
        { accessKey: { docNumber: "AA3018275", birthDate: "880314", docExpiry: "360209" } },
      ])
    );
  });

  it("returns from typed entry to the camera", async () => {
    const passenger = await app.addPassenger();
    await app.openScan({ passengerId: passenger.id });
    await pressButton("Type it instead");

    await pressButton("Use the camera");

    await screen.findByText("Fit the photo page in the frame");
    expect(screen).toHaveSearchParams({ voyageId: app.voyageId, passengerId: passenger.id, mode: "mrz" });
  });
});

describe("a record without identifiers", () => {
  it.each([
    ["docNumber", {}],
    ["birthDate", { docNumber: null }],
  ])("requires confirmation when a namesake has the passport's %s", async (_, namesakeFields) => {
    await app.addPassenger({ bookingCode: "NF-1", ...namesakeFields });
    const passenger = await app.addPassenger({ bookingCode: "NF-2", docNumber: null, birthDate: null });
    await app.openScan({ passengerId: passenger.id });

    await presentPassport();

    expect(screen.getByText("Is this the right passenger?")).toBeOnTheScreen();
    expect(await app.readDocumentChecks()).toEqual([]);
  });

  it("gets the check when a namesake has another passport", async () => {
    await app.addPassenger({ bookingCode: "NF-1", docNumber: "ZZ999", birthDate: "1960-01-20" });
    const passenger = await app.addPassenger({ bookingCode: "NF-2", docNumber: null, birthDate: null });
    await app.openScan({ passengerId: passenger.id });

    await presentPassport();

    expect(await app.readDocumentChecks()).toMatchObject([{ passengerId: passenger.id, result: "match" }]);
  });
});

describe("failed check digit", () => {
  beforeEach(async () => {
    await app.addPassenger();
    await app.openScan({ mode: "mrz" });
    await presentPassport(CORRUPTED_PASSPORT_TEXT);
  });

  it("prompts a rescan without saving", async () => {
    expect(screen.getByText("Passport not read – scan again")).toBeOnTheScreen();
    expect(await app.readDocumentChecks()).toEqual([]);
  });

  it("plays one haptic for repeated misreads", () => {
    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([["warning"]]);
  });

  it("accepts a later valid read without a tap", async () => {
    await presentPassport();

    expect(await app.readDocumentChecks()).toMatchObject([{ result: "match" }]);
  });
});
