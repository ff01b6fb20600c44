import type { NfcAvailability, NfcReader, NfcReadOptions } from "@/adapters/interfaces/nfcReader";
import type { Unsubscribe } from "@/adapters/interfaces/system";
import type { ChipReadResult } from "@/chip/types";

/** Returns scripted results: a read that matches or differs, a timeout, or any other outcome. */
export class FakeNfcReader implements NfcReader {
  availability: NfcAvailability = "available";
  /** Each read takes the next result. With none left, it waits until it is finished or aborted. */
  readonly scriptedResults: ChipReadResult[] = [];
  readonly reads: (NfcReadOptions & { finishRead: (result: ChipReadResult) => void })[] = [];
  readonly openSettings = jest.fn().mockResolvedValue(undefined);
  private readonly listeners = new Set<() => void>();

  getAvailability(): Promise<NfcAvailability> {
    return Promise.resolve(this.availability);
  }

  subscribe(onChange: () => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  emitAvailability(availability: NfcAvailability): void {
    this.availability = availability;
    for (const listener of this.listeners) {
      listener();
    }
  }

  readChip(options: NfcReadOptions): Promise<ChipReadResult> {
    return new Promise((resolve) => {
      this.reads.push({ ...options, finishRead: resolve });
      options.signal?.addEventListener("abort", () => resolve({ outcome: "cancelled" }));
      const result = this.scriptedResults.shift();
      if (result) {
        resolve(result);
      }
    });
  }
}
