import { act, fireEvent, screen } from "expo-router/testing-library";
import { editPassenger, type PassengerInput } from "@/commands/passengerCommands";
import { getPassengerPath } from "@/constants/routes";
import { listQueuedChanges } from "@/database/changeQueue";
import { buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { fillFields, openPath, pressButton } from "@/test/support/screens/interactions";
import { saveForm } from "@/test/support/screens/passengerForm";

const VOYAGE_ID = buildVoyage().id;

async function openEditForm(input: PassengerInput = {}, query = "") {
  const app = await createTestApp();
  await addDownloadedVoyage(app.services);
  const details = await addLocalPassenger(app.services, VOYAGE_ID, input);
  await openPath(app, `${getPassengerPath(details.passenger)}/edit?${query}`);
  await screen.findByLabelText("Surname");
  return { ...app, details };
}

describe("edit passenger form", () => {
  it("goes back after saving", async () => {
    const app = await openEditForm();
    await fillFields({ Cabin: "9001" });

    await saveForm(app);

    expect(screen).toHavePathname("/");
  });

  it("does not ask to discard saved changes", async () => {
    const app = await openEditForm();
    await fillFields({ Cabin: "9001" });

    await saveForm(app);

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
    await fillFields({ "Date of birth": "22.8.1964" });

    await act(async () => fireEvent(screen.getByLabelText("Date of birth"), "blur"));

    expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("22 Aug 1964");
  });

  it("saves a country from the picker", async () => {
    const app = await openEditForm();
    await pressButton("Nationality");
    await fillFields({ "Search countries": "ital" });
    await pressButton("Italy", "radio");

    expect((await saveForm(app)).passenger.nationality).toBe("ITA");
  });

  it("keeps a concurrent change to an untouched field", async () => {
    const app = await openEditForm({ cabin: "8042" });
    await fillFields({ "Place of birth": "Lund" });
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
    await fillFields({ Cabin: "9001" });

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

    await fillFields({ "Date of birth": "20 Jan 2015" });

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
