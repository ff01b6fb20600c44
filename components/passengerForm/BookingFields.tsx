import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { FieldRow } from "@/components/form/FieldRow";
import { TextField } from "@/components/form/TextField";
import { AdultSuggestions } from "@/components/passengerForm/AdultSuggestions";
import {
  MISSING_VALUE_WARNING,
  type SectionProps,
  useFieldProps,
} from "@/components/passengerForm/useFieldProps";
import { Section } from "@/components/Section";
import { isMinor } from "@/domain/minors";
import type { PassengerFormValues } from "@/domain/schemas/passengerForm";
import { typedDateSchema } from "@/domain/schemas/typedDate";
import type { Voyage } from "@/domain/schemas/voyage";

interface Props extends SectionProps {
  voyage: Voyage;
  passengerId?: string;
}

export function BookingFields({ focusedField, voyage, passengerId }: Props): ReactNode {
  const { getFieldProps, getTextFieldProps } = useFieldProps(focusedField);
  const { defaultValues } = useFormState<PassengerFormValues>();
  const birthDateText = useWatch<PassengerFormValues>({ name: "birthDate" });
  const adultName = useWatch<PassengerFormValues>({ name: "accompanyingAdult" });
  const needsAdult = isMinor(typedDateSchema.safeParse(birthDateText).data ?? null, voyage);
  // A name that would be saved stays visible whatever the passenger's age.
  const hasAdultField = needsAdult || Boolean(adultName || defaultValues?.accompanyingAdult);

  return (
    <Section title="Voyage and notes">
      <FieldRow>
        <TextField {...getTextFieldProps("cabin", "bookingCode")} autoCapitalize="characters" />
        <TextField
          {...getTextFieldProps("bookingCode", hasAdultField ? "accompanyingAdult" : "notes")}
          placeholder="Automatic"
          autoCapitalize="characters"
          isMonospaced
        />
      </FieldRow>
      {/* The suggestions precede their field, because the keyboard covers what follows it. */}
      {needsAdult ? <AdultSuggestions voyage={voyage} excludedPassengerId={passengerId} /> : null}
      {hasAdultField ? (
        <TextField
          {...getTextFieldProps("accompanyingAdult", "notes")}
          warning={needsAdult && adultName.trim() === "" ? MISSING_VALUE_WARNING : undefined}
          hint="This adult signs the rules for a passenger under 18."
          placeholder="Full name"
          autoCapitalize="words"
        />
      ) : null}
      <TextField {...getFieldProps("notes")} placeholder="Anything the crew should know" multiline />
    </Section>
  );
}
