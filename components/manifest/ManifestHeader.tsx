import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { VoyageMenu } from "@/components/manifest/VoyageMenu";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SyncPill } from "@/components/SyncPill";
import { SPACING } from "@/constants/layout";
import type { VoyageDetails } from "@/database/queries/voyages";
import { usePermission } from "@/hooks/useSession";

/** The width at which the title, the sync pill and the menu button fit in one row, at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function ManifestHeader({ details }: { details: VoyageDetails }): ReactNode {
  const { name, ship } = details.voyage;
  const canManageVoyages = usePermission("manageVoyages");
  const { width, fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  if (!canManageVoyages) {
    return <ScreenHeader title={name} subtitle={ship} trailing={<SyncPill />} />;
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
            <View style={styles.menuButton}>
              <IconButton
                label="Manage voyage"
                icon="ellipsis-horizontal-circle-outline"
                onPress={openMenu}
              />
            </View>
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
