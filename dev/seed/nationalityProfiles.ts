import nationalities from "@/dev/seed/nationalities.json";

const LIST_SEPARATOR = ", ";

export interface NationalityProfile {
  code: string;
  /** The relative share of a ship's cabins. */
  weight: number;
  /** `#` stands for a digit and `?` for a letter. */
  docNumberPattern: string;
  birthPlaces: string[];
  /** Given names are ordered from the oldest generation to the youngest. */
  femaleNames: string[];
  maleNames: string[];
  surnames: string[];
}

export const NATIONALITY_PROFILES: NationalityProfile[] = nationalities.map((nationality) => ({
  ...nationality,
  birthPlaces: nationality.birthPlaces.split(LIST_SEPARATOR),
  femaleNames: nationality.femaleNames.split(LIST_SEPARATOR),
  maleNames: nationality.maleNames.split(LIST_SEPARATOR),
  surnames: nationality.surnames.split(LIST_SEPARATOR),
}));
