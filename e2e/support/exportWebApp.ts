import { execFileSync } from "node:child_process";
import { API_PATH, WEB_EXPORT_DIRECTORY } from "@/e2e/support/settings";

/** Playwright's global setup. `E2E_SKIP_EXPORT=1` reuses the previous export. */
export default function exportWebApp(): void {
  if (process.env.E2E_SKIP_EXPORT) {
    return;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", WEB_EXPORT_DIRECTORY, "dev"], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}
