// A separate file, because expo-font does not load a font again after another test has loaded it.
import { Asset } from "expo-asset";
import { screen } from "expo-router/testing-library";
import { createTestApp } from "@/test/support/screens/createTestApp";

it("opens the voyage list when a font fails to load", async () => {
  jest.spyOn(Asset.prototype, "downloadAsync").mockRejectedValueOnce(new Error("Font file is unreadable"));
  const app = await createTestApp();

  app.renderRoute("/");

  expect(await screen.findByRole("heading", { name: "Voyages" })).toBeOnTheScreen();
  expect(app.adapters.crashReporter.reports).toEqual([expect.objectContaining({ source: "startup" })]);
});
