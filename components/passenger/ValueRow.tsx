import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import type { FontName } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  label: string;
  value: string | null;
  font?: FontName;
}

/** A value that does not fit beside its label wraps below it. */
export function ValueRow({ label, value, font = "semibold" }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
      {value ? (
        <AppText variant="secondary" font={font} style={styles.value}>
          {value}
        </AppText>
      ) : (
        <AppText variant="secondary" color="secondaryText">
          Not set
        </AppText>
      )}
    </View>
  );
}

export function MissingValueRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableArea
      label={`${label}: missing`}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.amberContainer }]}
    >
      <AppText variant="secondary" font="semibold" color="amber">
        {label}
      </AppText>
      <View style={styles.action}>
        <AppText variant="secondary" font="bold" color="amber">
          Missing
        </AppText>
        <Icon name="chevron-forward" size={ICON_SIZE.sm} color={colors.amber} />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
    rowGap: SPACING.xxs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: "100%" },
  action: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
});
