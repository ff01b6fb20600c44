import { randomBytes, type ScryptOptions, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const MAX_MEMORY_BYTES = 64 * 1024 * 1024;

type ScryptCost = Required<Pick<ScryptOptions, "N" | "r" | "p">>;

/** Uses 32 MiB for each hash. */
const DEFAULT_COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function deriveKey(password: string, salt: string, cost: ScryptCost): Promise<Buffer> {
  // Keyboards differ in whether they send an accented letter composed or decomposed.
  return runScrypt(password.normalize("NFKC"), salt, KEY_BYTE_COUNT, { ...cost, maxmem: MAX_MEMORY_BYTES });
}

/** Returns `scrypt:N:r:p:salt:key`. The hash names its cost, so it stays valid when the default changes. */
export async function hashPassword(password: string, cost = DEFAULT_COST): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString("hex");
  const key = await deriveKey(password, salt, cost);
  return ["scrypt", cost.N, cost.r, cost.p, salt, key.toString("hex")].join(":");
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, N, r, p, salt = "", expectedKey = ""] = passwordHash.split(":");
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, "hex"));
}
