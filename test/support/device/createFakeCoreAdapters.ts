import { randomBytes, randomUUID } from "node:crypto";
import type { CoreAdapters } from "@/adapters/interfaces/adapters";
import type { CrashReporter, ErrorSource } from "@/adapters/interfaces/crashReporter";
import type { SecureStore, TemporaryFiles } from "@/adapters/interfaces/storage";
import type { AppStateMonitor, Clock, HttpTransport, Unsubscribe } from "@/adapters/interfaces/system";
import { FakeDatabaseFile } from "@/test/support/device/FakeDatabaseFile";

class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    for (const listener of this.listeners) {
      listener(event);
    }
  }
}

class FakeAppState extends FakeEventSource<boolean> implements AppStateMonitor {
  private lastEvent = true;

  isInForeground(): boolean {
    return this.lastEvent;
  }

  override emitEvent(isInForeground: boolean): void {
    this.lastEvent = isInForeground;
    super.emitEvent(isInForeground);
  }
}

class FakeClock implements Clock {
  offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}

class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  isLocked = false;

  getItem(key: string): Promise<string | null> {
    return this.isLocked
      ? Promise.reject(new Error("User interaction is not allowed"))
      : Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}

class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; source: ErrorSource }[] = [];

  reportError(error: unknown, source: ErrorSource): void {
    this.reports.push({ error, source });
  }
}

class FakeTemporaryFiles implements TemporaryFiles {
  readonly fileNames = new Set<string>();

  deleteAll(): void {
    this.fileNames.clear();
  }
}

export interface FakeCoreAdapters extends CoreAdapters {
  appState: FakeAppState;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  databaseFile: FakeDatabaseFile;
  network: FakeEventSource<void>;
  secureStore: FakeSecureStore;
  temporaryFiles: FakeTemporaryFiles;
}

/** The hardware of one device. Passing it to `createServices` again simulates a restart of the app. */
export function createFakeCoreAdapters(http: HttpTransport): FakeCoreAdapters {
  return {
    appState: new FakeAppState(),
    clock: new FakeClock(),
    crashReporter: new FakeCrashReporter(),
    databaseFile: new FakeDatabaseFile(),
    http,
    network: new FakeEventSource(),
    random: { createUuid: randomUUID, getRandomBytes: (length) => new Uint8Array(randomBytes(length)) },
    secureStore: new FakeSecureStore(),
    temporaryFiles: new FakeTemporaryFiles(),
  };
}
