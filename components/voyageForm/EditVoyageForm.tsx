import { intersection } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { readRejectedVoyageFields } from "@/commands/rejectedVoyageChanges";
import { editVoyage, listChangedFields } from "@/commands/voyageCommands";
import { Screen } from "@/components/Screen";
import { RulesBanner } from "@/components/voyageForm/RulesBanner";
import { VoyageForm } from "@/components/voyageForm/VoyageForm";
import { buildConflictConfirmation, buildRulesConfirmation } from "@/components/voyageForm/voyageFormTexts";
import { countCurrentSignatures } from "@/database/queries/countCurrentSignatures";
import type { VoyageDetails } from "@/database/queries/voyages";
import type { VoyageFields } from "@/domain/schemas/voyage";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAdapters } from "@/hooks/useServices";
import { useSyncFailure } from "@/hooks/useSyncFailure";

export function EditVoyageForm({ details }: { details: VoyageDetails }): ReactNode {
  const { dialogs } = useAdapters();
  const isSynced = useSyncFailure() === null;
  // The submission is compared with these, so that only the fields that the user edits are sent as changed.
  const [initialDetails] = useState(details);
  const { voyage } = initialDetails;
  const signatureCounts = useLiveQuery(["signatureCounts", voyage.id], (connection) =>
    countCurrentSignatures(connection, voyage.id)
  );
  const rejectedFields = useLiveQuery(["rejectedVoyageFields", voyage.id], (connection) =>
    readRejectedVoyageFields(connection, voyage.id)
  );
  if (!(signatureCounts && rejectedFields)) {
    return <Screen />;
  }

  const confirmSave = async (fields: VoyageFields): Promise<boolean> => {
    const editedFields = listChangedFields(voyage, fields);
    const conflictingFields = intersection(editedFields, listChangedFields(voyage, details.voyage));
    if (
      conflictingFields.length > 0 &&
      !(await dialogs.requestConfirmation(buildConflictConfirmation(conflictingFields)))
    ) {
      return false;
    }
    const changesRules = editedFields.includes("rulesText") && !conflictingFields.includes("rulesText");
    return (
      !changesRules || dialogs.requestConfirmation(buildRulesConfirmation(signatureCounts, { isSynced }))
    );
  };

  return (
    <VoyageForm
      title="Edit voyage"
      subtitle={voyage.name}
      submitLabel="Save"
      initialFields={{ ...voyage, ...rejectedFields }}
      rulesBanner={<RulesBanner details={details} signedCount={signatureCounts.signedCount} />}
      isRulesTextEditable={details.downloadState === "complete"}
      confirmSave={confirmSave}
      saveSubmission={(services, fields) => editVoyage(services, initialDetails, fields)}
      onSaved={router.back}
    />
  );
}
