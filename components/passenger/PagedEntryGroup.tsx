import { Fragment, type ReactNode, useState } from "react";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import type { ManifestEntry } from "@/database/queries/manifest";
import { formatQuantity } from "@/formatting/counts";

const PAGE_SIZE = 25;

interface Props {
  entries: ManifestEntry[];
  renderEntry: (entry: ManifestEntry) => ReactNode;
}

/**
 * Renders `entries` a page at a time, because a list inside a scroll view cannot be virtualized.
 * Hundreds of passengers can share a booking code, or a placeholder for a cabin or a document number.
 */
export function PagedEntryGroup({ entries, renderEntry }: Props): ReactNode {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const remainingCount = entries.length - rowLimit;
  return (
    <Group>
      {entries.slice(0, rowLimit).map((entry) => (
        <Fragment key={entry.passengerId}>{renderEntry(entry)}</Fragment>
      ))}
      {remainingCount > 0 ? (
        <ListRow
          title="Show more"
          titleColor="primary"
          subtitle={formatQuantity(remainingCount, "more passenger")}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      ) : null}
    </Group>
  );
}
