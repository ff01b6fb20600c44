import { type ReactNode, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { ActionSheet } from "@/components/passenger/ActionSheet";
import { AlreadyCheckedInCard } from "@/components/passenger/AlreadyCheckedInCard";
import { AuditTimeline } from "@/components/passenger/AuditTimeline";
import { BoardingChecklist } from "@/components/passenger/BoardingChecklist";
import { CheckedInSheet } from "@/components/passenger/CheckedInSheet";
import { FieldSections } from "@/components/passenger/FieldSections";
import { type CheckInResult, NextStepButtons } from "@/components/passenger/NextStepButtons";
import { openEditForm } from "@/components/passenger/navigation";
import { PassengerBanners } from "@/components/passenger/PassengerBanners";
import { PassengerHero } from "@/components/passenger/PassengerHero";
import { ComparisonTable } from "@/components/passport/ComparisonTable";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Section } from "@/components/Section";
import { TextButton } from "@/components/TextButton";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { useAdapters } from "@/hooks/useServices";

export type ScanSource = "mrz" | "qr";

interface Props {
  details: PassengerDetails;
  /** The kind of scan that opened the screen. */
  source?: ScanSource;
}

export function PassengerScreen({ details, source }: Props): ReactNode {
  const { passenger, voyage, documentChecks } = details;
  const { haptics } = useAdapters();
  const [openSheet, setOpenSheet] = useState<"menu" | "override" | "checkedIn" | null>(null);
  const [checkInResult, setCheckInResult] = useState<CheckInResult | null>(null);

  const latestScan = documentChecks.filter(({ method }) => method === "mrz").at(-1);
  const isScanBeforeCheckIn = source !== undefined && checkInResult === null;
  const isAlreadyCheckedIn =
    passenger.checkedIn && (isScanBeforeCheckIn || checkInResult === "alreadyCheckedIn");

  function handleCheckIn(result: CheckInResult): void {
    setCheckInResult(result);
    if (result === "checkedIn") {
      haptics.playFeedback("success");
      setOpenSheet("checkedIn");
    }
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Passenger"
          subtitle={voyage.name}
          trailing={
            <>
              <TextButton label="Edit" onPress={() => openEditForm(passenger)} />
              <IconButton
                label="More actions"
                icon="ellipsis-horizontal-circle-outline"
                onPress={() => setOpenSheet("menu")}
              />
            </>
          }
        />
      }
      footer={
        <NextStepButtons
          details={details}
          onCheckIn={handleCheckIn}
          onOverridePress={() => setOpenSheet("override")}
        />
      }
    >
      {isAlreadyCheckedIn ? <AlreadyCheckedInCard passenger={passenger} /> : null}
      <ScreenScrollView>
        <PassengerHero passenger={passenger} />
        <PassengerBanners details={details} />
        {source === "mrz" && latestScan ? (
          <ComparisonTable
            passenger={passenger}
            passportFields={latestScan.passportFields}
            sourceLabel="Passport"
          />
        ) : null}
        <BoardingChecklist details={details} />
        <FieldSections details={details} />
        <Section title="History">
          <AuditTimeline details={details} />
        </Section>
      </ScreenScrollView>
      {openSheet === "checkedIn" ? <CheckedInSheet passenger={passenger} onClose={closeSheet} /> : null}
      {openSheet === "menu" || openSheet === "override" ? (
        <ActionSheet initialDetails={details} initialPage={openSheet} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}
