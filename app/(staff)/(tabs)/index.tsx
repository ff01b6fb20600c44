import { router } from "expo-router";
import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";
import { VoyagesBody } from "@/components/voyages/VoyagesBody";
import { usePermission } from "@/hooks/useSession";

const ADD_ICON_SIZE = 38;

export default function VoyagesScreen(): ReactNode {
  const canManageVoyages = usePermission("manageVoyages");
  const addButton = canManageVoyages ? (
    <IconButton
      label="New voyage"
      icon="add-circle"
      size={ADD_ICON_SIZE}
      onPress={() => router.navigate("/voyages/new")}
    />
  ) : null;

  return (
    <Screen header={<TabHeader title="Voyages" trailing={<SyncPill />} action={addButton} />}>
      <VoyagesBody />
    </Screen>
  );
}
