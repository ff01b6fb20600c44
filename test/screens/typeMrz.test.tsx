import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { getPassengerPath } from "@/constants/routes";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import type { Passenger } from "@/domain/schemas/passenger";
import { buildVoyage } from "@/test/support/builders";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { createScanApp, type ScanApp } from "@/test/support/screens/createScanApp";
import { fillFields, openPath, pressButton } from "@/test/support/screens/interactions";

const VOYAGE_ID = buildVoyage().id;
const TYPE_MRZ_PATH = `/voyages/${VOYAGE_ID}/type-mrz`;
/** The passport of `buildPassengerFields()`. */
const [FIRST_LINE, SECOND_LINE] = buildMrzLines(buildMrzFields());
const OTHER_PERSON = { givenNames: "Eva", surname: "Berg", docNumber: "ZZ999", birthDate: "1970-01-20" };

let app: ScanApp;

beforeEach(async () => {
  app = await createScanApp();
});

/** Opens the screen above the voyage list, or above the screen of `passenger`. */
async function openScreen(passenger?: Passenger) {
  await openPath(app, passenger ? getPassengerPath(passenger) : TYPE_MRZ_PATH);
  if (passenger) {
    act(() => router.navigate(`${TYPE_MRZ_PATH}?passengerId=${passenger.id}`));
  }
  await screen.findByLabelText("Line 1");
}

async function submitLines(firstLine = FIRST_LINE, secondLine = SECOND_LINE) {
  await fillFields({ "Line 1": firstLine, "Line 2": secondLine });
  await pressButton("Check passport");
}

function waitForPassengerScreen(passenger: Passenger) {
  return waitFor(() => expect(screen).toHavePathname(getPassengerPath(passenger)));
}

describe("MRZ input", () => {
  it("accepts lower case with shortened padding", async () => {
    const passenger = await app.addPassenger();
    await openScreen();

    await submitLines("p<swe aakesson<<maja<linnea", SECOND_LINE.replace(/<+/, "<").toLowerCase());

    await waitForPassengerScreen(passenger);
    expect(await app.readDocumentChecks()).toMatchObject([{ result: "match", mismatchFields: [] }]);
  });

  it("counts the characters without spaces", async () => {
    await openScreen();

    await fillFields({ "Line 1": "P<SWE AA" });

    expect(screen.getByText(/^7 of 44/)).toBeOnTheScreen();
  });

  it("inserts fillers at the cursor of the focused line", async () => {
    await openScreen();
    const input = screen.getByLabelText("Line 2");
    fireEvent(input, "focus");
    await fillFields({ "Line 2": "AB12" });
    fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: 2, end: 2 } } });

    await pressButton("Type <");
    await pressButton("Type <");

    expect(input).toHaveDisplayValue("AB<<12");
  });

  it("distributes two pasted lines", async () => {
    await openScreen();

    await fillFields({ "Line 1": `${FIRST_LINE}\n${SECOND_LINE}` });

    expect(screen.getByLabelText("Line 1")).toHaveDisplayValue(FIRST_LINE);
    expect(screen.getByLabelText("Line 2")).toHaveDisplayValue(SECOND_LINE);
  });

  it.each([
    ["", "Type this line of the passport"],
    ["AA3018275", "This line needs 44 characters, but has 9"],
    ["AA-3018275", "Use only A to Z, digits and <"],
  ])("shows a field error for the second line %j", async (secondLine, expectedError) => {
    await openScreen();

    await submitLines(FIRST_LINE, secondLine);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it.each([
    ["Passport number", SECOND_LINE.replace("AA30", "AA3O")],
    ["Date of birth", SECOND_LINE.replace("880314", "880315")],
    ["End of line 2", SECOND_LINE.replace("<", "1")],
    ["Nationality", SECOND_LINE.replace("SWE", "5WE")],
  ])("names the mistyped part %j without saving", async (expectedLabel, secondLine) => {
    await app.addPassenger();
    await openScreen();

    await submitLines(FIRST_LINE, secondLine);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(await app.readDocumentChecks()).toEqual([]);
  });
});

