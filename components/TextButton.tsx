import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { PressableArea } from "@/components/PressableArea";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";

interface Props {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: Props): ReactNode {
  return (
    <PressableArea label={label} onPress={onPress}>
      <AppText font="bold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color="primary">
        {label}
      </AppText>
    </PressableArea>
  );
}
