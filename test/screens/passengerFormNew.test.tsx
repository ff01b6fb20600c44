import { act, fireEvent, screen } from "expo-router/testing-library";
import { getPassengerPath } from "@/constants/routes";
import { buildVoyage } from "@/test/support/builders";
import { buildScannedPassport } from "@/test/support/buildScannedPassport";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { fillFields, pressButton } from "@/test/support/screens/interactions";
import { readPassengers, saveForm } from "@/test/support/screens/passengerForm";

const VOYAGE_ID = buildVoyage().id;
const NEW_PASSENGER_PATH = `/voyages/${VOYAGE_ID}/passengers/new`;

async function openNewForm({ isScanned = false } = {}) {
  const app = await createTestApp();
  await addDownloadedVoyage(app.services);
  app.services.scanStore.setState({ scannedPassport: buildScannedPassport() });
  app.renderRoute(isScanned ? `${NEW_PASSENGER_PATH}?source=mrz` : NEW_PASSENGER_PATH);
  await screen.findByLabelText("Surname");
  return app;
}

describe("new passenger form", () => {
  it("saves a passenger who has only a surname", async () => {
    const app = await openNewForm();
    await fillFields({ Surname: "Bianchi" });

    const { passenger } = await saveForm(app);

    expect(passenger).toMatchObject({
      surname: "Bianchi",
      docNumber: null,
      bookingCode: expect.stringMatching(/^PS-/),
    });
  });

  it("opens the saved passenger", async () => {
    const app = await openNewForm();
    await fillFields({ Surname: "Bianchi" });

    const { passenger } = await saveForm(app);

    expect(screen).toHavePathname(getPassengerPath(passenger));
  });

  it("creates one passenger for a double tap", async () => {
    const app = await openNewForm();
    await fillFields({ Surname: "Bianchi" });

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await saveForm(app);

    expect(await readPassengers(app)).toHaveLength(1);
  });

  it("removes the warning of a required field that is filled", async () => {
    await openNewForm();
    expect(screen.getAllByText("Needed to board")).toHaveLength(8);

    await fillFields({ "Place of birth": "Genoa" });

    expect(screen.getAllByText("Needed to board")).toHaveLength(7);
  });

  it("validates on save", async () => {
    await openNewForm();
    await fillFields({ "Passport number": "YB55209140" });
    expect(screen.queryByText("Use 1 to 9 letters or digits")).toBeNull();

    await pressButton("Save");

    expect(screen.getByText("Use 1 to 9 letters or digits")).toBeOnTheScreen();
  });

  it("shows a taken booking code as a field error", async () => {
    const app = await openNewForm();
    await act(() => addLocalPassenger(app.services, VOYAGE_ID, { bookingCode: "NF-1001" }));
    await fillFields({ Surname: "Bianchi", "Booking code": "nf-1001" });

    await pressButton("Save");

    expect(await screen.findByText("This booking code is already in use")).toBeOnTheScreen();
  });

  it("ignores the last scan without the source parameter", async () => {
    await openNewForm({ isScanned: false });

    expect(screen.getByLabelText("Surname")).toHaveDisplayValue("");
  });
});

describe("new passenger form after an MRZ scan", () => {
  it("prefills the names in title case", async () => {
    await openNewForm({ isScanned: true });

    expect(screen.getByLabelText("Given names")).toHaveDisplayValue("Maja Linnea");
  });

  it("saves an MRZ match", async () => {
    const app = await openNewForm({ isScanned: true });

    const { documentChecks } = await saveForm(app);

    expect(documentChecks).toMatchObject([{ method: "mrz", result: "match" }]);
  });

  it("saves a confirmed mismatch for an edited docNumber", async () => {
    const app = await openNewForm({ isScanned: true });
    await fillFields({ "Passport number": "ZZ999" });

    const { documentChecks } = await saveForm(app);

    expect(documentChecks).toMatchObject([{ result: "mismatch", comparedValues: { docNumber: "ZZ999" } }]);
  });

  it("saves nothing if the mismatch is not confirmed", async () => {
    const app = await openNewForm({ isScanned: true });
    jest.mocked(app.adapters.dialogs.requestConfirmation).mockResolvedValue(false);
    await fillFields({ "Passport number": "ZZ999" });

    await pressButton("Save");

    expect(await readPassengers(app)).toEqual([]);
  });
});
