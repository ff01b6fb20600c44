import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import type { VoyageDetails } from "@/database/queries/voyages";
import { formatQuantity } from "@/formatting/counts";
import { useSyncFailure } from "@/hooks/useSyncFailure";

interface Props {
  details: VoyageDetails;
  signedCount: number;
}

/** Says whom a change of the rules affects, or why they cannot be changed yet. */
export function RulesBanner({ details: { voyage, downloadState }, signedCount }: Props): ReactNode {
  const syncFailure = useSyncFailure();
  if (downloadState !== "complete") {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed"
        title={syncFailure === null ? "Downloading passengers." : "Connect to change the rules."}
        message="The rules unlock once this phone has the whole list and can count the signatures."
      />
    );
  }
  if (signedCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="create"
      title={`${formatQuantity(signedCount, "passenger has", "passengers have")} signed version ${voyage.rulesVersion}.`}
      message="If you change the text, they must sign again."
    />
  );
}
