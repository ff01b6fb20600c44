import { addHours } from "date-fns/addHours";
import type { LoginRequest, TokenResponse } from "@/domain/schemas/api";
import { hashPassword, verifyPassword } from "@/server/auth/passwords";
import { generateToken, hashToken } from "@/server/auth/tokens";
import { ApiError } from "@/server/http/ApiError";
import type { Account, ServerStorage } from "@/server/storage/types";

const ACCESS_TOKEN_LIFETIME_HOURS = 1;
/** Counted from the last refresh. It exceeds the 72 hours that a device can work offline. */
const SESSION_LIFETIME_HOURS = 7 * 24;

async function findAccountByCredentials(
  storage: ServerStorage,
  { email, password }: LoginRequest
): Promise<Account | null> {
  const account = await storage.findAccount(email);
  if (!account) {
    // Takes as long as a verification, so the response time does not reveal which addresses have an account.
    await hashPassword(password);
    return null;
  }
  return (await verifyPassword(password, account.passwordHash)) ? account : null;
}

/**
 * Issues another access token. The refresh token and the earlier access tokens stay valid,
 * so a lost, repeated or reordered response never signs the user out.
 */
export async function refreshSession(storage: ServerStorage, refreshToken: string): Promise<TokenResponse> {
  const now = new Date();
  const accessToken = generateToken();
  const renewal = {
    refreshTokenHash: hashToken(refreshToken),
    sessionExpiresAt: addHours(now, SESSION_LIFETIME_HOURS),
    accessTokenHash: hashToken(accessToken),
    accessTokenExpiresAt: addHours(now, ACCESS_TOKEN_LIFETIME_HOURS),
  };
  const user = await storage.renewSession(renewal, now);
  if (!user) {
    throw new ApiError("unauthorized", "refreshToken is unknown, expired or revoked");
  }
  return { accessToken, refreshToken, expiresAt: renewal.accessTokenExpiresAt.toISOString(), user };
}

export async function startSession(
  storage: ServerStorage,
  credentials: LoginRequest
): Promise<TokenResponse> {
  const verifiedAccount = await findAccountByCredentials(storage, credentials);
  const now = new Date();
  const refreshToken = generateToken();
  await storage.runAccountTransaction(async (transaction) => {
    // Read again, so that the session cannot outlive a password reset or deactivation during the verification.
    const account = await transaction.findAccount(credentials.email);
    if (!account?.user.active || account.passwordHash !== verifiedAccount?.passwordHash) {
      throw new ApiError("invalidCredentials", "email and password match no active user");
    }
    await transaction.insertSession({
      refreshTokenHash: hashToken(refreshToken),
      userId: account.user.id,
      expiresAt: addHours(now, SESSION_LIFETIME_HOURS),
    });
  });
  await storage.deleteExpiredTokens(now);
  return refreshSession(storage, refreshToken);
}
