import type { AxiosAdapter } from "axios";

export type Unsubscribe = () => void;

export interface HttpTransport {
  baseUrl: string;
  sendRequest: AxiosAdapter;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface RandomSource {
  createUuid(): string;
  getRandomBytes(length: number): Uint8Array;
}

export interface NetworkMonitor {
  /** Calls `onConnect` when the device joins a network, whether or not that network reaches the internet. */
  subscribe(onConnect: () => void): Unsubscribe;
}

export interface AppStateMonitor {
  isInForeground(): boolean;
  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe;
}
