import { type ReactNode, useState } from "react";
import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { IconButton } from "@/components/IconButton";
import { ICON_SIZE } from "@/constants/layout";

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          label={isRevealed ? "Hide password" : "Show password"}
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          color="secondaryText"
          size={ICON_SIZE.md}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
