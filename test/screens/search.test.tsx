import { randomUUID } from "node:crypto";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { buildPassenger, buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

const REMOTE_VOYAGE = buildVoyage({
  id: randomUUID(),
  name: "Baltic Capitals",
  startDate: "2027-06-10",
  endDate: "2027-06-20",
});
const SERVER_ERROR = { status: 500, data: { error: { code: "internalError", message: "Failed" } } };

function buildResponse(surnames: string[], hasMore = false) {
  const results = surnames.map((surname) => ({
    passenger: buildPassenger({ id: randomUUID(), voyageId: REMOTE_VOYAGE.id, surname }),
    voyage: REMOTE_VOYAGE,
  }));
  return { status: 200, data: { results, hasMore } };
}

/** Returns a map from each requested query to the function that responds to it. */
function deferSearchResponses({ adapters }: TestApp) {
  const sendRequest = jest.mocked(adapters.http.sendRequest);
  const sendOtherRequest = sendRequest.getMockImplementation();
  const responders = new Map();
  sendRequest.mockImplementation((config) =>
    config.url === "/search"
      ? new Promise((resolve) => responders.set(config.params.q, resolve))
      : sendOtherRequest(config)
  );
  return responders;
}

/** The device has one voyage with the passenger Maja Linnea Åkesson. It is online, but no sync succeeds. */
async function renderSearch({ url = "/search", steps = {} } = {}) {
  const app = await createTestApp();
  const voyage = await addDownloadedVoyage(app.services);
  await addLocalPassenger(app.services, voyage.id, { bookingCode: "NF-20417" }, steps);
  app.responses["POST /sync/push"] = SERVER_ERROR;
  app.responses["GET /voyages"] = SERVER_ERROR;
  app.renderRoute(url);
  await screen.findByRole("searchbox");
  return app;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function typeQuery(query: string, waitMs = 500) {
  fireEvent.changeText(screen.getByRole("searchbox"), query);
  await advanceTime(waitMs);
}

describe("search results", () => {
  it.each([
    [{}, "Status Amber. To do"],
    [{ checkedIn: true }, "Status Green. Checked in"],
  ])("labels a passenger with the steps %j as %s", async (steps, expectedStatus) => {
    await renderSearch({ steps });

    await typeQuery("akesson");

    expect(await screen.findByRole("button", { name: /^Åkesson/ })).toHaveAccessibleName(
      `Åkesson, Maja Linnea. Norwegian Fjords, 3–10 Jun 2027. ${expectedStatus}. Born 14 Mar 1988. AA3018275`
    );
  });

  it("shows the device's results before the server responds", async () => {
    deferSearchResponses(await renderSearch());

    await typeQuery("maja");

    expect(await screen.findByRole("heading", { name: "1 result" })).toBeOnTheScreen();
  });

  it.each([
    [false, "2 results"],
    [true, "First 2 results"],
  ])("adds a server result with hasMore %s under the heading %s", async (hasMore, expectedHeading) => {
    const { responses } = await renderSearch();
    responses["GET /search"] = buildResponse(["Berg"], hasMore);

    await typeQuery("maja");

    expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });

  it("reports no match only after the server has responded", async () => {
    const responders = deferSearchResponses(await renderSearch());
    await typeQuery("berg");
    await screen.findByText("Searching all voyages…");

    responders.get("berg")(buildResponse([]));

    expect(await screen.findByText("No passengers found")).toBeOnTheScreen();
  });

  it("ignores a late response to an earlier query", async () => {
    const responders = deferSearchResponses(await renderSearch());
    await typeQuery("ber");
    await typeQuery("berg");
    responders.get("berg")(buildResponse(["Berg"]));
    await screen.findByText("Berg");

    responders.get("ber")(buildResponse(["Bergman", "Bergström"]));
    await advanceTime(500);

    expect(screen.getByRole("button", { name: /^Berg/ })).toHaveAccessibleName(/^Berg, Maja/);
  });

  it("sends one request for a quickly typed query", async () => {
    const responders = deferSearchResponses(await renderSearch());

    await typeQuery("b", 50);
    await typeQuery("be");

    expect([...responders.keys()]).toEqual(["be"]);
  });

  it("keeps the prompt for a query without letters or digits", async () => {
    await renderSearch();

    await typeQuery("%");

    expect(await screen.findByText("Find a passenger")).toBeOnTheScreen();
  });
});

describe("search without the server", () => {
  it.each([
    ["You’re offline.", undefined],
    ["The server has a problem.", SERVER_ERROR],
  ])("says %s with the number of searched voyages", async (expectedCause, response) => {
    const { responses } = await renderSearch();
    responses["GET /search"] = response;

    await typeQuery("maja");

    expect(
      await screen.findByText(`${expectedCause} Searching only the one voyage saved on this phone.`)
    ).toBeOnTheScreen();
  });

  it("accepts a response after reporting a slow server", async () => {
    const responders = deferSearchResponses(await renderSearch());
    await typeQuery("maja", 3000);
    await screen.findByText("The server is slow. Searching only the one voyage saved on this phone.");

    responders.get("maja")(buildResponse(["Berg"]));
    await screen.findByText("Berg");

    expect(screen.queryByText("The server is slow.")).toBeNull();
  });

  it("repeats a failed search", async () => {
    const { responses } = await renderSearch();
    await typeQuery("berg");
    await screen.findByText("Not found on this phone");

    responses["GET /search"] = buildResponse(["Berg"]);
    await advanceTime(5000);

    expect(await screen.findByText("Berg")).toBeOnTheScreen();
  });
});

describe("the q param", () => {
  it("finds the passenger with that booking code", async () => {
    await renderSearch({ url: "/search?q=nf-20417" });

    expect(await screen.findByRole("button", { name: /^Åkesson.*NF-20417$/ })).toBeOnTheScreen();
  });

  it("is cleared by the clear button", async () => {
    await renderSearch();
    act(() => router.navigate("/sync"));
    act(() => router.dismissTo("/search?q=NF-20417"));

    await pressButton("Clear search");

    await waitFor(() => expect(screen.getByRole("searchbox")).toHaveDisplayValue(""));
  });

  it("prefills the same value a second time", async () => {
    await renderSearch({ url: "/search?q=NF-20417" });
    await typeQuery("berg");
    await screen.findByDisplayValue("berg");
    act(() => router.navigate("/sync"));

    act(() => router.dismissTo("/search?q=NF-20417"));

    await waitFor(() => expect(screen.getByRole("searchbox")).toHaveDisplayValue("NF-20417"));
  });
});
