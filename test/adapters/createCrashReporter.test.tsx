// Runs the real Sentry SDK, with a transport that records the request bodies.
import { createTransport } from "@sentry/core";
import { addBreadcrumb, close, flush, getClient, setExtra, setTag, setUser } from "@sentry/react-native";
import { createCrashReporter } from "@/adapters/crashReports/createCrashReporter";
import { ApiError } from "@/sync/errors";

const DSN = "https://public@sentry.invalid/1";
const DOC_NUMBER = "AA3018275";

function startReporter({ dsn = DSN, respond = () => Promise.resolve({ statusCode: 200 }) } = {}) {
  const bodies: string[] = [];
  const transport = (options) =>
    createTransport(options, ({ body }) => {
      bodies.push(body);
      return respond();
    });
  async function getSentText() {
    await flush();
    return bodies.join("\n");
  }
  return { reporter: createCrashReporter({ dsn, transport }), getSentText };
}

function parseEvent(envelopeText) {
  return JSON.parse(envelopeText.split("\n").at(-1));
}

beforeAll(() => globalThis.ErrorUtils.setGlobalHandler(jest.fn()));
afterEach(() => close());

describe("createCrashReporter", () => {
  it("sends the error's type", async () => {
    const { reporter, getSentText } = startReporter();

    reporter.reportError(new TypeError("message"), "command");

    expect(parseEvent(await getSentText()).exception.values[0].type).toBe("TypeError");
  });

  it("tags a sync failure with its status code", async () => {
    const { reporter, getSentText } = startReporter();

    reporter.reportError(new ApiError(503, { code: "databaseUnavailable", message: "" }), "sync");

    expect(parseEvent(await getSentText()).tags).toMatchObject({ source: "sync", statusCode: 503 });
  });

  it("reports an unhandled error without its message", async () => {
    const { getSentText } = startReporter();

    await globalThis.ErrorUtils.getGlobalHandler()(new RangeError(DOC_NUMBER), false);

    expect(parseEvent(await getSentText()).exception.values).toEqual([
      { type: "RangeError", mechanism: expect.anything(), stacktrace: expect.anything() },
    ]);
  });

  it.each([
    ["message", new Error(`Passport ${DOC_NUMBER}`)],
    [
      "message line that resembles a frame",
      new Error(`Failed\n    at ${DOC_NUMBER} (https://api.example.com/search?q=${DOC_NUMBER}:1:2)`),
    ],
    ["cause", new Error("Failed", { cause: new Error(DOC_NUMBER) })],
    ["name", Object.assign(new Error("Failed"), { name: DOC_NUMBER })],
    ["request", Object.assign(new Error("Failed"), { config: { params: { q: DOC_NUMBER } } })],
    ["thrown string", DOC_NUMBER],
    ["thrown object", { [DOC_NUMBER]: DOC_NUMBER }],
  ])("sends no passport data from a %s", async (_location, error) => {
    const { reporter, getSentText } = startReporter();

    reporter.reportError(error, "command");

    const sentText = await getSentText();
    expect(sentText).toContain('"source":"command"');
    expect(sentText).not.toContain(DOC_NUMBER);
  });

  it.each([
    ["breadcrumb", () => addBreadcrumb({ data: { url: `/search?q=${DOC_NUMBER}` } })],
    ["tag", () => setTag("query", DOC_NUMBER)],
    ["extra", () => setExtra("mrz", DOC_NUMBER)],
    ["user", () => setUser({ username: DOC_NUMBER })],
  ])("sends no passport data from the scope's %s", async (_location, addToScope) => {
    const { reporter, getSentText } = startReporter();
    addToScope();

    reporter.reportError(new Error("Failed"), "command");

    const sentText = await getSentText();
    expect(sentText).toContain('"source":"command"');
    expect(sentText).not.toContain(DOC_NUMBER);
  });

  it("sends nothing when the SDK fails to process an event", async () => {
    const { reporter, getSentText } = startReporter();
    const processEvent = jest.fn((event) => event).mockRejectedValueOnce(new Error(DOC_NUMBER));
    getClient().addEventProcessor(processEvent);

    reporter.reportError(new Error("Failed"), "command");

    expect(await getSentText()).toBe("");
  });

  it("sends nothing without a DSN", async () => {
    const { reporter, getSentText } = startReporter({ dsn: "" });

    reporter.reportError(new Error("Failed"), "command");

    expect(await getSentText()).toBe("");
  });

  it("logs nothing when Sentry is unreachable", async () => {
    const logError = jest.spyOn(console, "error");
    const { reporter, getSentText } = startReporter({
      respond: () => Promise.reject(new Error("Network request failed")),
    });

    reporter.reportError(new Error("Failed"), "command");
    await getSentText();

    expect(logError).not.toHaveBeenCalled();
  });
});
