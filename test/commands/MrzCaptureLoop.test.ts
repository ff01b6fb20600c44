import { delay } from "es-toolkit";
import { CAPTURE_INTERVAL_MS, CAPTURE_TIMEOUT_MS, MrzCaptureLoop } from "@/commands/MrzCaptureLoop";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildPageText } from "@/dev/passports/buildPageText";
import { buildMrzFields } from "@/test/support/buildScannedPassport";
import { FakeCamera } from "@/test/support/screens/FakeCamera";

const MRZ_LINES = buildMrzLines(buildMrzFields());

let camera: FakeCamera;
let captureLoop: MrzCaptureLoop;

beforeEach(() => {
  jest.useFakeTimers();
  camera = new FakeCamera();
  camera.textLines = buildPageText(MRZ_LINES);
  captureLoop = new MrzCaptureLoop({ camera, clock: { getCurrentTime: () => new Date("2027-06-03") } });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function startRun() {
  const controller = new AbortController();
  const onMrz = jest.fn();
  const onError = jest.fn();
  captureLoop.runUntilAborted(camera, controller.signal, onMrz).catch(onError);
  return { controller, onMrz, onError };
}

function delayNextPhoto(delayMs: number, photoUri = "file:///delayed.jpg") {
  camera.takePhoto.mockImplementationOnce(() => delay(delayMs).then(() => photoUri));
}

describe("MrzCaptureLoop", () => {
  it("reports the MRZ in view", async () => {
    const { onMrz } = startRun();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onMrz).toHaveBeenCalledWith(MRZ_LINES, expect.objectContaining({ valid: true }));
  });

  it("deletes a photo whose recognition fails", async () => {
    camera.recognizeText.mockRejectedValue(new Error("Recognition failed"));
    startRun();

    await jest.advanceTimersByTimeAsync(0);

    expect(camera.deletePhoto).toHaveBeenCalledWith("file:///photo-1.jpg");
  });

  it("deletes a photo that arrives after the timeout", async () => {
    delayNextPhoto(2 * CAPTURE_TIMEOUT_MS, "file:///late.jpg");
    startRun();

    await jest.advanceTimersByTimeAsync(2 * CAPTURE_TIMEOUT_MS);

    expect(camera.deletePhoto).toHaveBeenCalledWith("file:///late.jpg");
  });

  it("deletes a photo that arrives after the abort", async () => {
    delayNextPhoto(1000, "file:///late.jpg");
    const { controller } = startRun();
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(camera.deletePhoto).toHaveBeenCalledWith("file:///late.jpg");
  });

  it("reports no MRZ after the abort", async () => {
    const { controller, onMrz } = startRun();
    await jest.advanceTimersByTimeAsync(0);
    delayNextPhoto(1000);
    await jest.advanceTimersByTimeAsync(CAPTURE_INTERVAL_MS);

    controller.abort();
    await jest.advanceTimersByTimeAsync(5000);

    expect(onMrz).not.toHaveBeenCalled();
  });

  it("waits for the pending capture of an aborted run", async () => {
    delayNextPhoto(1000);
    const { controller } = startRun();
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();

    startRun();
    await jest.advanceTimersByTimeAsync(999);

    expect(camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  it("continues after a capture that never settles", async () => {
    camera.takePhoto.mockReturnValueOnce(new Promise(jest.fn()));
    const { onMrz } = startRun();

    await jest.advanceTimersByTimeAsync(2 * CAPTURE_TIMEOUT_MS);

    expect(onMrz).toHaveBeenCalled();
  });

  it("rejects after 3 consecutive failures", async () => {
    const error = new Error("Capture failed");
    camera.takePhoto.mockRejectedValue(error);
    const { onError } = startRun();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(camera.takePhoto).toHaveBeenCalledTimes(3);
    expect(onError).toHaveBeenCalledWith(error);
  });
});
