import { router } from "expo-router";
import type { ReactNode } from "react";
import { deletePassenger } from "@/commands/passengerCommands";
import { ActionRow } from "@/components/ActionRow";
import { Group } from "@/components/Group";
import { SheetHeading } from "@/components/SheetHeading";
import { REJECTION_LABELS } from "@/constants/labels";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { formatCabin, formatFullName } from "@/formatting/passengers";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { usePermission } from "@/hooks/useSession";

interface Props {
  details: PassengerDetails;
  onSelect: (action: "undoCheckIn" | "override") => void;
  onClose: () => void;
}

export function ActionMenu({ details, onSelect, onClose }: Props): ReactNode {
  const { passenger, voyage } = details;
  const { dialogs, haptics } = useAdapters();
  const canOverride = usePermission("overrideStatus");
  const canDelete = usePermission("deletePassengers");
  const deleteCommand = useCommand(deletePassenger, {
    errorTitle: "Passenger not deleted",
    isSingleUse: true,
    onSuccess: () => {
      haptics.playFeedback("success");
      onClose();
      router.back();
    },
  });

  function openReport(): void {
    onClose();
    router.navigate(`/voyages/${voyage.id}/report?passengerId=${passenger.id}`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${formatFullName(passenger)}?`,
      message: `This removes the passenger from ${voyage.name} on every phone. It cannot be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCommand.run(details);
    }
  }

  return (
    <>
      <SheetHeading
        title={formatFullName(passenger)}
        message={`${formatCabin(passenger.cabin)} · ${passenger.bookingCode}`}
      />
      <Group>
        <ActionRow
          title="Guest PDF"
          description="Details, checks and signed rules"
          icon="document-text"
          fill="teal"
          onPress={openReport}
        />
        <ActionRow
          title="Undo check-in"
          description="Mark as not on board"
          icon="arrow-undo"
          fill="blue"
          disabledReason={passenger.checkedIn ? null : "Not checked in yet"}
          onPress={() => onSelect("undoCheckIn")}
        />
        {canOverride ? (
          <ActionRow
            title="Override status"
            description={
              passenger.override === "none" ? "Allow or stop boarding" : "Change or remove the override"
            }
            icon="shield-half"
            fill="indigo"
            onPress={() => onSelect("override")}
          />
        ) : null}
        {canDelete ? (
          <ActionRow
            title="Delete passenger"
            description="Remove from this voyage"
            icon="trash"
            fill="red"
            disabledReason={passenger.checkedIn ? REJECTION_LABELS.passengerCheckedIn : null}
            onPress={confirmDeletion}
          />
        ) : null}
      </Group>
    </>
  );
}
