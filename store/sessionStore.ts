import { createStore, type StoreApi } from "zustand/vanilla";
import type { TokenResponse } from "@/domain/schemas/api";

export interface Session extends TokenResponse {
  /** When the user must sign in again, in epoch milliseconds on the device's clock. */
  offlineAccessEndsAtMs: number;
  /** The device's time at the last check of the offline window. */
  lastCheckedAtMs: number;
}

export type SessionEndReason = "signedOut" | "userSwitched" | "offlineAccessExpired" | "refreshRejected";

interface SessionState {
  session: Session | null;
  /** Why the previous session ended, if it ended since the app started. */
  endReason: SessionEndReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ session: null, endReason: null }));
}
