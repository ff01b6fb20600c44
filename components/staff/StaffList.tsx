import { router } from "expo-router";
import type { ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Section } from "@/components/Section";
import { getUserFill } from "@/components/staff/roles";
import { StaffOfflineBanner } from "@/components/staff/StaffOfflineBanner";
import { ROLE_LABELS } from "@/constants/labels";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { formatCount } from "@/formatting/counts";
import { useSession } from "@/hooks/useSession";

const SECTION_ROLES = ["admin", "supervisor", "agent"] as const;
const NAME_COLLATOR = new Intl.Collator("en");

interface Props {
  users: StaffUser[];
}

function StaffRow({ user }: { user: StaffUser }): ReactNode {
  const { id, displayName, email, role, active } = user;
  const isOwnAccount = useSession().user.id === id;
  return (
    <ListRow
      aria-label={[displayName, active ? ROLE_LABELS[role] : "Deactivated", email].join(". ")}
      leading={<Avatar name={displayName} fill={getUserFill(user)} size={44} />}
      title={isOwnAccount ? `${displayName} (you)` : displayName}
      titleColor={active ? "text" : "secondaryText"}
      subtitle={email}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => router.navigate(`/accounts/${id}`)}
    />
  );
}

function StaffSection({ title, users }: Props & { title: string }): ReactNode {
  if (users.length === 0) {
    return null;
  }
  const sortedUsers = [...users].sort((first, second) =>
    NAME_COLLATOR.compare(first.displayName, second.displayName)
  );
  return (
    <Section title={title}>
      <Group>
        {sortedUsers.map((user) => (
          <StaffRow key={user.id} user={user} />
        ))}
      </Group>
    </Section>
  );
}

export function StaffList({ users }: Props): ReactNode {
  const activeUsers = users.filter(({ active }) => active);
  return (
    <Screen
      header={<ScreenHeader title="Staff accounts" subtitle={`${formatCount(activeUsers.length)} active`} />}
      footer={
        <Button label="Add staff member" icon="person-add" onPress={() => router.navigate("/accounts/new")} />
      }
    >
      <ScreenScrollView>
        <StaffOfflineBanner />
        {SECTION_ROLES.map((role) => (
          <StaffSection
            key={role}
            title={`${ROLE_LABELS[role]}s`}
            users={activeUsers.filter((user) => user.role === role)}
          />
        ))}
        <StaffSection title="Deactivated" users={users.filter(({ active }) => !active)} />
        {users.length === 1 ? (
          <Banner
            icon="people"
            title="It’s only you so far."
            message="Add an account for everyone who works at the gangway."
          />
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
}
