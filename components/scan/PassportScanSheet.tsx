import type { ReactNode } from "react";
import type { MrzScanResult } from "@/commands/evaluateMrzScan";
import { Button, ButtonRow } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { ComparedScanActions, ComparedScanContent } from "@/components/scan/ComparedScanContent";
import { InvalidScanContent } from "@/components/scan/InvalidScanContent";
import { UnresolvedScanActions, UnresolvedScanContent } from "@/components/scan/UnresolvedScanContent";
import type { PassportScan } from "@/hooks/usePassportScan";

interface Props {
  scan: PassportScan;
  /** The label of the button that closes the sheet, such as "Scan again". */
  retryLabel: string;
  onRetry?: () => void;
}

interface ResultProps {
  result: MrzScanResult;
  scan: PassportScan;
}

function ResultContent({ result, scan }: ResultProps): ReactNode {
  switch (result.kind) {
    case "invalid":
      return <InvalidScanContent result={result} />;
    case "unresolved":
      return <UnresolvedScanContent result={result} scan={scan} />;
    default:
      return <ComparedScanContent result={result} scan={scan} />;
  }
}

function ResultActions({ result, scan }: ResultProps): ReactNode {
  switch (result.kind) {
    case "invalid":
      return null;
    case "unresolved":
      return <UnresolvedScanActions result={result} scan={scan} />;
    default:
      return <ComparedScanActions result={result} scan={scan} />;
  }
}

/** Offered only if no other passenger fits the passport, so that a relative's values are not copied by mistake. */
function EditRecordButton({ result, scan }: ResultProps): ReactNode {
  const canEditRecord =
    (result.kind === "mismatch" || result.kind === "unconfirmed") && result.otherEntries.length === 0;
  return canEditRecord ? (
    <Button
      label="Edit the record"
      variant="secondary"
      flexGrow={1}
      onPress={() => scan.editRecord(result.details.passenger)}
    />
  ) : null;
}

/** Shows each result of `usePassportScan` that needs a decision. It renders nothing while there is none. */
export function PassportScanSheet({ scan, retryLabel, onRetry }: Props): ReactNode {
  const { result, dismissResult } = scan;
  if (!result) {
    return null;
  }
  const isRetryOnlyAction = result.kind === "invalid" || result.kind === "unconfirmed";
  return (
    <Sheet
      onClose={dismissResult}
      footer={
        <>
          <ResultActions result={result} scan={scan} />
          <ButtonRow>
            <EditRecordButton result={result} scan={scan} />
            <Button
              label={retryLabel}
              flexGrow={1}
              variant={isRetryOnlyAction ? "primary" : "secondary"}
              onPress={() => {
                dismissResult();
                onRetry?.();
              }}
            />
          </ButtonRow>
        </>
      }
    >
      <ResultContent result={result} scan={scan} />
    </Sheet>
  );
}
