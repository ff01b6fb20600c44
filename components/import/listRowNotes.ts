import { uniqBy } from "es-toolkit";
import type { IconName } from "@/components/Icon";
import type { ColorName } from "@/constants/colors";
import { FIELD_LABELS } from "@/constants/labels";
import type { ImportRow, ValidationError } from "@/domain/schemas/passengerImport";
import { isoDateSchema } from "@/domain/schemas/primitives";
import { formatDate } from "@/formatting/dates";
import { formatFieldList } from "@/formatting/fieldLists";
import { formatFieldValue } from "@/formatting/passengers";

interface NoteStyle {
  icon: IconName;
  color: ColorName;
}

interface RowNote extends NoteStyle {
  /** Shown in bold before `text`. */
  subject?: string;
  text: string;
}

const WARNING_STYLE: NoteStyle = { icon: "alert-circle", color: "amber" };
const CHANGE_STYLE: NoteStyle = { icon: "pencil", color: "primary" };
const EXCLUSION_STYLES: Partial<Record<ImportRow["outcome"], NoteStyle>> = {
  rejected: { icon: "close-circle", color: "red" },
  skipped: { icon: "remove-circle", color: "secondaryText" },
};

function formatSubject({ field, value = "" }: ValidationError): string | undefined {
  return (
    field && `${FIELD_LABELS[field]} “${isoDateSchema.safeParse(value).success ? formatDate(value) : value}”`
  );
}

/** Returns the row's problems, then its changes. */
export function listRowNotes(row: ImportRow): RowNote[] {
  const { outcome, fields, validationErrors, previousValues } = row;
  const notes: RowNote[] = validationErrors.map((error) => ({
    ...(EXCLUSION_STYLES[outcome] ?? WARNING_STYLE),
    subject: formatSubject(error),
    text: error.message,
  }));
  const blankFields = row.missingFields.filter(
    (field) => !validationErrors.some((error) => error.field === field)
  );
  if (blankFields.length > 0) {
    notes.push({ ...WARNING_STYLE, subject: "Missing", text: formatFieldList(blankFields) });
  }
  for (const { field, value } of previousValues) {
    const newText = formatFieldValue(field, fields[field] ?? "");
    const text =
      value === null ? `${newText} (was empty)` : `${newText} (was ${formatFieldValue(field, value)})`;
    notes.push({ ...CHANGE_STYLE, subject: FIELD_LABELS[field], text });
  }
  return uniqBy(notes, ({ subject, text }) => `${subject} ${text}`);
}
