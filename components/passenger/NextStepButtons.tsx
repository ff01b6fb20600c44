import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { checkInPassenger } from "@/commands/passengerCommands";
import { AppText } from "@/components/AppText";
import { Button, ButtonRow } from "@/components/Button";
import {
  openEditForm,
  openNextScan,
  openPassportScan,
  openSignature,
} from "@/components/passenger/navigation";
import { OVERRIDE_LABELS, STATUS_REASON_LABELS } from "@/constants/labels";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { Passenger } from "@/domain/schemas/passenger";
import { findFieldToComplete } from "@/domain/status/findFieldToComplete";
import { getNextStep } from "@/domain/status/getNextStep";
import { useCommand } from "@/hooks/useCommand";
import { usePermission } from "@/hooks/useSession";

const PREPARATION_STEPS = {
  scanPassport: { label: "Scan passport", icon: "scan", openStep: openPassportScan },
  completeDetails: {
    label: "Complete details",
    icon: "person",
    openStep: (passenger: Passenger) => openEditForm(passenger, findFieldToComplete(passenger)),
  },
  signRules: { label: "Sign rules", icon: "create", openStep: openSignature },
} as const;

export type CheckInResult = Awaited<ReturnType<typeof checkInPassenger>>;

interface Props {
  details: PassengerDetails;
  /** Called only after the check-in is stored, or is found to exist already. */
  onCheckIn: (result: CheckInResult) => void;
  onOverridePress: () => void;
}

function CheckInButton({ details, onCheckIn }: Omit<Props, "onOverridePress">): ReactNode {
  const { run, isRunning } = useCommand(checkInPassenger, {
    errorTitle: "Not checked in",
    isSingleUse: true,
    onSuccess: onCheckIn,
  });
  return (
    <Button
      label="Check in"
      icon="checkmark-circle"
      variant="success"
      isBusy={isRunning}
      onPress={() => run(details)}
    />
  );
}

function DisabledCheckInButton({ passenger }: { passenger: Passenger }): ReactNode {
  const disabledReason =
    passenger.override === "red"
      ? OVERRIDE_LABELS.red
      : passenger.statusReasons.map((reason) => STATUS_REASON_LABELS[reason]).join(". ");
  return (
    <Button label="Check in" icon="lock-closed" disabledReason={disabledReason} flexGrow={1} onPress={noop} />
  );
}

export function NextStepButtons({ details, onCheckIn, onOverridePress }: Props): ReactNode {
  const { passenger } = details;
  const canOverride = usePermission("overrideStatus");
  const step = getNextStep(passenger);

  if (step === "scanNextPassenger") {
    return <Button label="Scan next passenger" icon="scan" onPress={() => openNextScan(passenger)} />;
  }
  if (step === "checkIn") {
    return <CheckInButton details={details} onCheckIn={onCheckIn} />;
  }
  if (step === "askSupervisor") {
    return canOverride ? (
      <ButtonRow>
        <Button label="Override status" variant="secondary" flexGrow={1} onPress={onOverridePress} />
        <DisabledCheckInButton passenger={passenger} />
      </ButtonRow>
    ) : (
      <>
        <AppText
          variant="secondary"
          font="semibold"
          color="red"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Ask a supervisor to review this passenger
        </AppText>
        <ButtonRow>
          <Button
            label="Scan next"
            accessibleName="Scan next passenger"
            icon="scan"
            flexGrow={1}
            onPress={() => openNextScan(passenger)}
          />
          <DisabledCheckInButton passenger={passenger} />
        </ButtonRow>
      </>
    );
  }
  const { label, icon, openStep } = PREPARATION_STEPS[step];
  return (
    <ButtonRow>
      <Button label={label} icon={icon} flexGrow={1} onPress={() => openStep(passenger)} />
      <DisabledCheckInButton passenger={passenger} />
    </ButtonRow>
  );
}
