import type { ReactNode } from "react";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { Pill } from "@/components/Pill";
import { Section } from "@/components/Section";
import { VoyageTile } from "@/components/voyages/VoyageTile";
import { formatPassengerCount } from "@/components/voyages/voyageLabels";
import { listVoyageSummaries } from "@/database/queries/voyages";
import { formatDateRange } from "@/formatting/dates";
import { useLiveQuery } from "@/hooks/useLiveQuery";

export function SavedVoyagesSection(): ReactNode {
  const voyages = useLiveQuery(["voyageSummaries"], listVoyageSummaries) ?? [];
  const savedVoyages = voyages.filter(({ downloadState }) => downloadState !== "notStarted");
  if (savedVoyages.length === 0) {
    return null;
  }
  return (
    <Section title="Saved on this phone">
      <Group>
        {savedVoyages.map((voyage) => (
          <ListRow
            key={voyage.id}
            leading={<VoyageTile voyageId={voyage.id} size={40} />}
            title={voyage.name}
            subtitle={`${formatDateRange(voyage)} · ${formatPassengerCount(voyage.counts)}`}
            accessory={voyage.downloadState === "partial" ? <Pill label="Incomplete" tone="neutral" /> : null}
          />
        ))}
      </Group>
    </Section>
  );
}
