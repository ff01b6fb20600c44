import { randomUUID } from "node:crypto";
import { noop } from "es-toolkit";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { saveVoyageList } from "@/database/savePulledRecords";
import type { VoyageWithCounts } from "@/domain/schemas/api";
import { buildStaffUser, buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

const HOUR_MS = 60 * 60 * 1000;

function buildListedVoyage(overrides: Partial<VoyageWithCounts> = {}) {
  const counts = { total: 2040, checkedIn: 1284, green: 1702, amber: 311, red: 27 };
  return { ...buildVoyage({ id: randomUUID() }), counts, ...overrides };
}

function serveVoyages({ responses, services }: TestApp, voyages: VoyageWithCounts[]) {
  responses["GET /voyages"] = { status: 200, data: { voyages } };
  responses["GET /auth/user"] = { status: 200, data: { user: services.sessionManager.getSession().user } };
}

/** Renders `voyages` offline on 3 June 2027. */
async function renderVoyages(voyages: VoyageWithCounts[]) {
  const app = await createTestApp();
  await app.services.database.write((connection) => saveVoyageList(connection, voyages));
  app.renderRoute("/");
  await screen.findByRole("button", { name: "Sync details: Offline" });
  return app;
}

async function renderAfterHours(hourCount: number) {
  const app = await createTestApp();
  await addDownloadedVoyage(app.services);
  app.adapters.clock.offsetMs = hourCount * HOUR_MS;
  app.renderRoute("/");
  await screen.findByText("Norwegian Fjords");
  return app;
}

describe("voyage list", () => {
  it("puts every text of a card in its accessible name", async () => {
    await renderVoyages([buildListedVoyage()]);

    expect(await screen.findByRole("button", { name: /^Norwegian Fjords/ })).toHaveAccessibleName(
      "Norwegian Fjords. MS Aurora Bay · 3–10 Jun 2027. Boarding today. Not downloaded. " +
        "1,284 of 2,040 checked in. 1,702 clear, 311 to do, 27 stop"
    );
  });

  it.each([
    ["2027-06-03", "2027-06-10", "Boarding today"],
    ["2027-06-03", "2027-06-03", "Boarding today"],
    ["2027-06-02", "2027-06-03", "Under way"],
    ["2027-06-04", "2027-06-10", "Upcoming"],
    ["2027-05-26", "2027-06-02", "Past"],
  ])("labels a voyage from %s to %s as %s", async (startDate, endDate, expectedLabel) => {
    await renderVoyages([buildListedVoyage({ startDate, endDate })]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it("orders the voyages of each phase by distance from today", async () => {
    await renderVoyages([
      buildListedVoyage({ name: "Voyage A", startDate: "2027-04-01", endDate: "2027-04-08" }),
      buildListedVoyage({ name: "Voyage B", startDate: "2027-05-01", endDate: "2027-05-08" }),
      buildListedVoyage({ name: "Voyage C", startDate: "2027-06-01", endDate: "2027-06-08" }),
      buildListedVoyage({ name: "Voyage D", startDate: "2027-06-03", endDate: "2027-06-10" }),
      buildListedVoyage({ name: "Voyage E", startDate: "2027-07-01", endDate: "2027-07-08" }),
      buildListedVoyage({ name: "Voyage F", startDate: "2027-08-01", endDate: "2027-08-08" }),
    ]);

    const names = (await screen.findAllByText(/^Voyage \w$/)).map(({ props }) => props.children);

    expect(names).toEqual(["Voyage D", "Voyage C", "Voyage E", "Voyage F", "Voyage B", "Voyage A"]);
  });

  it("counts the pending check-ins of a downloaded voyage", async () => {
    const app = await createTestApp();
    const voyage = await addDownloadedVoyage(app.services);
    await addLocalPassenger(app.services, voyage.id, {}, { checkedIn: true });

    app.renderRoute("/");

    expect(await screen.findByRole("button", { name: /Ready offline. 1 of 1 checked in/ })).toBeOnTheScreen();
  });

  it("opens the manifest of the pressed card", async () => {
    const voyage = buildListedVoyage();
    await renderVoyages([voyage]);

    await pressButton(/^Norwegian Fjords/);

    await screen.findByRole("heading", { name: "Norwegian Fjords" });
    expect(screen).toHavePathname(`/voyages/${voyage.id}`);
  });

  it("syncs on pull to refresh", async () => {
    const app = await createTestApp();
    serveVoyages(app, [buildListedVoyage({ name: "Baltic Capitals", startDate: "2027-06-09" })]);
    app.renderRoute("/");
    await screen.findByText("Baltic Capitals");
    serveVoyages(app, [buildListedVoyage({ name: "Iceland Circle", startDate: "2027-06-09" })]);

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

    expect(await screen.findByText("Iceland Circle")).toBeOnTheScreen();
  });
});

describe("voyage list without voyages", () => {
  it.each([
    ["admin", "No voyages yet – create one"],
    ["supervisor", "No voyages yet"],
    ["agent", "No voyages yet"],
  ] as const)("shows the empty text for the %s role", async (role, expectedText) => {
    const app = await createTestApp(role);
    serveVoyages(app, []);

    app.renderRoute("/");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the loading state until the first response", async () => {
    const http = { baseUrl: "https://api.example.com", sendRequest: () => new Promise(noop) };
    const app = await createTestApp("agent", { http });

    app.renderRoute("/");

    expect(await screen.findByText("Loading voyages…")).toBeOnTheScreen();
  });

  it("does not report a failed first sync as an empty list", async () => {
    await renderVoyages([]);

    expect(await screen.findByText("Voyages not loaded yet")).toBeOnTheScreen();
  });
});

describe("offline access warning", () => {
  it("is hidden 13 hours before the end", async () => {
    await renderAfterHours(59);

    expect(screen.queryByText(/Offline access ends/)).not.toBeOnTheScreen();
  });

  it("names the end time 12 hours before the end", async () => {
    await renderAfterHours(60);

    expect(screen.getByText("Offline access ends today at 12:00.")).toBeOnTheScreen();
  });

  it("opens the sign-in screen when the API responds", async () => {
    const app = await renderAfterHours(60);
    app.responses["GET /auth/user"] = { status: 200, data: { user: buildStaffUser() } };

    await pressButton("Sign in");

    expect(await screen.findByText("Staff sign-in")).toBeOnTheScreen();
  });

  it("keeps the session when the API is unreachable", async () => {
    const app = await renderAfterHours(60);

    await pressButton("Sign in");

    await waitFor(() => expect(app.adapters.dialogs.showMessage).toHaveBeenCalled());
    expect(app.services.sessionStore.getState().session).not.toBeNull();
  });
});
