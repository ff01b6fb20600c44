import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { create } from "zustand";
import type { Confirmation, Dialogs } from "@/adapters/interfaces/controls";
import { AppText } from "@/components/AppText";
import { Button, ButtonRow } from "@/components/Button";
import { FIXED_COLORS } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface OpenDialog extends Confirmation {
  resolve?: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export const simulatedDialogs: Dialogs = {
  requestConfirmation: (confirmation) =>
    new Promise((resolve) =>
      useDialogStore.setState({ dialog: { cancelLabel: "Cancel", ...confirmation, resolve } })
    ),
  showMessage: (title, message) =>
    useDialogStore.setState({ dialog: { title, message, confirmLabel: "OK" } }),
};

/** Shows the dialogs of `simulatedDialogs`, since a browser has no `Alert.alert`. */
export function SimulatedDialog(): ReactNode {
  const { colors } = useTheme();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = dialog;

  function closeDialog(isConfirmed: boolean): void {
    useDialogStore.setState({ dialog: null });
    resolve?.(isConfirmed);
  }

  return (
    <Modal transparent onRequestClose={() => closeDialog(false)}>
      <View style={styles.scrim}>
        <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.sheet }]}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="secondary" color="secondaryText" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            {cancelLabel ? (
              <Button
                label={cancelLabel}
                variant="secondary"
                flexGrow={1}
                onPress={() => closeDialog(false)}
              />
            ) : null}
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              flexGrow={1}
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xxl,
    backgroundColor: FIXED_COLORS.scrim,
  },
  dialog: { gap: SPACING.sm, width: "100%", maxWidth: 330, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  message: { paddingBottom: SPACING.sm },
});
