import { capitalize } from "es-toolkit";
import { FIELD_LABELS } from "@/constants/labels";
import type { PassengerField } from "@/domain/schemas/passenger";

/** "Surname, date of birth and passport number" */
export function formatFieldList(fields: readonly PassengerField[]): string {
  const labels = fields.map((field) => FIELD_LABELS[field]);
  return capitalize([labels.slice(0, -1).join(", "), labels.at(-1)].filter(Boolean).join(" and "));
}
