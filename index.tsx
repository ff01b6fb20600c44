import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { appState } from "@/adapters/appState";
import { camera } from "@/adapters/camera";
import { createCrashReporter } from "@/adapters/crashReports/createCrashReporter";
import { createHttpTransport } from "@/adapters/createHttpTransport";
import { DatePicker } from "@/adapters/DatePicker";
import { dialogs } from "@/adapters/dialogs";
import { encryptedDatabaseFile } from "@/adapters/encryptedDatabaseFile";
import { filePicker } from "@/adapters/filePicker";
import { haptics } from "@/adapters/haptics";
import type { Adapters } from "@/adapters/interfaces/adapters";
import { network } from "@/adapters/network";
import { nfcReader } from "@/adapters/nfcReader";
import { pdfTools } from "@/adapters/pdfTools";
import { random } from "@/adapters/random";
import { ScreenCaptureGuard } from "@/adapters/ScreenCaptureGuard";
import { SignaturePad } from "@/adapters/SignaturePad";
import { secureStore } from "@/adapters/secureStore";
import { systemAppearance } from "@/adapters/systemAppearance";
import { temporaryFiles } from "@/adapters/temporaryFiles";
import { createServices } from "@/commands/createServices";
import { AppProviders } from "@/components/root/AppProviders";

const adapters: Adapters = {
  appState,
  camera,
  clock: { getCurrentTime: () => new Date() },
  crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  databaseFile: encryptedDatabaseFile,
  dialogs,
  filePicker,
  haptics,
  http: createHttpTransport(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  network,
  nfcReader,
  pdfTools,
  random,
  secureStore,
  systemAppearance,
  temporaryFiles,
  DatePicker,
  ScreenCaptureGuard,
  SignaturePad,
};
const dependencies = { adapters, services: createServices(adapters) };

function App(): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={require.context("./app")} />
    </AppProviders>
  );
}

registerRootComponent(App);
