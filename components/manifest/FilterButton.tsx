import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { ICON_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  selectionCount: number;
  onPress: () => void;
}

export function FilterButton({ selectionCount, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const isActive = selectionCount > 0;
  return (
    <PressableArea label={isActive ? `Filters, ${selectionCount} selected` : "Filters"} onPress={onPress}>
      <View style={[styles.surface, isActive && { backgroundColor: colors.primary }]}>
        <Icon
          name="options-outline"
          size={ICON_SIZE.lg}
          color={isActive ? colors.textOnPrimary : colors.primary}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  surface: { padding: SPACING.xs, borderRadius: RADIUS.input - SPACING.xs },
});
