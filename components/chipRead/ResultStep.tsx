import { router } from "expo-router";
import type { ReactNode } from "react";
import type { ChipCheck, ChipData } from "@/commands/saveChipCheck";
import { Banner } from "@/components/Banner";
import { Button, ButtonRow } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { MatchBanners } from "@/components/chipRead/MatchBanners";
import { ResultCard } from "@/components/chipRead/ResultCard";
import { SecurityNotes } from "@/components/chipRead/SecurityNotes";
import { ComparisonTable } from "@/components/passport/ComparisonTable";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { getPassengerPath } from "@/constants/routes";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { getNextStep } from "@/domain/status/getNextStep";

interface Props {
  details: PassengerDetails;
  chipData: ChipData;
  check: ChipCheck;
  onReadAgain: () => void;
}

function ResultActions({ details: { passenger }, check, onReadAgain }: Props): ReactNode {
  if (check.result !== "match") {
    return (
      <ButtonRow>
        <Button label="Read again" variant="secondary" flexGrow={2} onPress={onReadAgain} />
        <Button label="Done" flexGrow={3} onPress={router.back} />
      </ButtonRow>
    );
  }
  return getNextStep(passenger) === "signRules" ? (
    <Button
      label="Continue to signature"
      onPress={() => router.replace(`${getPassengerPath(passenger)}/signature`)}
    />
  ) : (
    <Button label="Done" onPress={router.back} />
  );
}

export function ResultStep(props: Props): ReactNode {
  const { details, chipData, check } = props;
  return (
    <ChipReadLayout passenger={details.passenger} footer={<ResultActions {...props} />}>
      <ScreenScrollView>
        <ResultCard comparison={check} faceImage={chipData.faceImage} />
        {check.result === "match" ? <MatchBanners details={details} check={check} /> : null}
        {check.result === "unconfirmed" ? (
          <Banner
            tone="amber"
            icon="information-circle"
            title="Nothing was saved."
            message="The name differs, and the record has no passport number or date of birth to compare."
          />
        ) : null}
        <ComparisonTable
          passenger={check.result === "match" ? details.passenger : check.comparedPassenger}
          passportFields={check.passportFields}
          sourceLabel="Chip"
        />
        <SecurityNotes integrityStatus={chipData.integrityStatus} />
      </ScreenScrollView>
    </ChipReadLayout>
  );
}
