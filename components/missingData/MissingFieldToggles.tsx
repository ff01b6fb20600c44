import type { ReactNode } from "react";
import { FilterToggle, FilterToggleRow } from "@/components/FilterToggle";
import { FIELD_LABELS } from "@/constants/labels";
import { formatCount } from "@/formatting/counts";
import type { MissingDataControls, MissingDataResult } from "@/hooks/useMissingData";

interface Props extends Pick<MissingDataControls, "selectField"> {
  result: MissingDataResult;
}

export function MissingFieldToggles({ result, selectField }: Props): ReactNode {
  const { passengerCount, fieldCounts, selectedField } = result;
  return (
    <FilterToggleRow>
      <FilterToggle
        label={`All ${formatCount(passengerCount)}`}
        isSelected={selectedField === null}
        onPress={() => selectField(null)}
      />
      {fieldCounts
        .filter(({ field, count }) => count > 0 || field === selectedField)
        .map(({ field, count }) => (
          <FilterToggle
            key={field}
            label={`${FIELD_LABELS[field]} ${formatCount(count)}`}
            isSelected={field === selectedField}
            onPress={() => selectField(field === selectedField ? null : field)}
          />
        ))}
    </FilterToggleRow>
  );
}
