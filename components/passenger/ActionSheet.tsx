import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { overrideStatus, undoCheckIn } from "@/commands/passengerCommands";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { ActionMenu } from "@/components/passenger/ActionMenu";
import { OverrideChoices } from "@/components/passenger/OverrideChoices";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { Passenger } from "@/domain/schemas/passenger";
import {
  MIN_OVERRIDE_REASON_LENGTH,
  overrideReasonSchema,
  undoReasonSchema,
} from "@/domain/schemas/pendingChange";
import type { Override } from "@/domain/schemas/status";
import { useCommand } from "@/hooks/useCommand";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useAdapters } from "@/hooks/useServices";

const UNDO_FORM = {
  schema: z.object({ reason: undoReasonSchema }),
  title: "Undo check-in",
  hint: "For example, the wrong passenger was checked in",
  submitLabel: "Undo check-in",
  errorTitle: "Check-in not undone",
};
const OVERRIDE_FORM = {
  schema: z.object({ reason: overrideReasonSchema }),
  title: "Override status",
  hint: `At least ${MIN_OVERRIDE_REASON_LENGTH} characters`,
  submitLabel: "Save override",
  errorTitle: "Override not saved",
};

type SheetPage = "menu" | "undoCheckIn" | "override";

interface Props {
  /** Later values are ignored, so that a decision never covers a change that the user has not seen. */
  initialDetails: PassengerDetails;
  initialPage: SheetPage;
  onClose: () => void;
}

function getDefaultOverride({ override, status }: Passenger): Override {
  if (override !== "none") {
    return "none";
  }
  return status === "green" ? "red" : "green";
}

/** The passenger's menu and the two actions that need a reason. Every page renders the same `Sheet` instance. */
export function ActionSheet({ initialDetails, initialPage, onClose }: Props): ReactNode {
  const { haptics } = useAdapters();
  const confirmDiscard = useDiscardConfirmation();
  const [details] = useState(initialDetails);
  const [page, setPage] = useState(initialPage);
  const [override, setOverride] = useState(getDefaultOverride(details.passenger));
  const { schema, title, hint, submitLabel, errorTitle } = page === "override" ? OVERRIDE_FORM : UNDO_FORM;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: "" } });

  const saveCommand = useCommand(
    (services, reason: string) =>
      page === "override"
        ? overrideStatus(services, details, override, reason)
        : undoCheckIn(services, details, reason),
    {
      errorTitle,
      isSingleUse: true,
      onSuccess: () => {
        haptics.playFeedback("success");
        onClose();
      },
    }
  );
  const submitForm = form.handleSubmit(
    ({ reason }) => saveCommand.run(reason),
    () => haptics.playFeedback("error")
  );

  async function requestClose(): Promise<void> {
    if (form.getValues("reason").trim() === "" || (await confirmDiscard())) {
      onClose();
    }
  }

  if (page === "menu") {
    return (
      <Sheet onClose={onClose}>
        <ActionMenu details={details} onSelect={setPage} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      onClose={requestClose}
      footer={<Button label={submitLabel} isBusy={saveCommand.isRunning} onPress={submitForm} />}
    >
      <SheetHeading title={title} message="Your name and reason are saved in the history." />
      {page === "override" ? (
        <OverrideChoices
          currentOverride={details.passenger.override}
          selectedOverride={override}
          onSelect={setOverride}
        />
      ) : null}
      <FormProvider {...form}>
        <TextField
          name="reason"
          label="Reason"
          hint={hint}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
      </FormProvider>
    </Sheet>
  );
}
