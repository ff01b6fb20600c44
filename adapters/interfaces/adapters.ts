import type { ComponentType } from "react";
import type {
  DatePickerProps,
  Dialogs,
  Haptics,
  SignaturePadProps,
  SystemAppearance,
} from "@/adapters/interfaces/controls";
import type { CrashReporter } from "@/adapters/interfaces/crashReporter";
import type { NfcReader } from "@/adapters/interfaces/nfcReader";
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
  dialogs: Dialogs;
  haptics: Haptics;
  nfcReader: NfcReader;
  systemAppearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
