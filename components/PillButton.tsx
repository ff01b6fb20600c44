import type { ReactNode } from "react";
import { Pill, type PillProps } from "@/components/Pill";
import { PressableArea } from "@/components/PressableArea";

export function PillButton({ onPress, ...pillProps }: PillProps & { onPress: () => void }): ReactNode {
  return (
    <PressableArea label={pillProps.label} onPress={onPress}>
      <Pill {...pillProps} />
    </PressableArea>
  );
}
