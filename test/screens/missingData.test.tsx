import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { editPassenger } from "@/commands/passengerCommands";
import { getPassengerPath } from "@/constants/routes";
import { saveVoyageList } from "@/database/savePulledRecords";
import { buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

const VOYAGE = buildVoyage();
const PATH = `/voyages/${VOYAGE.id}/missing-data`;

/** Abara is complete. Bauer lacks placeOfBirth and docExpiry. Costa lacks placeOfBirth. */
async function renderReview() {
  const app = await createTestApp("supervisor");
  const { services } = app;
  await addDownloadedVoyage(services);
  await addLocalPassenger(services, VOYAGE.id, { surname: "Abara" });
  await addLocalPassenger(services, VOYAGE.id, { surname: "Costa", placeOfBirth: null });
  const bauer = await addLocalPassenger(services, VOYAGE.id, {
    surname: "Bauer",
    placeOfBirth: null,
    docExpiry: null,
  });
  app.renderRoute(PATH);
  await screen.findByLabelText(/^Bauer,/);
  return { services, bauer };
}

function listSurnames() {
  return screen.queryAllByLabelText(/\. Status /).map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

it("lists only the passengers who lack a required field", async () => {
  await renderReview();

  expect(listSurnames()).toEqual(["Bauer", "Costa"]);
});

it("shows the totals in the header", async () => {
  await renderReview();

  expect(screen.getByText("2 passengers · 3 fields")).toBeVisible();
});

it("offers a filter for each missing field", async () => {
  await renderReview();

  const labels = screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(["All 2", "Place of birth 2", "Passport expiry 1"]);
});

it("filters by a field", async () => {
  await renderReview();

  fireEvent.press(screen.getByRole("checkbox", { name: "Passport expiry 1" }));

  await waitFor(() => expect(listSurnames()).toEqual(["Bauer"]));
});

it("opens the form at the pressed field", async () => {
  const { bauer } = await renderReview();

  await pressButton("Passport expiry: add for Maja Linnea Bauer");

  await screen.findByRole("heading", { name: "Edit passenger" });
  expect(screen).toHavePathnameWithParams(`${getPassengerPath(bauer.passenger)}/edit?field=docExpiry`);
});

it("removes a passenger whose last field was saved", async () => {
  await renderReview();
  await pressButton("Place of birth: add for Maja Linnea Costa");

  fireEvent.changeText(await screen.findByLabelText("Place of birth"), "Porto");
  await pressButton(/^Save/);

  await waitFor(() => expect(listSurnames()).toEqual(["Bauer"]));
});

it("leads back to the whole list when the filtered field is complete", async () => {
  const { services, bauer } = await renderReview();
  fireEvent.press(screen.getByRole("checkbox", { name: "Passport expiry 1" }));
  await act(() => editPassenger(services, bauer, { docExpiry: "2036-01-01" }));

  await pressButton("Show all missing data");

  await waitFor(() => expect(listSurnames()).toEqual(["Bauer", "Costa"]));
});

it("says that nothing is missing from complete records", async () => {
  const app = await createTestApp();
  await addDownloadedVoyage(app.services);
  await addLocalPassenger(app.services, VOYAGE.id);

  app.renderRoute(PATH);

  expect(await screen.findByText("Nothing is missing")).toBeVisible();
});

it("shows the download state of a voyage that is not downloaded", async () => {
  const app = await createTestApp();
  const counts = { total: 9, checkedIn: 0, green: 0, amber: 9, red: 0 };
  await app.services.database.write((connection) => saveVoyageList(connection, [{ ...VOYAGE, counts }]));

  app.renderRoute(PATH);

  expect(await screen.findByText("Not downloaded yet")).toBeVisible();
});
