import { DatabaseError } from "pg";
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino";

/** Copies only the members that cannot hold passenger data. */
function serializeError(error: Error): object {
  if (error instanceof DatabaseError) {
    // PostgreSQL quotes row values in message, detail and where. The stack repeats the message.
    const { code, routine, table, column, constraint } = error;
    return { name: "DatabaseError", code, routine, table, column, constraint };
  }
  return { name: error.name, message: error.message, stack: error.stack };
}

/** Returns a logger that writes JSON lines, by default to standard output. Log errors under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
