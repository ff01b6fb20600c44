import { Mutex } from "async-mutex";
import axios, { type AxiosInstance, type AxiosRequestConfig } from "axios";
import type { z } from "zod";
import type { HttpTransport } from "@/adapters/interfaces/system";
import { errorResponseSchema, tokenResponseSchema } from "@/domain/schemas/api";
import type { SessionManager } from "@/sync/createSessionManager";
import { ApiError, isPermanentApiError, NetworkError, SessionEndedError } from "@/sync/errors";

const DEFAULT_TIMEOUT_MS = 15_000;
const FIRST_CLIENT_ERROR = 400;
const UNAUTHORIZED = 401;

/**
 * Resolves to the response body, parsed with `responseSchema`.
 *
 * @throws {NetworkError | ApiError | SessionEndedError}
 */
type SendRequest = <Body>(config: AxiosRequestConfig, responseSchema: z.ZodType<Body>) => Promise<Body>;

export interface ApiClient {
  /** Sends the session's access token. After a 401 it refreshes the token and repeats the request once. */
  sendRequest: SendRequest;
  sendRequestWithoutSession: SendRequest;
}

function createSender(client: AxiosInstance): SendRequest {
  return async (config, responseSchema) => {
    // The axios error is not kept as the cause, because it contains the token and the request body.
    const { status, data } = await client.request(config).catch((error: unknown) => {
      throw axios.isAxiosError(error)
        ? new NetworkError(`Request to ${config.url} failed with ${error.code}`)
        : error;
    });
    if (status < FIRST_CLIENT_ERROR) {
      const body = responseSchema.safeParse(data);
      if (body.success) {
        return body.data;
      }
    } else {
      const body = errorResponseSchema.safeParse(data);
      if (body.success) {
        throw new ApiError(status, body.data.error);
      }
    }
    throw new NetworkError(`Response ${status} from ${config.url} does not match the API contract`);
  };
}

function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === UNAUTHORIZED;
}

export function createApiClient(http: HttpTransport, sessionManager: SessionManager): ApiClient {
  const defaults = {
    baseURL: http.baseUrl,
    adapter: http.sendRequest,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  };
  const sendRequestWithoutSession = createSender(axios.create(defaults));

  const authorizedClient = axios.create(defaults);
  authorizedClient.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${sessionManager.getSession().accessToken}`);
    return config;
  });
  const sendAuthorizedRequest = createSender(authorizedClient);
  const refreshMutex = new Mutex();

  function isCurrentAccessToken(accessToken: string): boolean {
    return sessionManager.getSession().accessToken === accessToken;
  }

  /** A late response to an earlier session must not end the current one. */
  async function endSessionOfToken(accessToken: string): Promise<void> {
    if (isCurrentAccessToken(accessToken)) {
      await sessionManager.endSession("refreshRejected");
    }
  }

  /** Has no effect if another request or a new sign-in has replaced `rejectedAccessToken`. */
  async function refreshSession(rejectedAccessToken: string, { signal }: AxiosRequestConfig): Promise<void> {
    if (!isCurrentAccessToken(rejectedAccessToken)) {
      return;
    }
    const data = { refreshToken: sessionManager.getSession().refreshToken };
    try {
      const tokens = await sendRequestWithoutSession(
        { method: "POST", url: "/auth/refresh", data, signal },
        tokenResponseSchema
      );
      if (isCurrentAccessToken(rejectedAccessToken)) {
        await sessionManager.updateSession(tokens);
      }
    } catch (error) {
      if (!isPermanentApiError(error)) {
        throw error;
      }
      await endSessionOfToken(rejectedAccessToken);
      throw new SessionEndedError(`The refresh was rejected with ${error.code}`);
    }
  }

  const sendRequest: SendRequest = async (config, responseSchema) => {
    const { accessToken, user } = sessionManager.getSession();
    try {
      return await sendAuthorizedRequest(config, responseSchema);
    } catch (error) {
      if (!isUnauthorizedError(error)) {
        throw error;
      }
    }
    await refreshMutex.runExclusive(() => refreshSession(accessToken, config));
    const refreshedSession = sessionManager.getSession();
    if (refreshedSession.user.id !== user.id) {
      throw new SessionEndedError(`The session of user ${user.id} ended during the request`);
    }
    return sendAuthorizedRequest(config, responseSchema).catch(async (error: unknown) => {
      if (!isUnauthorizedError(error)) {
        throw error;
      }
      await endSessionOfToken(refreshedSession.accessToken);
      throw new SessionEndedError("The refreshed access token was rejected");
    });
  };

  return { sendRequest, sendRequestWithoutSession };
}
