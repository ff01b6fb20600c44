import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";
import { FieldLayout } from "@/components/form/FieldLayout";
import { Input } from "@/components/form/Input";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { TEXT_STYLES } from "@/constants/typography";
import { FILLER, LINE_LENGTH } from "@/domain/mrz/td3Layout";
import type { MrzLineName } from "@/domain/schemas/typedMrz";

const WHITESPACE_PATTERN = /\s/g;
/** Fits both lines, pasted with spaces. */
const MAX_TEXT_LENGTH = 200;

export interface MrzLineFieldHandle {
  /** Replaces the selection with the filler character. */
  insertFiller(): void;
}

interface Props extends Pick<TextInputProps, "placeholder" | "autoFocus" | "enterKeyHint" | "onFocus"> {
  ref: Ref<MrzLineFieldHandle>;
  name: MrzLineName;
  label: string;
  /** Follows the character count. */
  hint: string;
  /** Called, after the value has changed, when more than a whole line was inserted at once. */
  onPasteLines: (text: string) => void;
  onSubmitEditing: () => void;
}

export function MrzLineField({ ref, name, label, hint, onPasteLines, ...inputProps }: Props): ReactNode {
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<MrzLineName, string>>({ name });
  const selectionRef = useRef({ start: 0, end: 0 });
  // The selection is controlled only after an insertion, because controlling it makes fast typing drop characters.
  const [forcedSelection, setForcedSelection] = useState<TextInputProps["selection"]>();
  const characterCount = value.replace(WHITESPACE_PATTERN, "").length;

  useImperativeHandle(ref, () => ({
    insertFiller() {
      const { start, end } = selectionRef.current;
      const selection = { start: start + 1, end: start + 1 };
      selectionRef.current = selection;
      onChange(value.slice(0, start) + FILLER + value.slice(end));
      setForcedSelection(selection);
    },
  }));

  function changeText(text: string): void {
    setForcedSelection(undefined);
    onChange(text);
    if (text.length - value.length > LINE_LENGTH) {
      onPasteLines(text);
    }
  }

  return (
    <FieldLayout label={label} hint={`${characterCount} of ${LINE_LENGTH} · ${hint}`} error={error?.message}>
      <Input
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        value={value}
        selection={forcedSelection}
        onChangeText={changeText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        isMonospaced
        multiline
        maxLength={MAX_TEXT_LENGTH}
        submitBehavior="submit"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        style={[styles.input, value !== "" && styles.typedText]}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE + SPACING.xxl },
  typedText: { fontSize: TEXT_STYLES.headline.fontSize, letterSpacing: 1 },
});
