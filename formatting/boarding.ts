import { lowerFirst, upperFirst } from "es-toolkit";
import type { DocumentCheck } from "@/domain/schemas/documentCheck";
import type { Passenger } from "@/domain/schemas/passenger";
import { formatTimestamp } from "@/formatting/dates";
import { formatFieldList } from "@/formatting/fieldLists";

/** "Today at 13:42 by Jonas Lind", or `null` for a passenger who is not checked in. */
export function describeCheckIn({ checkedInAt, checkedInByName }: Passenger, now: Date): string | null {
  return checkedInAt && `${upperFirst(formatTimestamp(checkedInAt, now))} by ${checkedInByName}`;
}

/** Returns why a check with the result `mismatch` failed. */
export function describeMismatch({ mismatchFields }: DocumentCheck): string {
  const differingFields = mismatchFields.filter((field) => field !== "chipSignature");
  const causes = [
    mismatchFields.includes("chipSignature") && "Data fails the chip’s signature",
    differingFields.length > 0 && `Different ${lowerFirst(formatFieldList(differingFields))}`,
  ];
  return causes.filter(Boolean).join(". ");
}
