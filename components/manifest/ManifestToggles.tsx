import type { ReactNode } from "react";
import { FilterToggle, FilterToggleRow } from "@/components/FilterToggle";
import { CONDITION_LABELS, getCheckedInLabel } from "@/components/manifest/filterLabels";
import { StatusDot } from "@/components/StatusDot";
import { formatStatusCount } from "@/components/voyages/voyageLabels";
import type { VoyageDetails } from "@/database/queries/voyages";
import { statusSchema } from "@/domain/schemas/status";
import { formatCount } from "@/formatting/counts";
import { useManifestFilter } from "@/hooks/useManifestFilter";

/** Shortcuts to the most used filters. `ManifestFilterSheet` has all of them. */
export function ManifestToggles({ details }: { details: VoyageDetails }): ReactNode {
  const { voyage, counts, manifestCounts } = details;
  const { filter, selectionCount, clearFilter, toggleStatus, setCheckedIn, toggleCondition } =
    useManifestFilter(voyage.id);

  return (
    <FilterToggleRow>
      <FilterToggle label="All" isSelected={selectionCount === 0} onPress={clearFilter} />
      {statusSchema.options.map((status) => (
        <FilterToggle
          key={status}
          label={formatCount(counts[status])}
          accessibleLabel={formatStatusCount(counts, status)}
          leading={<StatusDot status={status} size={18} />}
          isSelected={filter.statuses.includes(status)}
          onPress={() => toggleStatus(status)}
        />
      ))}
      <FilterToggle
        label={getCheckedInLabel(false)}
        isSelected={filter.checkedIn === false}
        onPress={() => setCheckedIn(filter.checkedIn === false ? null : false)}
      />
      {manifestCounts.needsReview > 0 ? (
        <FilterToggle
          label={`${CONDITION_LABELS.needsReview} · ${formatCount(manifestCounts.needsReview)}`}
          isSelected={filter.conditions.includes("needsReview")}
          onPress={() => toggleCondition("needsReview")}
        />
      ) : null}
    </FilterToggleRow>
  );
}
