import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { TouchTarget } from "@/components/TouchTarget";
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
    <TouchTarget label={label} onPress={onPress}>
      <Icon name={icon} size={size} color={colors[color]} />
    </TouchTarget>
  );
}
