import type { Clock } from "@/adapters/interfaces/system";

/** Makes a document that stays in view count once. Its key is locked until it is not seen for `timeoutMs`. */
export class ScanLock {
  private readonly clock: Clock;
  private readonly timeoutMs: number;
  private readonly lastSeenTimesMs = new Map<string, number>();

  constructor(clock: Clock, timeoutMs: number) {
    this.clock = clock;
    this.timeoutMs = timeoutMs;
  }

  lockKey(key: string): void {
    this.lastSeenTimesMs.set(key, this.clock.getCurrentTime().getTime());
  }

  /** Returns whether `key` is locked, and restarts its timeout if so. */
  renewKey(key: string): boolean {
    const lastSeenTimeMs = this.lastSeenTimesMs.get(key) ?? Number.NEGATIVE_INFINITY;
    const isLocked = this.clock.getCurrentTime().getTime() - lastSeenTimeMs < this.timeoutMs;
    if (isLocked) {
      this.lockKey(key);
    }
    return isLocked;
  }

  unlockAllKeys(): void {
    this.lastSeenTimesMs.clear();
  }
}
