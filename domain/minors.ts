import { calculateAge, type IsoDate } from "@/domain/dates";
import type { Voyage } from "@/domain/schemas/voyage";

const ADULT_AGE = 18;
const ADULT_LINE_PATTERN = /^\s*(?:accompanying\s+adult\s*:|accompanied\s+by\b\s*:?)(.*)$/i;
const LETTER_PATTERN = /\p{L}/u;
/** What people type in place of a name when there is no adult. */
const NO_ADULT_PATTERN = /^(?:no|none|nobody|no[ -]?one|no adult|n\/a|unknown|tb[acd])\.?$/i;

/** Age is taken on the voyage's start date. An unknown `birthDate` is a missing field, not a minor. */
export function isMinor(birthDate: IsoDate | null, voyage: Pick<Voyage, "startDate">): boolean {
  return birthDate !== null && calculateAge(birthDate, voyage.startDate) < ADULT_AGE;
}

function parseAdultName(line: string): string | null {
  const name = ADULT_LINE_PATTERN.exec(line)?.[1]?.trim() ?? "";
  return LETTER_PATTERN.test(name) && !NO_ADULT_PATTERN.test(name) ? name : null;
}

export interface ParsedNotes {
  accompanyingAdult: string | null;
  otherNotes: string;
}

/** Separates the first line of `notes` that names an accompanying adult from the remaining text. */
export function parseNotes(notes: string | null): ParsedNotes {
  const lines = notes?.split("\n") ?? [];
  const adultNames = lines.map(parseAdultName);
  const adultLineIndex = adultNames.findIndex((name) => name !== null);
  return {
    accompanyingAdult: adultNames[adultLineIndex] ?? null,
    otherNotes: lines.filter((_, index) => index !== adultLineIndex).join("\n"),
  };
}

/** The inverse of `parseNotes`. */
export function buildNotes({ accompanyingAdult, otherNotes }: ParsedNotes): string {
  return accompanyingAdult ? `Accompanying adult: ${accompanyingAdult}\n${otherNotes}`.trim() : otherNotes;
}
