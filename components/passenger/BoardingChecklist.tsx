import { lowerFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { Group } from "@/components/Group";
import { ChecklistRow, ResultIcon } from "@/components/passenger/ChecklistRow";
import { DocumentCheckRow } from "@/components/passenger/DocumentCheckRow";
import { openEditForm, openSignature } from "@/components/passenger/navigation";
import { SignatureThumbnail } from "@/components/passenger/SignatureThumbnail";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { findCurrentSignature } from "@/domain/boardingRules";
import { findFieldToComplete } from "@/domain/status/findFieldToComplete";
import { getMissingFields } from "@/domain/status/requiredFields";
import { formatDate, formatShortTimestamp } from "@/formatting/dates";
import { formatFieldList } from "@/formatting/fieldLists";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useIsNfcSupported } from "@/hooks/useIsNfcSupported";

const DETAILS_ROW = { title: "Details", icon: "person", fill: "blue" } as const;
const RULES_ROW = { title: "Boarding rules", icon: "create", fill: "navy" } as const;

interface Props {
  details: PassengerDetails;
}

function DetailsRow({ details: { passenger, voyage } }: Props): ReactNode {
  if (passenger.docExpiry && passenger.statusReasons.includes("documentExpiresBeforeVoyageEnd")) {
    return (
      <ChecklistRow
        {...DETAILS_ROW}
        subtitle={`Passport expires ${formatDate(passenger.docExpiry)}, voyage ends ${formatDate(voyage.endDate)}`}
        trailing={<ResultIcon result="red" />}
        onPress={() => openEditForm(passenger, "docExpiry")}
      />
    );
  }
  const field = findFieldToComplete(passenger);
  const rowProps = { ...DETAILS_ROW, onPress: () => openEditForm(passenger, field) };
  if (field === "accompanyingAdult") {
    return (
      <ChecklistRow
        {...rowProps}
        subtitle="Needs an accompanying adult"
        action={{ label: "Add", tone: "red" }}
      />
    );
  }
  if (field) {
    const subtitle = `Missing ${lowerFirst(formatFieldList(getMissingFields(passenger)))}`;
    return <ChecklistRow {...rowProps} subtitle={subtitle} action={{ label: "Add", tone: "amber" }} />;
  }
  return (
    <ChecklistRow
      {...rowProps}
      subtitle="All required fields filled"
      trailing={<ResultIcon result="green" />}
    />
  );
}

function RulesRow({ details: { passenger, voyage, signatures } }: Props): ReactNode {
  const now = useCurrentTime();
  const signature = findCurrentSignature(signatures, voyage);
  if (!signature) {
    return (
      <ChecklistRow
        {...RULES_ROW}
        subtitle={`Version ${voyage.rulesVersion} not signed`}
        action={{ label: "Sign", tone: "amber" }}
        onPress={() => openSignature(passenger)}
      />
    );
  }
  const signedText = signature.signerName ? `signed by ${signature.signerName}` : "signed";
  return (
    <ChecklistRow
      {...RULES_ROW}
      subtitle={`Version ${signature.rulesVersion} ${signedText} · ${formatShortTimestamp(signature.signedAt, now)}`}
      accessory={<SignatureThumbnail strokesSvg={signature.strokesSvg} />}
    />
  );
}

export function BoardingChecklist({ details }: Props): ReactNode {
  const isNfcSupported = useIsNfcSupported();
  return (
    <Group>
      <DetailsRow details={details} />
      <DocumentCheckRow details={details} method="mrz" />
      <DocumentCheckRow details={details} method="nfc" isSupported={isNfcSupported} />
      <RulesRow details={details} />
    </Group>
  );
}
