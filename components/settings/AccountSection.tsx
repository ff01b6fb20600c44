import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { getUserFill } from "@/components/staff/roles";
import { ROLE_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/layout";
import { formatTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { usePermission, useSession } from "@/hooks/useSession";

export function AccountSection(): ReactNode {
  const { user, offlineAccessEndsAtMs } = useSession();
  const currentTime = useCurrentTime();
  const canManageStaff = usePermission("manageStaff");
  return (
    <Group>
      <ListRow
        leading={<Avatar name={user.displayName} fill={getUserFill(user)} size={40} />}
        title={
          <View style={styles.title}>
            <AppText font="semibold">{user.displayName}</AppText>
            <Pill label={ROLE_LABELS[user.role]} />
          </View>
        }
        subtitle={`Offline access until ${formatTimestamp(offlineAccessEndsAtMs, currentTime)}`}
      />
      <ListRow
        leading={<IconTile icon="key" fill="indigo" />}
        title="Change password"
        trailing={<Icon name="chevron-forward" />}
        onPress={() => router.navigate("/password")}
      />
      {canManageStaff ? (
        <ListRow
          leading={<IconTile icon="people" fill="blue" />}
          title="Staff accounts"
          subtitle="People, roles and passwords"
          trailing={<Icon name="chevron-forward" />}
          onPress={() => router.navigate("/accounts")}
        />
      ) : null}
    </Group>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    paddingBottom: SPACING.xxs,
  },
});
