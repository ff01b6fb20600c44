import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { editPassenger, type PassengerInput } from "@/commands/passengerCommands";
import { getPassengerPath } from "@/constants/routes";
import { listQueuedChanges } from "@/database/changeQueue";
import { listPassengers } from "@/database/readRecords";
import { buildVoyage } from "@/test/support/builders";
import { buildScannedPassport } from "@/test/support/buildScannedPassport";
import {
  addDownloadedVoyage,
  addLocalPassenger,
  getPassengerDetails,
} from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";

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

async function openEditForm(input: PassengerInput = {}, query = "") {
  const app = await createTestApp();
  await addDownloadedVoyage(app.services);
  const details = await addLocalPassenger(app.services, VOYAGE_ID, input);
  app.renderRoute("/");
  await screen.findByRole("heading", { name: "Voyages" });
  act(() => router.navigate(`${getPassengerPath(details.passenger)}/edit?${query}`));
  await screen.findByLabelText("Surname");
  return { ...app, details };
}

function typeText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

function readPassengers({ services }: TestApp) {
  return services.database.read((connection) =>
    listPassengers(connection, { "passengers.voyageId": VOYAGE_ID })
  );
}

/** Saves, waits until the form has closed, and returns the details of the voyage's only passenger. */
async function saveForm(app: TestApp) {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());
  const [passenger] = await readPassengers(app);
  return getPassengerDetails(app.services, passenger?.id ?? "");
}

describe("new passenger form", () => {
  it("saves a passenger who has only a surname", async () => {
    const app = await openNewForm();
    await typeText("Surname", "Bianchi");

    const { passenger } = await saveForm(app);

    expect(passenger).toMatchObject({
      surname: "Bianchi",
      docNumber: null,
      bookingCode: expect.stringMatching(/^PS-/),
    });
  });

  it("opens the saved passenger", async () => {
    const app = await openNewForm();
    await typeText("Surname", "Bianchi");

    const { passenger } = await saveForm(app);

    expect(screen).toHavePathname(getPassengerPath(passenger));
  });

  it("creates one passenger for a double tap", async () => {
    const app = await openNewForm();
    await typeText("Surname", "Bianchi");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await saveForm(app);

    expect(await readPassengers(app)).toHaveLength(1);
  });

  it("removes the warning of a required field that is filled", async () => {
    await openNewForm();
    expect(screen.getAllByText("Needed to board")).toHaveLength(8);

    await typeText("Place of birth", "Genoa");

    expect(screen.getAllByText("Needed to board")).toHaveLength(7);
  });

  it("validates on save", async () => {
    await openNewForm();
    await typeText("Passport number", "YB55209140");
    expect(screen.queryByText("Use 1 to 9 letters or digits")).toBeNull();

    await pressButton("Save");

    expect(screen.getByText("Use 1 to 9 letters or digits")).toBeOnTheScreen();
  });

  it("shows a taken booking code as a field error", async () => {
    const app = await openNewForm();
    await act(() => addLocalPassenger(app.services, VOYAGE_ID, { bookingCode: "NF-1001" }));
    await typeText("Surname", "Bianchi");
    await typeText("Booking code", "nf-1001");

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
    await typeText("Passport number", "ZZ999");

    const { documentChecks } = await saveForm(app);

    expect(documentChecks).toMatchObject([{ result: "mismatch", comparedValues: { docNumber: "ZZ999" } }]);
  });

  it("saves nothing if the mismatch is not confirmed", async () => {
    const app = await openNewForm({ isScanned: true });
    jest.mocked(app.adapters.dialogs.requestConfirmation).mockResolvedValue(false);
    await typeText("Passport number", "ZZ999");

    await pressButton("Save");

    expect(await readPassengers(app)).toEqual([]);
  });
});

