import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { fillFields, pressButton } from "@/test/support/screens/interactions";
import { buildChipData, openChipRead } from "@/test/support/screens/openChipRead";

const WAITING_TITLE = "Hold the phone to the passport";
const PHOTO_PROGRESS = {
  phase: "readingPhoto",
  isResuming: false,
  overallFraction: 0.6,
  photoFraction: 0.64,
  fields: buildMrzFields(),
} as const;

describe("chip read access key", () => {
  it("uses the scanned passport instead of the record", async () => {
    const { nfcReader } = await openChipRead({ record: { birthDate: "1988-05-14" } });

    expect(nfcReader.reads).toMatchObject([{ accessKey: { birthDate: "880314" } }]);
  });

  it("ignores the scan of another passenger", async () => {
    const { nfcReader } = await openChipRead({ scanOwner: "otherPassenger" });

    expect(nfcReader.reads).toEqual([]);
  });

  it("combines a typed value with the record's values", async () => {
    const { nfcReader } = await openChipRead({
      scanOwner: "otherPassenger",
      record: { birthDate: "1990-12-01", docExpiry: "2031-07-30" },
    });

    await fillFields({ "Passport number": "x12345" });
    await pressButton("Start reading");
    await screen.findByText(WAITING_TITLE);

    expect(nfcReader.reads).toMatchObject([
      { accessKey: { docNumber: "X12345<<<", birthDate: "901201", docExpiry: "310730" } },
    ]);
  });

  it("requires a value that the record lacks", async () => {
    await openChipRead({ scanOwner: "otherPassenger", record: { docNumber: null } });

    await pressButton("Start reading");

    expect(await screen.findByText("Use 1 to 9 letters or digits")).toBeOnTheScreen();
  });

  it("keeps the typed values after access is denied", async () => {
    await openChipRead({ scanOwner: "otherPassenger", results: [{ outcome: "accessDenied" }] });
    await fillFields({ "Passport number": "X12345" });
    await pressButton("Start reading");

    await pressButton("Correct details");

    expect(screen.getByLabelText("Passport number")).toHaveDisplayValue("X12345");
  });

  it("offers a scan of this passenger's passport after access is denied", async () => {
    const { passenger } = await openChipRead({ results: [{ outcome: "accessDenied" }] });

    await pressButton("Scan passport");

    expect(screen).toHaveSearchParams({
      voyageId: passenger.voyageId,
      passengerId: passenger.id,
      returnTo: "chip",
    });
    expect(screen).toHavePathname(`/voyages/${passenger.voyageId}/scan`);
  });
});

describe("chip read in progress", () => {
  it.each([
    [{}, "Match"],
    [{ surname: "Berg" }, "Name differs"],
    [{ birthDate: "1988-05-14" }, "Differs"],
  ])("compares the record %j while the photo loads", async (record, expectedLabel) => {
    const { nfcReader } = await openChipRead({ record });

    act(() => nfcReader.reads[0]?.onProgress?.(PHOTO_PROGRESS));

    expect(screen.getByLabelText(`Name and dates: ${expectedLabel}`)).toBeOnTheScreen();
  });

  it("keeps the photo's progress after tag loss", async () => {
    const { nfcReader } = await openChipRead();

    act(() => nfcReader.reads[0]?.onProgress?.({ ...PHOTO_PROGRESS, isResuming: true }));

    expect(screen.getByText("Put the phone back")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photo: 64%")).toBeOnTheScreen();
  });

  it.each(["Cancel", "Close"])("is aborted by %s", async (name) => {
    const { nfcReader } = await openChipRead();

    await pressButton(name);

    expect(nfcReader.reads.map(({ signal }) => signal?.aborted)).toEqual([true]);
  });

  it("is aborted when another screen covers it", async () => {
    const { nfcReader, passenger } = await openChipRead();

    act(() => router.navigate(`/voyages/${passenger.voyageId}/passengers/new`));

    expect(nfcReader.reads.map(({ signal }) => signal?.aborted)).toEqual([true]);
  });

  it("is aborted in the background", async () => {
    const { adapters, nfcReader } = await openChipRead();

    act(() => adapters.appState.emitEvent(false));

    expect(await screen.findByText("The read was stopped")).toBeOnTheScreen();
    expect(nfcReader.reads[0]?.signal?.aborted).toBe(true);
  });
});

describe("failed chip read", () => {
  it.each([
    ["timeout", "Chip not read – keep the phone still and retry"],
    ["accessDenied", "The chip did not unlock"],
    ["unreadable", "This chip can’t be read"],
  ] as const)("explains the outcome %s", async (outcome, name) => {
    await openChipRead({ results: [{ outcome }] });

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  });

  it.each(["timeout", "accessDenied", "unreadable", "cancelled"] as const)(
    "saves nothing for %s",
    async (outcome) => {
      const { finishRead, getDetails } = await openChipRead();

      await finishRead({ outcome });

      expect((await getDetails()).documentChecks).toEqual([]);
    }
  );

  it("can be retried after a timeout", async () => {
    await openChipRead({ results: [{ outcome: "timeout" }, buildChipData()] });

    await pressButton("Retry");

    expect(await screen.findByText("Verified")).toBeOnTheScreen();
  });

  it("reports an exception of the reader", async () => {
    const { adapters, nfcReader } = await openChipRead({ scanOwner: "otherPassenger" });
    const error = new Error("No entropy");
    jest.spyOn(nfcReader, "readChip").mockRejectedValue(error);

    await pressButton("Start reading");
    await screen.findByText("This chip can’t be read");

    expect(adapters.crashReporter.reports).toContainEqual({ error, source: "command" });
  });
});

describe("chip read without NFC", () => {
  it.each(["off", "absent"] as const)("does not start while NFC is %s", async (availability) => {
    const { nfcReader } = await openChipRead({ availability });

    expect(nfcReader.reads).toEqual([]);
  });

  it("opens the NFC settings", async () => {
    const { nfcReader } = await openChipRead({ availability: "off" });

    await pressButton("Open NFC settings");

    expect(nfcReader.openSettings).toHaveBeenCalledTimes(1);
  });

  it("starts on return from the settings", async () => {
    const { adapters, nfcReader } = await openChipRead({ availability: "off" });
    act(() => adapters.appState.emitEvent(false));

    nfcReader.availability = "available";
    act(() => adapters.appState.emitEvent(true));

    expect(await screen.findByText(WAITING_TITLE)).toBeOnTheScreen();
  });

  it("does not start while the settings are still open", async () => {
    const { adapters, nfcReader } = await openChipRead({ availability: "off" });
    act(() => adapters.appState.emitEvent(false));

    nfcReader.emitAvailability("available");
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(nfcReader.reads).toEqual([]);
  });

  it("aborts the read when NFC is switched off", async () => {
    const { nfcReader } = await openChipRead();

    nfcReader.emitAvailability("off");
    await screen.findByText("NFC is turned off");

    expect(nfcReader.reads[0]?.signal?.aborted).toBe(true);
  });
});
