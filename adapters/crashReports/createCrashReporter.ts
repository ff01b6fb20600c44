import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init as initializeSentry,
  type ReactNativeOptions,
  reactNativeErrorHandlersIntegration,
} from "@sentry/react-native";
import { noop } from "es-toolkit";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";
import { buildAllowedEvent } from "@/adapters/crashReports/buildAllowedEvent";
import type { CrashReporter } from "@/adapters/interfaces/crashReporter";

const httpErrorSchema = z.object({ statusCode: z.int().min(100).max(599) });

/** Also reports unhandled errors and rejections. Without `dsn`, Sentry is not initialized. */
export function createCrashReporter(options: Pick<ReactNativeOptions, "dsn" | "transport">): CrashReporter {
  if (!options.dsn) {
    return { reportError: noop };
  }
  initializeSentry({
    ...options,
    release: `pierside@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // The native SDKs bypass beforeSend, and their events can quote exception messages and request URLs.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
      dedupeIntegration(),
    ],
    beforeSend: buildAllowedEvent,
  });
  return {
    reportError(error, source) {
      captureException(error, { tags: { source, ...httpErrorSchema.safeParse(error).data } });
    },
  };
}
