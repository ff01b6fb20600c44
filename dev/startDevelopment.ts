// `npm run dev`: starts the API and Metro for both entry points, and stops all three together.
import { networkInterfaces } from "node:os";
import concurrently from "concurrently";
import { TEST_LOGINS } from "@/dev/testLogins";

const API_PORT = 4000;
const DEVICE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Returns the address under which a device on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === "IPv4" && !address.internal)?.address ?? "localhost";
}

const localApiUrl = `http://localhost:${API_PORT}`;
const deviceApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
const loginLines = Object.values(TEST_LOGINS).map(
  ({ email, password }) => `  ${email.padEnd(28)}${password}`
);

console.log(`
Pierside
  Browser or simulator        http://localhost:${PREVIEW_PORT}
  Development build           http://${getLanAddress()}:${DEVICE_PORT}
  API                         ${deviceApiUrl}

Test logins (the DEV tab in the browser signs in for you)
${loginLines.join("\n")}
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: "tsx dev/api/main.ts",
      env: { PORT: API_PORT, LOG_LEVEL: process.env.LOG_LEVEL ?? "warn" },
    },
    {
      name: "device",
      command: `expo start --dev-client --port ${DEVICE_PORT}`,
      env: { EXPO_PUBLIC_API_URL: deviceApiUrl },
    },
    {
      name: "preview",
      command: `expo start --dev-client --port ${PREVIEW_PORT} dev`,
      env: { EXPO_PUBLIC_API_URL: localApiUrl },
    },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] }
);
result.catch(() => {
  process.exitCode = 1;
});
