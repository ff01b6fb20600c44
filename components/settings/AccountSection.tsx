import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { getUserFill } from "@/components/staff/roles";
import { ROLE_LABELS } from "@/constants/labels";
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
        leading={<Avatar name={user.displayName} fill={getUserFill(user)} />}
        title={user.displayName}
        subtitle={`Offline access until ${formatTimestamp(offlineAccessEndsAtMs, currentTime)}`}
        trailing={<Pill label={ROLE_LABELS[user.role]} />}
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
