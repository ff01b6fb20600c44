import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { Voyage } from "@/domain/schemas/voyage";

interface Props {
  voyage: Voyage;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ voyage, footer, children }: Props): ReactNode {
  const header = <ScreenHeader title="Import passengers" subtitle={voyage.name} exitKind="close" />;
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
