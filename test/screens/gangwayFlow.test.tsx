import { range } from "es-toolkit";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildStrokes } from "@/test/support/builders";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import {
  advanceTime,
  buildPassportText,
  createScanApp,
  type ScanApp,
} from "@/test/support/screens/createScanApp";
import { fillFields, pressButton } from "@/test/support/screens/interactions";
import { buildChipData } from "@/test/support/screens/openChipRead";

/** The tabs, the manifest, and either the scan screen or a passenger. */
const EXPECTED_STACK_DEPTH = 3;
const GREEN_STEPS = { checked: true, signed: true };

let app: ScanApp;

beforeEach(async () => {
  app = await createScanApp();
});

/** All presses come before the next render, as in a double tap. The camera and navigation timers then run. */
async function tapControl(name: string | RegExp, pressCount = 1) {
  const [button] = await screen.findAllByLabelText(name);
  await act(async () => range(pressCount).map(() => fireEvent.press(button)));
  await advanceTime(500);
}

/** Adds a passenger while the app is rendered. */
function addPassenger(input, steps?) {
  return act(() => app.addPassenger(input, steps));
}

async function scanQrCode(bookingCode: string) {
  app.camera.qrCode = bookingCode;
  await screen.findByText("History");
  app.camera.qrCode = null;
}

async function scanPassport(identity = {}) {
  app.camera.textLines = buildPassportText(identity);
  await advanceTime(1500);
  app.camera.textLines = [];
}

async function drawSignature(openingButtonName = "Sign rules") {
  await tapControl(openingButtonName);
  await tapControl("Continue");
  fireEvent(screen.getByTestId("signature-pad"), "strokesChange", buildStrokes());
}

async function signRules(openingButtonName?: string) {
  await drawSignature(openingButtonName);
  await tapControl("Accept");
}

/** Empties the stack to count its entries. */
async function measureStackDepth() {
  let stackDepth = 1;
  for (; router.canGoBack(); stackDepth += 1) {
    await act(async () => router.back());
  }
  return stackDepth;
}

async function listQueuedEntities() {
  const rows = await app.services.database.read((connection) =>
    connection.selectFrom("queuedChanges").select("changeJson").orderBy("sequence").execute()
  );
  return rows.map(({ changeJson }) => JSON.parse(changeJson).entity);
}

/** Each flow starts on the scan screen and ends on the screen of a green passenger. */
const FLOWS = {
  "a passport scan": async (identity) => {
    await addPassenger(identity);
    await pressButton("Passport", "radio");
    await scanPassport(identity);
    await signRules();
  },
  "typed entry": async (identity) => {
    await addPassenger(identity, { signed: true });
    await pressButton("Passport", "radio");
    await tapControl("Type it instead");
    await fillFields({ "Line 1": buildMrzLines(buildMrzFields(identity)).join("\n") });
    await tapControl("Check passport");
  },
  "a chip read": async (identity) => {
    const { bookingCode } = await addPassenger(identity);
    app.adapters.nfcReader.scriptedResults.push(buildChipData({ fields: buildMrzFields(identity) }));
    await scanQrCode(bookingCode);
    await tapControl("Scan passport");
    await scanPassport(identity);
    await tapControl(/Read chip/);
    await signRules("Continue to signature");
  },
  "a cabin mate": async (identity) => {
    const cabin = identity.docNumber;
    const { bookingCode } = await addPassenger({ cabin }, GREEN_STEPS);
    await addPassenger({ ...identity, cabin }, { signed: true });
    await scanQrCode(bookingCode);
    await tapControl("Check in");
    await tapControl(new RegExp(`^${identity.surname},`));
    await tapControl("Scan passport");
    await scanPassport(identity);
  },
  "a corrected record": async (identity) => {
    await addPassenger({ ...identity, birthDate: "1988-04-13" }, { signed: true });
    await pressButton("Passport", "radio");
    await scanPassport(identity);
    await tapControl("Edit the record");
    await fillFields({ "Date of birth": "14 Mar 1988" });
    await tapControl("Save");
    await tapControl("Scan passport");
    await scanPassport(identity);
  },
  "a new passenger": async (identity) => {
    await pressButton("Passport", "radio");
    await scanPassport(identity);
    await tapControl("Add as new passenger");
    await fillFields({ "Place of birth": "Malmö" });
    await tapControl("Save");
    await signRules();
  },
};

describe("navigation stack", () => {
  it.each(Object.entries(FLOWS))("does not grow through %s", async (_description, runFlow) => {
    await app.openScan();

    for (const identity of [
      { surname: "BERG", docNumber: "AB1234567" },
      { surname: "LUND", docNumber: "XY7654321" },
    ]) {
      await runFlow(identity);
      await tapControl("Check in");
      await tapControl("Scan next passenger");
    }

    expect(await measureStackDepth()).toBe(EXPECTED_STACK_DEPTH);
  });

  it("does not grow over 20 passengers", async () => {
    const bookingCodes = range(20).map((index) => `NF${index}`);
    for (const bookingCode of bookingCodes) {
      await app.addPassenger({ bookingCode, cabin: null }, GREEN_STEPS);
    }
    await app.openScan();

    for (const bookingCode of bookingCodes) {
      await scanQrCode(bookingCode);
      await tapControl("Check in");
      await tapControl("Scan next passenger");
    }

    expect(await measureStackDepth()).toBe(EXPECTED_STACK_DEPTH);
  });
});

describe("double tap", () => {
  it.each([
    {
      buttonName: "Confirm mismatch",
      record: { birthDate: "1988-04-13" },
      expectedEntities: ["documentCheck"],
    },
    {
      buttonName: "Save",
      record: { surname: "Berg", docNumber: "ZZ999" },
      prepareStep: () => tapControl("Add as new passenger"),
      expectedEntities: ["passenger", "documentCheck"],
    },
    { buttonName: "Accept", prepareStep: drawSignature, expectedEntities: ["signature"] },
    { buttonName: "Check in", prepareStep: signRules, expectedEntities: ["passenger"] },
  ])("on $buttonName saves once", async ({ buttonName, record, prepareStep, expectedEntities }) => {
    await app.addPassenger(record);
    await app.openScan({ mode: "mrz" });
    await scanPassport();
    await prepareStep?.();
    const initialCount = (await listQueuedEntities()).length;

    await tapControl(buttonName, 2);

    expect((await listQueuedEntities()).slice(initialCount)).toEqual(expectedEntities);
  });

  it("on a passenger of a shared booking opens one screen", async () => {
    await app.addPassenger({ bookingCode: "NF-1001-1" });
    await app.addPassenger({ bookingCode: "NF-1001-2", givenNames: "Erik" });
    await app.openScan();
    app.camera.qrCode = "NF-1001";

    await tapControl(/^Åkesson, Erik/, 2);

    expect(await measureStackDepth()).toBe(EXPECTED_STACK_DEPTH);
  });

  it("on Scan next passenger opens one screen", async () => {
    const { bookingCode } = await app.addPassenger({}, { checkedIn: true });
    await app.openScan();
    await scanQrCode(bookingCode);

    await tapControl("Scan next passenger", 2);

    expect(await measureStackDepth()).toBe(EXPECTED_STACK_DEPTH);
  });
});
