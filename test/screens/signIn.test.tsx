import { screen } from "expo-router/testing-library";
import { buildStaffUser } from "@/test/support/builders";
import { addDownloadedVoyage, addLocalPassenger } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { fillFields, pressButton } from "@/test/support/screens/interactions";

const HOUR_MS = 60 * 60 * 1000;

async function submitCredentials(email = "jonas@example.com") {
  await fillFields({ "E-mail": email, Password: "correct password" });
  await pressButton("Sign in");
}

describe("sign-in screen", () => {
  it("opens the voyage list after a successful login", async () => {
    const app = await createTestApp(null);
    const data = { accessToken: "a", refreshToken: "r", expiresAt: "", user: buildStaffUser() };
    app.responses["POST /auth/login"] = { status: 200, data };
    app.renderRoute("/");

    await submitCredentials();

    expect(await screen.findByRole("heading", { name: "Voyages" })).toBeOnTheScreen();
  });

  it.each([
    [401, "invalidCredentials", "Wrong e-mail or password"],
    [429, "tooManyAttempts", "Too many attempts. Wait a few minutes and try again."],
  ])("explains a %i response", async (status, code, expectedMessage) => {
    const app = await createTestApp(null);
    app.responses["POST /auth/login"] = { status, data: { error: { code, message: "" } } };
    app.renderRoute("/");

    await submitCredentials();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("plays the error haptic for a rejected login", async () => {
    const app = await createTestApp(null);
    const data = { error: { code: "invalidCredentials", message: "" } };
    app.responses["POST /auth/login"] = { status: 401, data };
    app.renderRoute("/");

    await submitCredentials();

    await screen.findByText("Wrong e-mail or password");
    expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([["error"]]);
  });

  it("reports a captive portal's 401 as an unreachable server", async () => {
    const app = await createTestApp(null);
    app.responses["POST /auth/login"] = { status: 401, data: "<html>Log in to the Wi-Fi</html>" };
    app.renderRoute("/");

    await submitCredentials();

    expect(await screen.findByText(/The server can’t be reached/)).toBeOnTheScreen();
  });

  it("shows a field error for a malformed email", async () => {
    const app = await createTestApp(null);
    app.renderRoute("/");

    await submitCredentials("jonas");

    expect(await screen.findByText("Enter an e-mail address like name@company.com")).toBeOnTheScreen();
  });

  it("shows the pending count after the offline window has expired", async () => {
    const app = await createTestApp("agent");
    const voyage = await addDownloadedVoyage(app.services);
    await addLocalPassenger(app.services, voyage.id);
    app.adapters.clock.offsetMs = 72 * HOUR_MS;

    app.renderRoute("/");

    expect(await screen.findByText(/Your 72 hours are over. 1 change is safe/)).toBeOnTheScreen();
  });
});
