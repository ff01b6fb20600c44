import type { ReactNode } from "react";
import { Input, type InputProps } from "@/components/form/Input";
import { IconButton } from "@/components/IconButton";
import { ICON_SIZE } from "@/constants/layout";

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
