import { router } from "expo-router";
import type { ReactNode } from "react";
import { deleteVoyage } from "@/commands/voyageCommands";
import { ActionRow } from "@/components/ActionRow";
import { Group } from "@/components/Group";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { formatShipAndDates } from "@/components/voyages/voyageLabels";
import type { VoyageDetails } from "@/database/queries/voyages";
import { formatQuantity } from "@/formatting/counts";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";

interface Props {
  details: VoyageDetails;
  onClose: () => void;
}

function describeBlockedDeletion({ counts, manifestCounts }: VoyageDetails): string | null {
  // During a download, `counts` is the server's and lacks this device's pending check-ins.
  const checkedInCount = Math.max(counts.checkedIn, manifestCounts.checkedIn);
  return checkedInCount > 0
    ? `Cannot be deleted while ${formatQuantity(checkedInCount, "passenger is", "passengers are")} checked in`
    : null;
}

/** The administrator's actions for a voyage. */
export function VoyageMenu({ details, onClose }: Props): ReactNode {
  const { voyage, counts } = details;
  const { dialogs, haptics } = useAdapters();
  const deleteCommand = useCommand(deleteVoyage, {
    errorTitle: "Voyage not deleted",
    isSingleUse: true,
    onSuccess: () => {
      haptics.playFeedback("success");
      onClose();
      router.dismissTo("/");
    },
  });

  function openTask(segment: "edit" | "import"): void {
    onClose();
    router.navigate(`/voyages/${voyage.id}/${segment}`);
  }

  async function confirmDeletion(): Promise<void> {
    const passengersText = counts.total > 0 ? ` and its ${formatQuantity(counts.total, "passenger")}` : "";
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${voyage.name}?`,
      message: `This removes the voyage${passengersText} from every phone. It cannot be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCommand.run(details);
    }
  }

  return (
    <Sheet onClose={onClose}>
      <SheetHeading title={voyage.name} message={formatShipAndDates(voyage)} />
      <Group>
        <ActionRow
          title="Edit voyage"
          description="Name, ship, dates and boarding rules"
          icon="create"
          fill="blue"
          onPress={() => openTask("edit")}
        />
        <ActionRow
          title="Import passengers"
          description="From a CSV or Excel file"
          icon="download"
          fill="teal"
          onPress={() => openTask("import")}
        />
        <ActionRow
          title="Delete voyage"
          description="Remove it from every phone"
          icon="trash"
          fill="red"
          disabledReason={describeBlockedDeletion(details)}
          onPress={confirmDeletion}
        />
      </Group>
    </Sheet>
  );
}
