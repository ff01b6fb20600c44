import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { addLocalPassenger } from "@/test/support/device/localRecords";
import { pressButton } from "@/test/support/screens/interactions";
import { openPassengerScreen } from "@/test/support/screens/openPassengerScreen";

const GREEN = { checked: true, signed: true };

describe("check-in on the passenger screen", () => {
  it("is disabled with the status reason", async () => {
    await openPassengerScreen({ checked: true });

    const button = screen.getByRole("button", { name: "Check in", disabled: true });

    expect(button).toHaveProp("accessibilityHint", "Signature missing");
  });

  it("stores the check-in before it confirms it", async () => {
    const app = await openPassengerScreen(GREEN);

    await pressButton("Check in");

    await screen.findByText("Maja is checked in");
    expect((await app.getStoredDetails()).passenger.checkedIn).toBe(true);
  });

  it("treats a double tap as one check-in", async () => {
    const { adapters } = await openPassengerScreen(GREEN);
    const button = screen.getByRole("button", { name: "Check in" });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText("Passenger checked in");
    expect(adapters.haptics.playFeedback.mock.calls).toEqual([["success"]]);
  });

  it("shows an error instead of the confirmation when the write fails", async () => {
    const { adapters } = await openPassengerScreen(GREEN);
    adapters.databaseFile.failingSqlPattern = /insert into "queuedChanges"/;

    await pressButton("Check in");

    await waitFor(() =>
      expect(adapters.dialogs.showMessage).toHaveBeenCalledWith("Not checked in", expect.any(String))
    );
    expect(screen.queryByText(/checked in/i)).toBeNull();
  });

  it("replaces the screen with that of a cabin mate", async () => {
    const { services, details } = await openPassengerScreen({ ...GREEN, fields: { cabin: "8042" } });
    await act(() => addLocalPassenger(services, details.voyage.id, { givenNames: "Nils", cabin: "8042" }));
    await pressButton("Check in");

    await pressButton(/^Åkesson, Nils/);
    await screen.findByRole("heading", { name: "Nils Åkesson" });
    act(() => router.back());

    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  it("removes the screen from the stack for the next scan", async () => {
    const { details } = await openPassengerScreen({ checkedIn: true });

    await pressButton("Scan next passenger");
    await waitFor(() => expect(screen).toHavePathname(`/voyages/${details.voyage.id}/scan`));
    act(() => router.back());

    await waitFor(() => expect(screen).toHavePathname("/"));
  });

  it.each(["mrz", "qr"])("warns of an earlier check-in for the source %s", async (source) => {
    await openPassengerScreen({ checkedIn: true, urlSuffix: `?source=${source}` });

    expect(screen.getByRole("heading", { name: "Already checked in" })).toBeOnTheScreen();
  });

  it("shows no warning for a checked-in passenger without a source", async () => {
    await openPassengerScreen({ checkedIn: true });

    expect(screen.getByText("Today at 12:00 by Jonas Lind")).toBeOnTheScreen();
    expect(screen.queryByText("Already checked in")).toBeNull();
  });

  it("shows no warning for the check-in that follows a scan", async () => {
    await openPassengerScreen({ ...GREEN, urlSuffix: "?source=qr" });

    await pressButton("Check in");

    await screen.findByText("Passenger checked in");
    expect(screen.queryByText("Already checked in")).toBeNull();
  });
});
