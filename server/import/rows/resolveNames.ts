import { compact, isSubset } from "es-toolkit";
import { splitWords } from "@/domain/names/transliterate";
import type { PassengerFields } from "@/domain/schemas/passenger";

/** "Åkesson, Maja", or "AKESSON/MAJA MRS" as reservation systems write it. */
const SURNAME_FIRST_PATTERN = /^([^,/]+?) ?[,/] ?([^,/]+?)(?: (?:MR|MRS|MS|MISS|MSTR|DR)\.?)?$/i;
const NAME_SUFFIX_PATTERN = /^(?:JR|SR|II|III|IV|PHD|MD)\.?$/i;

type Names = Pick<PassengerFields, "surname" | "givenNames">;
type NameValues = Partial<Record<"fullName" | "surname" | "givenNames" | "middleNames", string>>;

function splitFullName(fullName: string, { surname, givenNames }: NameValues): Names | null {
  const [, firstPart, secondPart] = SURNAME_FIRST_PATTERN.exec(fullName) ?? [];
  if (firstPart && secondPart && !NAME_SUFFIX_PATTERN.test(secondPart)) {
    return { surname: firstPart, givenNames: secondPart };
  }
  // Beside a column for one part of the name, a column titled "Name" can hold the other part.
  const knownPart = surname ?? givenNames;
  if (!knownPart || isSubset(splitWords(fullName), splitWords(knownPart))) {
    return null;
  }
  return { surname: surname ?? fullName, givenNames: givenNames ?? fullName };
}

/** Combines the name columns of a row. Returns `null` if `fullName` does not show where the surname ends. */
export function resolveNames(values: NameValues): Names | null {
  const { fullName, surname = null, givenNames = null, middleNames } = values;
  const names = fullName ? splitFullName(fullName, values) : { surname, givenNames };
  return names && { ...names, givenNames: compact([names.givenNames, middleNames]).join(" ") || null };
}
