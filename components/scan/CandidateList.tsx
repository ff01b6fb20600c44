import type { ReactNode } from "react";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { PagedEntryGroup } from "@/components/passenger/PagedEntryGroup";
import { StatusDot } from "@/components/StatusDot";
import { STATUS_COLOR_LABELS } from "@/constants/labels";
import type { ManifestEntry } from "@/database/queries/manifest";
import { formatDate } from "@/formatting/dates";
import { formatCabin, formatListName } from "@/formatting/passengers";

interface Props {
  entries: ManifestEntry[];
  onChoose: (passengerId: string) => void;
}

/** Returns the values that distinguish passengers with the same name. */
function describeCandidate({ birthDate, cabin, checkedIn }: ManifestEntry): string {
  const birthText = birthDate ? `Born ${formatDate(birthDate)}` : "No date of birth";
  return [birthText, formatCabin(cabin), checkedIn && "Checked in"].filter(Boolean).join(" · ");
}

export function CandidateList({ entries, onChoose }: Props): ReactNode {
  return (
    <PagedEntryGroup
      entries={entries}
      renderEntry={(entry) => (
        <ListRow
          aria-label={`${formatListName(entry)}. Status ${STATUS_COLOR_LABELS[entry.status]}. ${describeCandidate(entry)}`}
          leading={<StatusDot status={entry.status} />}
          title={<PassengerName names={entry} />}
          subtitle={describeCandidate(entry)}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => onChoose(entry.passengerId)}
        />
      )}
    />
  );
}
