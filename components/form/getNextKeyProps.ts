import type { TextInputProps } from "react-native";

/** Returns the props with which the return key runs `focusNextField` and keeps the keyboard open. */
export function getNextKeyProps(
  focusNextField: () => void
): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing"> {
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}
