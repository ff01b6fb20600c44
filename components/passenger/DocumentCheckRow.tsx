import { type ReactNode, useState } from "react";
import { ChecklistRow, ResultIcon } from "@/components/passenger/ChecklistRow";
import { CHECK_METHODS } from "@/components/passenger/checkMethods";
import { DocumentCheckSheet } from "@/components/passenger/DocumentCheckSheet";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import { findEffectiveCheck } from "@/domain/status/findEffectiveCheck";
import { describeMismatch } from "@/formatting/boarding";
import { formatShortTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";

interface Props {
  details: PassengerDetails;
  method: DocumentCheck["method"];
  /** False if this device lacks the hardware for `method`. */
  isSupported?: boolean;
}

export function DocumentCheckRow({ details, method, isSupported = true }: Props): ReactNode {
  const { passenger, documentChecks } = details;
  const { row, matchLabel, uncheckedLabel, startLabel, startCheck } = CHECK_METHODS[method];
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const check = findEffectiveCheck(documentChecks, passenger, method);

  if (!check) {
    const hasOutdatedCheck = documentChecks.some((earlierCheck) => earlierCheck.method === method);
    const subtitle = hasOutdatedCheck ? "Earlier check no longer counts" : uncheckedLabel;
    const isCheckRequired = passenger.statusReasons.some(
      (reason) => reason === "documentNotChecked" || reason === "documentRecheckRequired"
    );
    return isSupported ? (
      <ChecklistRow
        {...row}
        subtitle={subtitle}
        action={{ label: startLabel, tone: method === "mrz" && isCheckRequired ? "amber" : "primary" }}
        onPress={() => startCheck(passenger)}
      />
    ) : (
      <ChecklistRow {...row} subtitle={subtitle} />
    );
  }

  const isMatch = check.result === "match";
  const resultText = isMatch ? matchLabel : describeMismatch(check);
  return (
    <>
      <ChecklistRow
        {...row}
        subtitle={`${resultText} · ${formatShortTimestamp(check.checkedAt, now)}`}
        trailing={<ResultIcon result={isMatch ? "green" : "red"} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <DocumentCheckSheet
          passenger={passenger}
          check={check}
          canRepeat={isSupported}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
