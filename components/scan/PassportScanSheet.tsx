import type { ReactNode } from "react";
import type { MrzScanResult } from "@/commands/evaluateMrzScan";
import { Button } from "@/components/Button";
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

function ResultContent({ result, scan }: { result: MrzScanResult; scan: PassportScan }): ReactNode {
  switch (result.kind) {
    case "invalid":
      return <InvalidScanContent result={result} />;
    case "unresolved":
      return <UnresolvedScanContent result={result} scan={scan} />;
    default:
      return <ComparedScanContent result={result} scan={scan} />;
  }
}

function ResultActions({ result, scan }: { result: MrzScanResult; scan: PassportScan }): ReactNode {
  switch (result.kind) {
    case "invalid":
      return null;
    case "unresolved":
      return <UnresolvedScanActions result={result} scan={scan} />;
    default:
      return <ComparedScanActions result={result} scan={scan} />;
  }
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
          <Button
            label={retryLabel}
            variant={isRetryOnlyAction ? "primary" : "secondary"}
            onPress={() => {
              dismissResult();
              onRetry?.();
            }}
          />
        </>
      }
    >
      <ResultContent result={result} scan={scan} />
    </Sheet>
  );
}
