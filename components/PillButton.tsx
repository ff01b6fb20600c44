import type { ReactNode } from "react";
import { Pill, type PillProps } from "@/components/Pill";
import { TouchTarget } from "@/components/TouchTarget";

export function PillButton({ onPress, ...pillProps }: PillProps & { onPress: () => void }): ReactNode {
  return (
    <TouchTarget label={pillProps.label} onPress={onPress}>
      <Pill {...pillProps} />
    </TouchTarget>
  );
}
