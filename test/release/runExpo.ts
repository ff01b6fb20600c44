import { execFileSync } from "node:child_process";

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an Expo command-line tool with the settings of a release, and returns its standard output. */
export function runExpo(commandArguments: string[]): string {
  return execFileSync("npx", commandArguments, {
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
    },
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: "pipe",
  });
}
