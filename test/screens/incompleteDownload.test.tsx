import { noop } from "es-toolkit";
import { act, screen } from "expo-router/testing-library";
import { getPassengerPath } from "@/constants/routes";
import { saveLastSyncTime } from "@/database/deviceState";
import { savePassengerPage, saveVoyageList } from "@/database/savePulledRecords";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { createTestApp } from "@/test/support/screens/createTestApp";

const VOYAGE = buildVoyage();
const PASSENGER = buildPassenger({ givenNames: "Eva", surname: "Berg" });
const PENDING_TRANSPORT = { baseUrl: "https://api.example.com", sendRequest: () => new Promise(noop) };

/** Renders `url` on a device whose last sync listed the voyage without downloading it. */
async function renderBeforeDownload(url, { isOffline = false } = {}) {
  const { services, renderRoute } = await createTestApp(
    "agent",
    isOffline ? {} : { http: PENDING_TRANSPORT }
  );
  const counts = { total: 1, checkedIn: 0, green: 0, amber: 1, red: 0 };
  await services.database.write((connection) => saveVoyageList(connection, [{ ...VOYAGE, counts }]));
  await services.database.write((connection) => saveLastSyncTime(connection, VOYAGE.updatedAt));
  services.syncStore.setState({ lastResult: "succeeded" });
  renderRoute(url);
  return services;
}

function completeDownload({ database }) {
  const records = { passengers: [PASSENGER], documentChecks: [], signatures: [], auditEntries: [] };
  const page = { voyage: VOYAGE, ...records, nextCursor: VOYAGE.updatedAt, hasMore: false };
  return act(() => database.write((connection) => savePassengerPage(connection, page)));
}

describe("sync indicator", () => {
  it("shows Syncing while the open voyage downloads", async () => {
    await renderBeforeDownload(`/voyages/${VOYAGE.id}`);

    expect(await screen.findByRole("button", { name: "Sync details: Syncing" })).toBeOnTheScreen();
  });

  it("shows Synced after the download", async () => {
    const services = await renderBeforeDownload(`/voyages/${VOYAGE.id}`);
    await screen.findByText("Downloading passengers");

    await completeDownload(services);

    expect(await screen.findByRole("button", { name: /^Sync details: Synced/ })).toBeOnTheScreen();
  });
});

describe("passenger screen before the download", () => {
  it("shows the progress while the request is pending", async () => {
    await renderBeforeDownload(getPassengerPath(PASSENGER));

    expect(await screen.findByText("Downloading passengers")).toBeOnTheScreen();
  });

  it("explains the missing download while offline", async () => {
    await renderBeforeDownload(getPassengerPath(PASSENGER), { isOffline: true });

    expect(await screen.findByText("Not downloaded yet")).toBeOnTheScreen();
  });

  it("shows the passenger when the download delivers the record", async () => {
    const services = await renderBeforeDownload(getPassengerPath(PASSENGER));
    await screen.findByText("Downloading passengers");

    await completeDownload(services);

    expect(await screen.findByRole("heading", { name: "Eva Berg" })).toBeOnTheScreen();
  });
});
