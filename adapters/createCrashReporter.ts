import { noop } from "es-toolkit";
import type { CrashReporter } from "@/adapters/interfaces/crashReporter";

export function createCrashReporter(): CrashReporter {
  return { reportError: noop };
}
