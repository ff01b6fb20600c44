import { asyncNoop } from "es-toolkit";
import { createMemoryAuthStorage } from "@/dev/api/createMemoryAuthStorage";
import { createMemoryVoyageStorage } from "@/dev/api/createMemoryVoyageStorage";
import type { ServerStorage } from "@/server/storage/types";

/** Returns an empty storage that lives as long as the process. */
export function createMemoryStorage(): ServerStorage {
  return {
    ...createMemoryAuthStorage(),
    ...createMemoryVoyageStorage(),
    checkConnection: asyncNoop,
    close: asyncNoop,
  };
}
