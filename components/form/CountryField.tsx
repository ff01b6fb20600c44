import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { CountryPicker } from "@/components/form/CountryPicker";
import { FieldLayout, type FieldTexts } from "@/components/form/FieldLayout";
import { useAutoFocus } from "@/components/form/useAutoFocus";
import { Icon } from "@/components/Icon";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { formatCountry } from "@/formatting/countries";
import { useTheme } from "@/hooks/useTheme";

interface Props extends Omit<FieldTexts, "error"> {
  /** The name of a value in the enclosing `FormProvider`: a 3-letter code, or "" for none. */
  name: string;
  /** Listed first while the field is blank. */
  suggestedCode?: string;
  autoFocus?: boolean;
}

export function CountryField({ name, suggestedCode, autoFocus = false, ...texts }: Props): ReactNode {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name });
  const { viewRef, isFocused } = useAutoFocus(autoFocus, texts.label);
  const text = value ? formatCountry(value) : "Choose a country";

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectCountry(code: string): void {
    setIsPickerOpen(false);
    onChange(code);
  }

  return (
    <FieldLayout {...texts} error={error?.message}>
      <Pressable
        ref={viewRef}
        role="button"
        aria-label={texts.label}
        aria-valuetext={text}
        onPress={openPicker}
        style={({ pressed }) => [
          styles.box,
          isFocused
            ? { backgroundColor: colors.background, borderColor: colors.primary, borderWidth: 2 }
            : { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
          pressed && { backgroundColor: colors.inset },
        ]}
      >
        <AppText color={value ? "text" : "secondaryText"} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" />
      </Pressable>
      {isPickerOpen ? (
        <CountryPicker
          title={texts.label}
          selectedCode={value}
          suggestedCode={suggestedCode}
          onSelect={selectCountry}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + SPACING.xxs,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1 },
});
