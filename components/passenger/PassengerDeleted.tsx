import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { returnToManifest } from "@/components/passenger/navigation";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { formatTimestamp } from "@/formatting/dates";
import { formatFullName } from "@/formatting/passengers";
import { useCurrentTime } from "@/hooks/useCurrentTime";

export function PassengerDeleted({ details }: { details: PassengerDetails }): ReactNode {
  const { passenger, voyage, auditEntries } = details;
  const now = useCurrentTime();
  const deletion = auditEntries.filter(({ action }) => action === "delete").at(-1);
  const attribution = deletion ? ` by ${deletion.byUserName} ${formatTimestamp(deletion.at, now)}` : "";
  return (
    <Screen header={<ScreenHeader title="Passenger" subtitle={voyage.name} />}>
      <EmptyState
        icon="person-remove"
        fill="slate"
        title="Passenger deleted"
        message={`${formatFullName(passenger)} was removed from this voyage${attribution}. Ask an administrator if that is a mistake.`}
      >
        <Button label="Back to manifest" variant="secondary" onPress={() => returnToManifest(passenger)} />
      </EmptyState>
    </Screen>
  );
}
