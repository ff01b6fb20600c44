import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { formatListName, type PassengerNames } from "@/formatting/passengers";

/** "Åkesson, Maja Linnea", with the surname in bold. It is never truncated, because relatives differ only at its end. */
export function PassengerName({ names }: { names: PassengerNames }): ReactNode {
  const surname = names.surname ?? "";
  return (
    <AppText>
      <AppText font="bold">{surname}</AppText>
      {formatListName(names).slice(surname.length)}
    </AppText>
  );
}
