import type { ReactNode } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import type { PdfFile } from "@/adapters/interfaces/pdfTools";
import { Button } from "@/components/Button";
import { Group } from "@/components/Group";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { THEME_COLORS } from "@/constants/colors";
import { readPreviewHtml } from "@/dev/adapters/pdf/simulatedPdfFile";

interface ShareRequest {
  pdfFile: PdfFile;
  resolve: () => void;
}

const useShareStore = create<{ request: ShareRequest | null }>(() => ({ request: null }));

export function openSimulatedShareSheet(pdfFile: PdfFile): Promise<void> {
  return new Promise((resolve) => useShareStore.setState({ request: { pdfFile, resolve } }));
}

function openBrowserTab(pdfFile: PdfFile): void {
  const blob = new Blob([readPreviewHtml(pdfFile, THEME_COLORS.light.inset)], { type: "text/html" });
  window.open(URL.createObjectURL(blob));
}

export function SimulatedShareSheet(): ReactNode {
  const request = useShareStore((state) => state.request);
  if (!request) {
    return null;
  }
  const { pdfFile, resolve } = request;

  function closeSheet(): void {
    useShareStore.setState({ request: null });
    resolve();
  }

  return (
    <Sheet onClose={closeSheet} footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}>
      <SheetHeading
        title="Simulated share sheet"
        message="A phone offers its mail, file and print apps here."
      />
      <Group>
        <ListRow
          leading={<IconTile icon="document-text" fill="navy" />}
          title={pdfFile.fileName}
          subtitle="PDF document"
        />
        {Platform.OS === "web" ? (
          <ListRow
            leading={<IconTile icon="print" fill="slate" />}
            title="Open in a new tab"
            subtitle="Read it at full size, or print it to a PDF"
            trailing={<Icon name="open-outline" />}
            onPress={() => openBrowserTab(pdfFile)}
          />
        ) : null}
      </Group>
    </Sheet>
  );
}
