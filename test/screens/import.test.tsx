import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { MAX_IMPORT_BYTES } from "@/domain/schemas/passengerImport";
import { buildPassengerFields, buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage } from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

const MANIFEST_PATH = `/voyages/${buildVoyage().id}`;
const IMPORT_PATH = `${MANIFEST_PATH}/import`;
const IMPORT_ROUTE = `POST ${IMPORT_PATH}`;
const ZERO_COUNTS = { created: 0, updated: 0, unchanged: 0, rejected: 0, skipped: 0, incomplete: 0 };

let app: TestApp;

function buildRow(overrides = {}) {
  const emptyLists = { missingFields: [], previousValues: [], validationErrors: [] };
  return { rowNumber: 2, outcome: "created", fields: buildPassengerFields(), ...emptyLists, ...overrides };
}

function buildResponse(overrides = {}) {
  const counts = { ...ZERO_COUNTS, created: 1 };
  return {
    status: 200,
    data: { columns: [], ambiguousDate: null, counts, rows: [buildRow()], ...overrides },
  };
}

function buildErrorResponse(code: string, message = "") {
  return { status: 422, data: { error: { code, message } } };
}

function listImportParams() {
  return app.adapters.http.sendRequest.mock.calls
    .filter(([{ url }]) => url === IMPORT_PATH)
    .map(([{ params }]) => params);
}

/** The import endpoint answers with each of `responses` in turn. `null` is a network error. */
async function openScreen(responses = [], role = "admin") {
  app = await createTestApp(role);
  await addDownloadedVoyage(app.services);
  Object.defineProperty(app.responses, IMPORT_ROUTE, { get: () => responses.shift() });
  app.adapters.filePicker.file = { name: "list.csv", bytes: new ArrayBuffer(100) };
  app.renderRoute(MANIFEST_PATH);
  await screen.findByText("Add or scan the first passenger");
  act(() => router.navigate(IMPORT_PATH));
  await act(() => app.services.syncScheduler.waitUntilIdle());
  // The sync endpoints do not respond, so further syncs would mark the device as offline.
  app.services.syncScheduler.stop();
  act(() => app.services.syncStore.setState({ lastResult: "succeeded" }));
}

async function chooseFile(...responses) {
  await openScreen(responses);
  await pressButton("Choose file");
}

it("sends only a dry run before the confirmation", async () => {
  await chooseFile(buildResponse());

  await screen.findByText("1 passenger to import");
  expect(listImportParams()).toEqual([{ dryRun: true }]);
});

it("imports once after a double tap", async () => {
  await chooseFile(buildResponse(), buildResponse());
  const button = await screen.findByRole("button", { name: "Import 1" });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText("1 passenger imported");
  expect(listImportParams()).toEqual([{ dryRun: true }, { dryRun: false }]);
});

it("returns to the manifest after the import", async () => {
  await chooseFile(buildResponse(), buildResponse());
  await pressButton("Import 1");

  await pressButton("Go to manifest");

  await waitFor(() => expect(screen).toHavePathname(MANIFEST_PATH));
});

it.each([
  ["Missing: Place of birth", { missingFields: ["placeOfBirth"] }],
  ["Cabin: 8042 (was 6118)", { outcome: "updated", previousValues: [{ field: "cabin", value: "6118" }] }],
  [
    "A name is needed.",
    { outcome: "rejected", validationErrors: [{ code: "any", message: "A name is needed." }] },
  ],
  [
    "Date of birth “2 Nov 1959”: Not used.",
    { validationErrors: [{ code: "any", message: "Not used.", field: "birthDate", value: "1959-11-02" }] },
  ],
])("shows %j on a row", async (text, overrides) => {
  await chooseFile(buildResponse({ rows: [buildRow(overrides)] }));

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("lists rejected rows before other problems", async () => {
  const rows = [
    buildRow({ rowNumber: 2, missingFields: ["sex"] }),
    buildRow({ rowNumber: 3, outcome: "rejected", validationErrors: [{ code: "any", message: "Cause" }] }),
  ];

  await chooseFile(buildResponse({ rows }));

  expect((await screen.findAllByText(/^Row \d/))[0]).toHaveTextContent(/^Row 3/);
});

it("offers no import when nothing would change", async () => {
  await chooseFile(buildResponse({ counts: { ...ZERO_COUNTS, unchanged: 1 } }));

  await screen.findByText("The manifest is up to date");
  expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull();
});

it("imports with the date order that the user chose", async () => {
  const readings = [
    { dateOrder: "dmy", date: "1959-11-02" },
    { dateOrder: "mdy", date: "1959-02-11" },
  ];
  const response = buildResponse({
    ambiguousDate: { rowNumber: 2, field: "birthDate", text: "02/11/1959", readings },
  });
  await chooseFile(buildErrorResponse("dateOrderRequired"), response, response, response);

  await pressButton(/11 Feb 1959/, "radio");
  await pressButton("Continue");
  await pressButton("Import 1");

  await screen.findByText("1 passenger imported");
  expect(listImportParams().at(-1)).toEqual({ dryRun: false, dateOrder: "mdy" });
});

it("shows the server's cause for a rejected file", async () => {
  await chooseFile(buildErrorResponse("unclosedQuote", "Check row 7."));

  expect(await screen.findByText("Check row 7.")).toBeOnTheScreen();
});

it("does not upload a file over 10 MB", async () => {
  await openScreen();
  app.adapters.filePicker.file = { name: "list.csv", bytes: new ArrayBuffer(MAX_IMPORT_BYTES + 1) };

  await pressButton("Choose file");

  await screen.findByText("The file is too large");
  expect(listImportParams()).toEqual([]);
});

it("keeps the preview when the user cancels a change of file", async () => {
  await chooseFile(buildResponse());
  app.adapters.filePicker.file = null;

  await pressButton("Change file");

  expect(screen.getByText("1 passenger to import")).toBeOnTheScreen();
});

it("repeats a preview after a network error", async () => {
  await chooseFile(null, buildResponse());

  await pressButton("Try again");

  expect(await screen.findByText("1 passenger to import")).toBeOnTheScreen();
});

it("repeats a confirmation after a network error", async () => {
  await chooseFile(buildResponse(), null, buildResponse());
  await pressButton("Import 1");

  await pressButton("Try again");

  expect(await screen.findByText("1 passenger imported")).toBeOnTheScreen();
});

it("asks for a connection while the device is offline", async () => {
  await openScreen();

  act(() => app.services.syncStore.setState({ lastResult: "offline" }));

  expect(await screen.findByText("Importing needs a connection")).toBeOnTheScreen();
});

it("is not available to a supervisor", async () => {
  await openScreen([], "supervisor");

  expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
});
