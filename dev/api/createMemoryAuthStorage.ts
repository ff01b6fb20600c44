import { Mutex } from "async-mutex";
import type { StaffUser } from "@/domain/schemas/staffUser";
import type { Account, AccountStorage, Session, SessionStorage } from "@/server/storage/types";

export function createMemoryAuthStorage(): AccountStorage & SessionStorage {
  const accounts: Account[] = [];
  const accountMutex = new Mutex();
  const sessions = new Map<string, Session>();
  const accessTokens = new Map<string, { refreshTokenHash: string; expiresAt: Date }>();

  function findAccountById(userId: string): Account | undefined {
    return accounts.find(({ user }) => user.id === userId);
  }

  function findActiveUser({ userId }: Session): StaffUser | null {
    const user = findAccountById(userId)?.user;
    return user?.active ? user : null;
  }

  const storage: AccountStorage & SessionStorage = {
    runAccountTransaction: (operation) => accountMutex.runExclusive(() => operation(storage)),

    insertAccount(account) {
      const isEmailTaken = accounts.some(({ user }) => user.email === account.user.email);
      if (!isEmailTaken) {
        accounts.push({ ...account });
      }
      return Promise.resolve(!isEmailTaken);
    },

    findAccount(email) {
      const account = accounts.find(({ user }) => user.email === email);
      return Promise.resolve(account ? { ...account } : null);
    },

    listUsers: () => Promise.resolve(accounts.map(({ user }) => user)),

    updateUser(user) {
      const account = findAccountById(user.id);
      if (account) {
        account.user = user;
      }
      return Promise.resolve();
    },

    updatePasswordHash(userId, passwordHash) {
      const account = findAccountById(userId);
      if (account) {
        account.passwordHash = passwordHash;
      }
      return Promise.resolve();
    },

    insertSession(session) {
      sessions.set(session.refreshTokenHash, session);
      return Promise.resolve();
    },

    renewSession({ refreshTokenHash, sessionExpiresAt, accessTokenHash, accessTokenExpiresAt }, now) {
      const session = sessions.get(refreshTokenHash);
      const user = session && session.expiresAt > now ? findActiveUser(session) : null;
      if (user) {
        sessions.set(refreshTokenHash, { refreshTokenHash, userId: user.id, expiresAt: sessionExpiresAt });
        accessTokens.set(accessTokenHash, { refreshTokenHash, expiresAt: accessTokenExpiresAt });
      }
      return Promise.resolve(user);
    },

    findSessionUser(accessTokenHash, now) {
      const accessToken = accessTokens.get(accessTokenHash);
      const session =
        accessToken && accessToken.expiresAt > now ? sessions.get(accessToken.refreshTokenHash) : null;
      return Promise.resolve(session ? findActiveUser(session) : null);
    },

    deleteSession(accessTokenHash) {
      const accessToken = accessTokens.get(accessTokenHash);
      if (accessToken) {
        sessions.delete(accessToken.refreshTokenHash);
      }
      return Promise.resolve();
    },

    deleteUserSessions(userId, keptAccessTokenHash = "") {
      const keptRefreshTokenHash = accessTokens.get(keptAccessTokenHash)?.refreshTokenHash;
      for (const [refreshTokenHash, session] of sessions) {
        if (session.userId === userId && refreshTokenHash !== keptRefreshTokenHash) {
          sessions.delete(refreshTokenHash);
        }
      }
      return Promise.resolve();
    },

    deleteExpiredTokens(now) {
      for (const tokens of [sessions, accessTokens]) {
        for (const [tokenHash, { expiresAt }] of tokens) {
          if (expiresAt <= now) {
            tokens.delete(tokenHash);
          }
        }
      }
      return Promise.resolve();
    },
  };
  return storage;
}
