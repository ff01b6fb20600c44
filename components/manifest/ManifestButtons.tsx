import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/Button";
import { usePermission } from "@/hooks/useSession";

const SECONDARY_BUTTONS = {
  "passengers/new": { label: "Add", accessibleName: "Add passenger", icon: "person-add-outline" },
  report: { label: "Report", icon: "document-text-outline" },
  import: { label: "Import", icon: "download-outline" },
} as const;

interface Props {
  voyageId: string;
}

function SecondaryButton({ voyageId, route }: Props & { route: keyof typeof SECONDARY_BUTTONS }): ReactNode {
  return (
    <Button
      {...SECONDARY_BUTTONS[route]}
      variant="secondary"
      flexGrow={1}
      onPress={() => router.navigate(`/voyages/${voyageId}/${route}`)}
    />
  );
}

/** The footer of a manifest that has passengers. */
export function ManifestButtons({ voyageId }: Props): ReactNode {
  return (
    <ButtonRow>
      <SecondaryButton voyageId={voyageId} route="passengers/new" />
      <Button
        label="Scan"
        icon="scan"
        flexGrow={4}
        onPress={() => router.navigate(`/voyages/${voyageId}/scan`)}
      />
      <SecondaryButton voyageId={voyageId} route="report" />
    </ButtonRow>
  );
}

export function EmptyManifestButtons({ voyageId }: Props): ReactNode {
  const canImport = usePermission("importPassengers");
  return (
    <>
      <Button
        label="Scan a passport"
        icon="scan"
        onPress={() => router.navigate(`/voyages/${voyageId}/scan?mode=mrz`)}
      />
      <ButtonRow>
        <SecondaryButton voyageId={voyageId} route="passengers/new" />
        {canImport ? <SecondaryButton voyageId={voyageId} route="import" /> : null}
      </ButtonRow>
    </>
  );
}
