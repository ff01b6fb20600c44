/** Keeps only the code of a native error. Its message can quote the file name, which contains a passenger's name. */
export function redactFileError(operationName: string, error: unknown): Error {
  const code = error instanceof Error && "code" in error ? error.code : "unknown";
  return new Error(`${operationName} failed with code ${code}`);
}
