import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { PassengerName } from "@/components/PassengerName";
import { Pill, type PillProps } from "@/components/Pill";
import { StatusDot } from "@/components/StatusDot";
import { OVERRIDE_LABELS, STATUS_COLOR_LABELS, STATUS_REASON_LABELS } from "@/constants/labels";
import type { ManifestEntry } from "@/database/queries/manifest";
import { needsReview } from "@/domain/status/calculateStatus";
import { formatCabin, formatListName } from "@/formatting/passengers";

const SHORT_REASON_LABELS = {
  ...STATUS_REASON_LABELS,
  documentExpiresBeforeVoyageEnd: "Passport expires too soon",
};

interface Props {
  entry: ManifestEntry;
  onPress: (entry: ManifestEntry) => void;
  /** Omits the cabin, for a list of one cabin's passengers. */
  isCabinHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

function describeStatus({ override, primaryReason }: ManifestEntry): string | null {
  if (override !== "none") {
    return OVERRIDE_LABELS[override];
  }
  return primaryReason && SHORT_REASON_LABELS[primaryReason];
}

function buildSubtitle(entry: ManifestEntry, isCabinHidden: boolean): string {
  const statusText = describeStatus(entry);
  if (isCabinHidden) {
    return statusText ?? (entry.checkedIn ? "On board" : "Ready to check in");
  }
  return [formatCabin(entry.cabin), statusText].filter(Boolean).join(" · ");
}

function getPillProps(entry: ManifestEntry): PillProps | null {
  if (needsReview(entry)) {
    return { label: "Needs review", tone: entry.status };
  }
  if (entry.checkedIn) {
    return { label: "Checked in", icon: "boat" };
  }
  return entry.missingFields.length > 0
    ? { label: `${entry.missingFields.length} missing`, tone: "amber" }
    : null;
}

export function PassengerRow({ entry, onPress, isCabinHidden = false, style }: Props): ReactNode {
  const subtitle = buildSubtitle(entry, isCabinHidden);
  const pillProps = getPillProps(entry);
  return (
    <ListRow
      aria-label={[
        formatListName(entry),
        `Status ${STATUS_COLOR_LABELS[entry.status]}`,
        subtitle,
        pillProps?.label,
      ]
        .filter(Boolean)
        .join(". ")}
      leading={<StatusDot status={entry.status} />}
      title={<PassengerName names={entry} />}
      subtitle={subtitle}
      accessory={pillProps ? <Pill {...pillProps} /> : null}
      trailing={pillProps ? null : <Icon name="chevron-forward" />}
      onPress={() => onPress(entry)}
      style={style}
    />
  );
}
