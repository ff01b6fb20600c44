import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { FONT_FAMILIES, TEXT_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An `IconButton` at the end of the box. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** For document numbers and codes, in which 0 and O must differ. */
  isMonospaced?: boolean;
}

/** A text box without a label. */
export function Input({
  icon,
  trailing,
  isInvalid = false,
  isMonospaced = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const backgroundColor = isFocused ? colors.background : colors.card;
  const frameStyle = {
    borderColor: isInvalid ? colors.red : validBorderColor,
    borderWidth: isFocused || isInvalid ? 2 : 1,
  };

  return (
    <View style={[styles.box, { backgroundColor }]}>
      <View style={[styles.frame, frameStyle]} />
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      ) : null}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          icon && styles.inputAfterIcon,
          Boolean(trailing) && styles.inputBeforeButton,
          isMonospaced && Boolean(inputProps.value) && styles.monospaced,
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const HORIZONTAL_PADDING = SPACING.md + SPACING.xxs;

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.input },
  // The border is an overlay, so that a change of its width does not move the text.
  frame: { position: "absolute", inset: 0, borderRadius: RADIUS.input, pointerEvents: "none" },
  icon: { position: "absolute", left: HORIZONTAL_PADDING },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.xxs,
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: HORIZONTAL_PADDING,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  inputAfterIcon: { paddingLeft: MIN_TOUCH_SIZE - SPACING.xs },
  inputBeforeButton: { paddingRight: 0 },
  monospaced: { fontFamily: FONT_FAMILIES.mono },
  multiline: { minHeight: 2 * MIN_TOUCH_SIZE, paddingVertical: SPACING.md, textAlignVertical: "top" },
});
