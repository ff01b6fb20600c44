import { randomUUID } from "node:crypto";
import { FlashList } from "@shopify/flash-list";
import { noop, range } from "es-toolkit";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";
import { editPassenger } from "@/commands/passengerCommands";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { getPassengerPath } from "@/constants/routes";
import { savePassengerPage, saveVoyageList } from "@/database/savePulledRecords";
import type { PassengerPage } from "@/domain/schemas/api";
import { buildDocumentCheck, buildPassenger, buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { fillFields, pressButton } from "@/test/support/screens/interactions";

const VOYAGE = buildVoyage();
const MANIFEST_PATH = `/voyages/${VOYAGE.id}`;
const ROW_LABEL = /\. Status /;

function buildPage(overrides: Partial<PassengerPage> = {}) {
  const records = { passengers: [], documentChecks: [], signatures: [], auditEntries: [] };
  return { voyage: VOYAGE, ...records, nextCursor: VOYAGE.updatedAt, hasMore: false, ...overrides };
}

function addListedVoyage({ services }: TestApp) {
  const counts = { total: 900, checkedIn: 0, green: 0, amber: 900, red: 0 };
  return services.database.write((connection) => saveVoyageList(connection, [{ ...VOYAGE, counts }]));
}

async function pullPage({ responses, services }: TestApp, page: PassengerPage) {
  responses[`GET ${MANIFEST_PATH}/passengers`] = { status: 200, data: page };
  await act(() => services.syncEngine.synchronize("openVoyage"));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function listSurnames() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .map(({ props }) => props.accessibilityLabel.split(",")[0])
    .sort();
}

/** React replaces the props object of an element each time it renders it. */
function getRowProps(surname: string) {
  return screen.getByLabelText(new RegExp(`^${surname},`)).props;
}

/** Abara checked in by chip, Bauer lacks a field, Costa has not signed, and Dahl turned red after checking in. */
async function renderManifest() {
  const app = await createTestApp();
  const { services } = app;
  await addDownloadedVoyage(services);
  const abara = await addLocalPassenger(services, VOYAGE.id, { surname: "Abara" }, { checkedIn: true });
  await saveDocumentCheck(services, abara, buildDocumentCheck({ method: "nfc" }));
  await addLocalPassenger(
    services,
    VOYAGE.id,
    { surname: "Bauer", cabin: "6118", placeOfBirth: null },
    { signed: true }
  );
  await addLocalPassenger(services, VOYAGE.id, { surname: "Costa", docNumber: "CX9000111" });
  const dahl = await addLocalPassenger(services, VOYAGE.id, { surname: "Dahl" }, { checkedIn: true });
  await editPassenger(services, dahl, { docExpiry: "2027-06-01" });
  app.renderRoute(MANIFEST_PATH);
  await screen.findByLabelText(/^Abara,/);
  return { abara };
}

describe("manifest", () => {
  it("shows the check-in count", async () => {
    await renderManifest();

    expect(screen.getByLabelText("2 of 4 checked in")).toBeOnTheScreen();
  });

  it("opens the passenger of the pressed row", async () => {
    const { abara } = await renderManifest();

    await pressButton(/^Abara,/);

    await waitFor(() => expect(screen).toHavePathname(getPassengerPath(abara.passenger)));
  });

  it.each([
    ["Add passenger", "passengers/new"],
    ["Scan", "scan"],
  ])("navigates from %s to %s", async (label, expectedPath) => {
    await renderManifest();

    await pressButton(label);

    await waitFor(() => expect(screen).toHavePathname(`${MANIFEST_PATH}/${expectedPath}`));
  });

  it("loads the rows after the first page at the end of the list", async () => {
    const app = await createTestApp();
    await addDownloadedVoyage(app.services);
    for (const surname of [...range(60).map(() => "Abara"), "Zeller"]) {
      await addLocalPassenger(app.services, VOYAGE.id, { surname });
    }
    app.renderRoute(MANIFEST_PATH);

    fireEvent(await screen.findByTestId("manifest-list"), "endReached");

    await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(61));
  });

  it("shows the empty text for a downloaded voyage without passengers", async () => {
    const app = await createTestApp();
    await addDownloadedVoyage(app.services);

    app.renderRoute(MANIFEST_PATH);

    expect(await screen.findByText("Add or scan the first passenger")).toBeOnTheScreen();
  });
});

describe("manifest search", () => {
  it.each([
    ["abar", "Abara"],
    ["6118", "Bauer"],
    ["cx9000111", "Costa"],
  ])("finds by %s only %s", async (searchQuery, expectedSurname) => {
    await renderManifest();

    await fillFields({ "Search passengers": searchQuery });

    await waitFor(() => expect(listSurnames()).toEqual([expectedSurname]));
  });

  it("offers to clear a filter that hides the match", async () => {
    await renderManifest();
    await pressButton("1 stop", "checkbox");
    await fillFields({ "Search passengers": "Abara" });
    await screen.findByText("No passengers match");

    await pressButton("Clear filters");

    await waitFor(() => expect(listSurnames()).toEqual(["Abara"]));
  });
});

