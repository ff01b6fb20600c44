import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { discardChange, isPassengerFieldChange, retryChange } from "@/commands/rejectedChangeCommands";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PillButton } from "@/components/PillButton";
import { describeRejectedChange } from "@/components/settings/describeRejectedChange";
import { SPACING } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import type { RejectedChange } from "@/database/queries/rejectedChanges";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { usePermission } from "@/hooks/useSession";

/** Aligns the actions with the row's text. */
const ACTIONS_INDENT = 66;

/** Returns the path of the form that resubmits the change, or `null` if the user has no such form. */
function getFixPath({ change, passenger, voyage }: RejectedChange, canManageVoyages: boolean): Href | null {
  if (passenger && isPassengerFieldChange(change)) {
    return `${getPassengerPath(passenger)}/edit`;
  }
  const isVoyageUpsert = change.entity === "voyage" && change.op === "upsert";
  return isVoyageUpsert && canManageVoyages && voyage && !voyage.deleted
    ? `/voyages/${voyage.id}/edit`
    : null;
}

export function RejectedChangeRow({ rejectedChange }: { rejectedChange: RejectedChange }): ReactNode {
  const { change, includesCheckIn } = rejectedChange;
  const { title, cause } = describeRejectedChange(rejectedChange);
  const { dialogs } = useAdapters();
  const canDiscardCheckIn = usePermission("discardCheckIn");
  const fixPath = getFixPath(rejectedChange, usePermission("manageVoyages"));
  const retryCommand = useCommand(retryChange, { errorTitle: "Not retried" });
  const discardCommand = useCommand(discardChange, { errorTitle: "Not discarded" });

  async function confirmDiscard(): Promise<void> {
    if (includesCheckIn && !canDiscardCheckIn) {
      dialogs.showMessage(
        "Ask a supervisor",
        "Discarding this would remove a check-in. A supervisor or administrator can do it after switching user on this phone."
      );
      return;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: includesCheckIn ? "Discard a check-in?" : "Discard this change?",
      message: includesCheckIn
        ? "The passenger may already be on board, and this phone has the only record of it."
        : "This phone goes back to what the server has.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardCommand.run(change.id);
    }
  }

  return (
    <View>
      <ListRow
        leading={<IconTile icon="alert" fill="red" />}
        title={title}
        subtitle={cause}
        style={styles.summary}
      />
      <View style={styles.actions}>
        {fixPath ? <PillButton label="Fix" onPress={() => router.navigate(fixPath)} /> : null}
        <PillButton label="Retry" onPress={() => retryCommand.run(change.id)} />
        <PillButton label="Discard" tone="neutral" onPress={confirmDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 0 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, paddingLeft: ACTIONS_INDENT },
});
