import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/Button";

interface Props {
  voyageId: string;
}

function openScan(voyageId: string): void {
  router.navigate(`/voyages/${voyageId}/type-mrz`);
}

function AddButton({ voyageId }: Props): ReactNode {
  return (
    <Button
      label="Add"
      icon="person-add-outline"
      variant="secondary"
      flexGrow={1}
      onPress={() => router.navigate(`/voyages/${voyageId}/passengers/new`)}
    />
  );
}

/** The footer of a manifest that has passengers. */
export function ManifestButtons({ voyageId }: Props): ReactNode {
  return (
    <ButtonRow>
      <AddButton voyageId={voyageId} />
      <Button label="Scan" icon="scan" flexGrow={4} onPress={() => openScan(voyageId)} />
    </ButtonRow>
  );
}

export function EmptyManifestButtons({ voyageId }: Props): ReactNode {
  return (
    <>
      <Button label="Scan a passport" icon="scan" onPress={() => openScan(voyageId)} />
      <ButtonRow>
        <AddButton voyageId={voyageId} />
      </ButtonRow>
    </>
  );
}
