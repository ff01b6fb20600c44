import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatFullName, type PassengerNames } from "@/formatting/passengers";

interface Props {
  passenger?: PassengerNames;
  footer?: ReactNode;
  children?: ReactNode;
}

export function ChipReadLayout({ passenger, footer, children }: Props): ReactNode {
  const subtitle = passenger && formatFullName(passenger);
  return (
    <Screen header={<ScreenHeader title="Read chip" subtitle={subtitle} exitKind="close" />} footer={footer}>
      {children}
    </Screen>
  );
}
