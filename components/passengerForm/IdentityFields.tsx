import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { CountryField } from "@/components/form/CountryField";
import { DateField } from "@/components/form/DateField";
import { SegmentedField } from "@/components/form/SegmentedField";
import { TextField } from "@/components/form/TextField";
import { type SectionProps, useFieldProps } from "@/components/passengerForm/useFieldProps";
import { Section } from "@/components/Section";
import { SEX_LABELS } from "@/constants/labels";
import type { IsoDate } from "@/domain/dates";
import { NO_GIVEN_NAMES } from "@/domain/names/personName";
import { sexSchema } from "@/domain/schemas/passenger";
import type { PassengerFormValues } from "@/domain/schemas/passengerForm";

const SEX_OPTIONS = sexSchema.options.map((value) => ({ value, label: SEX_LABELS[value] }));
const SINGLE_NAME_HINT = `One name only? Enter ${NO_GIVEN_NAMES} here and the name below.`;

export function IdentityFields({ focusedField, today }: SectionProps & { today: IsoDate }): ReactNode {
  const { getFieldProps, getTextFieldProps } = useFieldProps(focusedField);
  const { givenNames, surname } = useFormState<PassengerFormValues>().defaultValues ?? {};
  const hasBothNames = Boolean(surname && givenNames) && givenNames !== NO_GIVEN_NAMES;

  return (
    <Section title="Identity">
      <TextField
        {...getTextFieldProps("givenNames", "surname")}
        hint={hasBothNames ? undefined : SINGLE_NAME_HINT}
        autoCapitalize="words"
      />
      <TextField {...getTextFieldProps("surname", "birthDate")} autoCapitalize="words" />
      <SegmentedField {...getFieldProps("sex")} options={SEX_OPTIONS} />
      <DateField {...getTextFieldProps("birthDate", "placeOfBirth")} maximumDate={today} />
      <TextField
        {...getTextFieldProps("placeOfBirth", "docNumber")}
        placeholder="As in the passport"
        autoCapitalize="words"
      />
      <CountryField {...getFieldProps("nationality")} />
    </Section>
  );
}