describe("passport lookup", () => {
  it("replaces the screen with the matching passenger's", async () => {
    const passenger = await app.addPassenger();
    await openScreen();
    await submitLines();
    await waitForPassengerScreen(passenger);

    await act(async () => router.back());

    expect(screen).toHavePathname("/");
  });

  it("stores the access key of a match", async () => {
    const passenger = await app.addPassenger();
    await openScreen();

    await submitLines();

    await waitForPassengerScreen(passenger);
    expect(app.services.scanStore.getState().scannedPassport).toMatchObject({
      passengerId: passenger.id,
      accessKey: { docNumber: "AA3018275", birthDate: "880314", docExpiry: "360209" },
    });
  });

  it("saves a mismatch only after confirmation", async () => {
    const passenger = await app.addPassenger({ birthDate: "1988-03-15" });
    await openScreen();
    await submitLines();
    await screen.findByText("Passport does not match");
    expect(await app.readDocumentChecks()).toEqual([]);

    await pressButton("Confirm mismatch");

    await waitForPassengerScreen(passenger);
    expect(await app.readDocumentChecks()).toMatchObject([
      { result: "mismatch", mismatchFields: ["birthDate"] },
    ]);
  });

  it("saves the check for the chosen one of several candidates", async () => {
    await app.addPassenger({ cabin: "8042" });
    const chosenPassenger = await app.addPassenger({ cabin: "9001" });
    await openScreen();
    await submitLines();

    await pressButton(/Cabin 9001/);

    await waitForPassengerScreen(chosenPassenger);
    expect(await app.readDocumentChecks()).toMatchObject([{ passengerId: chosenPassenger.id }]);
  });

  it("asks before using a match by name alone", async () => {
    await app.addPassenger({ docNumber: null, birthDate: null });
    await openScreen();

    await submitLines();

    expect(await screen.findByText("Whose passport is this?")).toBeOnTheScreen();
  });

  it("prefills a new passenger from an unmatched passport", async () => {
    await openScreen();
    await submitLines();

    await pressButton("Add as new passenger");

    expect(await screen.findByLabelText("Passport number")).toHaveDisplayValue("AA3018275");
  });

  it("offers no new passenger while the download is incomplete", async () => {
    await app.services.database.write((connection) =>
      connection.updateTable("voyages").set({ isDownloaded: 0 }).execute()
    );
    await openScreen();

    await submitLines();

    expect(await screen.findByText("Not found yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add as new passenger" })).toBeNull();
  });
});

describe("passport check of a given passenger", () => {
  it("returns to the passenger's screen without adding another", async () => {
    const passenger = await app.addPassenger();
    await openScreen(passenger);
    await submitLines();
    await waitForPassengerScreen(passenger);
    expect(screen).toHavePathnameWithParams(`${getPassengerPath(passenger)}?source=mrz`);

    await act(async () => router.back());

    expect(screen).toHavePathname("/");
  });

  it.each([
    ["another passenger", OTHER_PERSON],
    ["a twin without a docNumber", { givenNames: "Elsa", docNumber: null }],
  ])("offers the passport's holder when opened from %s", async (_description, openedInput) => {
    const holder = await app.addPassenger();
    await openScreen(await app.addPassenger(openedInput));
    await submitLines();

    await pressButton(/^Åkesson, Maja Linnea/);

    await waitForPassengerScreen(holder);
    expect(await app.readDocumentChecks()).toMatchObject([{ passengerId: holder.id, result: "match" }]);
  });

  it("does not offer to edit the record for another passenger's passport", async () => {
    await app.addPassenger();
    await openScreen(await app.addPassenger(OTHER_PERSON));

    await submitLines();

    await screen.findByText("Passport does not match");
    expect(screen.queryByText("Edit the record")).toBeNull();
  });

  it("saves nothing for an unconfirmed identity", async () => {
    await openScreen(await app.addPassenger({ ...OTHER_PERSON, docNumber: null, birthDate: null }));

    await submitLines();

    expect(await screen.findByText("Identity not confirmed")).toBeOnTheScreen();
    expect(await app.readDocumentChecks()).toEqual([]);
  });
});
