import { lowerFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { NameDifferenceBanner } from "@/components/passport/NameDifferenceBanner";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { summarizeMerges } from "@/domain/changes/summarizeMerges";
import { needsReview } from "@/domain/status/calculateStatus";
import { evaluateDocumentChecks } from "@/domain/status/evaluateDocumentChecks";
import { describeKeptValue } from "@/formatting/auditEntries";
import { describeCheckIn } from "@/formatting/boarding";
import { useCurrentTime } from "@/hooks/useCurrentTime";

interface Props {
  details: PassengerDetails;
}

function ReviewBanner({ details: { passenger } }: Props): ReactNode {
  const checkInText = describeCheckIn(passenger, useCurrentTime());
  if (!(checkInText && needsReview(passenger))) {
    return null;
  }
  return (
    <Banner
      tone={passenger.status}
      icon="boat"
      title="No longer clear to board."
      message={`Checked in ${lowerFirst(checkInText)}. Fix what is listed above, or undo the check-in.`}
    />
  );
}

function OverrideBanner({ details: { passenger, auditEntries } }: Props): ReactNode {
  if (passenger.override !== passenger.status) {
    return null;
  }
  const overrideEntry = auditEntries
    .filter(({ action, keptValues }) => action === "override" && keptValues.length === 0)
    .at(-1);
  return (
    <Banner
      tone="neutral"
      icon="shield-half"
      title={`Override by ${overrideEntry?.byUserName ?? "a supervisor"}:`}
      message={`“${passenger.overrideReason}”`}
    />
  );
}

function MergeBanner({ details: { passenger, auditEntries } }: Props): ReactNode {
  const { isLatestChangeMerged, keptValues } = summarizeMerges(passenger, auditEntries);
  if (!isLatestChangeMerged && keptValues.length === 0) {
    return null;
  }
  const outcome = keptValues.map(describeKeptValue).join(". ") || "Both changes were kept";
  return <Banner icon="git-merge" title="Merged" message={`with a change from another phone. ${outcome}.`} />;
}

export function PassengerBanners({ details }: Props): ReactNode {
  const { currentMatches, openMismatches } = evaluateDocumentChecks(
    details.documentChecks,
    details.passenger
  );
  const latestMatch = currentMatches.at(-1);
  return (
    <>
      <ReviewBanner details={details} />
      <OverrideBanner details={details} />
      <MergeBanner details={details} />
      {latestMatch && openMismatches.length === 0 ? (
        <NameDifferenceBanner details={details} passportFields={latestMatch.passportFields} />
      ) : null}
    </>
  );
}
