import type { ReactNode } from "react";
import type { ChipCheck } from "@/commands/saveChipCheck";
import { Banner } from "@/components/Banner";
import { NameDifferenceBanner } from "@/components/passport/NameDifferenceBanner";
import { OVERRIDE_LABELS, STATUS_REASON_LABELS } from "@/constants/labels";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { Passenger } from "@/domain/schemas/passenger";
import { REQUIRED_FIELDS } from "@/domain/status/requiredFields";
import { formatFieldList } from "@/formatting/fieldLists";

function describeRedStatus({ override, statusReasons: [firstReason] }: Passenger): string {
  return override === "red" || !firstReason ? OVERRIDE_LABELS.red : STATUS_REASON_LABELS[firstReason];
}

/** What an agent must know although the chip matches the record. */
export function MatchBanners({ details, check }: { details: PassengerDetails; check: ChipCheck }): ReactNode {
  const { passenger } = details;
  const { comparedPassenger, passportFields } = check;
  const copiedFields = REQUIRED_FIELDS.filter(
    (field) => passenger[field] !== comparedPassenger[field] && passenger[field] === passportFields[field]
  );

  return (
    <>
      {passenger.status === "red" ? (
        <Banner
          tone="red"
          icon="close-circle"
          title="Not clear to board."
          message={`${describeRedStatus(passenger)}.`}
        />
      ) : null}
      <NameDifferenceBanner details={details} passportFields={passportFields} />
      {copiedFields.length > 0 ? (
        <Banner
          icon="download-outline"
          title="Copied to the record:"
          message={formatFieldList(copiedFields)}
        />
      ) : null}
    </>
  );
}
