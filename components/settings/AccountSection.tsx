import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { ROLE_LABELS } from "@/constants/labels";
import { formatTimestamp } from "@/formatting/dates";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSession } from "@/hooks/useSession";

export function AccountSection(): ReactNode {
  const { user, offlineAccessEndsAtMs } = useSession();
  const currentTime = useCurrentTime();
  return (
    <Group>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        title={user.displayName}
        subtitle={`Offline access until ${formatTimestamp(offlineAccessEndsAtMs, currentTime)}`}
        trailing={<Pill label={ROLE_LABELS[user.role]} />}
      />
    </Group>
  );
}
