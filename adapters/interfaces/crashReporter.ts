export type ErrorSource = "startup" | "render" | "command" | "sync";

export interface CrashReporter {
  /** Never throws, and sends no passenger data. */
  reportError(error: unknown, source: ErrorSource): void;
}
