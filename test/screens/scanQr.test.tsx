import { range } from "es-toolkit";
import { fireEvent, screen } from "expo-router/testing-library";
import { getPassengerPath } from "@/constants/routes";
import { QR_LOCK_TIMEOUT_MS } from "@/hooks/useScanFilter";
import { advanceTime, createScanApp, type ScanApp } from "@/test/support/screens/createScanApp";
import { fillFields, pressButton } from "@/test/support/screens/interactions";

let app: ScanApp;

beforeEach(async () => {
  app = await createScanApp();
});

function presentQrCode(text: string | null, durationMs = 500) {
  app.camera.qrCode = text;
  return advanceTime(durationMs);
}

describe("QR lookup", () => {
  it.each(["NF-1001", "nf-1001", "  NF-1001\n"])("opens the passenger for %j", async (text) => {
    const passenger = await app.addPassenger({ bookingCode: "NF-1001" });
    await app.openScan();

    await presentQrCode(text);

    expect(screen).toHavePathname(getPassengerPath(passenger));
  });

  it("opens the chosen passenger of a shared booking", async () => {
    await app.addPassenger({ bookingCode: "NF-1001-1" });
    await app.addPassenger({ bookingCode: "NF-1001-2", givenNames: "Erik" });
    await app.openScan();
    await presentQrCode("NF-1001");

    await pressButton(/^Åkesson, Erik/);

    expect(await screen.findByRole("heading", { name: "Erik Åkesson" })).toBeOnTheScreen();
  });

  it.each([
    [false, "success"],
    [true, "warning"],
  ])("for checkedIn %s plays only the %s haptic", async (checkedIn, expectedFeedback) => {
    await app.addPassenger({ bookingCode: "NF-1001" }, { checkedIn });
    await app.openScan();

    await presentQrCode("NF-1001", 2000);

    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([[expectedFeedback]]);
  });

  it.each([
    ["an unknown code", "bc-48213", "BC-48213"],
    ["a URL", "pierside://sync?a=100%&b#c", "PIERSIDE://SYNC?A=100%&B#C"],
    ["control characters", "A\u0000\u202eB", "A B"],
    ["an oversized payload", "A".repeat(63) + "🚢".repeat(2000), "A".repeat(63)],
  ])("offers cross-voyage search for %s", async (_description, text, expectedQuery) => {
    await app.openScan();
    await presentQrCode(text);
    expect(screen.getByText("Not on this voyage")).toBeOnTheScreen();

    await pressButton("Search all voyages");

    expect(await screen.findByDisplayValue(expectedQuery)).toBeOnTheScreen();
  });

  it("does not rule out a booking while the download is incomplete", async () => {
    await app.openScan();
    await app.services.database.write((connection) =>
      connection.updateTable("voyages").set({ isDownloaded: 0 }).execute()
    );

    await presentQrCode("NF-1001");

    expect(screen.getByText("Not found yet")).toBeOnTheScreen();
  });

  it("ignores a code in MRZ mode", async () => {
    await app.addPassenger({ bookingCode: "NF-1001" });
    await app.openScan({ mode: "mrz" });

    await presentQrCode("NF-1001");

    expect(screen).toHavePathname(`/voyages/${app.voyageId}/scan`);
  });

  it("accepts a typed code without the camera", async () => {
    await app.addPassenger({ bookingCode: "NF-1001", givenNames: "Erik" });
    app.camera.permission = "blocked";
    await app.openScan();
    await pressButton("Type it instead");

    await fillFields({ "Booking code": "nf-1001" });
    await pressButton("Find passenger");

    expect(await screen.findByRole("heading", { name: "Erik Åkesson" })).toBeOnTheScreen();
  });
});

describe("booking that 30 passengers share", () => {
  const listPassengerRows = () => screen.getAllByRole("button", { name: /^Åkesson,/ });

  beforeEach(async () => {
    for (const suffixNumber of range(1, 31)) {
      await app.addPassenger({ bookingCode: `NF-1001-${suffixNumber}` });
    }
    await app.openScan();
    await presentQrCode("NF-1001");
  });

  it("renders the first 25 rows", () => {
    expect(listPassengerRows()).toHaveLength(25);
  });

  it("renders the remaining rows on request", async () => {
    await pressButton(/^Show more/);

    expect(listPassengerRows()).toHaveLength(30);
  });
});

describe("QR code that stays in view", () => {
  it("does not reopen its sheet", async () => {
    await app.openScan();
    await presentQrCode("BC-48213", 2 * QR_LOCK_TIMEOUT_MS);

    await pressButton("Scan again");
    await advanceTime(2 * QR_LOCK_TIMEOUT_MS);

    expect(screen.queryByText("Not on this voyage")).toBeNull();
  });

  it("does not reopen the previous passenger", async () => {
    await app.addPassenger({ bookingCode: "NF-1001", givenNames: "Erik" }, { checked: true, signed: true });
    await app.openScan();
    await presentQrCode("nf-1001");
    await pressButton("Check in");
    await screen.findByText("Erik is checked in");

    fireEvent.press(screen.getAllByRole("button", { name: "Scan next passenger" })[0]);
    await advanceTime(2 * QR_LOCK_TIMEOUT_MS);

    expect(screen.getByText("Erik Åkesson is already checked in")).toBeOnTheScreen();
  });

  it("does not report a red previous passenger as checked in", async () => {
    await app.addPassenger({ bookingCode: "NF-1001", docExpiry: "2020-01-01" }, { checked: true });
    await app.openScan();
    await presentQrCode("NF-1001");

    await pressButton("Scan next passenger");
    await presentQrCode("NF-1001", 1000);

    expect(screen.getByText("Maja Linnea Åkesson is not checked in")).toBeOnTheScreen();
  });

  it("counts again after it has left the view", async () => {
    const passenger = await app.addPassenger({ bookingCode: "NF-1001" }, { checkedIn: true });
    await app.openScan({ previousPassengerId: passenger.id });
    await presentQrCode(null, QR_LOCK_TIMEOUT_MS);

    await presentQrCode("NF-1001");

    expect(await screen.findByRole("heading", { name: "Already checked in" })).toBeOnTheScreen();
  });
});