describe("edit passenger form", () => {
  it("goes back after saving", async () => {
    const app = await openEditForm();
    await typeText("Cabin", "9001");

    await saveForm(app);

    expect(screen).toHavePathname("/");
    expect(app.adapters.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it("saves a date from the picker", async () => {
    const app = await openEditForm();
    await pressButton("Passport expiry: open calendar");
    fireEvent(screen.getByTestId("date-picker"), "select", "2031-10-03");

    expect((await saveForm(app)).passenger.docExpiry).toBe("2031-10-03");
  });

  it("formats a typed date on blur", async () => {
    await openEditForm();
    await typeText("Date of birth", "22.8.1964");

    await act(async () => fireEvent(screen.getByLabelText("Date of birth"), "blur"));

    expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("22 Aug 1964");
  });

  it("saves a country from the picker", async () => {
    const app = await openEditForm();
    await pressButton("Nationality");
    await typeText("Search countries", "ital");
    fireEvent.press(await screen.findByRole("radio", { name: "Italy" }));

    expect((await saveForm(app)).passenger.nationality).toBe("ITA");
  });

  it("keeps a concurrent change to an untouched field", async () => {
    const app = await openEditForm({ cabin: "8042" });
    await typeText("Place of birth", "Lund");
    await act(() => editPassenger(app.services, app.details, { cabin: "9001" }));
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect((await saveForm(app)).passenger).toMatchObject({ placeOfBirth: "Lund", cabin: "9001" });
  });

  it("queues no change if nothing was edited", async () => {
    const app = await openEditForm({ notes: "Nut allergy\nAccompanied by Eva Berg" });

    await saveForm(app);

    expect(await app.services.database.read(listQueuedChanges)).toMatchObject([{ isCreate: true }]);
  });

  it("stays open if discarding is not confirmed", async () => {
    const app = await openEditForm();
    jest.mocked(app.adapters.dialogs.requestConfirmation).mockResolvedValue(false);
    await typeText("Cabin", "9001");

    await pressButton("Close");

    expect(screen.getByLabelText("Cabin")).toHaveDisplayValue("9001");
  });

  it.each([
    ["placeOfBirth", "Place of birth"],
    ["docExpiry", "Passport expiry"],
    ["accompanyingAdult", "Accompanying adult"],
  ])("focuses the input for field=%s", async (field, label) => {
    await openEditForm({ birthDate: "2015-01-20" }, `field=${field}`);

    expect(screen.getByLabelText(label)).toHaveProp("autoFocus", true);
  });

  it.each([
    ["sex", "Sex"],
    ["docIssuer", "Issued by"],
  ])("highlights the control for field=%s", async (field, label) => {
    await openEditForm({}, `field=${field}`);

    expect(screen.getByLabelText(label)).toHaveStyle({ borderWidth: 2 });
  });

  it("has no accompanying adult field for an adult", async () => {
    await openEditForm({ birthDate: "1988-03-14" });

    expect(screen.queryByLabelText("Accompanying adult")).toBeNull();
  });

  it("suggests only the adults of a minor's cabin", async () => {
    const { services } = await openEditForm({ birthDate: "2015-01-20", cabin: "8042" });
    await act(async () => {
      await addLocalPassenger(services, VOYAGE_ID, { givenNames: "Eva", surname: "Berg", cabin: "8042" });
      await addLocalPassenger(services, VOYAGE_ID, { givenNames: "Nils", surname: "Berg", cabin: "9001" });
    });

    const suggestion = await screen.findByText(/^Adult in cabin/);
    await act(async () => fireEvent.press(suggestion));

    expect(screen.getByLabelText("Accompanying adult")).toHaveDisplayValue("Eva Berg");
  });

  it("does not suggest the passenger whose birthDate is being corrected to a minor's", async () => {
    const { services } = await openEditForm({ givenNames: "Tuva", birthDate: "1915-01-20", cabin: "8042" });
    await act(() => addLocalPassenger(services, VOYAGE_ID, { givenNames: "Eva", cabin: "8042" }));

    await typeText("Date of birth", "20 Jan 2015");

    await screen.findByRole("radio", { name: /^Eva/ });
    expect(screen.queryByRole("radio", { name: /^Tuva/ })).toBeNull();
  });
});

describe("edit passenger form after the server rejected the booking code", () => {
  async function openRejectedForm() {
    const app = await openEditForm();
    const queuedChanges = await app.services.database.read(listQueuedChanges);
    const reason = { code: "bookingCodeTaken", message: "" };
    const data = queuedChanges.map(({ change }) => ({ id: change.id, outcome: "rejected", reason }));
    app.responses["POST /sync/push"] = { status: 200, data };
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    app.responses["POST /sync/push"] = { status: 503, data: "" };
    return app;
  }

  it("shows the rejection as a field error", async () => {
    await openRejectedForm();

    expect(await screen.findByText("This booking code is already in use")).toBeOnTheScreen();
  });

  it("resubmits the change without an edit", async () => {
    const app = await openRejectedForm();

    await saveForm(app);

    expect(await app.services.database.read(listQueuedChanges)).toMatchObject([{ state: "pending" }]);
  });
});
