import type { ComponentType } from "react";
import type { Camera } from "@/adapters/interfaces/camera";
import type {
  DatePickerProps,
  Dialogs,
  Haptics,
  SignaturePadProps,
  SystemAppearance,
} from "@/adapters/interfaces/controls";
import type { CrashReporter } from "@/adapters/interfaces/crashReporter";
import type { FilePicker } from "@/adapters/interfaces/filePicker";
import type { NfcReader } from "@/adapters/interfaces/nfcReader";
import type { PdfTools } from "@/adapters/interfaces/pdfTools";
import type { DatabaseFile, SecureStore, TemporaryFiles } from "@/adapters/interfaces/storage";
import type {
  AppStateMonitor,
  Clock,
  HttpTransport,
  NetworkMonitor,
  RandomSource,
} from "@/adapters/interfaces/system";

/** What storage, sign-in and sync need from the platform. */
export interface CoreAdapters {
  appState: AppStateMonitor;
  clock: Clock;
  crashReporter: CrashReporter;
  databaseFile: DatabaseFile;
  http: HttpTransport;
  network: NetworkMonitor;
  random: RandomSource;
  secureStore: SecureStore;
  temporaryFiles: TemporaryFiles;
}

/** Everything that an entry point passes to the app. */
export interface Adapters extends CoreAdapters {
  camera: Camera;
  dialogs: Dialogs;
  filePicker: FilePicker;
  haptics: Haptics;
  nfcReader: NfcReader;
  pdfTools: PdfTools;
  systemAppearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
  /** While it is mounted, the system stores no screenshot, recording or app switcher preview of the app. */
  ScreenCaptureGuard: ComponentType;
  SignaturePad: ComponentType<SignaturePadProps>;
}
