import type { ReactNode } from "react";
import { ChoiceRow } from "@/components/ChoiceRow";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { StatusDot } from "@/components/StatusDot";
import { ICON_SIZE } from "@/constants/layout";
import type { Override } from "@/domain/schemas/status";

const CHOICES = [
  { override: "green", title: "Allow boarding" },
  { override: "red", title: "Stop boarding" },
  { override: "none", title: "Remove override" },
] as const;

interface Props {
  /** The passenger's override, which is not offered. */
  currentOverride: Override;
  selectedOverride: Override;
  onSelect: (override: Override) => void;
}

export function OverrideChoices({ currentOverride, selectedOverride, onSelect }: Props): ReactNode {
  return (
    <Group>
      {CHOICES.filter(({ override }) => override !== currentOverride).map(({ override, title }) => (
        <ChoiceRow
          key={override}
          title={title}
          leading={
            override === "none" ? (
              <Icon name="arrow-undo-circle" size={ICON_SIZE.xl} />
            ) : (
              <StatusDot status={override} />
            )
          }
          isSelected={override === selectedOverride}
          onPress={() => onSelect(override)}
        />
      ))}
    </Group>
  );
}
