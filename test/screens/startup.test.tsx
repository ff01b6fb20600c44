import { screen } from "expo-router/testing-library";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

const UNREADABLE_TITLE = "The data on this phone can’t be opened";

async function renderWithLockedSecureStore() {
  const app = await createTestApp();
  app.adapters.secureStore.isLocked = true;
  app.renderRoute("/");
  await screen.findByText(UNREADABLE_TITLE);
  return app;
}

describe("startup", () => {
  it("reports a startup failure", async () => {
    const app = await renderWithLockedSecureStore();

    expect(app.adapters.crashReporter.reports).toEqual([expect.objectContaining({ source: "startup" })]);
  });

  it("opens the voyage list when a retry succeeds", async () => {
    const app = await renderWithLockedSecureStore();
    app.adapters.secureStore.isLocked = false;

    await pressButton("Try again");

    expect(await screen.findByRole("heading", { name: "Voyages" })).toBeOnTheScreen();
  });

  it("keeps the database when erasing is cancelled", async () => {
    const app = await renderWithLockedSecureStore();
    app.adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton("Erase and start again");
    await screen.findByText(UNREADABLE_TITLE);

    expect(app.adapters.databaseFile.exists()).toBe(true);
  });

  it("leads from an unknown link to the voyage list", async () => {
    const app = await createTestApp();
    app.renderRoute("/unknown");

    await pressButton("Go to voyages");

    expect(await screen.findByRole("heading", { name: "Voyages" })).toBeOnTheScreen();
  });
});
