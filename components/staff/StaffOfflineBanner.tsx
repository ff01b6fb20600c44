import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { useStaffUsers } from "@/hooks/useStaffUsers";
import { NetworkError } from "@/sync/errors";

/** Appears when the connection is lost after the accounts have loaded. */
export function StaffOfflineBanner(): ReactNode {
  const { error, isRefetchError } = useStaffUsers();
  return isRefetchError && error instanceof NetworkError ? (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title="You’re offline."
      message="Connect to change accounts."
    />
  ) : null;
}
