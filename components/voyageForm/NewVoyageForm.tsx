import { router } from "expo-router";
import type { ReactNode } from "react";
import { createVoyage } from "@/commands/voyageCommands";
import { VoyageForm } from "@/components/voyageForm/VoyageForm";

const BLANK_FIELDS = { name: "", ship: "", startDate: "", endDate: "", rulesText: "" };

export function NewVoyageForm(): ReactNode {
  return (
    <VoyageForm
      title="New voyage"
      submitLabel="Create voyage"
      initialFields={BLANK_FIELDS}
      saveSubmission={createVoyage}
      onSaved={(voyageId) => router.replace(`/voyages/${voyageId}`)}
    />
  );
}
