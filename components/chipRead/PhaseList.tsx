import type { ReactNode } from "react";
import type { ChipReadPhase, ChipReadProgress } from "@/chip/types";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Pill, type PillProps } from "@/components/Pill";
import { ICON_SIZE } from "@/constants/layout";
import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import type { MrzFields } from "@/domain/mrz/types";
import type { Passenger } from "@/domain/schemas/passenger";
import { useTheme } from "@/hooks/useTheme";

const PHASE_ORDER: ChipReadPhase[] = [
  "waitingForTag",
  "authenticating",
  "readingFields",
  "readingPhoto",
  "checkingIntegrity",
];

const ROW_APPEARANCES = {
  done: { icon: "checkmark-circle", color: "green", label: "Done" },
  active: { icon: "radio-button-on", color: "primary", label: "In progress" },
  paused: { icon: "pause-circle", color: "amber", label: "Paused" },
  pending: { icon: "ellipse-outline", color: "border", label: "Not started" },
} as const;

type RowState = keyof typeof ROW_APPEARANCES;

function getRowState(phase: ChipReadPhase, progress: ChipReadProgress): RowState {
  if (phase === progress.phase) {
    return progress.isResuming ? "paused" : "active";
  }
  return PHASE_ORDER.indexOf(phase) < PHASE_ORDER.indexOf(progress.phase) ? "done" : "pending";
}

function describeComparison(passenger: Passenger, fields: MrzFields): PillProps {
  const { result, mismatchFields } = comparePassport(passenger, toPassportFields(fields));
  if (result === "mismatch") {
    return { label: "Differs", tone: "red" };
  }
  return mismatchFields.length > 0
    ? { label: "Name differs", tone: "amber" }
    : { label: "Match", tone: "green" };
}

interface PhaseRowProps {
  title: string;
  state: RowState;
  pill?: PillProps | null;
  percentText?: string | null;
}

function PhaseRow({ title, state, pill, percentText }: PhaseRowProps): ReactNode {
  const { colors } = useTheme();
  const { icon, color, label } = ROW_APPEARANCES[state];
  return (
    <ListRow
      accessible
      aria-label={`${title}: ${pill?.label ?? percentText ?? label}`}
      leading={<Icon name={icon} size={ICON_SIZE.lg} color={colors[color]} />}
      title={state === "pending" ? <AppText color="secondaryText">{title}</AppText> : title}
      accessory={pill ? <Pill {...pill} /> : null}
      trailing={
        percentText ? (
          <AppText variant="caption" font="semibold" color="secondaryText" isTabular>
            {percentText}
          </AppText>
        ) : null
      }
    />
  );
}

export function PhaseList({
  passenger,
  progress,
}: {
  passenger: Passenger;
  progress: ChipReadProgress;
}): ReactNode {
  const { phase, fields, photoFraction } = progress;
  return (
    <Group>
      <PhaseRow title="Chip unlocked" state={getRowState("authenticating", progress)} />
      <PhaseRow
        title="Name and dates"
        state={getRowState("readingFields", progress)}
        pill={fields && describeComparison(passenger, fields)}
      />
      <PhaseRow
        title="Photo"
        state={getRowState("readingPhoto", progress)}
        percentText={phase === "readingPhoto" ? `${Math.round(photoFraction * 100)}%` : null}
      />
      <PhaseRow title="Security check" state={getRowState("checkingIntegrity", progress)} />
    </Group>
  );
}
