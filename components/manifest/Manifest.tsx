import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { EmptyState } from "@/components/EmptyState";
import { EmptyManifestButtons, ManifestButtons } from "@/components/manifest/ManifestButtons";
import { ManifestHeader } from "@/components/manifest/ManifestHeader";
import { SearchableManifest } from "@/components/manifest/SearchableManifest";
import { VoyageDownloadState } from "@/components/manifest/VoyageDownloadState";
import { Screen } from "@/components/Screen";
import type { VoyageDetails } from "@/database/queries/voyages";

export function Manifest({ details }: { details: VoyageDetails }): ReactNode {
  const { voyage, manifestCounts, downloadState } = details;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const header = <ManifestHeader details={details} />;

  if (manifestCounts.total > 0) {
    return (
      <Screen header={header} footer={isKeyboardVisible ? null : <ManifestButtons voyageId={voyage.id} />}>
        <SearchableManifest details={details} isKeyboardVisible={isKeyboardVisible} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {downloadState === "complete" ? (
        <EmptyState
          icon="people"
          title="Add or scan the first passenger"
          message="Scan a passport to fill in the details, or add a passenger by hand."
        >
          <EmptyManifestButtons voyageId={voyage.id} />
        </EmptyState>
      ) : (
        <VoyageDownloadState details={details} />
      )}
    </Screen>
  );
}
