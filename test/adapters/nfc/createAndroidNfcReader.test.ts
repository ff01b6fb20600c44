import { createAndroidNfcReader } from "@/adapters/nfc/createAndroidNfcReader";
import type { SimulatedChipOptions } from "@/dev/chip/types";
import {
  buildReadOptions,
  createFakeLibrary,
  FakeAndroidManager,
  NATIVE_CALL_MS,
  runUntilIdle,
} from "@/test/adapters/nfc/fakeNfcManagers";

function createReader(chipOptions?: SimulatedChipOptions) {
  const manager = new FakeAndroidManager(chipOptions);
  return { manager, reader: createAndroidNfcReader(createFakeLibrary(manager)) };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("Android NFC availability", () => {
  it.each([
    [true, true, "available"],
    [true, false, "off"],
    [false, false, "absent"],
  ])("maps isSupported %s with isEnabled %s to %s", async (isSupported, isEnabled, expectedAvailability) => {
    const { manager, reader } = createReader();
    manager.isSupported.mockResolvedValue(isSupported);
    manager.isEnabled.mockResolvedValue(isEnabled);

    expect(await reader.getAvailability()).toBe(expectedAvailability);
  });

  it("does not start the library without NFC", async () => {
    const { manager, reader } = createReader();
    manager.isSupported.mockResolvedValue(false);

    await reader.getAvailability();

    expect(manager.start).not.toHaveBeenCalled();
  });

  it("notifies the remaining subscriber of a state change", () => {
    const { manager, reader } = createReader();
    const notifications: string[] = [];
    reader.subscribe(() => notifications.push("first"));
    const unsubscribe = reader.subscribe(() => notifications.push("second"));

    unsubscribe();
    manager.listeners.get("StateChanged")?.({ state: "on" });

    expect(notifications).toEqual(["first"]);
  });

  it("rejects when the settings do not open", async () => {
    const { manager, reader } = createReader();
    manager.goToNfcSetting.mockResolvedValue(false);

    await expect(reader.openSettings()).rejects.toThrow("ACTION_NFC_SETTINGS");
  });
});

describe("Android chip read", () => {
  it("polls in reader mode without the NDEF check", async () => {
    const { manager, reader } = createReader({ unresponsiveCall: "connect" });

    reader.readChip(buildReadOptions());
    await jest.advanceTimersByTimeAsync(50);

    expect(manager.readerModeOptions).toEqual({
      isReaderModeEnabled: true,
      readerModeDelay: 1000,
      readerModeFlags: 0x1_83,
    });
  });

  it("resumes after tag loss", async () => {
    const { reader } = createReader({ tagLossFractions: [0.5] });

    const result = await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(result).toMatchObject({ outcome: "read", integrityStatus: "valid" });
  });

  it("raises the transceive timeout for each connection", async () => {
    const { manager, reader } = createReader({ tagLossFractions: [0.5] });

    await runUntilIdle(reader.readChip(buildReadOptions()));

    expect(manager.setTimeout.mock.calls).toEqual([[10_000], [10_000]]);
  });

  it("keeps polling after tags without ISO-DEP", async () => {
    const { manager, reader } = createReader();
    manager.unsupportedTagCount = 20;

    expect(await runUntilIdle(reader.readChip(buildReadOptions()))).toMatchObject({ outcome: "read" });
  });

  it.each([
    ["read", {}],
    ["timeout", { unresponsiveCall: "connect" }],
    ["unreadable", { isUnreadable: true }],
  ] as const)("ends reader mode after the outcome %s", async (outcome, chipOptions) => {
    const { manager, reader } = createReader(chipOptions);

    expect(await runUntilIdle(reader.readChip(buildReadOptions()))).toMatchObject({ outcome });
    expect(manager.readerModeOptions).toBeNull();
  });

  it.each([0, 1, 2, 3, 200])("ends reader mode after an abort at native call %i", async (callIndex) => {
    const { manager, reader } = createReader();
    const controller = new AbortController();
    const read = reader.readChip(buildReadOptions({ signal: controller.signal }));
    await jest.advanceTimersByTimeAsync(callIndex * NATIVE_CALL_MS);

    controller.abort();
    await runUntilIdle(read);

    expect(manager.readerModeOptions).toBeNull();
  });

  it("keeps the tag in a retry that starts directly after an abort", async () => {
    const { reader } = createReader();
    const controller = new AbortController();
    const onProgress = jest.fn();
    const firstRead = reader.readChip(buildReadOptions({ signal: controller.signal }));
    await jest.advanceTimersByTimeAsync(500);
    controller.abort();
    await firstRead;

    const result = await runUntilIdle(reader.readChip(buildReadOptions({ onProgress })));

    expect(result.outcome).toBe("read");
    expect(onProgress).not.toHaveBeenCalledWith(expect.objectContaining({ isResuming: true }));
  });
});
