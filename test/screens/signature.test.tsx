import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { buildStrokes, buildVoyageFields } from "@/test/support/builders";
import { addDownloadedVoyage } from "@/test/support/device/localRecords";
import { pressButton } from "@/test/support/screens/interactions";
import { openPassengerScreen } from "@/test/support/screens/openPassengerScreen";

const NEW_RULES = { version: 2, rulesVersion: 2, rulesText: "No drones on board." };

async function openSignatureScreen(fields = {}) {
  const app = await openPassengerScreen({ fields, checked: true });
  await pressButton(/^Boarding rules/);
  await screen.findByText("Sign the boarding rules");
  return app;
}

async function drawOnPad(pointCount) {
  await pressButton("Continue");
  fireEvent(screen.getByTestId("signature-pad"), "strokesChange", buildStrokes(pointCount));
}

describe("signature screen", () => {
  it("shows the rules before the pad", async () => {
    await openSignatureScreen();

    expect(screen.getByText(buildVoyageFields().rulesText)).toBeOnTheScreen();
    expect(screen.queryByTestId("signature-pad")).toBeNull();
  });

  it.each([
    [19, true],
    [20, false],
  ])("with %i points sets disabled of Accept to %s", async (pointCount, disabled) => {
    await openSignatureScreen();

    await drawOnPad(pointCount);

    expect(screen.getByRole("button", { name: "Accept", disabled })).toBeOnTheScreen();
  });

  it("disables Accept after Clear", async () => {
    await openSignatureScreen();
    await drawOnPad(20);

    await pressButton("Clear");

    expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
  });

  it("returns to a green passenger after Accept", async () => {
    await openSignatureScreen();
    await drawOnPad(20);

    await pressButton("Accept");

    expect(await screen.findByRole("button", { name: "Check in", disabled: false })).toBeOnTheScreen();
  });

  it("keeps the strokes when the write fails", async () => {
    const { adapters } = await openSignatureScreen();
    await drawOnPad(20);
    adapters.databaseFile.failingSqlPattern = /insert into "queuedChanges"/;

    await pressButton("Accept");

    await waitFor(() =>
      expect(adapters.dialogs.showMessage).toHaveBeenCalledWith("Signature not saved", expect.any(String))
    );
    expect(await screen.findByRole("button", { name: "Accept", disabled: false })).toBeOnTheScreen();
  });

  it("asks before Close discards the strokes", async () => {
    const { adapters, passengerPath } = await openSignatureScreen();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await drawOnPad(20);

    await pressButton("Close");

    await waitFor(() => expect(adapters.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(screen).toHavePathname(`${passengerPath}/signature`);
  });

  it("names the adult who signs for a minor", async () => {
    await openSignatureScreen({
      givenNames: "Tuva",
      birthDate: "2018-01-01",
      notes: "Accompanied by Nils Berg",
    });

    await pressButton("Continue");

    expect(screen.getByText("Nils Berg, for Tuva Åkesson")).toBeOnTheScreen();
  });

  it("leads to the form for a minor without an adult", async () => {
    const { passengerPath } = await openSignatureScreen({ birthDate: "2018-01-01" });

    await pressButton("Add accompanying adult");

    await waitFor(() =>
      expect(screen).toHavePathnameWithParams(`${passengerPath}/edit?field=accompanyingAdult`)
    );
  });

  it("announces rules that arrive while the text is shown", async () => {
    const { services } = await openSignatureScreen();

    await act(() => addDownloadedVoyage(services, NEW_RULES));
    await pressButton("Read the new rules");

    expect(screen.getByText("No drones on board.")).toBeOnTheScreen();
  });

  it("discards strokes that were drawn for the previous rules", async () => {
    const { services } = await openSignatureScreen();
    await drawOnPad(20);

    await act(() => addDownloadedVoyage(services, NEW_RULES));
    await pressButton("Read the new rules");
    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Accept" })).toBeDisabled();
  });
});
