import { type ReactNode, useState } from "react";
import { VoyageDownloadState } from "@/components/manifest/VoyageDownloadState";
import { PassengerPicker } from "@/components/report/PassengerPicker";
import { ReportChoice } from "@/components/report/ReportChoice";
import { ReportHeader } from "@/components/report/ReportHeader";
import { ReportPreview } from "@/components/report/ReportPreview";
import type { ReportKind } from "@/components/report/reportKinds";
import { Screen } from "@/components/Screen";
import type { VoyageDetails } from "@/database/queries/voyages";
import { formatQuantity } from "@/formatting/counts";
import { useManifestPassenger } from "@/hooks/useManifestPassenger";

interface Props {
  details: VoyageDetails;
  /** Skips the choice and the picker. The picker appears if the passenger is not on the manifest. */
  initialPassengerId: string | null;
}

export function ReportFlow({ details, initialPassengerId }: Props): ReactNode {
  const { voyage, manifestCounts, downloadState } = details;
  const [kind, setKind] = useState<ReportKind | null>(initialPassengerId ? "passenger" : null);
  const [passengerId, setPassengerId] = useState(initialPassengerId);
  const passenger = useManifestPassenger(voyage.id, passengerId);
  const header = (
    <ReportHeader
      voyageName={voyage.name}
      kind={kind}
      passenger={passenger ?? null}
      onKindChange={setKind}
      onPassengerClear={() => setPassengerId(null)}
    />
  );

  if (passenger === undefined) {
    return <Screen header={header} />;
  }
  if (kind === "passenger" && passenger) {
    return (
      <ReportPreview
        key={passenger.id}
        header={header}
        request={{ kind, passengerId: passenger.id }}
        progressMessage="Laying out the details, the checks and the signed rules."
      />
    );
  }
  if (downloadState !== "complete") {
    return (
      <Screen header={header}>
        <VoyageDownloadState details={details} />
      </Screen>
    );
  }
  if (kind === "voyage") {
    return (
      <ReportPreview
        key={voyage.id}
        header={header}
        request={{ kind, voyageId: voyage.id }}
        progressMessage={`Laying out ${formatQuantity(manifestCounts.total, "passenger")}.`}
      />
    );
  }
  return (
    <Screen header={header}>
      {kind === null ? (
        <ReportChoice onSelect={setKind} />
      ) : (
        <PassengerPicker details={details} onSelect={setPassengerId} />
      )}
    </Screen>
  );
}
