import type { ReactNode } from "react";
import type { ComparedScanResult } from "@/commands/evaluateMrzScan";
import { Button } from "@/components/Button";
import { ComparisonTable } from "@/components/passport/ComparisonTable";
import { Section } from "@/components/Section";
import { SheetHeading } from "@/components/SheetHeading";
import { CandidateList } from "@/components/scan/CandidateList";
import { STATUS_REASON_LABELS } from "@/constants/labels";
import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import { formatFieldList } from "@/formatting/fieldLists";
import { formatFullName } from "@/formatting/passengers";
import type { PassportScan } from "@/hooks/usePassportScan";

interface Props {
  result: ComparedScanResult;
  scan: PassportScan;
}

function formatDifferingIdentifiers({ details, passport }: ComparedScanResult): string {
  const { mismatchFields } = comparePassport(details.passenger, toPassportFields(passport.fields));
  return formatFieldList(
    mismatchFields.filter((field) => field === "birthDate" || field === "docNumber")
  ).toLowerCase();
}

function describeResult(result: ComparedScanResult): { title: string; message: string } {
  const name = formatFullName(result.details.passenger);
  switch (result.kind) {
    case "mismatch":
      return {
        title: STATUS_REASON_LABELS.documentMismatch,
        message: `Check the ${formatDifferingIdentifiers(result)} on the photo page. If you confirm, ${name} cannot board.`,
      };
    case "unconfirmed":
      return {
        title: "Identity not confirmed",
        message:
          "The names differ, and the record has no passport number or date of birth to compare. Nothing was saved. If this is the right person, edit their details first.",
      };
    default:
      return {
        title: "Is this the right passenger?",
        message: `This passport may belong to someone other than ${name}. Ask for their cabin.`,
      };
  }
}

export function ComparedScanContent({ result, scan }: Props): ReactNode {
  const { details, passport, otherEntries } = result;
  return (
    <>
      <SheetHeading {...describeResult(result)} />
      {otherEntries.length > 0 ? (
        <Section title="It may belong to">
          <CandidateList entries={otherEntries} onChoose={scan.choosePassenger} />
        </Section>
      ) : null}
      <ComparisonTable
        passenger={details.passenger}
        passportFields={toPassportFields(passport.fields)}
        sourceLabel="Passport"
      />
    </>
  );
}

export function ComparedScanActions({ result, scan }: Props): ReactNode {
  if (result.kind === "unconfirmed") {
    return null;
  }
  const isMismatch = result.kind === "mismatch";
  return (
    <Button
      label={isMismatch ? "Confirm mismatch" : `Continue with ${formatFullName(result.details.passenger)}`}
      variant={isMismatch && result.otherEntries.length === 0 ? "destructive" : "secondary"}
      isBusy={scan.isBusy}
      onPress={() => scan.saveCheck(result)}
    />
  );
}
