import type { ReactNode } from "react";
import { signIn } from "@/commands/sessionCommands";
import { Avatar } from "@/components/Avatar";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { ROLE_LABELS } from "@/constants/labels";
import { TEST_LOGINS } from "@/dev/testLogins";
import { useCommand } from "@/hooks/useCommand";

export function LoginPanel({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const signInCommand = useCommand(signIn, { errorTitle: "Not signed in", onSuccess: onSignIn });
  return (
    <Group>
      {Object.values(TEST_LOGINS).map(({ role, displayName, email, password }) => (
        <ListRow
          key={role}
          leading={<Avatar name={displayName} size={40} />}
          title={`Sign in as ${ROLE_LABELS[role].toLowerCase()}`}
          subtitle={`${email} · ${password}`}
          onPress={() => signInCommand.run({ email, password })}
        />
      ))}
    </Group>
  );
}
