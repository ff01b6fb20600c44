import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { LoadingState } from "@/components/LoadingState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { StaffUser } from "@/domain/schemas/staffUser";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import { useStaffUsers } from "@/hooks/useStaffUsers";
import { NetworkError } from "@/sync/errors";

const OFFLINE_TEXTS = {
  title: "You’re offline",
  message: "Staff accounts are kept on the server. Connect to see or change them.",
};

function describeFailure(error: Error): typeof OFFLINE_TEXTS {
  return error instanceof NetworkError
    ? OFFLINE_TEXTS
    : { title: "Accounts not loaded", message: formatErrorMessage(error) };
}

/** Shows the loading and failure screens until the accounts have loaded once. */
export function StaffLoader({ children }: { children: (users: StaffUser[]) => ReactNode }): ReactNode {
  const { data: users, error, isFetching, refetch } = useStaffUsers();
  // A query without data clears its error for each attempt, which would make the screen flicker.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) {
    setLastError(error);
  }

  if (users) {
    return children(users);
  }
  return (
    <Screen header={<ScreenHeader title="Staff accounts" />}>
      {lastError ? (
        <EmptyState icon="cloud-offline" fill="slate" {...describeFailure(lastError)}>
          <Button
            label="Try again"
            icon="refresh"
            variant="secondary"
            isBusy={isFetching}
            onPress={refetch}
          />
        </EmptyState>
      ) : (
        <LoadingState message="Loading accounts…" />
      )}
    </Screen>
  );
}
