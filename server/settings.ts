import { pickBy } from "es-toolkit";
import { z } from "zod";
import { describeValidationError } from "@/domain/schemas/primitives";

const DIGITS_PATTERN = /^\d+$/;
const DATABASE_URL_PATTERN = /^postgres(?:ql)?:\/\//;
const DATABASE_URL_MESSAGE = "Expected a URL such as postgres://user:password@host:5432/database";

function createIntegerSchema(maxValue: number): z.ZodType<number, string> {
  return z
    .string()
    .refine(
      (text) => DIGITS_PATTERN.test(text) && Number(text) <= maxValue,
      `Expected an integer from 0 to ${maxValue}`
    )
    .transform(Number);
}

export const settingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(DATABASE_URL_PATTERN, DATABASE_URL_MESSAGE),
  HOST: z.union([z.hostname(), z.ipv6()], "Expected a host name or an IP address").default("127.0.0.1"),
  PORT: createIntegerSchema(65_535).default(4000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

/**
 * Parses `environment`, in which an empty variable counts as unset.
 *
 * @throws {Error} With the name of each invalid setting, but not its value, which can hold a password.
 */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>
): Settings {
  const result = schema.safeParse(pickBy(environment, (value) => value !== ""));
  if (!result.success) {
    throw new Error(`Invalid setting ${describeValidationError(result.error)}`);
  }
  return result.data;
}
