import { getRandomValues, randomUUID } from "expo-crypto";
import type { RandomSource } from "@/adapters/interfaces/system";

export const random: RandomSource = {
  createUuid: randomUUID,
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
