import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { appState } from "@/adapters/appState";
import { createCrashReporter } from "@/adapters/createCrashReporter";
import { createHttpTransport } from "@/adapters/createHttpTransport";
import { DatePicker } from "@/adapters/DatePicker";
import { dialogs } from "@/adapters/dialogs";
import { encryptedDatabaseFile } from "@/adapters/encryptedDatabaseFile";
import { haptics } from "@/adapters/haptics";
import type { Adapters } from "@/adapters/interfaces/adapters";
import { network } from "@/adapters/network";
import { nfcReader } from "@/adapters/nfcReader";
import { random } from "@/adapters/random";
import { SignaturePad } from "@/adapters/SignaturePad";
import { secureStore } from "@/adapters/secureStore";
import { systemAppearance } from "@/adapters/systemAppearance";
import { temporaryFiles } from "@/adapters/temporaryFiles";
import { createServices } from "@/commands/createServices";
import { AppProviders } from "@/components/root/AppProviders";

const adapters: Adapters = {
  appState,
  clock: { getCurrentTime: () => new Date() },
  crashReporter: createCrashReporter(),
  databaseFile: encryptedDatabaseFile,
  dialogs,
  haptics,
  http: createHttpTransport(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  network,
  nfcReader,
  random,
  secureStore,
  systemAppearance,
  temporaryFiles,
  DatePicker,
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
