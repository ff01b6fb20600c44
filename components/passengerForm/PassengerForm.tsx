import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { FormScreen, type SaveProps } from "@/components/form/FormScreen";
import { BookingFields } from "@/components/passengerForm/BookingFields";
import { buildFormValues } from "@/components/passengerForm/buildFormValues";
import { DocumentFields } from "@/components/passengerForm/DocumentFields";
import { IdentityFields } from "@/components/passengerForm/IdentityFields";
import type { SectionProps } from "@/components/passengerForm/useFieldProps";
import { REJECTION_LABELS } from "@/constants/labels";
import { toIsoDate } from "@/domain/dates";
import { createPassengerFormSchema, type PassengerSubmission } from "@/domain/schemas/passengerForm";
import type { Voyage } from "@/domain/schemas/voyage";
import { useCurrentTime } from "@/hooks/useCurrentTime";

interface Props<Result> extends SectionProps, SaveProps<PassengerSubmission, Result> {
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
}

export function PassengerForm<Result>({
  voyage,
  passengerId,
  initialFields,
  focusedField,
  isBookingCodeRejected = false,
  banner,
  ...screenProps
}: Props<Result>): ReactNode {
  const today = toIsoDate(useCurrentTime());
  const form = useForm({
    resolver: zodResolver(createPassengerFormSchema(today, initialFields.notes)),
    defaultValues: buildFormValues(initialFields),
  });
  const { setError } = form;

  useEffect(() => {
    if (isBookingCodeRejected) {
      setError("bookingCode", { message: REJECTION_LABELS.bookingCodeTaken });
    }
  }, [isBookingCodeRejected, setError]);

  return (
    <FormScreen
      form={form}
      submitLabel="Save"
      errorTitle="Passenger not saved"
      fieldErrors={{ bookingCodeTaken: { name: "bookingCode", message: REJECTION_LABELS.bookingCodeTaken } }}
      {...screenProps}
    >
      {banner}
      <IdentityFields focusedField={focusedField} today={today} />
      <DocumentFields focusedField={focusedField} />
      <BookingFields focusedField={focusedField} voyage={voyage} passengerId={passengerId} />
    </FormScreen>
  );
}
