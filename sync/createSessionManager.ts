import { Mutex } from "async-mutex";
import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import type { TokenResponse } from "@/domain/schemas/api";
import type { Session, SessionEndReason, SessionStore } from "@/store/sessionStore";
import { SessionEndedError } from "@/sync/errors";

export const SESSION_ITEM = "session";
export const OFFLINE_ACCESS_HOURS = 72;
const OFFLINE_ACCESS_DURATION_MS = OFFLINE_ACCESS_HOURS * 60 * 60 * 1000;

/** Keeps the session store and its copy in the secure store equal. */
export interface SessionManager {
  /** @throws {SessionEndedError} If nobody is signed in. */
  getSession(): Session;
  restoreSession(): Promise<void>;
  startSession(tokens: TokenResponse): Promise<void>;
  /** Has no effect if the session has since ended or passed to another user. */
  updateSession(update: Pick<TokenResponse, "user"> | TokenResponse): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
  /** Ends the session once its offline access has expired. */
  checkOfflineAccess(): Promise<void>;
}

export function createSessionManager(
  { clock, secureStore }: Pick<CoreAdapters, "clock" | "secureStore">,
  sessionStore: SessionStore
): SessionManager {
  // Serializes updates, so that a slow write cannot bring back a session that has ended.
  const mutex = new Mutex();

  async function saveSession(session: Session): Promise<void> {
    await secureStore.setItem(SESSION_ITEM, JSON.stringify(session));
    sessionStore.setState({ session, endReason: null });
  }

  async function deleteSession(endReason: SessionEndReason): Promise<void> {
    sessionStore.setState({ session: null, endReason });
    await secureStore.removeItem(SESSION_ITEM);
  }

  /** Moves the end of the window back by as much as the clock was set back, so that the remaining time never grows. */
  function saveUnlessExpired(session: Session): Promise<void> {
    const nowMs = clock.getCurrentTime().getTime();
    const offlineAccessEndsAtMs =
      session.offlineAccessEndsAtMs - Math.max(0, session.lastCheckedAtMs - nowMs);
    return nowMs < offlineAccessEndsAtMs
      ? saveSession({ ...session, offlineAccessEndsAtMs, lastCheckedAtMs: nowMs })
      : deleteSession("offlineAccessExpired");
  }

  function runWithSession(operation: (session: Session) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      const { session } = sessionStore.getState();
      if (session) {
        await operation(session);
      }
    });
  }

  function getSession(): Session {
    const { session } = sessionStore.getState();
    if (!session) {
      throw new SessionEndedError("No user is signed in");
    }
    return session;
  }

  async function restoreSession(): Promise<void> {
    const sessionJson = await secureStore.getItem(SESSION_ITEM);
    if (sessionJson !== null) {
      await saveUnlessExpired(JSON.parse(sessionJson));
    }
  }

  function startSession(tokens: TokenResponse): Promise<void> {
    const nowMs = clock.getCurrentTime().getTime();
    return saveSession({
      ...tokens,
      offlineAccessEndsAtMs: nowMs + OFFLINE_ACCESS_DURATION_MS,
      lastCheckedAtMs: nowMs,
    });
  }

  return {
    getSession,
    restoreSession: () => mutex.runExclusive(restoreSession),
    startSession: (tokens) => mutex.runExclusive(() => startSession(tokens)),
    updateSession: (update) =>
      runWithSession(async (session) => {
        if (session.user.id === update.user.id) {
          await saveSession({ ...session, ...update });
        }
      }),
    endSession: (reason) => runWithSession(() => deleteSession(reason)),
    checkOfflineAccess: () => runWithSession(saveUnlessExpired),
  };
}
