import { sortBy } from "es-toolkit";
import { listPushableChanges } from "@/database/changeQueue";
import { type Feed, listFeeds } from "@/database/listFeeds";
import { ApiError } from "@/sync/errors";
import { pullPages } from "@/sync/pullRecords";
import { pushChanges } from "@/sync/pushChanges";
import type { SyncContext } from "@/sync/types";

/** The pushes and page pulls of one sync. A failed push, or a feed that the API rejects, stops no other feed. */
export class SyncRun {
  /** The errors that the run continued after. */
  readonly errors: unknown[] = [];
  hasPulledPage = false;
  private hasPushFailed = false;
  private readonly failedVoyageIds = new Set<string>();
  private readonly context: SyncContext;
  private readonly getOpenVoyageId: () => string | null;

  constructor(context: SyncContext, getOpenVoyageId: () => string | null) {
    this.context = context;
    this.getOpenVoyageId = getOpenVoyageId;
  }

  /** Has no effect after a failed push, whose retry must wait for the backoff delay. */
  async pushQueue(): Promise<void> {
    if (this.hasPushFailed) {
      return;
    }
    try {
      await pushChanges(this.context);
    } catch (error) {
      this.hasPushFailed = true;
      this.errors.push(error);
    }
  }

  /**
   * Pulls the open voyage and `voyageIds` to the end. Between the pages of a download, it pushes and
   * polls the open voyage, so that the download delays no check-in in either direction.
   */
  async pullFeeds(voyageIds: string[], pollTimeoutMs?: number): Promise<void> {
    let remainingIds = voyageIds;
    do {
      const feeds = await this.listNextFeeds(remainingIds);
      remainingIds = [];
      for (const feed of feeds) {
        const { hasMore } = await this.pullNextPages(feed, feed.isDownloaded ? pollTimeoutMs : undefined);
        if (hasMore) {
          remainingIds.push(feed.voyageId);
          await this.pushQueue();
        }
      }
    } while (remainingIds.length > 0);
  }

  /** A network error ends the run, so the open voyage comes first and the slow downloads come last. */
  private async listNextFeeds(voyageIds: string[]): Promise<Feed[]> {
    const openVoyageId = this.getOpenVoyageId();
    const feeds = await this.context.database.read((connection) =>
      listFeeds(connection, openVoyageId === null ? voyageIds : [openVoyageId, ...voyageIds])
    );
    return sortBy(
      feeds.filter(({ voyageId }) => !this.failedVoyageIds.has(voyageId)),
      [({ voyageId }) => voyageId !== openVoyageId, ({ isDownloaded }) => !isDownloaded]
    );
  }

  /** Returns false if a change waits for a push, or another voyage is open and needs its poll. */
  private async canContinueFeed({ voyageId }: Feed): Promise<boolean> {
    const changes = await this.context.database.read((connection) => listPushableChanges(connection, 1));
    const openVoyageId = this.getOpenVoyageId();
    return changes.length === 0 && (openVoyageId === null || openVoyageId === voyageId);
  }

  private async pullNextPages(feed: Feed, timeoutMs?: number): Promise<{ hasMore: boolean }> {
    try {
      const result = await pullPages(this.context, feed, () => this.canContinueFeed(feed), timeoutMs);
      this.hasPulledPage = true;
      return result;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      this.failedVoyageIds.add(feed.voyageId);
      this.errors.push(error);
      return { hasMore: false };
    }
  }
}
