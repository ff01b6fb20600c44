import { rngChacha8 } from "@noble/ciphers/chacha.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { encodeLatin1 } from "@/chip/encoding/bytes";
import type { GetRandomBytes } from "@/chip/types";

/** Returns a generator whose output depends only on `seed`. */
export function createSeededRandom(seed: string): GetRandomBytes {
  const generator = rngChacha8(sha256(encodeLatin1(seed)));
  return (length) => generator.randomBytes(length);
}
