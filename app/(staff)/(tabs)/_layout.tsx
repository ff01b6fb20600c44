import { Tabs } from "expo-router/js-tabs";
import type { ComponentProps, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/Icon";
import { ICON_SIZE } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(
  title: string,
  icon: "boat" | "search" | "settings"
): ComponentProps<typeof Tabs.Screen>["options"] {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={ICON_SIZE.lg} color={color} />
    ),
  };
}

export default function TabLayout(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: TEXT_STYLES.tabLabel,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions("Voyages", "boat")} />
      <Tabs.Screen name="search" options={buildTabOptions("Search", "search")} />
      <Tabs.Screen name="settings" options={buildTabOptions("Settings", "settings")} />
    </Tabs>
  );
}
