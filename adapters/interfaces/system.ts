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
  /** Calls `onChange` when the device joins or leaves a network, whether or not it reaches the internet. */
  subscribe(onChange: () => void): Unsubscribe;
}

export interface AppStateMonitor {
  isInForeground(): boolean;
  subscribe(onChange: (isInForeground: boolean) => void): Unsubscribe;
}
