import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { Button, ButtonRow } from "@/components/Button";
import { CHECK_METHODS } from "@/components/passenger/checkMethods";
import { ComparisonTable } from "@/components/passport/ComparisonTable";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import { describeMismatch } from "@/formatting/boarding";
import { formatTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";

interface Props {
  passenger: Passenger;
  check: DocumentCheck;
  canRepeat: boolean;
  onClose: () => void;
}

export function DocumentCheckSheet({ passenger, check, canRepeat, onClose }: Props): ReactNode {
  const { row, repeatLabel, sourceLabel, startCheck } = CHECK_METHODS[check.method];
  const now = useCurrentTime();

  function repeatCheck(): void {
    onClose();
    startCheck(passenger);
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        <ButtonRow>
          {canRepeat ? (
            <Button label={repeatLabel} variant="secondary" flexGrow={1} onPress={repeatCheck} />
          ) : null}
          <Button label="Done" flexGrow={2} onPress={onClose} />
        </ButtonRow>
      }
    >
      <SheetHeading
        title={row.title}
        message={`Checked ${formatTimestamp(check.checkedAt, now)} by ${check.checkedByName}`}
      />
      {check.result === "mismatch" ? (
        <Banner
          tone="red"
          icon="close-circle"
          title={`${describeMismatch(check)}.`}
          message="Check the passport again after correcting any mistake in the record, or ask a supervisor."
        />
      ) : null}
      <ComparisonTable
        passenger={passenger}
        passportFields={check.passportFields}
        sourceLabel={sourceLabel}
      />
    </Sheet>
  );
}
