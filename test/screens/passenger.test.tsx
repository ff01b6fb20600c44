import { omit } from "es-toolkit";
import { act, screen, waitFor } from "expo-router/testing-library";
import { deletePassenger, editPassenger } from "@/commands/passengerCommands";
import { saveDocumentCheck } from "@/commands/saveDocumentCheck";
import { comparePassport } from "@/domain/documents/comparePassport";
import { buildPassengerFields } from "@/test/support/builders";
import { addDownloadedVoyage } from "@/test/support/device/localRecords";
import { createTestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";
import { openPassengerScreen } from "@/test/support/screens/openPassengerScreen";

function saveScan({ services, details }, passportOverrides) {
  const passportFields = omit(buildPassengerFields(passportOverrides), ["bookingCode", "cabin", "notes"]);
  const comparison = comparePassport(details.passenger, passportFields);
  return act(() => saveDocumentCheck(services, details, { ...comparison, method: "mrz" }));
}

describe("passenger screen", () => {
  it("lists every status reason", async () => {
    await openPassengerScreen({ fields: { docExpiry: "2027-06-01", placeOfBirth: null } });

    expect(screen.getByText("Document expires before voyage end")).toBeOnTheScreen();
    expect(screen.getByText("Passport not checked")).toBeOnTheScreen();
    expect(screen.getByText("Details missing")).toBeOnTheScreen();
    expect(screen.getByText("Signature missing")).toBeOnTheScreen();
  });

  it.each([
    ["Place of birth: missing", { placeOfBirth: null }, "placeOfBirth"],
    ["Complete details", { placeOfBirth: null }, "placeOfBirth"],
    ["Accompanying adult: missing", { birthDate: "2018-01-01" }, "accompanyingAdult"],
    ["Complete details", { birthDate: "2018-01-01" }, "accompanyingAdult"],
  ])("opens the form from %j for %j", async (buttonName, fields, expectedField) => {
    const { passengerPath } = await openPassengerScreen({ fields, checked: true });

    await pressButton(buttonName);

    await waitFor(() =>
      expect(screen).toHavePathnameWithParams(`${passengerPath}/edit?field=${expectedField}`)
    );
  });

  it("opens the scan for the passenger whose passport is not checked", async () => {
    const { details } = await openPassengerScreen();

    await pressButton("Scan passport");

    const expectedUrl = `/voyages/${details.voyage.id}/scan?passengerId=${details.passenger.id}`;
    await waitFor(() => expect(screen).toHavePathnameWithParams(expectedUrl));
  });

  it("opens the chip read from its row", async () => {
    const { passengerPath } = await openPassengerScreen();

    await pressButton(/Read chip/);

    await waitFor(() => expect(screen).toHavePathname(`${passengerPath}/chip`));
  });

  it("hides the chip action on a device without NFC", async () => {
    const { adapters } = await openPassengerScreen();
    await screen.findByText("Read chip");

    act(() => adapters.nfcReader.emitAvailability("absent"));

    await waitFor(() => expect(screen.queryByText("Read chip")).not.toBeOnTheScreen());
  });

  it("compares the scanned values for the source mrz", async () => {
    const app = await openPassengerScreen({ fields: { docNumber: "AA3018275" }, urlSuffix: "?source=mrz" });

    await saveScan(app, { docNumber: "AA3018275" });

    expect(
      await screen.findByLabelText("Passport number: Matches. Record AA3018275. Passport AA3018275.")
    ).toBeOnTheScreen();
  });

  it("opens the comparison of a mismatch from its row", async () => {
    const app = await openPassengerScreen({ fields: { birthDate: "1988-05-14" } });
    await saveScan(app, { birthDate: "1988-03-14" });

    await pressButton(/^Passport scan. Different date of birth/);

    expect(
      screen.getByLabelText("Date of birth: Does not match. Record 14 May 1988. Passport 14 Mar 1988.")
    ).toBeOnTheScreen();
  });

  it("stops showing a match after docNumber is edited", async () => {
    const { services, details } = await openPassengerScreen({ checked: true });

    await act(() => editPassenger(services, details, { docNumber: "ZZ1" }));

    expect(await screen.findByText("Earlier check no longer counts")).toBeOnTheScreen();
  });

  it("copies a differing name from a matching passport", async () => {
    const app = await openPassengerScreen({ fields: { givenNames: "Maya", surname: "Åkesson" } });
    await saveScan(app, { givenNames: "MAJA LINNEA", surname: "AAKESSON" });

    await pressButton("Use passport name");

    expect(await screen.findByRole("heading", { name: "Maja Linnea Åkesson" })).toBeOnTheScreen();
  });

  it("does not offer the name of a mismatching passport", async () => {
    const app = await openPassengerScreen();

    await saveScan(app, { surname: "BERG", docNumber: "ZZ1" });

    await screen.findByText("Passport does not match");
    expect(screen.queryByRole("button", { name: "Use passport name" })).toBeNull();
  });

  it("offers only navigation for a deleted passenger", async () => {
    const { services, details } = await openPassengerScreen({ role: "admin", checked: true, signed: true });

    await act(() => deletePassenger(services, details));

    await screen.findByText(/was removed from this voyage by Jonas Lind today at 12:00/);
    expect(screen.getAllByRole("button")).toHaveLength(
      screen.getAllByRole("button", { name: /^Back/ }).length
    );
  });

  it("reports a passenger that the downloaded voyage does not have", async () => {
    const app = await createTestApp();
    const voyage = await addDownloadedVoyage(app.services);

    app.renderRoute(`/voyages/${voyage.id}/passengers/unknown`);

    expect(await screen.findByText("Passenger not found")).toBeOnTheScreen();
  });
});
