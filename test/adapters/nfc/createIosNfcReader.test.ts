import { createIosNfcReader } from "@/adapters/nfc/createIosNfcReader";
import type { SimulatedChipOptions } from "@/dev/chip/types";
import {
  buildReadOptions,
  createFakeLibrary,
  FakeIosManager,
  runUntilIdle,
} from "@/test/adapters/nfc/fakeNfcManagers";

function createReader(chipOptions?: SimulatedChipOptions) {
  const manager = new FakeIosManager(chipOptions);
  return { manager, reader: createIosNfcReader(createFakeLibrary(manager)) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("iOS NFC availability", () => {
  it.each([
    [true, "available"],
    [false, "absent"],
  ])("maps isSupported %s to %s", async (isSupported, expectedAvailability) => {
    const { manager, reader } = createReader();
    manager.isSupported.mockResolvedValue(isSupported);

    expect(await reader.getAvailability()).toBe(expectedAvailability);
  });
});

describe("iOS chip read", () => {
  it("closes the sheet with a success message", async () => {
    const { manager, reader } = createReader();

    await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(manager.alertMessages.at(-1)).toBe("Chip read");
    expect(manager).toMatchObject({ isSheetOpen: false, errorMessage: null });
  });

  it("shows the progress in the sheet", async () => {
    const { manager, reader } = createReader({ tagLossFractions: [0.01] });

    await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(manager.alertMessages).toEqual(
      expect.arrayContaining([
        "Hold the phone to the passport",
        "Put the phone back\n20%",
        "Keep the phone still\n90%",
      ])
    );
  });

  it.each([
    ["Chip not read – keep the phone still and retry", { unresponsiveCall: "connect" }],
    [
      "The chip did not unlock",
      { accessKey: { docNumber: "OTHER0000", birthDate: "700101", docExpiry: "400101" } },
    ],
    ["This chip can’t be read", { isUnreadable: true }],
  ] as const)("closes the sheet with the error %j", async (errorMessage, chipOptions) => {
    const { manager, reader } = createReader(chipOptions);

    await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(manager).toMatchObject({ isSheetOpen: false, errorMessage });
  });

  it("resumes in the same sheet after tag loss", async () => {
    const { manager, reader } = createReader({ tagLossFractions: [0.5] });

    const result = await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(result).toMatchObject({ outcome: "read", integrityStatus: "valid" });
    expect(manager.sheetCount).toBe(1);
  });

  it("resumes in a new sheet after the session expires", async () => {
    const { manager, reader } = createReader();
    const read = reader.readChip(buildReadOptions());
    await jest.advanceTimersByTimeAsync(850);

    manager.expireSession();

    expect(await runUntilIdle(read)).toMatchObject({ outcome: "read" });
    expect(manager.sheetCount).toBe(2);
  });

  it.each([
    ["while polling", 50],
    ["during a transfer", 850],
  ])("returns cancelled for the sheet's Cancel button %s", async (_phase, elapsedMs) => {
    const { manager, reader } = createReader();
    const read = reader.readChip(buildReadOptions());
    await jest.advanceTimersByTimeAsync(elapsedMs);

    manager.pressCancel();

    expect(await runUntilIdle(read)).toEqual({ outcome: "cancelled" });
  });

  it.each([0, 50, 850])("leaves no sheet open after an abort at %i ms", async (elapsedMs) => {
    const { manager, reader } = createReader();
    const controller = new AbortController();
    const read = reader.readChip(buildReadOptions({ signal: controller.signal }));
    await jest.advanceTimersByTimeAsync(elapsedMs);

    controller.abort();
    await runUntilIdle(read);

    expect(manager).toMatchObject({ isSheetOpen: false, errorMessage: null });
  });

  it("completes a retry that starts directly after an abort", async () => {
    const { reader } = createReader({ tagLossFractions: [0.5] });
    const controller = new AbortController();
    const firstRead = reader.readChip(buildReadOptions({ signal: controller.signal }));
    await jest.advanceTimersByTimeAsync(250);
    controller.abort();
    await firstRead;

    expect(await runUntilIdle(reader.readChip(buildReadOptions()))).toMatchObject({ outcome: "read" });
  });

  it("closes the sheet when the reader throws", async () => {
    const { manager, reader } = createReader();
    const error = new Error("No entropy");
    const getRandomBytes = () => {
      throw error;
    };

    const rejection = await runUntilIdle(
      reader.readChip(buildReadOptions({ getRandomBytes })).catch((reason) => reason)
    );

    expect(rejection).toBe(error);
    expect(manager.isSheetOpen).toBe(false);
  });
});
