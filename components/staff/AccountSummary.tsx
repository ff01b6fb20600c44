import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon } from "@/components/Icon";
import { getUserFill, ROLE_DETAILS } from "@/components/staff/roles";
import { FILLS } from "@/constants/colors";
import { ROLE_LABELS } from "@/constants/labels";
import { ICON_SIZE, SPACING } from "@/constants/layout";
import type { StaffUser } from "@/domain/schemas/staffUser";

export function AccountSummary({ user }: { user: StaffUser }): ReactNode {
  const fill = getUserFill(user);
  const color = FILLS[fill].content;
  const { icon, description } = ROLE_DETAILS[user.role];
  return (
    <HeroCard fill={fill} contentStyle={styles.content}>
      <AppText variant="sectionLabel" style={{ color }}>
        {ROLE_LABELS[user.role]}
      </AppText>
      <View>
        <AppText role="heading" variant="title" style={{ color }}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" selectable style={{ color }}>
          {user.email}
        </AppText>
      </View>
      <View style={styles.access}>
        <Icon name={user.active ? icon : "lock-closed"} size={ICON_SIZE.sm} color={color} />
        <AppText variant="secondary" font="semibold" style={[styles.accessText, { color }]}>
          {user.active ? description : "Deactivated, and cannot sign in"}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  access: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingTop: SPACING.sm },
  accessText: { flex: 1 },
});
