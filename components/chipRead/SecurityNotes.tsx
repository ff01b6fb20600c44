import type { ReactNode } from "react";
import type { IntegrityStatus } from "@/chip/types";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ICON_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const INTEGRITY_NOTES = {
  valid: {
    icon: "lock-closed",
    color: "green",
    title: "Data matches the chip’s signature",
    subtitle: "The issuing authority is not checked",
  },
  invalid: {
    icon: "warning",
    color: "red",
    title: "Data fails the chip’s signature",
    subtitle: "The chip may be altered or damaged",
  },
  unsupported: {
    icon: "help-circle",
    color: "amber",
    title: "The chip’s signature is not checked",
    subtitle: "The app does not know this kind of signature",
  },
} as const;

export function SecurityNotes({ integrityStatus }: { integrityStatus: IntegrityStatus }): ReactNode {
  const { colors } = useTheme();
  const { icon, color, title, subtitle } = INTEGRITY_NOTES[integrityStatus];
  const isInvalid = integrityStatus === "invalid";
  return (
    <Group>
      <ListRow
        accessible
        leading={<Icon name={icon} size={ICON_SIZE.lg} color={colors[color]} />}
        title={title}
        titleColor={isInvalid ? "red" : "text"}
        subtitle={subtitle}
        style={isInvalid && { backgroundColor: colors.redContainer }}
      />
      <ListRow leading={<Icon name="eye-off" size={ICON_SIZE.lg} />} title="The photo is never saved" />
    </Group>
  );
}
