import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { initialWindowMetrics, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { FILLS } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { HardwarePanel } from "@/dev/menu/HardwarePanel";
import { LoginPanel } from "@/dev/menu/LoginPanel";
import { PassportPanel } from "@/dev/menu/PassportPanel";
import { ServerPanel } from "@/dev/menu/ServerPanel";
import { simulationStore } from "@/dev/simulationStore";
import { useIsSignedIn } from "@/hooks/useSession";

const PANELS = [
  { value: "login", label: "Login" },
  { value: "passport", label: "Present" },
  { value: "hardware", label: "Device" },
  { value: "server", label: "Server" },
] as const;
/** The menu is mounted outside the router, which provides the insets to the app's screens. */
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

type Panel = (typeof PANELS)[number]["value"];

export function DevMenu(): ReactNode {
  const isHidden = useStore(simulationStore, (simulation) => simulation.isMenuHidden);
  const defaultPanel = useIsSignedIn() ? "passport" : "login";
  const [selectedPanel, setSelectedPanel] = useState<Panel | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const panel = selectedPanel ?? defaultPanel;
  const closeMenu = (): void => setIsOpen(false);

  if (isHidden) {
    return null;
  }
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <AppText variant="sectionLabel" style={styles.tabLabel}>
          Dev
        </AppText>
      </Pressable>
    );
  }
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet
        onClose={closeMenu}
        footer={<SegmentedControl label="Panel" options={PANELS} value={panel} onChange={setSelectedPanel} />}
      >
        <SheetHeading title="Dev menu" />
        {panel === "login" ? <LoginPanel onSignIn={closeMenu} /> : null}
        {panel === "passport" ? <PassportPanel onPresent={closeMenu} /> : null}
        {panel === "hardware" ? <HardwarePanel /> : null}
        {panel === "server" ? <ServerPanel /> : null}
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: INSETS.top,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    borderBottomLeftRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
    backgroundColor: FILLS.navy.edge,
  },
  tabLabel: { color: FILLS.navy.content },
});
