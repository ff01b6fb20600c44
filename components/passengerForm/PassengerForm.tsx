import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { FormProvider, useForm, useFormState } from "react-hook-form";
import type { Services } from "@/commands/createServices";
import { Button } from "@/components/Button";
import { FormScrollView } from "@/components/form/FormScrollView";
import { BookingFields } from "@/components/passengerForm/BookingFields";
import { buildFormValues } from "@/components/passengerForm/buildFormValues";
import { DocumentFields } from "@/components/passengerForm/DocumentFields";
import { IdentityFields } from "@/components/passengerForm/IdentityFields";
import type { SectionProps } from "@/components/passengerForm/useFieldProps";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { REJECTION_LABELS } from "@/constants/labels";
import { toIsoDate } from "@/domain/dates";
import { createPassengerFormSchema, type PassengerSubmission } from "@/domain/schemas/passengerForm";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import type { Voyage } from "@/domain/schemas/voyage";
import { useCommand, useErrorAlert } from "@/hooks/useCommand";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useUnsavedChangesGuard } from "@/hooks/useDiscardConfirmation";
import { useAdapters } from "@/hooks/useServices";

const BOOKING_CODE_TAKEN_ERROR = { message: REJECTION_LABELS.bookingCodeTaken };

interface Props<Result> extends SectionProps {
  title: string;
  subtitle: string;
  voyage: Voyage;
  /** Absent for a new passenger. */
  passengerId?: string;
  /** Must not change while the form is open. */
  initialFields: PassengerSubmission;
  /** The server has rejected the initial booking code as taken. */
  isBookingCodeRejected?: boolean;
  banner?: ReactNode;
  /** Runs after validation. Nothing is saved if it resolves to false. */
  confirmSave?: (submission: PassengerSubmission) => Promise<boolean>;
  savePassenger: (services: Services, submission: PassengerSubmission) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function PassengerForm<Result>({
  title,
  subtitle,
  voyage,
  passengerId,
  initialFields,
  focusedField,
  isBookingCodeRejected = false,
  banner,
  confirmSave,
  savePassenger,
  onSaved,
}: Props<Result>): ReactNode {
  const { haptics } = useAdapters();
  const showErrorAlert = useErrorAlert();
  const today = toIsoDate(useCurrentTime());
  const form = useForm({
    resolver: zodResolver(createPassengerFormSchema(today, initialFields.notes)),
    defaultValues: buildFormValues(initialFields),
  });
  const { control, handleSubmit, setError } = form;
  const { allowExit } = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  useEffect(() => {
    if (isBookingCodeRejected) {
      setError("bookingCode", BOOKING_CODE_TAKEN_ERROR);
    }
  }, [isBookingCodeRejected, setError]);

  const saveCommand = useCommand(savePassenger, {
    isSingleUse: true,
    onSuccess: (result) => {
      haptics.playFeedback("success");
      allowExit();
      onSaved(result);
    },
    onError: (error) => {
      if (error instanceof ChangeRejectedError && error.code === "bookingCodeTaken") {
        haptics.playFeedback("error");
        setError("bookingCode", BOOKING_CODE_TAKEN_ERROR, { shouldFocus: true });
      } else {
        showErrorAlert("Passenger not saved", error);
      }
    },
  });

  const submitForm = handleSubmit(
    async (submission) => {
      if (!confirmSave || (await confirmSave(submission))) {
        await saveCommand.run(submission);
      }
    },
    () => haptics.playFeedback("error")
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} exitKind="close" />}
      footer={<Button label="Save" isBusy={saveCommand.isRunning} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormScrollView>
          {banner}
          <IdentityFields focusedField={focusedField} today={today} />
          <DocumentFields focusedField={focusedField} />
          <BookingFields focusedField={focusedField} voyage={voyage} passengerId={passengerId} />
        </FormScrollView>
      </FormProvider>
    </Screen>
  );
}
