import type { ReactNode } from "react";
import { Input, type InputProps } from "@/components/form/Input";
import { IconButton } from "@/components/IconButton";
import { ICON_SIZE } from "@/constants/layout";
import { MAX_BAR_FONT_SCALE } from "@/constants/typography";

interface Props extends InputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, trailing, ...inputProps }: Props): ReactNode {
  const { value, onChangeText } = inputProps;
  return (
    <Input
      role="searchbox"
      aria-label={label}
      icon="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      {...inputProps}
      trailing={
        <>
          {value === "" ? null : (
            <IconButton
              label="Clear search"
              icon="close-circle"
              color="secondaryText"
              size={ICON_SIZE.md}
              onPress={() => onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
