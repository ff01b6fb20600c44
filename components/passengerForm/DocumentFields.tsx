import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { CountryField } from "@/components/form/CountryField";
import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { TextField } from "@/components/form/TextField";
import { type SectionProps, useFieldProps } from "@/components/passengerForm/useFieldProps";
import { Section } from "@/components/Section";
import type { PassengerFormValues } from "@/domain/schemas/passengerForm";

export function DocumentFields({ focusedField }: SectionProps): ReactNode {
  const { getFieldProps, getTextFieldProps } = useFieldProps(focusedField);
  const nationality = useWatch<PassengerFormValues>({ name: "nationality" });

  return (
    <Section title="Passport">
      <FieldRow>
        <TextField
          {...getTextFieldProps("docNumber", "docExpiry")}
          label="Number"
          autoCapitalize="characters"
          keyboardType="ascii-capable"
          isMonospaced
        />
        <DateField {...getTextFieldProps("docExpiry", "docType")} label="Expiry" />
      </FieldRow>
      <CountryField {...getFieldProps("docIssuer")} suggestedCode={nationality} />
      <TextField
        {...getTextFieldProps("docType", "cabin")}
        placeholder="P for a passport"
        autoCapitalize="characters"
      />
    </Section>
  );
}
