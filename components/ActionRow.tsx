import type { ReactNode } from "react";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import type { FillName } from "@/constants/colors";

interface Props {
  title: string;
  description: string;
  icon: IconName;
  fill: FillName;
  /** Disables the row, and replaces `description`. */
  disabledReason?: string | null;
  onPress: () => void;
}

export function ActionRow({ title, description, icon, fill, disabledReason, onPress }: Props): ReactNode {
  const isDisabled = Boolean(disabledReason);
  const subtitle = disabledReason ?? description;
  return (
    <ListRow
      accessible
      role="button"
      aria-label={title}
      aria-disabled={isDisabled}
      accessibilityHint={subtitle}
      title={title}
      titleColor={isDisabled ? "secondaryText" : "text"}
      subtitle={subtitle}
      leading={<IconTile icon={icon} fill={isDisabled ? "slate" : fill} />}
      trailing={<Icon name={isDisabled ? "lock-closed" : "chevron-forward"} />}
      onPress={isDisabled ? undefined : onPress}
    />
  );
}
