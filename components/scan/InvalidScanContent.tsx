import type { ReactNode } from "react";
import type { InvalidScanResult } from "@/commands/evaluateMrzScan";
import { AppText } from "@/components/AppText";
import { Group } from "@/components/Group";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { SheetHeading } from "@/components/SheetHeading";
import { FIELD_LABELS } from "@/constants/labels";
import { readField } from "@/domain/mrz/td3Layout";

interface InvalidPart {
  label: string;
  /** The characters that were typed or recognized. */
  text: string;
}

function listInvalidParts({ lines, failure }: InvalidScanResult): InvalidPart[] {
  switch (failure.error) {
    case "format":
      return lines.map((text, index) => ({ label: `Line ${index + 1}`, text }));
    case "invalidField":
      return failure.invalidFields.map((field) => ({
        label: FIELD_LABELS[field],
        text: readField(lines, field === "surname" || field === "givenNames" ? "name" : field),
      }));
    case "checkDigit": {
      // The composite digit covers the other fields, so it locates an error only if they are all valid.
      const parts = failure.failedCheckDigits
        .filter((field) => field !== "composite")
        .map((field) => ({
          label: FIELD_LABELS[field],
          text: readField(lines, field) + readField(lines, `${field}CheckDigit`),
        }));
      const finalFields = ["optionalData", "optionalDataCheckDigit", "compositeCheckDigit"] as const;
      const finalText = finalFields.map((field) => readField(lines, field)).join("");
      return parts.length > 0 ? parts : [{ label: "End of line 2", text: finalText }];
    }
  }
}

export function InvalidScanContent({ result }: { result: InvalidScanResult }): ReactNode {
  return (
    <>
      <SheetHeading
        illustration={<IconTile icon="scan" fill="amber" size={56} />}
        title="Passport not read"
        message="Nothing was saved. Compare the characters below with the passport, especially 0 and O, 1 and I."
      />
      <Group>
        {listInvalidParts(result).map(({ label, text }) => (
          <ListRow key={label} title={<AppText font="mono">{text}</AppText>} subtitle={label} />
        ))}
      </Group>
    </>
  );
}
