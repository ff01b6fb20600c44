import { AxiosError } from "axios";
import { createHttpTransport } from "@/adapters/createHttpTransport";
import type { HttpTransport, NetworkMonitor } from "@/adapters/interfaces/system";
import { simulationStore } from "@/dev/simulationStore";

const { baseUrl, sendRequest } = createHttpTransport(process.env.EXPO_PUBLIC_API_URL, { isRelease: false });

export const simulatedHttp: HttpTransport = {
  baseUrl,
  sendRequest: (config) =>
    simulationStore.getState().isAirplaneMode
      ? Promise.reject(new AxiosError("isAirplaneMode is true", AxiosError.ERR_NETWORK))
      : sendRequest(config),
};

export const simulatedNetwork: NetworkMonitor = {
  subscribe: (onChange) =>
    simulationStore.subscribe((current, previous) => {
      if (previous.isAirplaneMode !== current.isAirplaneMode) {
        onChange();
      }
    }),
};
