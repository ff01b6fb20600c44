import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { FormScreen, type SaveProps } from "@/components/form/FormScreen";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { Section } from "@/components/Section";
import { VOYAGE_FIELD_LABELS } from "@/components/voyageForm/voyageFormTexts";
import type { VoyageFields } from "@/domain/schemas/voyage";
import { voyageFormSchema } from "@/domain/schemas/voyageForm";
import { formatDate } from "@/formatting/dates";

const RULES_MIN_HEIGHT = 240;

interface Props<Result> extends SaveProps<VoyageFields, Result> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Later values are ignored. */
  initialFields: VoyageFields;
  /** Shown above the rules. */
  rulesBanner?: ReactNode;
  isRulesTextEditable?: boolean;
}

export function VoyageForm<Result>({
  initialFields: { name, ship, startDate, endDate, rulesText },
  rulesBanner,
  isRulesTextEditable = true,
  ...screenProps
}: Props<Result>): ReactNode {
  const form = useForm({
    resolver: zodResolver(voyageFormSchema),
    defaultValues: {
      name,
      ship,
      startDate: startDate && formatDate(startDate),
      endDate: endDate && formatDate(endDate),
      rulesText,
    },
  });

  function getFieldProps(field: keyof VoyageFields, nextField: keyof VoyageFields): TextFieldProps {
    return {
      name: field,
      label: VOYAGE_FIELD_LABELS[field],
      autoCapitalize: "words",
      autoComplete: "off",
      autoCorrect: false,
      ...getNextKeyProps(() => form.setFocus(nextField)),
    };
  }

  return (
    <FormScreen form={form} errorTitle="Voyage not saved" {...screenProps}>
      <Section title="Voyage">
        <TextField {...getFieldProps("name", "ship")} icon="compass-outline" autoFocus={name === ""} />
        <TextField {...getFieldProps("ship", "startDate")} icon="boat-outline" />
        <FieldRow>
          <DateField {...getFieldProps("startDate", "endDate")} />
          <DateField {...getFieldProps("endDate", "rulesText")} />
        </FieldRow>
      </Section>
      <Section title="What passengers sign">
        {rulesBanner}
        {/* The field grows with its text, so that the screen's scroll view keeps the caret above the keyboard. */}
        <TextField
          name="rulesText"
          label={VOYAGE_FIELD_LABELS.rulesText}
          hint="Every passenger signs this text before boarding."
          placeholder="Type or paste the rules"
          multiline
          scrollEnabled={false}
          readOnly={!isRulesTextEditable}
          style={styles.rules}
        />
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  rules: { minHeight: RULES_MIN_HEIGHT },
});
