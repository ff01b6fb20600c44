import { existsSync } from "node:fs";
import { delimiter, join, resolve } from "node:path";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Set `E2E_OUTPUT_DIRECTORY` to run two suites at the same time. */
export const OUTPUT_DIRECTORY = resolve(process.env.E2E_OUTPUT_DIRECTORY ?? "build");
export const WEB_EXPORT_DIRECTORY = join(OUTPUT_DIRECTORY, "web");

/** The path under which each test serves its own API, on the same origin as the app. */
export const API_PATH = "/api";

export const VIEWPORTS = {
  standard: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_NAMES.flatMap((name) => PATH.split(delimiter).map((directory) => join(directory, name)));
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath) {
    throw new Error("Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}
