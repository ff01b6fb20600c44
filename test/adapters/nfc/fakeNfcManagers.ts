// Models the state that the native modules of react-native-nfc-manager 4.3 keep, with a simulated chip in range.
import { delay } from "es-toolkit";
import type { NfcReadOptions } from "@/adapters/interfaces/nfcReader";
import type { NfcLibrary } from "@/adapters/nfc/nfcLibrary";
import { buildChipFiles } from "@/dev/chip/buildChipFiles";
import { createSeededRandom } from "@/dev/chip/createSeededRandom";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import type { SimulatedChipOptions } from "@/dev/chip/types";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildAccessKey } from "@/domain/mrz/accessKey";
import { buildMrzFields } from "@/test/support/buildScannedPassport";

export const NATIVE_CALL_MS = 2;
const SHEET_DISMISSAL_MS = 2000;

class UserCancel extends Error {}
class SystemBusy extends Error {}
class Timeout extends Error {}

export function createFakeLibrary(manager: object) {
  return {
    manager,
    NfcAdapter: {
      FLAG_READER_NFC_A: 0x1,
      FLAG_READER_NFC_B: 0x2,
      FLAG_READER_SKIP_NDEF_CHECK: 0x80,
      FLAG_READER_NO_PLATFORM_SOUNDS: 0x1_00,
    },
    NfcError: { UserCancel, SystemBusy },
    NfcEvents: { SessionClosed: "SessionClosed", StateChanged: "StateChanged" },
    NfcTech: { IsoDep: "IsoDep" },
  } as unknown as NfcLibrary;
}

export function buildReadOptions(overrides: Partial<NfcReadOptions> = {}): NfcReadOptions {
  return {
    accessKey: buildAccessKey(buildMrzFields()),
    getRandomBytes: createSeededRandom("reader"),
    ...overrides,
  };
}

/** Runs the fake timers until none is left. */
export async function runUntilIdle<Result>(promise: Promise<Result>) {
  await jest.runAllTimersAsync();
  return promise;
}

class FakeManager {
  readonly isSupported = jest.fn().mockResolvedValue(true);
  readonly listeners = new Map<string, (payload?: unknown) => void>();
  readonly isoDepHandler = {
    transceive: async (command: number[]) => {
      if (!Array.isArray(command)) {
        throw new Error("command is not an array");
      }
      return [...(await this.chip.transceive(Uint8Array.from(command)))];
    },
  };
  protected readonly chip;
  protected rejectRequest?: (error: Error) => void;

  constructor(options: SimulatedChipOptions = {}) {
    const files = buildChipFiles({ mrzLines: buildMrzLines(buildMrzFields()), paceInfos: [] });
    this.chip = createSimulatedChip(files, { connectDelayMs: 100, latencyMs: 100, ...options });
  }

  setEventListener(name: string, listener: (payload?: unknown) => void) {
    this.listeners.set(name, listener);
  }

  protected waitForTag() {
    return new Promise((resolve, reject) => {
      this.rejectRequest = reject;
      this.chip.connect().then(() => resolve("IsoDep"));
    });
  }
}

export class FakeAndroidManager extends FakeManager {
  readonly start = jest.fn().mockResolvedValue(undefined);
  readonly isEnabled = jest.fn().mockResolvedValue(true);
  readonly goToNfcSetting = jest.fn().mockResolvedValue(true);
  readonly setTimeout = jest.fn().mockResolvedValue(undefined);
  /** `null` while reader mode is off. */
  readerModeOptions: object | null = null;
  /** The number of requests that resolve with `null`, as for a tag without ISO-DEP. */
  unsupportedTagCount = 0;
  private hasRequest = false;

  async requestTechnology(_technology: string, options: object) {
    await delay(NATIVE_CALL_MS);
    this.readerModeOptions ??= options;
    await delay(NATIVE_CALL_MS);
    if (this.hasRequest || !this.readerModeOptions) {
      throw new Error("A request is open, or reader mode is off");
    }
    this.hasRequest = true;
    if (this.unsupportedTagCount > 0) {
      this.unsupportedTagCount -= 1;
      return null;
    }
    return this.waitForTag();
  }

  async cancelTechnologyRequest({ delayMsAndroid = 1000 }) {
    this.hasRequest = false;
    this.rejectRequest?.(new UserCancel());
    const isRegistered = this.readerModeOptions !== null;
    await delay(NATIVE_CALL_MS);
    if (isRegistered) {
      await delay(delayMsAndroid);
      this.readerModeOptions = null;
      await this.chip.disconnect();
    }
  }

  getMaxTransceiveLength() {
    return this.chip.getMaxTransceiveLength();
  }
}

/** It has no `setTimeout` and no `getMaxTransceiveLength`, like the library on iOS. */
export class FakeIosManager extends FakeManager {
  readonly alertMessages: string[] = [];
  errorMessage: string | null = null;
  isSheetOpen = false;
  sheetCount = 0;
  private busyUntilMs = 0;

  async requestTechnology(_technology: string, { alertMessage }: { alertMessage: string }) {
    if (this.isSheetOpen) {
      throw new Error("Duplicated registration");
    }
    if (Date.now() < this.busyUntilMs) {
      throw new SystemBusy();
    }
    this.isSheetOpen = true;
    this.sheetCount += 1;
    this.alertMessages.push(alertMessage);
    return await this.waitForTag();
  }

  async restartTechnologyRequestIOS() {
    await this.requireSheet();
    return this.waitForTag();
  }

  async isTagSessionAvailableIOS() {
    await delay(NATIVE_CALL_MS);
    return this.isSheetOpen;
  }

  async setAlertMessageIOS(message: string) {
    await this.requireSheet();
    this.alertMessages.push(message);
  }

  async invalidateSessionIOS() {
    await this.requireSheet();
    await delay(10 * NATIVE_CALL_MS);
    // Core NFC reports an invalidation by the app like its Cancel button.
    this.pressCancel();
  }

  invalidateSessionWithErrorIOS(message: string) {
    this.errorMessage = message;
    return this.invalidateSessionIOS();
  }

  cancelTechnologyRequest() {
    return this.invalidateSessionIOS();
  }

  pressCancel() {
    this.closeSheet(new UserCancel());
  }

  expireSession() {
    this.closeSheet(new Timeout());
  }

  private closeSheet(error: Error) {
    this.isSheetOpen = false;
    this.busyUntilMs = Date.now() + SHEET_DISMISSAL_MS;
    this.chip.disconnect();
    this.rejectRequest?.(error);
    setTimeout(() => this.listeners.get("SessionClosed")?.(error instanceof UserCancel ? null : error));
  }

  private requireSheet() {
    return this.isSheetOpen ? Promise.resolve() : Promise.reject(new Error("No active session"));
  }
}
