import { noop } from "es-toolkit";
import { setOpenVoyage } from "@/commands/syncCommands";
import type { PendingChange } from "@/domain/schemas/pendingChange";
import type { Role } from "@/domain/schemas/staffUser";
import type { SyncScope } from "@/sync/createSyncEngine";
import type { SimulatedNetwork } from "@/test/resilience/simulation/SimulatedNetwork";
import { TestDevice } from "@/test/support/device/createTestDevice";
import {
  dropRequest,
  dropResponse,
  PUSH_ROUTE,
  respondWithApiError,
  truncatePage,
} from "@/test/support/device/interceptors";
import type { Interceptor, TestRequest } from "@/test/support/device/TestTransport";

const PULL_ROUTE = /^GET \/voyages/;
const BOARDING_TIME_MS = Date.parse("2027-06-05T12:00:00Z");
const HOUR_MS = 3_600_000;

export type Fault =
  | "none"
  | "dropRequest"
  | "dropResponse"
  | "delayRequest"
  | "duplicateRequest"
  | "holdResponse"
  | "failOnServer"
  | "rejectRequest"
  | "rejectChanges"
  | "truncatePage"
  | "crashBeforeCommit";

/** The faults of consecutive requests. Requests after the end of a list succeed. */
export type SyncFaults = Record<"push" | "pull", Fault[]>;

/** A real device stack whose ids, clock and network faults depend only on the schedule. */
export class SimulatedDevice extends TestDevice {
  /** The last id that a command generates is the id of its change. */
  readonly generatedIds: string[] = [];
  readonly injectedFaults = new Set<Fault>();
  private readonly network: SimulatedNetwork;
  private readonly deviceIndex: number;
  private faults: SyncFaults = { push: [], pull: [] };
  private releaseResponse: (() => void) | null = null;
  private onResponseHeld: () => void = noop;

  private readonly interceptors: Record<Fault, Interceptor> = {
    none: (_request, forwardRequest) => forwardRequest(),
    dropRequest,
    dropResponse,
    truncatePage,
    failOnServer: respondWithApiError(500),
    delayRequest: (request, forwardRequest) => {
      this.network.delayedPushes.push(forwardRequest);
      return dropRequest(request, forwardRequest);
    },
    duplicateRequest: (_request, forwardRequest) => {
      this.network.delayedPushes.push(forwardRequest);
      return forwardRequest();
    },
    holdResponse: async (_request, forwardRequest) => {
      const response = await forwardRequest();
      await new Promise<void>((resolve) => {
        this.releaseResponse = resolve;
        this.onResponseHeld();
      });
      return response;
    },
    rejectRequest: (request, forwardRequest) => {
      this.recordRejections(request);
      return respondWithApiError(400)(request, forwardRequest);
    },
    rejectChanges: (request, forwardRequest) => {
      // A server that rejects a change as invalid would not apply a delayed copy of it.
      if (this.network.delayedPushes.length > 0) {
        return forwardRequest();
      }
      const reason = { code: "invalidChange", message: "Simulated rejection" };
      return {
        status: 200,
        data: this.recordRejections(request).map((id) => ({ id, outcome: "rejected", reason })),
      };
    },
    crashBeforeCommit: (_request, forwardRequest) => {
      this.setCrashed(true);
      return forwardRequest();
    },
  };

  constructor(apiUrl: string, network: SimulatedNetwork, deviceIndex: number) {
    super(apiUrl);
    this.network = network;
    this.deviceIndex = deviceIndex;
    this.setClock(0);
    this.adapters.random.createUuid = () => {
      const id = this.getNextId();
      this.generatedIds.push(id);
      return id;
    };
    this.transport.interceptRequests(PUSH_ROUTE, (request, forwardRequest) =>
      this.takeInterceptor("push")(request, () => network.deliverPush(forwardRequest))
    );
    this.transport.interceptRequests(PULL_ROUTE, (request, forwardRequest) =>
      this.takeInterceptor("pull")(request, forwardRequest)
    );
  }

  getNextId(): string {
    return `00000000-0000-4000-800${this.deviceIndex}-${String(this.generatedIds.length).padStart(12, "0")}`;
  }

  isSyncInProgress(): boolean {
    return this.releaseResponse !== null;
  }

  setClock(offsetHours: number): void {
    this.adapters.clock.offsetMs = BOARDING_TIME_MS + offsetHours * HOUR_MS - Date.now();
  }

  async switchToRole(role: Role): Promise<void> {
    if (this.services.sessionStore.getState().session?.user.role !== role) {
      await this.signIn(role);
    }
  }

  /** Continues the sync in progress or starts one, and resolves when it ends or its response is held. */
  async advanceSync(scope: SyncScope, faults: SyncFaults): Promise<void> {
    this.faults = { push: [...faults.push], pull: [...faults.pull] };
    const responseHeld = new Promise<void>((resolve) => {
      this.onResponseHeld = resolve;
    });
    const syncEnded = this.isSyncInProgress()
      ? this.services.syncEngine.waitUntilIdle()
      : this.synchronize(scope);
    this.releaseHeldResponse();
    await Promise.race([responseHeld, syncEnded]);
    if (this.adapters.databaseFile.failingSqlPattern) {
      this.setCrashed(false);
      await this.restartApp();
    }
  }

  /** Corrects the clock, and lets the sync in progress and all later ones succeed. */
  async endFaults(): Promise<void> {
    this.setClock(0);
    this.faults = { push: [], pull: [] };
    this.releaseHeldResponse();
    await this.services.syncEngine.waitUntilIdle();
  }

  /** Returns to the open voyage, and signs the user in again if a wrong clock has ended the session. */
  override async restartApp(): Promise<void> {
    const { role } = this.services.sessionManager.getSession().user;
    const { openVoyageId } = this.services.syncStore.getState();
    await super.restartApp();
    setOpenVoyage(this.services, openVoyageId);
    this.releaseHeldResponse();
    await this.switchToRole(role);
  }

  /** A crashed app commits no transaction and sends no request. */
  private setCrashed(isCrashed: boolean): void {
    this.adapters.databaseFile.failingSqlPattern = isCrashed ? /^COMMIT/ : null;
    this.transport.isOffline = isCrashed;
  }

  private releaseHeldResponse(): void {
    this.releaseResponse?.();
    this.releaseResponse = null;
  }

  private takeInterceptor(direction: keyof SyncFaults): Interceptor {
    const fault = this.faults[direction].shift() ?? "none";
    this.injectedFaults.add(fault);
    return this.interceptors[fault];
  }

  private recordRejections({ body }: TestRequest): string[] {
    const changeIds = (body as PendingChange[]).map(({ id }) => id);
    for (const id of changeIds) {
      this.network.rejectedChangeIds.add(id);
    }
    return changeIds;
  }
}
