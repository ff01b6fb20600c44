import { screen, waitFor } from "expo-router/testing-library";
import { buildStaffUser } from "@/test/support/builders";
import { createTestApp, type TestApp } from "@/test/support/screens/createTestApp";
import { fillFields, openPath, pressButton } from "@/test/support/screens/interactions";

const SIGNED_IN_ADMIN = buildStaffUser({ role: "admin" });
const OTHER_ADMIN = buildStaffUser({ id: "marta", displayName: "Marta Keller", role: "admin" });
const AGENT = buildStaffUser({ id: "lena", displayName: "Lena Vogt", email: "lena@example.com" });

let app: TestApp;

function setListedUsers(users) {
  app.responses["GET /staff"] = { status: 200, data: { users } };
}

/** Also makes later list requests fail, so that the screen can only show the response to the save. */
function setSaveResponse(route, user) {
  app.responses[route] = { status: 200, data: { user } };
  app.responses["GET /staff"] = undefined;
}

function listSentBodies(method) {
  const requests = app.adapters.http.sendRequest.mock.calls.map(([request]) => request);
  return requests.filter((request) => request.method === method).map(({ data }) => JSON.parse(data));
}

async function openList(otherUsers = []) {
  app = await createTestApp("admin");
  setListedUsers([SIGNED_IN_ADMIN, ...otherUsers]);
  await openPath(app, "/settings");
  await pressButton(/Staff accounts/);
}

it("loads the list on a retry after being offline", async () => {
  app = await createTestApp("admin");
  app.renderRoute("/accounts");
  await screen.findByText("You’re offline");
  setListedUsers([SIGNED_IN_ADMIN, AGENT]);

  await pressButton("Try again");

  expect(await screen.findByText("Lena Vogt")).toBeOnTheScreen();
});

it("hides the staff accounts in a supervisor's settings", async () => {
  (await createTestApp("supervisor")).renderRoute("/settings");
  await screen.findByText("Change password");

  expect(screen.queryByText("Staff accounts")).toBeNull();
});

it.each(["/accounts", "/accounts/new", "/accounts/lena"])(
  "blocks a supervisor's link to %s",
  async (path) => {
    (await createTestApp("supervisor")).renderRoute(path);

    expect(await screen.findByText("Not available for your role")).toBeOnTheScreen();
  }
);

describe("new account", () => {
  beforeEach(async () => {
    await openList();
    await pressButton("Add staff member");
    await fillFields({ Name: "Lena Vogt", "E-mail": "lena@example.com", Password: "first password" });
  });

  it("appears in the list after the save", async () => {
    setSaveResponse("POST /staff", AGENT);

    await pressButton("Add account");

    expect(await screen.findByRole("button", { name: /^Lena Vogt. Agent/ })).toBeOnTheScreen();
  });

  it("shows emailTaken beside the field", async () => {
    app.responses["POST /staff"] = { status: 409, data: { error: { code: "emailTaken", message: "" } } };

    await pressButton("Add account");

    expect(await screen.findByText("This e-mail address already has an account")).toBeOnTheScreen();
  });

  it("keeps the input after a network error", async () => {
    await pressButton("Add account");

    expect(app.adapters.dialogs.showMessage).toHaveBeenCalledWith(
      "Account not added",
      expect.stringContaining("can’t be reached")
    );
    expect(screen.getByDisplayValue("Lena Vogt")).toBeOnTheScreen();
  });
});

describe("another user's account", () => {
  beforeEach(async () => {
    await openList([AGENT]);
    await pressButton(/^Lena Vogt/);
  });

  it("sends only the changed role", async () => {
    await pressButton("Edit account");
    await pressButton(/Supervisor/, "radio");

    await pressButton("Save");

    expect(listSentBodies("patch")).toEqual([{ role: "supervisor" }]);
  });

  it("sends only the password on a reset", async () => {
    await pressButton("Reset password");
    await fillFields({ "New password": "second password" });

    await pressButton("Set new password");

    expect(listSentBodies("patch")).toEqual([{ password: "second password" }]);
  });

  it("can be reactivated after a deactivation", async () => {
    setSaveResponse("PATCH /staff/lena", { ...AGENT, active: false });

    await pressButton("Deactivate account");
    await pressButton("Reactivate account");

    expect(listSentBodies("patch")).toEqual([{ active: false }, { active: true }]);
  });
});

describe("the last active administrator", () => {
  beforeEach(async () => {
    await openList([{ ...OTHER_ADMIN, active: false }]);
    await pressButton(/^Jonas Lind/);
  });

  it("cannot be deactivated", () => {
    expect(screen.getByRole("button", { name: "Deactivate account" })).toBeDisabled();
  });

  it("is offered no other role", async () => {
    await pressButton("Edit account");

    expect(await screen.findAllByRole("radio")).toHaveLength(1);
  });
});

describe("the signed-in administrator, with another one active", () => {
  const route = `PATCH /staff/${SIGNED_IN_ADMIN.id}`;

  beforeEach(async () => {
    await openList([OTHER_ADMIN]);
    await pressButton(/^Jonas Lind/);
  });

  it("returns to Settings with the new role after a demotion", async () => {
    setSaveResponse(route, { ...SIGNED_IN_ADMIN, role: "supervisor" });
    await pressButton("Edit account");
    await pressButton(/Supervisor/, "radio");

    await pressButton("Save");

    await waitFor(() => expect(screen).toHavePathname("/settings"));
    expect(screen.getByText("Supervisor")).toBeOnTheScreen();
  });

  it("returns to sign-in after a deactivation", async () => {
    setSaveResponse(route, { ...SIGNED_IN_ADMIN, active: false });

    await pressButton("Deactivate account");

    expect(await screen.findByText("You were signed out.")).toBeOnTheScreen();
  });

  it("gets the password change instead of a reset", async () => {
    await pressButton("Change password");

    expect(await screen.findByLabelText("Current password")).toBeOnTheScreen();
  });
});
