import type { ReactNode } from "react";
import { OfflineBanner } from "@/components/OfflineBanner";
import { useStaffUsers } from "@/hooks/useStaffUsers";
import { NetworkError } from "@/sync/errors";

/** Appears when the connection is lost after the accounts have loaded. */
export function StaffOfflineBanner(): ReactNode {
  const { error, isRefetchError } = useStaffUsers();
  return isRefetchError && error instanceof NetworkError ? (
    <OfflineBanner message="Connect to change accounts." />
  ) : null;
}
