import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { PressableArea } from "@/components/PressableArea";
import type { ColorName } from "@/constants/colors";
import { ICON_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = "primary",
  size = ICON_SIZE.xl,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableArea label={label} onPress={onPress}>
      <Icon name={icon} size={size} color={colors[color]} />
    </PressableArea>
  );
}
