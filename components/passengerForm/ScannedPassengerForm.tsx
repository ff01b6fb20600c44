import { router } from "expo-router";
import type { ReactNode } from "react";
import { createPassenger } from "@/commands/passengerCommands";
import { checkAddedPassenger } from "@/commands/saveMrzCheck";
import { Banner } from "@/components/Banner";
import { PassengerForm } from "@/components/passengerForm/PassengerForm";
import { FIELD_LABELS } from "@/constants/labels";
import { getPassengerPath } from "@/constants/routes";
import { comparePassport, toPassportFields } from "@/domain/documents/comparePassport";
import { getNameCorrections } from "@/domain/names/getNameCorrections";
import { BLANK_PASSENGER_FIELDS } from "@/domain/schemas/passenger";
import type { PassengerSubmission } from "@/domain/schemas/passengerForm";
import type { Voyage } from "@/domain/schemas/voyage";
import { formatFieldValue } from "@/formatting/passengers";
import { useCommand } from "@/hooks/useCommand";
import { useAdapters } from "@/hooks/useServices";
import type { ScannedPassport } from "@/store/scanStore";

interface Props {
  voyage: Voyage;
  passport: ScannedPassport;
}

/** Adds the holder of an unmatched passport, and saves its MRZ check against the saved values. */
export function ScannedPassengerForm({ voyage, passport }: Props): ReactNode {
  const { dialogs } = useAdapters();
  const checkCommand = useCommand(checkAddedPassenger, { errorTitle: "Passport check not saved" });
  const passportFields = toPassportFields(passport.fields);
  const titleCaseNames = getNameCorrections(BLANK_PASSENGER_FIELDS, passportFields);

  function confirmMismatch(submission: PassengerSubmission): Promise<boolean> {
    const { result, mismatchFields } = comparePassport({ ...submission, bookingCode: "" }, passportFields);
    if (result !== "mismatch") {
      return Promise.resolve(true);
    }
    const differences = mismatchFields
      .filter((field) => field === "docNumber" || field === "birthDate")
      .map((field) => {
        const [enteredText, passportText] = [submission, passportFields].map((fields) =>
          formatFieldValue(field, fields[field] ?? "")
        );
        return `${FIELD_LABELS[field]}: you entered ${enteredText}, the passport has ${passportText}.`;
      });
    return dialogs.requestConfirmation({
      title: "Save details that differ from the passport?",
      message: [...differences, "The passenger’s status will be red."].join("\n"),
      confirmLabel: "Save anyway",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
  }

  async function openPassenger(id: string): Promise<void> {
    await checkCommand.run(id, passport);
    router.replace(`${getPassengerPath({ id, voyageId: voyage.id })}?source=mrz`);
  }

  return (
    <PassengerForm
      title="Add passenger"
      subtitle={voyage.name}
      voyage={voyage}
      initialFields={{ ...BLANK_PASSENGER_FIELDS, ...passportFields, ...titleCaseNames, bookingCode: null }}
      banner={
        <Banner
          icon="scan"
          title="Filled in from the passport."
          message="Check the name and add the place of birth."
        />
      }
      confirmSave={confirmMismatch}
      saveSubmission={(services, submission) => createPassenger(services, voyage.id, submission)}
      onSaved={openPassenger}
    />
  );
}
