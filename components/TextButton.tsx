import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { TouchTarget } from "@/components/TouchTarget";

interface Props {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: Props): ReactNode {
  return (
    <TouchTarget label={label} onPress={onPress}>
      <AppText font="bold" color="primary">
        {label}
      </AppText>
    </TouchTarget>
  );
}
