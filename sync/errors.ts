const REQUEST_TIMEOUT = 408;
const TOO_MANY_REQUESTS = 429;
const INTERNAL_SERVER_ERROR = 500;

/** The API did not respond: no connection, a timeout, or a response from something else, such as a captive portal. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
}

/** The request needs a session, and there is none or the server has ended it. */
export class SessionEndedError extends Error {
  override readonly name = "SessionEndedError";
}

/** The API responded with its error JSON. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, { code, message }: { code: string; message: string }) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Returns true if the API rejected the request in a way that repeating it would not change. */
export function isPermanentApiError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.statusCode < INTERNAL_SERVER_ERROR &&
    error.statusCode !== REQUEST_TIMEOUT &&
    error.statusCode !== TOO_MANY_REQUESTS
  );
}

export function isInternalServerError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === INTERNAL_SERVER_ERROR;
}
