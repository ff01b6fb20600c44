import { xor } from "es-toolkit";
import { useStore } from "zustand";
import { EMPTY_MANIFEST_FILTER, type ManifestCondition, type ManifestFilter } from "@/domain/manifestFilter";
import type { Status } from "@/domain/schemas/status";
import { useAdapters, useServices } from "@/hooks/useServices";

interface ManifestFilterControls {
  filter: ManifestFilter;
  /** The number of selected statuses, check-in values and conditions. */
  selectionCount: number;
  setFilter: (filter: ManifestFilter) => void;
  clearFilter: () => void;
  toggleStatus: (status: Status) => void;
  setCheckedIn: (checkedIn: boolean | null) => void;
  toggleCondition: (condition: ManifestCondition) => void;
}

export function useManifestFilter(voyageId: string): ManifestFilterControls {
  const { haptics } = useAdapters();
  const { manifestFilterStore } = useServices();
  const filter = useStore(manifestFilterStore, (filters) => filters[voyageId] ?? EMPTY_MANIFEST_FILTER);

  function setFilter(nextFilter: ManifestFilter): void {
    haptics.playFeedback("selection");
    manifestFilterStore.setState({ [voyageId]: nextFilter });
  }

  return {
    filter,
    selectionCount: filter.statuses.length + (filter.checkedIn === null ? 0 : 1) + filter.conditions.length,
    setFilter,
    clearFilter: () => setFilter(EMPTY_MANIFEST_FILTER),
    toggleStatus: (status) => setFilter({ ...filter, statuses: xor(filter.statuses, [status]) }),
    setCheckedIn: (checkedIn) => setFilter({ ...filter, checkedIn }),
    toggleCondition: (condition) => setFilter({ ...filter, conditions: xor(filter.conditions, [condition]) }),
  };
}
