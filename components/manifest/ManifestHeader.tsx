import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { VoyageMenu } from "@/components/manifest/VoyageMenu";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";
import { SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { useScaledWindowWidth } from "@/hooks/useScaledWindowWidth";
import { usePermission } from "@/hooks/useSession";

/** The width at which the title, the sync pill and the menu button fit in one row, at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ManifestHeader({ details }: { details: VoyageDetails }): ReactNode {
  const { name, ship } = details.voyage;
  const canManageVoyages = usePermission("manageVoyages");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSingleRow = useScaledWindowWidth() >= MIN_SINGLE_ROW_WIDTH;

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={
          isSingleRow ? (
            ship
          ) : (
            <View style={styles.pillBelowTitle}>
              <SyncPill />
            </View>
          )
        }
        trailing={
          <>
            {isSingleRow ? <SyncPill /> : null}
            {canManageVoyages ? (
              <View style={styles.menuButton}>
                <IconButton
                  label="Manage voyage"
                  icon="ellipsis-horizontal-circle-outline"
                  onPress={openMenu}
                />
              </View>
            ) : null}
          </>
        }
      />
      {isMenuOpen ? <VoyageMenu details={details} onClose={() => setIsMenuOpen(false)} /> : null}
    </>
  );
}

// The negative margins let the empty edges of the 48 dp touch areas overlap their neighbors.
const styles = StyleSheet.create({
  pillBelowTitle: { alignSelf: "flex-start", marginVertical: -SPACING.sm },
  menuButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
