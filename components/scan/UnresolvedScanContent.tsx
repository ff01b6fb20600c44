import type { ReactNode } from "react";
import type { UnresolvedScanResult } from "@/commands/evaluateMrzScan";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { Section } from "@/components/Section";
import { SheetHeading } from "@/components/SheetHeading";
import { CandidateList } from "@/components/scan/CandidateList";
import { NoMatchHeading } from "@/components/scan/NoMatchHeading";
import type { MrzFields } from "@/domain/mrz/types";
import { formatDate } from "@/formatting/dates";
import type { PassportScan } from "@/hooks/usePassportScan";

const CHOICE_MESSAGES = {
  docNumber: "Several passengers have this passport number. Choose the person in front of you.",
  nameAndBirthDate: "Several passengers have this name and date of birth. Ask for their cabin.",
  name: "Only the name matches. Ask for their cabin, then choose the passenger.",
};

interface Props {
  result: UnresolvedScanResult;
  scan: PassportScan;
}

function ResultHeading({ result }: Pick<Props, "result">): ReactNode {
  if (result.entries.length > 0) {
    return <SheetHeading title="Whose passport is this?" message={CHOICE_MESSAGES[result.matchedBy]} />;
  }
  return (
    <NoMatchHeading
      isDownloadComplete={result.isDownloadComplete}
      message="No passenger has this passport number or name."
    />
  );
}

function PassportHolderRow({ fields }: { fields: MrzFields }): ReactNode {
  const { docNumber, birthDate } = fields;
  return (
    <ListRow
      leading={<IconTile icon="globe-outline" fill="navy" />}
      title={<PassengerName names={fields} />}
      subtitle={
        <>
          {birthDate ? `Born ${formatDate(birthDate)} · ` : null}
          <AppText variant="caption" font="mono" color="secondaryText">
            {docNumber}
          </AppText>
        </>
      }
    />
  );
}

export function UnresolvedScanContent({ result, scan }: Props): ReactNode {
  return (
    <>
      <ResultHeading result={result} />
      <Group>
        <PassportHolderRow fields={result.passport.fields} />
      </Group>
      {result.entries.length > 0 ? (
        <Section title="On this voyage">
          <CandidateList entries={result.entries} onChoose={scan.choosePassenger} />
        </Section>
      ) : null}
    </>
  );
}

export function UnresolvedScanActions({ result, scan }: Props): ReactNode {
  if (!result.isDownloadComplete) {
    return <Button label="Try again" icon="refresh" isBusy={scan.isBusy} onPress={scan.repeatLookup} />;
  }
  if (result.matchedBy === "docNumber") {
    return null;
  }
  return (
    <Button
      label="Add as new passenger"
      icon="person-add-outline"
      variant={result.entries.length === 0 ? "primary" : "secondary"}
      onPress={() => scan.addPassenger(result.passport)}
    />
  );
}
