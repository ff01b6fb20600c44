import { splitWords } from "@/domain/names/transliterate";

/** "First name unknown": the `givenNames` of a person who has one name. */
export const NO_GIVEN_NAMES = "FNU";

export const NAME_FIELDS = ["surname", "givenNames"] as const;

export interface PersonName {
  surname?: string | null;
  givenNames?: string | null;
}

export interface NameWords {
  surname: string[];
  givenNames: string[];
}

/** Returns the upper-case words of each field. `NO_GIVEN_NAMES` yields no words. */
export function splitName({ surname, givenNames }: PersonName): NameWords {
  const givenWords = splitWords(givenNames);
  return {
    surname: splitWords(surname),
    givenNames: givenWords.join(" ") === NO_GIVEN_NAMES ? [] : givenWords,
  };
}
