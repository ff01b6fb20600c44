import { compact } from "es-toolkit";
import type { Confirmation } from "@/adapters/interfaces/controls";
import type { SignatureCounts } from "@/database/queries/countCurrentSignatures";
import type { VoyageFields } from "@/domain/schemas/voyage";
import { formatQuantity } from "@/formatting/counts";

export const VOYAGE_FIELD_LABELS: Record<keyof VoyageFields, string> = {
  name: "Name",
  ship: "Ship",
  startDate: "Start date",
  endDate: "End date",
  rulesText: "Boarding rules",
};

export function buildRulesConfirmation(
  { signedCount, checkedInCount }: SignatureCounts,
  { isSynced }: { isSynced: boolean }
): Confirmation {
  const sentences = compact([
    signedCount === 0
      ? "Nobody has signed the current rules."
      : `${formatQuantity(signedCount, "signature")} will no longer count and must be collected again.`,
    checkedInCount > 0 && `That includes ${formatQuantity(checkedInCount, "passenger")} already on board.`,
    !isSynced && "Signatures that other phones collected since the last sync are not counted.",
  ]);
  return {
    title: "Change the boarding rules?",
    message: sentences.join(" "),
    confirmLabel: "Change rules",
    cancelLabel: "Keep editing",
    isDestructive: signedCount > 0,
  };
}

export function buildConflictConfirmation(fields: (keyof VoyageFields)[]): Confirmation {
  const labels = fields.map((field) => VOYAGE_FIELD_LABELS[field].toLowerCase());
  return {
    title: "Changed on another phone",
    message: `While you were editing, someone else changed: ${labels.join(", ")}. Their version stays, and only your other changes are saved.`,
    confirmLabel: "Save the rest",
    cancelLabel: "Keep editing",
  };
}
