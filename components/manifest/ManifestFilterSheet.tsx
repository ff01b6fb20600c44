import type { ReactNode } from "react";
import { Button, ButtonRow } from "@/components/Button";
import { ChoiceRow } from "@/components/ChoiceRow";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { Group } from "@/components/Group";
import { Icon, type IconName } from "@/components/Icon";
import { CONDITION_LABELS } from "@/components/manifest/filterLabels";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { StatusDot } from "@/components/StatusDot";
import { STATUS_LABELS } from "@/constants/labels";
import { ICON_SIZE } from "@/constants/layout";
import type { ManifestCriteria } from "@/database/queries/manifest";
import { MANIFEST_CONDITIONS, type ManifestCondition } from "@/domain/manifestFilter";
import { statusSchema } from "@/domain/schemas/status";
import { formatQuantity } from "@/formatting/counts";
import { useManifestEntryCount } from "@/hooks/useManifestEntries";
import { useManifestFilter } from "@/hooks/useManifestFilter";

const CHECKED_IN_OPTIONS = [
  { value: "any", label: "Any" },
  { value: "yes", label: "Yes" },
  { value: "no", label: "No" },
] as const;
const CHECKED_IN_VALUES = { any: null, yes: true, no: false };

const CONDITION_ICONS: Record<ManifestCondition, IconName> = {
  missingData: "person-outline",
  signatureMissing: "create-outline",
  chipNotVerified: "hardware-chip-outline",
  needsReview: "flag-outline",
};

interface Props {
  criteria: ManifestCriteria;
  /** The number of matches is shown only for a complete manifest. */
  isDownloaded: boolean;
  onClose: () => void;
}

function getCheckedInOption(checkedIn: boolean | null): keyof typeof CHECKED_IN_VALUES {
  if (checkedIn === null) {
    return "any";
  }
  return checkedIn ? "yes" : "no";
}

/** Each choice applies immediately, so closing the sheet in any way keeps it. */
export function ManifestFilterSheet({ criteria, isDownloaded, onClose }: Props): ReactNode {
  const { filter, clearFilter, toggleStatus, setCheckedIn, toggleCondition } = useManifestFilter(
    criteria.voyageId
  );
  const entryCount = useManifestEntryCount(criteria);
  const closeLabel =
    isDownloaded && entryCount !== undefined
      ? `Show ${formatQuantity(entryCount, "passenger")}`
      : "Show passengers";

  return (
    <Sheet
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Reset" variant="secondary" flexGrow={1} onPress={clearFilter} />
          <Button label={closeLabel} flexGrow={1} onPress={onClose} />
        </ButtonRow>
      }
    >
      <SheetHeading title="Filter passengers" />
      <Section title="Status">
        <Group>
          {statusSchema.options.map((status) => (
            <ChoiceRow
              key={status}
              kind="checkbox"
              title={STATUS_LABELS[status]}
              leading={<StatusDot status={status} size={ICON_SIZE.lg} />}
              isSelected={filter.statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          ))}
        </Group>
      </Section>
      <Section title="Checked in">
        <SegmentedControl
          label="Checked in"
          options={CHECKED_IN_OPTIONS}
          value={getCheckedInOption(filter.checkedIn)}
          onChange={(option) => setCheckedIn(CHECKED_IN_VALUES[option])}
        />
      </Section>
      <Section title="Show only">
        <Group>
          {MANIFEST_CONDITIONS.map((condition) => (
            <ChoiceRow
              key={condition}
              kind="checkbox"
              title={CONDITION_LABELS[condition]}
              leading={<Icon name={CONDITION_ICONS[condition]} size={ICON_SIZE.lg} />}
              isSelected={filter.conditions.includes(condition)}
              onPress={() => toggleCondition(condition)}
            />
          ))}
        </Group>
      </Section>
    </Sheet>
  );
}
