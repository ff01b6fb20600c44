import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ImportLayout } from "@/components/import/ImportLayout";
import { SpreadsheetHeading } from "@/components/import/SpreadsheetHeading";
import { ListRow } from "@/components/ListRow";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { RetrySyncButton } from "@/components/voyages/RetrySyncButton";
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from "@/domain/schemas/passengerImport";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatCount } from "@/formatting/counts";
import { useSyncFailure } from "@/hooks/useSyncFailure";

const ONLINE_HEADING = {
  icon: "people",
  fill: "blue",
  title: "Choose a passenger list",
  message: `A CSV or Excel (XLSX) file of up to ${formatCount(MAX_IMPORT_ROW_COUNT)}\u00a0rows and ${MAX_IMPORT_MEGABYTES}\u00a0MB.`,
} as const;

const OFFLINE_HEADING = {
  icon: "cloud-offline",
  fill: "slate",
  title: "Importing needs a connection",
  message: "The server reads the list. Until it can be reached, you can add or scan passengers one by one.",
} as const;

const TIPS = [
  {
    icon: "grid",
    fill: "blue",
    title: "Use the list as it is",
    subtitle: "From a booking system or IMO FAL form 6",
  },
  { icon: "eye", fill: "teal", title: "Check it first", subtitle: "Nothing is saved until you confirm" },
  {
    icon: "repeat",
    fill: "indigo",
    title: "Import again at any time",
    subtitle: "Check-ins and corrections are kept",
  },
] as const;

interface Props {
  voyage: Voyage;
  isPicking: boolean;
  onPickFile: () => void;
}

export function ChooseFileStep({ voyage, isPicking, onPickFile }: Props): ReactNode {
  const isOffline = useSyncFailure() === "offline";
  const footer = isOffline ? (
    <RetrySyncButton />
  ) : (
    <Button label="Choose file" icon="folder-open-outline" isBusy={isPicking} onPress={onPickFile} />
  );
  return (
    <ImportLayout voyage={voyage} footer={footer}>
      <ScreenScrollView>
        <SpreadsheetHeading {...(isOffline ? OFFLINE_HEADING : ONLINE_HEADING)} />
        <Group>
          {TIPS.map(({ icon, fill, ...texts }) => (
            <ListRow key={icon} accessible leading={<IconTile icon={icon} fill={fill} />} {...texts} />
          ))}
        </Group>
      </ScreenScrollView>
    </ImportLayout>
  );
}
