import { request as sendRequest } from "node:http";
import { expect } from "@playwright/test";
import type { RequestHandler } from "express";
import type { Device } from "@/e2e/support/Device";
import { test as baseTest } from "@/e2e/support/fixtures";
import { importPassengers } from "@/e2e/support/importPassengers";
import { PASSPORT } from "@/e2e/support/scan";
import { signRules } from "@/e2e/support/signRules";
import { runScript, startServerProcess } from "@/test/support/api/childProcesses";
import { createTestDatabase, type TestDatabase } from "@/test/support/api/createTestDatabase";

const ADMIN_LOGIN = { email: "marta@example.com", password: "administrator password" };
const AGENT_LOGIN = { email: "amara@example.com", password: "agent password" };
/** The first row is the holder of `PASSPORT`. */
const PASSENGER_LIST = [
  "Surname;Given names;Sex;Date of birth;Place of birth;Nationality;Passport number;Passport expiry",
  "Åkesson;Maja Linnea;F;14.03.1988;Malmö;Sweden;AA3018275;09.02.2036",
  "Vogt;Lena;F;22.11.1979;Köln;Germany;C01X00T47;30.10.2035",
].join("\r\n");

function createProxy(targetUrl: string): RequestHandler {
  return (request, response) => {
    const { method, headers, url } = request;
    const upstreamRequest = sendRequest(targetUrl, { method, headers, path: url }, (upstreamResponse) =>
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers))
    );
    request.pipe(upstreamRequest).on("error", () => response.destroy());
  };
}

/** The app talks to the production server, which runs in its own process on an empty database. */
const test = baseTest.extend<{ database: TestDatabase }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  database: async ({}, provide) => {
    const database = await createTestDatabase();
    await provide(database);
    await database.drop();
  },

  apiHandler: async ({ database }, provide) => {
    const server = await startServerProcess("server/main.ts", { DATABASE_URL: database.url });
    await provide(createProxy(server.url));
    await server.stop();
  },
});

async function createAdministrator(database: TestDatabase) {
  const result = await runScript("server/createAdmin.ts", {
    settings: { DATABASE_URL: database.url },
    args: ["--email", ADMIN_LOGIN.email, "--name", "Marta Keller"],
    input: ADMIN_LOGIN.password,
  });
  expect(result).toMatchObject({ exitCode: 0, stderr: "" });
}

async function createVoyage(device: Device, name: string) {
  await device.pressButton("Create a voyage");
  await device.getField("Name").fill(name);
  await device.getField("Ship").fill("MS Solvik");
  await device.getField("Start date").fill("3 Jun 2030");
  await device.getField("End date").fill("10 Jun 2030");
  await device.getField("Boarding rules").fill("Follow the crew’s safety instructions.");
  await device.pressButton("Create voyage");
}

async function importPassengerList(device: Device) {
  await device.pressButton("Manage voyage");
  await device.pressButton("Import passengers");
  await importPassengers(device, "passengers.csv", PASSENGER_LIST);
  await device.pressButton("Back");
}

async function addAgent(device: Device, displayName: string) {
  await device.openTab("Settings");
  await device.openRow("Staff accounts");
  await device.pressButton("Add staff member");
  await device.getField("Name").fill(displayName);
  await device.getField("E-mail").fill(AGENT_LOGIN.email);
  await device.getField("Password").fill(AGENT_LOGIN.password);
  await device.pressButton("Add account");
  await expect(device.getText("2 active")).toBeVisible();
}

async function checkInPassportHolder(device: Device) {
  await device.pressButton("Scan");
  await device.getByRole("radio", "Passport").click();
  await device.setSimulation({ passport: PASSPORT });
  await signRules(device);
  await device.pressButton("Check in");
}

test("an operator goes from an empty database to the first check-in", async ({ database, launchDevice }) => {
  test.slow();
  await createAdministrator(database);
  const adminDevice = await launchDevice();
  await adminDevice.submitSignIn(ADMIN_LOGIN);
  await createVoyage(adminDevice, "Baltic Capitals");
  await importPassengerList(adminDevice);
  await addAgent(adminDevice, "Amara Okafor");

  const agentDevice = await launchDevice();
  await agentDevice.submitSignIn(AGENT_LOGIN);
  await agentDevice.openRow("Baltic Capitals");
  await checkInPassportHolder(agentDevice);

  await expect
    .poll(() => database.runQuery("select record from passengers order by record->>'docNumber'"))
    .toMatchObject([
      { record: { surname: "Åkesson", status: "green", checkedIn: true, checkedInByName: "Amara Okafor" } },
      { record: { surname: "Vogt", checkedIn: false } },
    ]);
});
