import axios from "axios";
import type { HttpTransport } from "@/adapters/interfaces/system";

export function createHttpTransport(
  baseUrl: string | undefined,
  { isRelease }: { isRelease: boolean }
): HttpTransport {
  if (!baseUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set");
  }
  if (isRelease && !baseUrl.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build; got ${baseUrl}`);
  }
  return { baseUrl, sendRequest: axios.getAdapter(axios.defaults.adapter) };
}
