import { act, screen, waitFor } from "expo-router/testing-library";
import { editPassenger, overrideStatus } from "@/commands/passengerCommands";
import { fillFields, pressButton } from "@/test/support/screens/interactions";
import { openPassengerScreen } from "@/test/support/screens/openPassengerScreen";

async function enterReason(actionName, reason) {
  await pressButton("More actions");
  await pressButton(actionName);
  await fillFields({ Reason: reason });
}

describe("passenger menu", () => {
  it.each([
    ["agent", "Override status"],
    ["admin", "Override status"],
    ["agent", "Delete passenger"],
    ["supervisor", "Delete passenger"],
  ])("hides from the role %s the action %j", async (role, actionName) => {
    await openPassengerScreen({ role, checked: true, fields: { docExpiry: "2027-06-01" } });

    await pressButton("More actions");

    await screen.findByText("Undo check-in");
    expect(screen.queryByText(actionName)).toBeNull();
  });
});

describe("undoing a check-in", () => {
  it("requires a reason", async () => {
    await openPassengerScreen({ checkedIn: true });
    await enterReason("Undo check-in", " ");

    await pressButton("Undo check-in");

    expect(await screen.findByText("Enter a reason")).toBeOnTheScreen();
  });

  it("shows the reason in the audit entry", async () => {
    await openPassengerScreen({ checkedIn: true });
    await enterReason("Undo check-in", "Wrong twin");

    await pressButton("Undo check-in");

    expect(await screen.findByText("Reason: Wrong twin")).toBeOnTheScreen();
  });

  it("allows another check-in on the same screen", async () => {
    await openPassengerScreen({ checked: true, signed: true });
    await pressButton("Check in");
    await screen.findByText("Passenger checked in");
    await pressButton("Dismiss");
    await enterReason("Undo check-in", "Went ashore");
    await pressButton("Undo check-in");

    await pressButton("Check in");

    await waitFor(() => expect(screen.getAllByText("Passenger checked in")).toHaveLength(2));
  });

  it("keeps the reason when the user declines to discard it", async () => {
    const { adapters } = await openPassengerScreen({ checkedIn: true });
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterReason("Undo check-in", "Wrong twin");

    await pressButton("Dismiss");

    await waitFor(() => expect(adapters.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong twin");
  });

  it("keeps the reason when the write fails", async () => {
    const { adapters } = await openPassengerScreen({ checkedIn: true });
    await enterReason("Undo check-in", "Wrong twin");
    adapters.databaseFile.failingSqlPattern = /insert into "queuedChanges"/;

    await pressButton("Undo check-in");

    await waitFor(() => expect(adapters.dialogs.showMessage).toHaveBeenCalled());
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong twin");
  });
});

describe("overriding the status", () => {
  it("rejects a reason of 9 characters", async () => {
    await openPassengerScreen({ role: "supervisor" });
    await enterReason("Override status", "123456789");

    await pressButton("Save override");

    expect(await screen.findByText("Use at least 10 characters")).toBeOnTheScreen();
  });

  it.each([
    ["Allow boarding", "Status Green"],
    ["Stop boarding", "Status Red"],
  ])("applies the choice %j", async (choice, expectedLabel) => {
    await openPassengerScreen({ role: "supervisor" });
    await enterReason("Override status", "Captain's decision");

    await pressButton(choice, "radio");
    await pressButton("Save override");

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("removes an override", async () => {
    const { services, details } = await openPassengerScreen({ role: "supervisor" });
    await act(() => overrideStatus(services, details, "green", "Captain's decision"));
    await screen.findByText("Allowed by a supervisor");
    await enterReason("Override status", "Decision withdrawn");

    await pressButton("Remove override", "radio");
    await pressButton("Save override");

    expect(await screen.findByLabelText("Status Amber")).toBeOnTheScreen();
  });

  it("does not cover a red reason that arrives while the sheet is open", async () => {
    const { services, details } = await openPassengerScreen({ role: "supervisor" });
    await enterReason("Override status", "Unable to sign");
    await act(() => editPassenger(services, details, { docExpiry: "2027-06-01" }));
    await screen.findByLabelText("Status Red");

    await pressButton("Save override");

    await screen.findByText("Override ended");
    expect(screen.getByLabelText("Status Red")).toBeOnTheScreen();
  });
});

describe("deleting a passenger", () => {
  it.each([true, false])("sets deleted to the confirmation result %s", async (isConfirmed) => {
    const app = await openPassengerScreen({ role: "admin" });
    app.adapters.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    await pressButton("More actions");

    await pressButton("Delete passenger");
    await act(() => jest.runOnlyPendingTimersAsync());

    expect((await app.getStoredDetails()).passenger.deleted).toBe(isConfirmed);
  });

  it("is disabled with its reason for a checked-in passenger", async () => {
    await openPassengerScreen({ role: "admin", checkedIn: true });

    await pressButton("More actions");

    const row = screen.getByRole("button", { name: "Delete passenger", disabled: true });
    expect(row).toHaveTextContent(/A checked-in passenger cannot be deleted/);
  });
});
