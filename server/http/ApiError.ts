const STATUS_BY_CODE = {
  invalidRequest: 400,
  malformedJson: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  forbidden: 403,
  wrongPassword: 403,
  notFound: 404,
  userNotFound: 404,
  voyageNotFound: 404,
  emailTaken: 409,
  lastActiveAdmin: 409,
  payloadTooLarge: 413,
  tooManyRows: 413,
  workbookTooLarge: 413,
  unsupportedFile: 415,
  conflictingColumns: 422,
  conflictingDateOrder: 422,
  damagedFile: 422,
  dateOrderRequired: 422,
  headerNotFound: 422,
  noPassengerRows: 422,
  severalTables: 422,
  unclosedQuote: 422,
  tooManyAttempts: 429,
  internalError: 500,
  databaseUnavailable: 503,
} as const;

type ApiErrorCode = keyof typeof STATUS_BY_CODE;

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
