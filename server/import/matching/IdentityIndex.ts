import type { Identity, ListKeys } from "@/server/import/matching/identity";

/** Keeps the time linear when thousands of people share a key, which then identifies none of them. */
const MAX_ENTRY_COUNT_PER_KEY = 100;

export class IdentityIndex<Entry extends { identity: Identity }> {
  private readonly entriesByKey = new Map<string, Entry[]>();
  private readonly listKeys: ListKeys;

  constructor(listKeys: ListKeys, entries: Entry[] = []) {
    this.listKeys = listKeys;
    for (const entry of entries) {
      this.addEntry(entry);
    }
  }

  addEntry(entry: Entry): void {
    for (const key of this.listKeys(entry.identity)) {
      const entries = this.entriesByKey.get(key) ?? [];
      if (entries.length < MAX_ENTRY_COUNT_PER_KEY) {
        this.entriesByKey.set(key, [...entries, entry]);
      }
    }
  }

  findEntries(identity: Identity): Entry[] {
    return this.listKeys(identity).flatMap((key) => this.entriesByKey.get(key) ?? []);
  }
}
