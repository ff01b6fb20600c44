import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import type { FillName } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  fill?: FillName;
  /** The actions below the text. */
  children?: ReactNode;
}

/** Fills a screen that has no content or has failed, and says what to do next. */
export function EmptyState({ icon, title, message, fill = "blue", children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View style={styles.topSpacer} />
      <View style={[styles.ring, { backgroundColor: colors.card }]}>
        <View
          style={[styles.ring, { backgroundColor: fill === "blue" ? colors.primaryContainer : colors.inset }]}
        >
          <IconTile icon={icon} fill={fill} size={76} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  ring: { padding: SPACING.xxl, borderRadius: RADIUS.pill },
  text: { gap: SPACING.sm, maxWidth: 340, paddingVertical: SPACING.xl },
  actions: { gap: SPACING.md, width: "100%", maxWidth: 400 },
});
