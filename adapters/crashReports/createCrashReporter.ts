import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  type Event,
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

/** The SDK reports a failure of its own processing as a new event, which bypasses `beforeSend`. */
function dropInternalEvent(event: Event): Event | null {
  return event.exception?.values?.some(({ mechanism }) => mechanism?.type === "internal") ? null : event;
}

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
      { name: "DropInternalEvents", processEvent: dropInternalEvent },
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
