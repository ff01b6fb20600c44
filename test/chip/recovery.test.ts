import { delay, noop, range } from "es-toolkit";
import { CancelledError } from "@/chip/errors";
import { DEFAULT_PACE_INFO } from "@/dev/chip/buildChipFiles";
import { createSimulatedChip } from "@/dev/chip/createSimulatedChip";
import { ACCESS_KEY, buildFiles, readFiles, readTransport, VALID_READ } from "@/test/chip/support/passports";
import { mapResponses, recordCommands } from "@/test/chip/support/transports";

const FILES = buildFiles();

function waitForever() {
  return new Promise(noop);
}

function rejectCall() {
  return Promise.reject(new Error("transceive fail"));
}

/** Advances the fake clock, and returns the result of `read` or "pending". */
async function getResultAfter(read, durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return Promise.race([read, "pending"]);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

describe("inactivity timeout", () => {
  it.each(["connect", "transceive"])(
    "returns timeout exactly 15 s after %s hangs",
    async (unresponsiveCall) => {
      const read = readFiles(FILES, { unresponsiveCall });

      expect(await getResultAfter(read, 14_999)).toBe("pending");
      expect(await getResultAfter(read, 1)).toEqual({ outcome: "timeout" });
    }
  );

  it("returns timeout when getMaxTransceiveLength hangs", async () => {
    const read = readTransport({ ...createSimulatedChip(FILES), getMaxTransceiveLength: waitForever });

    expect(await getResultAfter(read, 15_000)).toEqual({ outcome: "timeout" });
  });

  it("does not wait for a disconnect that hangs", async () => {
    const read = readTransport({
      ...createSimulatedChip(FILES),
      transceive: waitForever,
      disconnect: waitForever,
    });

    expect(await getResultAfter(read, 15_000)).toEqual({ outcome: "timeout" });
  });

  it("completes when every call takes 14 s", async () => {
    const read = readFiles(FILES, { connectDelayMs: 14_000, latencyMs: 14_000 });

    expect(await getResultAfter(read, 600_000)).toMatchObject(VALID_READ);
  });

  it("returns timeout when a lost tag does not return", async () => {
    const chip = createSimulatedChip(FILES, { tagLossFractions: [0.5] });
    const connect = jest.fn(waitForever).mockImplementationOnce(chip.connect);

    expect(await getResultAfter(readTransport({ ...chip, connect }), 15_000)).toEqual({ outcome: "timeout" });
  });

  it("is not postponed by reconnects without a response", async () => {
    const read = readTransport({
      ...createSimulatedChip(FILES),
      transceive: () => delay(4000).then(rejectCall),
    });

    expect(await getResultAfter(read, 15_000)).toEqual({ outcome: "timeout" });
  });

  it("leaves no timer after a read", async () => {
    await readFiles(FILES);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("tag loss", () => {
  it("resumes 12 times when each session makes progress", async () => {
    const tagLossFractions = range(1, 13).map((index) => index / 13);

    expect(await readFiles(FILES, { tagLossFractions, maxTransceiveLength: 261 })).toMatchObject(VALID_READ);
  });

  it.each([
    ["BAC", FILES],
    ["PACE", buildFiles({ paceInfos: [{ ...DEFAULT_PACE_INFO, parameterId: 8 }] })],
  ])("resumes after the loss of any one response with %s", async (_, files) => {
    const completeRead = recordCommands(createSimulatedChip(files));
    const expectedResult = await readTransport(completeRead);

    for (const lostIndex of completeRead.commands.keys()) {
      const transport = mapResponses(createSimulatedChip(files), (response, index) =>
        index === lostIndex ? rejectCall() : response
      );

      expect(await readTransport(transport)).toEqual(expectedResult);
    }
  });

  it("returns timeout after 8 connections without progress", async () => {
    const connect = jest.fn().mockResolvedValue(undefined);

    const result = await readTransport({ ...createSimulatedChip(FILES), connect, transceive: rejectCall });

    expect(result).toEqual({ outcome: "timeout" });
    expect(connect).toHaveBeenCalledTimes(8);
  });

  it("retries a rejected connect", async () => {
    const chip = createSimulatedChip(FILES);
    const connect = jest.fn(chip.connect).mockImplementationOnce(rejectCall);

    expect(await readTransport({ ...chip, connect })).toMatchObject(VALID_READ);
  });
});

describe("cancellation", () => {
  it.each(["connect", "transceive"])("returns cancelled at once while %s hangs", async (unresponsiveCall) => {
    const controller = new AbortController();
    const read = readTransport(createSimulatedChip(FILES, { unresponsiveCall }), {
      signal: controller.signal,
    });
    await jest.advanceTimersByTimeAsync(1000);

    controller.abort();

    expect(await getResultAfter(read, 0)).toEqual({ outcome: "cancelled" });
  });

  it("does not connect when signal is already aborted", async () => {
    const connect = jest.fn();

    const result = await readTransport(
      { ...createSimulatedChip(FILES), connect },
      { signal: AbortSignal.abort() }
    );

    expect(result).toEqual({ outcome: "cancelled" });
    expect(connect).not.toHaveBeenCalled();
  });

  it("sends no command after an abort in onProgress", async () => {
    const controller = new AbortController();
    const transport = recordCommands(createSimulatedChip(FILES));
    const onProgress = ({ phase }) => phase === "authenticating" && controller.abort();

    await readTransport(transport, { signal: controller.signal, onProgress });

    expect(transport.commands).toEqual([]);
  });

  it("returns cancelled when the transport rejects with CancelledError", async () => {
    const connect = () => Promise.reject(new CancelledError("NFC sheet was closed"));

    expect(await readTransport({ ...createSimulatedChip(FILES), connect })).toEqual({ outcome: "cancelled" });
  });
});

describe("disconnect", () => {
  it.each([
    ["read", {}, {}],
    ["timeout", { unresponsiveCall: "connect" }, {}],
    ["accessDenied", { accessKey: { ...ACCESS_KEY, docNumber: "OTHER" } }, {}],
    ["cancelled", {}, { signal: AbortSignal.abort() }],
    ["unreadable", { isUnreadable: true }, {}],
  ])("is called once for outcome %s", async (outcome, chipOptions, readOptions) => {
    const disconnect = jest.fn();

    const read = readTransport({ ...createSimulatedChip(FILES, chipOptions), disconnect }, readOptions);

    expect(await getResultAfter(read, 15_000)).toMatchObject({ outcome });
    expect(disconnect).toHaveBeenCalledTimes(1);
  });

  it("is called when onProgress throws", async () => {
    const disconnect = jest.fn();
    function onProgress() {
      throw new Error("Render failed");
    }

    await expect(
      readTransport({ ...createSimulatedChip(FILES), disconnect }, { onProgress })
    ).rejects.toThrow("Render failed");
    expect(disconnect).toHaveBeenCalledTimes(1);
  });

  it("does not replace the result when it rejects", async () => {
    expect(await readTransport({ ...createSimulatedChip(FILES), disconnect: rejectCall })).toMatchObject(
      VALID_READ
    );
  });
});
