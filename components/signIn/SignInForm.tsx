import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { signIn } from "@/commands/sessionCommands";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmailField } from "@/components/form/EmailField";
import { getNextKeyProps } from "@/components/form/getNextKeyProps";
import { PasswordField } from "@/components/form/PasswordField";
import { Icon } from "@/components/Icon";
import { SessionEndBanner } from "@/components/signIn/SessionEndBanner";
import { TOO_MANY_ATTEMPTS_MESSAGE } from "@/constants/labels";
import { CONTENT_COLUMN, ICON_SIZE, SPACING } from "@/constants/layout";
import { loginRequestSchema } from "@/domain/schemas/api";
import { formatErrorMessage } from "@/hooks/formatErrorMessage";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import { OFFLINE_ACCESS_HOURS } from "@/sync/createSessionManager";
import { ApiError } from "@/sync/errors";

const ERROR_MESSAGES: Record<string, string> = {
  invalidCredentials: "Wrong e-mail or password",
  tooManyAttempts: TOO_MANY_ATTEMPTS_MESSAGE,
};

function describeSignInError(error: unknown): string {
  return (error instanceof ApiError && ERROR_MESSAGES[error.code]) || formatErrorMessage(error);
}

export function SignInForm(): ReactNode {
  const { haptics } = useAdapters();
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: "", password: "" },
  });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signInCommand = useCommand(signIn, {
    onError: (error) => {
      haptics.playFeedback("error");
      setErrorMessage(describeSignInError(error));
    },
  });

  const submitForm = form.handleSubmit((credentials) => {
    setErrorMessage(null);
    return signInCommand.run(credentials);
  });

  return (
    <View style={styles.form}>
      <AppText role="heading" variant="title">
        Staff sign-in
      </AppText>
      <SessionEndBanner />
      <FormProvider {...form}>
        <EmailField autoComplete="username" {...getNextKeyProps(() => form.setFocus("password"))} />
        <PasswordField
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </FormProvider>
      {errorMessage ? <Banner tone="red" icon="alert-circle" title={errorMessage} /> : null}
      <Button label="Sign in" isBusy={signInCommand.isRunning} onPress={submitForm} />
      <View style={styles.footnote}>
        <Icon name="cloud-offline-outline" size={ICON_SIZE.sm} />
        <AppText variant="caption" color="secondaryText" isCentered style={styles.footnoteText}>
          Works offline for {OFFLINE_ACCESS_HOURS} hours after sign-in
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  footnote: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  footnoteText: { flexShrink: 1 },
});
