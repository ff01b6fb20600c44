import { addHours } from "date-fns/addHours";
import { noop } from "es-toolkit";
import { appState } from "@/adapters/appState";
import type { Adapters } from "@/adapters/interfaces/adapters";
import { random } from "@/adapters/random";
import { SimulatedDatePicker } from "@/dev/adapters/SimulatedDatePicker";
import { simulatedDialogs } from "@/dev/adapters/SimulatedDialog";
import { SimulatedSignaturePad } from "@/dev/adapters/SimulatedSignaturePad";
import { simulatedCamera } from "@/dev/adapters/simulatedCamera";
import { simulatedFilePicker } from "@/dev/adapters/simulatedFilePicker";
import { simulatedHttp, simulatedNetwork } from "@/dev/adapters/simulatedNetwork";
import { simulatedNfcReader } from "@/dev/adapters/simulatedNfcReader";
import { simulatedPdfTools } from "@/dev/adapters/simulatedPdfTools";
import { simulatedDatabaseFile, simulatedSecureStore } from "@/dev/adapters/simulatedStorage";
import { simulationStore } from "@/dev/simulationStore";

export const simulatedAdapters: Adapters = {
  appState,
  camera: simulatedCamera,
  clock: { getCurrentTime: () => addHours(new Date(), simulationStore.getState().clockOffsetHours) },
  // biome-ignore lint/suspicious/noConsole: In development, the console takes the place of the crash report service.
  crashReporter: { reportError: (error, source) => console.error(`Reported from ${source}:`, error) },
  databaseFile: simulatedDatabaseFile,
  dialogs: simulatedDialogs,
  filePicker: simulatedFilePicker,
  haptics: { playFeedback: noop },
  http: simulatedHttp,
  network: simulatedNetwork,
  nfcReader: simulatedNfcReader,
  pdfTools: simulatedPdfTools,
  random,
  secureStore: simulatedSecureStore,
  systemAppearance: { setAppearance: noop },
  temporaryFiles: { deleteAll: noop },
  DatePicker: SimulatedDatePicker,
  ScreenCaptureGuard: () => null,
  SignaturePad: SimulatedSignaturePad,
};
