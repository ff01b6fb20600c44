import { screen, waitFor } from "expo-router/testing-library";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { fillFields, openPath, pressButton } from "@/test/support/screens/interactions";

const PASSWORD_ROUTE = "POST /auth/password";

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp("agent");
  await openPath(app, "/settings");
  await pressButton("Change password");
  await fillFields({
    "Current password": "first password",
    "New password": "second password",
    "Repeat new password": "second password",
  });
});

it("returns to Settings after the change", async () => {
  app.responses[PASSWORD_ROUTE] = { status: 204, data: "" };

  await pressButton("Save password");

  await waitFor(() => expect(screen).toHavePathname("/settings"));
});

it("rejects a repetition that differs", async () => {
  await fillFields({ "Repeat new password": "second passwort" });

  await pressButton("Save password");

  expect(await screen.findByText("This differs from the new password")).toBeOnTheScreen();
});

it.each([
  [403, "wrongPassword", "This is not your current password"],
  [429, "tooManyAttempts", /^Too many attempts/],
])("shows %d %s beside the field", async (status, code, message) => {
  app.responses[PASSWORD_ROUTE] = { status, data: { error: { code, message: "" } } };

  await pressButton("Save password");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("does not take a captive portal's page for a success", async () => {
  app.responses[PASSWORD_ROUTE] = { status: 200, data: "<html></html>" };

  await pressButton("Save password");

  expect(app.adapters.dialogs.showMessage).toHaveBeenCalledWith("Password not changed", expect.any(String));
});
