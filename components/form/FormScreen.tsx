import type { ReactNode } from "react";
import { type FieldValues, FormProvider, type Path, type UseFormReturn, useFormState } from "react-hook-form";
import type { Services } from "@/commands/createServices";
import { Button } from "@/components/Button";
import { FormScrollView } from "@/components/form/FormScrollView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ChangeRejectedError } from "@/domain/schemas/rejection";
import { useCommand, useErrorAlert } from "@/hooks/useCommand";
import { useUnsavedChangesGuard } from "@/hooks/useDiscardConfirmation";
import { useAdapters } from "@/hooks/useServices";
import { ApiError } from "@/sync/errors";

export interface SaveProps<Submission, Result> {
  /** Runs after validation. Nothing is saved if it resolves to false. */
  confirmSave?: (submission: Submission) => Promise<boolean>;
  saveSubmission: (services: Services, submission: Submission) => Promise<Result>;
  /** Must leave the screen. */
  onSaved: (result: Result) => void;
}

interface Props<Values extends FieldValues, Submission, Result>
  extends SaveProps<NoInfer<Submission>, Result> {
  form: UseFormReturn<Values, unknown, Submission>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The title of the alert for a failure that `fieldErrors` does not cover. */
  errorTitle: string;
  /** Maps the code of an `ApiError` or a `ChangeRejectedError` to the field that shows it. */
  fieldErrors?: Record<string, { name: Path<NoInfer<Values>>; message: string }>;
  children: ReactNode;
}

/** A task screen that validates and saves `form`, and asks before its unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Submission, Result>({
  form,
  title,
  subtitle,
  submitLabel,
  errorTitle,
  fieldErrors,
  confirmSave,
  saveSubmission,
  onSaved,
  children,
}: Props<Values, Submission, Result>): ReactNode {
  const { haptics } = useAdapters();
  const showErrorAlert = useErrorAlert();
  const { control, handleSubmit, setError } = form;
  const { allowExit } = useUnsavedChangesGuard(useFormState({ control }).isDirty);

  const saveCommand = useCommand(saveSubmission, {
    isSingleUse: true,
    onSuccess: (result) => {
      haptics.playFeedback("success");
      allowExit();
      onSaved(result);
    },
    onError: (error) => {
      const hasCode = error instanceof ApiError || error instanceof ChangeRejectedError;
      const fieldError = hasCode ? fieldErrors?.[error.code] : undefined;
      if (fieldError) {
        haptics.playFeedback("error");
        setError(fieldError.name, { message: fieldError.message }, { shouldFocus: true });
      } else {
        showErrorAlert(errorTitle, error);
      }
    },
  });

  const submitForm = handleSubmit(
    async (submission) => {
      if (!confirmSave || (await confirmSave(submission))) {
        await saveCommand.run(submission);
      }
    },
    () => haptics.playFeedback("error")
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} exitKind="close" />}
      footer={<Button label={submitLabel} isBusy={saveCommand.isRunning} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <FormScrollView>{children}</FormScrollView>
      </FormProvider>
    </Screen>
  );
}
