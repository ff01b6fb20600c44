import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Pill, type PillProps } from "@/components/Pill";
import type { FillName } from "@/constants/colors";
import { ICON_SIZE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const RESULT_ICONS = { green: "checkmark-circle", red: "close-circle" } as const;

interface Props {
  title: string;
  subtitle: string;
  icon: IconName;
  fill: FillName;
  /** Names what `onPress` does. */
  action?: PillProps;
  accessory?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ChecklistRow({
  title,
  subtitle,
  icon,
  fill,
  action,
  accessory,
  trailing,
  onPress,
}: Props): ReactNode {
  return (
    <ListRow
      accessible
      aria-label={compact([title, subtitle, action?.label]).join(". ")}
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} fill={fill} />}
      accessory={action ? <Pill {...action} /> : accessory}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

export function ResultIcon({ result }: { result: keyof typeof RESULT_ICONS }): ReactNode {
  const { colors } = useTheme();
  return <Icon name={RESULT_ICONS[result]} size={ICON_SIZE.lg} color={colors[result]} />;
}
