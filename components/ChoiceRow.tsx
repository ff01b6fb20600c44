import type { ReactNode } from "react";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ICON_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const ICONS = {
  radio: { selected: "radio-button-on", unselected: "radio-button-off" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

interface Props {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  kind?: keyof typeof ICONS;
  subtitle?: string;
  leading?: ReactNode;
}

export function ChoiceRow({ isSelected, kind = "radio", ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  const { selected, unselected } = ICONS[kind];
  return (
    <ListRow
      {...rowProps}
      role={kind}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? selected : unselected}
          size={ICON_SIZE.lg}
          color={isSelected ? colors.primary : colors.secondaryText}
        />
      }
    />
  );
}
