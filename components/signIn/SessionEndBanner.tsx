import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/Banner";
import { formatQuantity } from "@/formatting/counts";
import { useQueueCounts } from "@/hooks/useRecords";
import { useServices } from "@/hooks/useServices";
import type { SessionEndReason } from "@/store/sessionStore";
import { OFFLINE_ACCESS_HOURS } from "@/sync/createSessionManager";

const END_REASON_TITLES: Partial<Record<SessionEndReason, string>> = {
  offlineAccessExpired: `Your ${OFFLINE_ACCESS_HOURS} hours are over.`,
  refreshRejected: "You were signed out.",
};

/** Explains an involuntary sign-out, and says that the queued changes are preserved. */
export function SessionEndBanner(): ReactNode {
  const endReason = useStore(useServices().sessionStore, (state) => state.endReason);
  const pendingCount = useQueueCounts()?.pendingCount ?? 0;
  const title = endReason && END_REASON_TITLES[endReason];

  if (pendingCount > 0) {
    const message = `${formatQuantity(pendingCount, "change is", "changes are")} safe on this phone and will sync when anyone signs in.`;
    return <Banner icon="cloud-upload" title={title ?? "Not synced yet."} message={message} />;
  }
  return title ? <Banner icon="time" title={title} message="Sign in again to continue." /> : null;
}
