import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import type { ChipReadFailure } from "@/chip/types";
import { Button, ButtonRow } from "@/components/Button";
import { ChipReadLayout } from "@/components/chipRead/ChipReadLayout";
import { IllustratedHeading } from "@/components/chipRead/IllustratedHeading";
import { Group } from "@/components/Group";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { openAccessKeyScan } from "@/components/passenger/navigation";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { CHIP_READ_TITLES } from "@/constants/chipReadLabels";
import type { FillName } from "@/constants/colors";
import type { Passenger } from "@/domain/schemas/passenger";

interface Tip {
  icon: IconName;
  fill: FillName;
  title: string;
  subtitle: string;
}

type FailureContent = Omit<ComponentProps<typeof IllustratedHeading>, "tone"> & { tips: Tip[] };

const POSITION_TIPS: Tip[] = [
  {
    icon: "phone-portrait",
    fill: "blue",
    title: "Take off covers",
    subtitle: "From the passport and a thick phone case",
  },
  { icon: "book", fill: "teal", title: "Try the photo page", subtitle: "Then the front or back cover" },
  { icon: "hand-left", fill: "indigo", title: "Lay both flat", subtitle: "Rest the phone on the passport" },
];

const FAILURE_CONTENTS: Record<ChipReadFailure, FailureContent> = {
  timeout: { title: CHIP_READ_TITLES.timeout, tips: POSITION_TIPS },
  cancelled: { title: "The read was stopped", message: "Nothing was saved.", tips: POSITION_TIPS },
  accessDenied: {
    title: CHIP_READ_TITLES.accessDenied,
    message: "Its passport number, date of birth or expiry differs.",
    glyph: "lock",
    tips: [
      {
        icon: "scan",
        fill: "blue",
        title: "Scan the photo page",
        subtitle: "Its two bottom lines hold the exact details",
      },
      {
        icon: "text",
        fill: "teal",
        title: "Check the number",
        subtitle: "0 and O, or 1 and I, are easy to mix up",
      },
      {
        icon: "calendar",
        fill: "indigo",
        title: "Ask if the passport is new",
        subtitle: "The booking may hold the old one",
      },
    ],
  },
  unreadable: {
    title: CHIP_READ_TITLES.unreadable,
    message: "It may be damaged, or not a passport’s chip.",
    glyph: "question",
    tips: [
      {
        icon: "card",
        fill: "blue",
        title: "Move other cards away",
        subtitle: "Bank and cabin cards have chips too",
      },
      {
        icon: "book",
        fill: "teal",
        title: "Read one passport at a time",
        subtitle: "Take it out of the family’s stack",
      },
      {
        icon: "scan",
        fill: "indigo",
        title: "Go on without the chip",
        subtitle: "A passport scan also confirms identity",
      },
    ],
  },
};

interface Props {
  passenger: Passenger;
  failure: ChipReadFailure;
  onRetry: () => void;
  onEditKey: () => void;
}

export function FailureStep({ passenger, failure, onRetry, onEditKey }: Props): ReactNode {
  const { tips, ...heading } = FAILURE_CONTENTS[failure];
  const footer =
    failure === "accessDenied" ? (
      <ButtonRow>
        <Button label="Correct details" variant="secondary" flexGrow={1} onPress={onEditKey} />
        <Button label="Scan passport" flexGrow={1} onPress={() => openAccessKeyScan(passenger)} />
      </ButtonRow>
    ) : (
      <ButtonRow>
        <Button label="Not now" variant="secondary" flexGrow={1} onPress={router.back} />
        <Button label="Retry" icon="refresh" flexGrow={1} onPress={onRetry} />
      </ButtonRow>
    );

  return (
    <ChipReadLayout passenger={passenger} footer={footer}>
      <ScreenScrollView>
        <IllustratedHeading {...heading} tone={failure === "cancelled" ? "primary" : "amber"} />
        <Group>
          {tips.map(({ icon, fill, title, subtitle }) => (
            <ListRow
              key={title}
              accessible
              leading={<IconTile icon={icon} fill={fill} />}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </Group>
      </ScreenScrollView>
    </ChipReadLayout>
  );
}
