import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import type { DownloadLabel } from "@/hooks/useDownloadLabel";

interface Props {
  label: DownloadLabel;
  color: string;
}

export function DownloadIndicator({ label, color }: Props): ReactNode {
  return (
    <View style={styles.indicator}>
      <Icon name={label.icon} size={ICON_SIZE.sm} color={color} />
      <AppText variant="caption" font="semibold" style={[styles.text, { color }]}>
        {label.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  text: { flexShrink: 1 },
});
