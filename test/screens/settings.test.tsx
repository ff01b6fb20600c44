import { screen, waitFor } from "expo-router/testing-library";
import { getQueueCounts, listQueuedChanges, markRejected } from "@/database/changeQueue";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

async function renderSettings({ role = "agent", steps = null, rejectedCount = 0 } = {}) {
  const app = await createTestApp(role);
  const voyage = await addDownloadedVoyage(app.services);
  if (steps) {
    await addLocalPassenger(
      app.services,
      voyage.id,
      { givenNames: "Lena", surname: "Vogt", bookingCode: "NF-20417" },
      steps
    );
    await addLocalPassenger(app.services, voyage.id);
  }
  await app.services.database.write(async (connection) => {
    const creates = (await listQueuedChanges(connection)).filter(({ isCreate }) => isCreate);
    for (const { change } of creates.slice(0, rejectedCount)) {
      await markRejected(connection, change.id, "bookingCodeTaken");
    }
  });
  app.renderRoute("/settings");
  await screen.findByText(steps ? /\d changes pending/ : "No changes pending");
  return app;
}

describe("settings screen", () => {
  it("shows the user's role", async () => {
    await renderSettings({ role: "supervisor" });

    expect(screen.getByText("Supervisor")).toBeOnTheScreen();
  });

  it("sends a request on force sync", async () => {
    const app = await renderSettings();
    await screen.findByText("You’re offline.");
    app.adapters.http.sendRequest.mockClear();

    await pressButton("Sync now");

    await waitFor(() => expect(app.adapters.http.sendRequest).toHaveBeenCalled(), { timeout: 200 });
  });

  it("passes the selected appearance to the system", async () => {
    const app = await renderSettings();

    await pressButton(/Appearance/);
    await pressButton(/Dark/, "radio");

    expect(app.adapters.systemAppearance.setAppearance).toHaveBeenLastCalledWith("dark");
  });

  it("returns to sign-in after sign-out", async () => {
    await renderSettings();

    await pressButton("Sign out");

    expect(await screen.findByText("Staff sign-in")).toBeOnTheScreen();
  });

  it("blocks sign-out while changes are pending", async () => {
    const app = await renderSettings({ steps: {} });

    await pressButton("Sign out");

    expect(app.adapters.dialogs.showMessage).toHaveBeenCalledWith(
      "Sync before you sign out",
      expect.stringContaining("2 changes are only on this phone")
    );
  });

  it("disables clearing local data while changes are pending", async () => {
    await renderSettings({ steps: {} });

    expect(screen.getByRole("button", { name: "Clear local data" })).toBeDisabled();
  });

  it("keeps the queue when the user is switched", async () => {
    await renderSettings({ steps: {} });

    await pressButton(/Switch user/);

    expect(await screen.findByText(/2 changes are safe on this phone/)).toBeOnTheScreen();
  });
});

describe("rejected changes", () => {
  it("names the booking code that is taken", async () => {
    await renderSettings({ steps: {}, rejectedCount: 1 });

    expect(await screen.findByText("Booking code NF-20417 is already in use")).toBeOnTheScreen();
  });

  it("opens the passenger form on Fix", async () => {
    await renderSettings({ steps: {}, rejectedCount: 1 });

    await pressButton("Fix");

    expect(await screen.findByDisplayValue("NF-20417")).toBeOnTheScreen();
  });

  it.each([
    ["Retry", 1, { pendingCount: 2, rejectedCount: 0 }],
    ["Retry all", 2, { pendingCount: 2, rejectedCount: 0 }],
    ["Discard", 1, { pendingCount: 1, rejectedCount: 0 }],
  ])("updates the queue on %s", async (buttonName, rejectedCount, expectedCounts) => {
    const app = await renderSettings({ steps: {}, rejectedCount });

    await pressButton(buttonName);

    await waitFor(async () =>
      expect(await app.services.database.read(getQueueCounts)).toEqual(expectedCounts)
    );
  });

  it("refers an agent to a supervisor for discarding a check-in", async () => {
    const app = await renderSettings({ steps: { checkedIn: true }, rejectedCount: 1 });

    await pressButton("Discard");

    expect(app.adapters.dialogs.showMessage).toHaveBeenCalledWith("Ask a supervisor", expect.any(String));
  });
});
