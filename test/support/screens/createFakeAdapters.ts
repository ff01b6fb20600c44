import { AxiosError } from "axios";
import type { Adapters } from "@/adapters/interfaces/adapters";
import { createFakeCoreAdapters, type FakeCoreAdapters } from "@/test/support/device/createFakeCoreAdapters";
import { FakeCamera } from "@/test/support/screens/FakeCamera";
import { FakeFilePicker } from "@/test/support/screens/FakeFilePicker";
import { FakeNfcReader } from "@/test/support/screens/FakeNfcReader";
import { FakePdfTools } from "@/test/support/screens/FakePdfTools";
import {
  FakeDatePicker,
  FakeScreenCaptureGuard,
  FakeSignaturePad,
} from "@/test/support/screens/fakeControls";

/** Maps "METHOD /path" to a response. Any other request fails as if the device were offline. */
export type FakeResponses = Record<string, { status: number; data: unknown }>;

export type FakeAdapters = Adapters &
  FakeCoreAdapters & {
    camera: FakeCamera;
    filePicker: FakeFilePicker;
    nfcReader: FakeNfcReader;
    pdfTools: FakePdfTools;
  };

/** Every function of the UI adapters is a Jest mock. Confirmations are accepted by default. */
export function createFakeAdapters(responses: FakeResponses): FakeAdapters {
  const sendRequest = jest.fn((config) => {
    const response = responses[`${config.method.toUpperCase()} ${config.url}`];
    return response
      ? Promise.resolve({ ...response, statusText: "", headers: {}, config })
      : Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));
  });
  return {
    ...createFakeCoreAdapters({ baseUrl: "https://api.example.com", sendRequest }),
    camera: new FakeCamera(),
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true), showMessage: jest.fn() },
    filePicker: new FakeFilePicker(),
    haptics: { playFeedback: jest.fn() },
    nfcReader: new FakeNfcReader(),
    pdfTools: new FakePdfTools(),
    systemAppearance: { setAppearance: jest.fn() },
    DatePicker: FakeDatePicker,
    ScreenCaptureGuard: FakeScreenCaptureGuard,
    SignaturePad: FakeSignaturePad,
  };
}
