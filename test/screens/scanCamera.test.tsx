import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";
import { createScanApp, type ScanApp } from "@/test/support/screens/createScanApp";
import { pressButton } from "@/test/support/screens/interactions";

let app: ScanApp;

beforeEach(async () => {
  app = await createScanApp();
});

describe("scan mode", () => {
  it("restores the selected mode", async () => {
    await app.addPassenger();
    await app.openScan();
    await pressButton("Passport", "radio");
    await pressButton("Close");

    await pressButton("Scan");

    expect(await screen.findByRole("radio", { name: "Passport" })).toBeChecked();
  });

  it("uses MRZ mode for a given passenger without storing it", async () => {
    const passenger = await app.addPassenger();

    await app.openScan({ passengerId: passenger.id });

    expect(screen.getByText("Fit the photo page in the frame")).toBeOnTheScreen();
    expect(app.services.preferenceStore.getState().scanMode).toBe("qr");
  });
});

describe("camera permission", () => {
  it("starts the camera after the request is granted", async () => {
    app.camera.permission = "undetermined";
    app.camera.requestPermission.mockImplementation(async () =>
      Object.assign(app.camera, { permission: "granted" })
    );
    await app.openScan();
    expect(app.camera.previewProps).toBeNull();

    await pressButton("Allow camera");

    await waitFor(() => expect(app.camera.previewProps).not.toBeNull());
  });

  it.each(["denied", "blocked"])("links to the settings when it is %s", async (permission) => {
    app.camera.permission = permission;
    await app.openScan();

    await pressButton("Open settings");

    expect(app.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  it("is read again when the app returns to the foreground", async () => {
    app.camera.permission = "blocked";
    await app.openScan();

    app.camera.permission = "granted";
    act(() => app.adapters.appState.emitEvent(true));

    expect(await screen.findByText("Fit the QR code in the frame")).toBeOnTheScreen();
  });
});

describe("camera preview", () => {
  it("turns on the torch", async () => {
    await app.openScan();

    await pressButton("Torch", "switch");

    expect(app.camera.previewProps.isTorchOn).toBe(true);
  });

  it("takes no photo in QR mode", async () => {
    await app.openScan();

    expect(app.camera.takePhoto).not.toHaveBeenCalled();
  });

  it.each([
    ["the screen loses focus", () => router.navigate("/sync")],
    ["the app enters the background", () => app.adapters.appState.emitEvent(false)],
  ])("unmounts when %s", async (_description, leaveScreen) => {
    await app.openScan();
    expect(app.camera.previewProps).not.toBeNull();

    await act(async () => leaveScreen());

    expect(app.camera.previewProps).toBeNull();
  });

  it("mounts again after a mount error", async () => {
    await app.openScan();
    act(() => app.camera.previewProps.onError(new Error("Camera in use")));
    expect(app.camera.previewProps).toBeNull();

    await pressButton("Try again");

    await waitFor(() => expect(app.camera.previewProps).not.toBeNull());
  });

  it("explains repeated capture failures", async () => {
    app.camera.takePhoto.mockRejectedValue(new Error("Capture failed"));

    await app.openScan({ mode: "mrz" });

    expect(await screen.findByText("The camera is not responding")).toBeOnTheScreen();
  });
});
