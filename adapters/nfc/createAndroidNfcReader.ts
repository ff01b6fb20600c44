import { Mutex } from "async-mutex";
import type { NfcReader } from "@/adapters/interfaces/nfcReader";
import type { NfcLibrary } from "@/adapters/nfc/nfcLibrary";
import { CancelledError } from "@/chip/errors";
import { readChip } from "@/chip/readChip";
import type { NfcTransport } from "@/chip/types";

/** The interval of Android's presence check. A shorter one interrupts a chip that is computing a key. */
const PRESENCE_CHECK_DELAY_MS = 1000;
/** Android's default is below one second on many devices, which is too short for PACE. */
const TRANSCEIVE_TIMEOUT_MS = 10_000;
/** Reader mode outlasts a read, so that Android does not dispatch the passport to another app at once. */
const RELEASE_DELAY_MS = 1000;

export function createAndroidNfcReader({ manager, NfcAdapter, NfcEvents, NfcTech }: NfcLibrary): NfcReader {
  const cancelMutex = new Mutex();
  const listeners = new Set<() => void>();
  let isRequestPending = false;

  /** Resolves with `false` if the discovered tag has no ISO-DEP, or left before it was connected. */
  async function requestTag(): Promise<boolean> {
    isRequestPending = true;
    try {
      const technology = await manager.requestTechnology(NfcTech.IsoDep, {
        isReaderModeEnabled: true,
        readerModeDelay: PRESENCE_CHECK_DELAY_MS,
        readerModeFlags:
          NfcAdapter.FLAG_READER_NFC_A +
          NfcAdapter.FLAG_READER_NFC_B +
          NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK +
          NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
      });
      return technology === NfcTech.IsoDep;
    } finally {
      isRequestPending = false;
    }
  }

  /** Closes the tag and ends reader mode. It is serialized, so a delayed end cannot hit a later request. */
  function cancelRequest(delayMsAndroid: number): Promise<void> {
    return cancelMutex.runExclusive(async () => {
      // `requestTechnology` makes three native calls, and a cancel before the last one has no effect.
      do {
        await manager.cancelTechnologyRequest({ delayMsAndroid });
      } while (isRequestPending);
    });
  }

  function createTransport(): NfcTransport {
    let isDisconnected = false;
    return {
      async connect() {
        do {
          // Android rediscovers a tag that stayed in range only after reader mode restarts.
          await cancelRequest(0);
          if (isDisconnected) {
            throw new CancelledError("disconnect was called during connect");
          }
        } while (!(await requestTag()));
        await manager.setTimeout(TRANSCEIVE_TIMEOUT_MS);
      },
      transceive: async (command) => Uint8Array.from(await manager.isoDepHandler.transceive([...command])),
      getMaxTransceiveLength: () => manager.getMaxTransceiveLength(),
      disconnect() {
        isDisconnected = true;
        return cancelRequest(RELEASE_DELAY_MS);
      },
    };
  }

  // The library keeps one listener for each event.
  manager.setEventListener(NfcEvents.StateChanged, () => {
    for (const listener of listeners) {
      listener();
    }
  });

  return {
    async getAvailability() {
      if (!(await manager.isSupported(NfcTech.IsoDep))) {
        return "absent";
      }
      // `start` enables the StateChanged event, and can be called repeatedly.
      await manager.start();
      return (await manager.isEnabled()) ? "available" : "off";
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    async openSettings() {
      if (!(await manager.goToNfcSetting())) {
        throw new Error("No activity handles ACTION_NFC_SETTINGS");
      }
    },
    readChip: (options) => readChip({ ...options, transport: createTransport() }),
  };
}
