import { router } from "expo-router";
import type { ReactNode } from "react";
import type { NfcAvailability } from "@/adapters/interfaces/nfcReader";
import { Button, ButtonRow } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { EmptyState } from "@/components/EmptyState";
import { openPassportScan } from "@/components/passenger/navigation";
import type { Passenger } from "@/domain/schemas/passenger";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAdapters } from "@/hooks/useServices";

const TEXTS = {
  off: {
    title: "NFC is turned off",
    message:
      "The phone needs NFC to read a passport’s chip. Turn it on in the settings, then come back here.",
  },
  absent: {
    title: "This phone can’t read chips",
    message: "It has no NFC reader. A passport scan also confirms identity.",
  },
};

interface Props {
  passenger: Passenger;
  availability: Exclude<NfcAvailability, "available">;
}

export function NfcUnavailableStep({ passenger, availability }: Props): ReactNode {
  const { dialogs, nfcReader } = useAdapters();
  useAnnouncement(TEXTS[availability].title);

  function openSettings(): void {
    nfcReader
      .openSettings()
      .catch(() =>
        dialogs.showMessage("Settings not opened", "Open the phone’s settings and search for NFC.")
      );
  }

  return (
    <ChipReadLayout
      passenger={passenger}
      footer={
        <ButtonRow>
          <Button label="Not now" variant="secondary" flexGrow={1} onPress={router.back} />
          {availability === "off" ? (
            <Button label="Open NFC settings" flexGrow={1} onPress={openSettings} />
          ) : (
            <Button label="Scan passport" flexGrow={1} onPress={() => openPassportScan(passenger)} />
          )}
        </ButtonRow>
      }
    >
      <EmptyState icon="radio" {...TEXTS[availability]} />
    </ChipReadLayout>
  );
}
