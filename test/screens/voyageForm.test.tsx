import { act, screen, waitFor } from "expo-router/testing-library";
import { editVoyage } from "@/commands/voyageCommands";
import { getQueueCounts, listQueuedChanges, markRejected } from "@/database/changeQueue";
import { findVoyageDetails } from "@/database/queries/voyages";
import { buildVoyage } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { fillFields, openPath, pressButton } from "@/test/support/screens/interactions";

const VOYAGE_ID = buildVoyage().id;
const MANIFEST_PATH = `/voyages/${VOYAGE_ID}`;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp("admin");
  await addDownloadedVoyage(app.services);
});

async function selectMenuAction(name) {
  await openPath(app, MANIFEST_PATH);
  await pressButton("Manage voyage");
  await pressButton(name);
}

async function listVoyageChanges() {
  const queuedChanges = await app.services.database.read(listQueuedChanges);
  return queuedChanges.map(({ change }) => change).filter(({ entity }) => entity === "voyage");
}

async function submitEdit(fields) {
  const details = await app.services.database.read((connection) => findVoyageDetails(connection, VOYAGE_ID));
  await editVoyage(app.services, details, fields);
}

async function receiveRemoteEdit(fields) {
  await act(() => addDownloadedVoyage(app.services, { ...fields, version: 2 }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function changeRole(role) {
  const { sessionManager } = app.services;
  return sessionManager.updateSession({ user: { ...sessionManager.getSession().user, role } });
}

describe("new voyage", () => {
  beforeEach(async () => {
    app.renderRoute("/");
    await pressButton("New voyage");
  });

  it("opens the empty manifest after an offline save", async () => {
    await fillFields({
      Name: "Baltic",
      Ship: "MS Solvik",
      "Start date": "14 Jul 2027",
      "End date": "21.07.2027",
      "Boarding rules": "No smoking.",
    });

    await pressButton("Create voyage");

    expect(await screen.findByText("Add or scan the first passenger")).toBeOnTheScreen();
    expect(await listVoyageChanges()).toMatchObject([
      { payload: { fields: { startDate: "2027-07-14", endDate: "2027-07-21" } } },
    ]);
  });

  it.each([
    [{ Name: "Baltic" }, "Enter the rules that passengers sign"],
    [{ "Start date": "14 Jul 2027", "End date": "13 Jul 2027" }, "The voyage cannot end before it starts"],
    [{ "Start date": "03/07/2027" }, /Type the month as a word/],
  ])("rejects %j with %s", async (textByLabel, message) => {
    await fillFields(textByLabel);

    await pressButton("Create voyage");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("keeps typed text if discarding is declined", async () => {
    app.adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillFields({ Name: "Baltic" });

    await pressButton("Close");

    expect(screen.getByDisplayValue("Baltic")).toBeOnTheScreen();
  });
});

describe("edit voyage", () => {
  it("does not revert a field that another device changed while the form was open", async () => {
    await selectMenuAction("Edit voyage");
    await fillFields({ Ship: "MS Solvik" });
    await receiveRemoteEdit({ name: "Baltic" });

    await pressButton("Save");

    const [{ baseVersion, payload }] = await listVoyageChanges();
    expect({ baseVersion, payload }).toEqual({ baseVersion: 1, payload: { fields: { ship: "MS Solvik" } } });
  });

  it("names an edited field that another device also changed", async () => {
    await selectMenuAction("Edit voyage");
    await fillFields({ "Boarding rules": "No smoking." });
    await receiveRemoteEdit({ rulesText: "No candles." });

    await pressButton("Save");

    expect(app.adapters.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ message: expect.stringContaining("someone else changed: boarding rules") }],
    ]);
  });

  it("counts only the signatures of the current rules as becoming stale", async () => {
    await addLocalPassenger(app.services, VOYAGE_ID, {}, { signed: true });
    await submitEdit({ rulesText: "No candles." });
    for (const steps of [{}, { signed: true }, { checkedIn: true }]) {
      await addLocalPassenger(app.services, VOYAGE_ID, {}, steps);
    }
    await selectMenuAction("Edit voyage");
    await fillFields({ "Boarding rules": "No smoking." });

    await pressButton("Save");

    expect(app.adapters.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [
        {
          message: expect.stringMatching(/^2 signatures will no longer count.* 1 passenger already on board/),
        },
      ],
    ]);
  });

  it("saves nothing if the rules change is declined", async () => {
    app.adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await selectMenuAction("Edit voyage");
    await fillFields({ "Boarding rules": "No smoking." });

    await pressButton("Save");

    expect(await listVoyageChanges()).toEqual([]);
  });

  it("locks the rules while the download is incomplete", async () => {
    await app.services.database.write((connection) =>
      connection.updateTable("voyages").set({ isDownloaded: 0 }).execute()
    );

    await selectMenuAction("Edit voyage");

    expect(await screen.findByLabelText("Boarding rules")).toHaveProp("readOnly", true);
  });

  it("resubmits a rejected edit through Fix", async () => {
    await submitEdit({ ship: "MS Solvik" });
    const [{ id }] = await listVoyageChanges();
    await app.services.database.write((connection) => markRejected(connection, id, "forbidden"));
    await openPath(app, "/settings");

    await pressButton("Fix");
    await pressButton("Save");

    await waitFor(async () =>
      expect(await app.services.database.read(getQueueCounts)).toEqual({ pendingCount: 1, rejectedCount: 0 })
    );
  });
});

describe("delete voyage", () => {
  it("returns to the list without the voyage", async () => {
    await selectMenuAction("Delete voyage");

    await waitFor(() => expect(screen).toHavePathname("/"));
    await waitFor(() => expect(screen.queryByText("Norwegian Fjords")).toBeNull());
  });

  it("says why a voyage with a check-in cannot be deleted", async () => {
    await addLocalPassenger(app.services, VOYAGE_ID, {}, { checkedIn: true });
    await openPath(app, MANIFEST_PATH);

    await pressButton("Manage voyage");

    expect(screen.getByRole("button", { name: "Delete voyage" })).toBeDisabled();
    expect(screen.getByText("Cannot be deleted while 1 passenger is checked in")).toBeOnTheScreen();
  });
});

describe("for a supervisor", () => {
  beforeEach(() => changeRole("supervisor"));

  it.each([
    ["New voyage", "/"],
    ["Manage voyage", MANIFEST_PATH],
  ])("hides the button %s", async (name, path) => {
    app.renderRoute(path);
    await screen.findByText("Norwegian Fjords");

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  it.each(["/voyages/new", `${MANIFEST_PATH}/edit`])("blocks a link to %s", async (path) => {
    app.renderRoute(path);

    expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
  });
});