describe("manifest with the keyboard open", () => {
  function setKeyboardVisibility(isVisible: boolean) {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((select) => select({ ...KeyboardController.state(), isVisible }));
  }

  beforeEach(() => setKeyboardVisibility(true));
  afterEach(() => setKeyboardVisibility(false));

  it.each(["Check-in progress", "All", "Scan"])("hides %s to make room for rows", async (label) => {
    await renderManifest();

    expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
  });
});

describe("manifest filter", () => {
  it.each([
    ["checkbox", "Clear", ["Abara"]],
    ["checkbox", "To do", ["Bauer", "Costa"]],
    ["checkbox", "Stop", ["Dahl"]],
    ["radio", "Yes", ["Abara", "Dahl"]],
    ["radio", "No", ["Bauer", "Costa"]],
    ["checkbox", "Missing data", ["Bauer"]],
    ["checkbox", "Signature missing", ["Costa"]],
    ["checkbox", "Chip not verified", ["Bauer", "Costa", "Dahl"]],
    ["checkbox", "Needs review", ["Dahl"]],
  ] as const)("applies the %s %s of the sheet", async (role, name, expectedSurnames) => {
    await renderManifest();
    await pressButton("Filters");

    await pressButton(name, role);
    await pressButton(/^Show /);

    await waitFor(() => expect(listSurnames()).toEqual(expectedSurnames));
  });

  it("matches any of the selected statuses", async () => {
    await renderManifest();

    await pressButton("1 clear", "checkbox");
    await pressButton("1 stop", "checkbox");

    expect(await screen.findByText("2 passengers · Clear or Stop")).toBeOnTheScreen();
  });

  it("is replaced by the missing data link", async () => {
    await renderManifest();
    await pressButton("1 stop", "checkbox");

    await pressButton("1 missing data");

    await waitFor(() => expect(listSurnames()).toEqual(["Bauer"]));
  });

  it("is kept when the manifest is opened again", async () => {
    await renderManifest();
    await pressButton("1 stop", "checkbox");

    await pressButton("Back");
    await pressButton(/^Norwegian Fjords/);

    expect(await screen.findByText("1 passenger · Stop")).toBeOnTheScreen();
  });
});

describe("manifest with an incomplete download", () => {
  it("shows the progress while the request is pending", async () => {
    const http = { baseUrl: "https://api.example.com", sendRequest: () => new Promise(noop) };
    const app = await createTestApp("agent", { http });
    await addListedVoyage(app);

    app.renderRoute(MANIFEST_PATH);

    expect(await screen.findByText("0 of 900 passengers")).toBeOnTheScreen();
  });

  it("explains the missing download while offline", async () => {
    const app = await createTestApp();
    await addListedVoyage(app);

    app.renderRoute(MANIFEST_PATH);

    expect(await screen.findByText("Not downloaded yet")).toBeOnTheScreen();
  });

  it("does not report that a search has no match", async () => {
    const app = await createTestApp();
    await addListedVoyage(app);
    const page = buildPage({ passengers: [buildPassenger()], hasMore: true });
    await app.services.database.write((connection) => savePassengerPage(connection, page));
    app.renderRoute(MANIFEST_PATH);
    await screen.findByLabelText(ROW_LABEL);

    await fillFields({ "Search passengers": "Zeller" });

    await waitFor(() => expect(listSurnames()).toEqual([]));
    expect(screen.getByText("1 of 900 passengers")).toBeOnTheScreen();
    expect(screen.queryByText(/No passengers match/)).not.toBeOnTheScreen();
  });
});

describe("manifest after a pull", () => {
  const abara = buildPassenger({ id: randomUUID(), surname: "Abara", bookingCode: "NF-1" });
  const bauer = buildPassenger({ id: randomUUID(), surname: "Bauer", bookingCode: "NF-2" });

  async function renderPulledManifest() {
    const app = await createTestApp();
    const page = buildPage({ passengers: [abara, bauer] });
    await app.services.database.write((connection) => savePassengerPage(connection, page));
    app.renderRoute(MANIFEST_PATH);
    await screen.findByLabelText(/^Bauer,/);
    return app;
  }

  it("renders only the changed row again", async () => {
    const app = await renderPulledManifest();
    const initialProps = getRowProps("Abara");

    await pullPage(app, buildPage({ passengers: [{ ...bauer, version: 2, cabin: "7001" }] }));

    expect(screen.getByLabelText(/^Bauer,.*Cabin 7001/)).toBeOnTheScreen();
    expect(getRowProps("Abara")).toBe(initialProps);
  });

  it("renders no row again for an empty page", async () => {
    const app = await renderPulledManifest();
    const initialProps = getRowProps("Abara");

    await pullPage(app, buildPage());

    expect(screen.getByText(/^Synced/)).toBeOnTheScreen();
    expect(getRowProps("Abara")).toBe(initialProps);
  });

  it("reports a deleted voyage", async () => {
    const app = await renderPulledManifest();

    await pullPage(app, buildPage({ voyage: { ...VOYAGE, version: 2, deleted: true } }));

    expect(screen.getByText("This voyage is no longer available")).toBeOnTheScreen();
  });
});
