import { type PushResult, pushResponseSchema } from "@/domain/schemas/api";
import type { TestResponse } from "@/test/support/device/TestTransport";

type SendRequest = () => Promise<TestResponse>;

/** The network state that all devices share. */
export class SimulatedNetwork {
  /** The pushes that have left a device and have not reached the server yet. */
  readonly delayedPushes: SendRequest[] = [];
  /** The results of all pushes that reached the server, including those that no device received. */
  readonly pushResults: PushResult[] = [];
  readonly pushStatusCodes = new Set<number>();
  /** The changes that the server or an injected fault has rejected at least once. */
  readonly rejectedChangeIds = new Set<string | null>();
  /** The changes that the server first applied from a delayed push. */
  readonly lateChangeIds = new Set<string>();

  async deliverPush(sendRequest: SendRequest): Promise<TestResponse> {
    const response = await sendRequest();
    this.pushStatusCodes.add(response.status);
    for (const result of pushResponseSchema.parse(response.data)) {
      this.pushResults.push(result);
      if (result.outcome === "rejected") {
        this.rejectedChangeIds.add(result.id);
      }
    }
    return response;
  }

  async deliverDelayedPush(requestIndex: number): Promise<void> {
    const [sendRequest] = this.delayedPushes.splice(requestIndex % this.delayedPushes.length, 1);
    if (!sendRequest) {
      return;
    }
    const previousIds = this.listAcceptedIds();
    await sendRequest();
    for (const changeId of this.listAcceptedIds().filter((id) => !previousIds.includes(id))) {
      this.lateChangeIds.add(changeId);
    }
  }

  /** Contains an id once for each time that the server applied or replayed the change. */
  listAcceptedIds(): string[] {
    return this.pushResults.flatMap((result) => (result.outcome === "rejected" ? [] : result.id));
  }
}
