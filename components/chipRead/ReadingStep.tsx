import { router } from "expo-router";
import type { ReactNode } from "react";
import type { ChipReadProgress, ChipReadResult } from "@/chip/types";
import { Button } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { IllustratedHeading } from "@/components/chipRead/IllustratedHeading";
import { PhaseList } from "@/components/chipRead/PhaseList";
import { ProgressBar } from "@/components/ProgressBar";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { CHIP_READ_TITLES } from "@/constants/chipReadLabels";
import type { AccessKey } from "@/domain/mrz/types";
import type { Passenger } from "@/domain/schemas/passenger";
import { useChipRead } from "@/hooks/useChipRead";

const MESSAGES = {
  waiting: "Rest the top of the phone on the cover and slide slowly.",
  reading: "Hold it flat against the passport until it buzzes.",
  resuming: "It moved. The read continues where it stopped.",
};

interface Props {
  passenger: Passenger;
  accessKey: AccessKey;
  onResult: (result: ChipReadResult) => void;
}

function getLinkState({ phase, isResuming }: ChipReadProgress): keyof typeof MESSAGES {
  if (isResuming) {
    return "resuming";
  }
  return phase === "waitingForTag" ? "waiting" : "reading";
}

/** Reads the chip while it is mounted. */
export function ReadingStep({ passenger, accessKey, onResult }: Props): ReactNode {
  const progress = useChipRead(accessKey, onResult);
  const linkState = getLinkState(progress);

  return (
    <ChipReadLayout
      passenger={passenger}
      footer={<Button label="Cancel" variant="secondary" onPress={router.back} />}
    >
      <ScreenScrollView>
        <IllustratedHeading
          title={CHIP_READ_TITLES[linkState]}
          message={MESSAGES[linkState]}
          tone={linkState === "resuming" ? "amber" : "primary"}
          isPulsing={linkState !== "reading"}
        />
        <ProgressBar label="Chip read" value={progress.overallFraction} />
        <PhaseList passenger={passenger} progress={progress} />
      </ScreenScrollView>
    </ChipReadLayout>
  );
}
