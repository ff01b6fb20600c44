import { clamp, difference, range } from "es-toolkit";
import { NATIONALITY_PROFILES, type NationalityProfile } from "@/dev/seed/nationalityProfiles";
import type { SeededRandom } from "@/dev/seed/SeededRandom";
import type { Passport } from "@/dev/seed/types";
import { addCalendarDays, type IsoDate } from "@/domain/dates";

const DAYS_PER_YEAR = 365.25;
const MAX_AGE = 80;
const GENERATION_NAME_COUNT = 4;
const DOC_NUMBER_LETTERS = "CFGHJKLMNPRTVWXYZ";

const FAMILY_TYPES = [
  { weight: 14, hasPartner: false, childCount: 0, minAge: 24, maxAge: MAX_AGE },
  { weight: 60, hasPartner: true, childCount: 0, minAge: 27, maxAge: MAX_AGE },
  { weight: 4, hasPartner: false, childCount: 1, minAge: 38, maxAge: 46 },
  { weight: 9, hasPartner: true, childCount: 1, minAge: 38, maxAge: 46 },
  { weight: 13, hasPartner: true, childCount: 2, minAge: 38, maxAge: 46 },
];

interface FamilyMember {
  surname: string;
  sex: "F" | "M";
  age: number;
}

function generateMembers(random: SeededRandom, { surnames }: NationalityProfile): FamilyMember[] {
  const { hasPartner, childCount, minAge, maxAge } = random.selectWeightedItem(FAMILY_TYPES);
  const surname = random.selectItem(surnames);
  const sex = random.selectItem(["F", "M"] as const);
  const oppositeSex = sex === "F" ? "M" : "F";
  const age = random.generateInteger(minAge, maxAge);
  const partner: FamilyMember = {
    surname: random.generateBoolean(0.65) ? surname : random.selectItem(surnames),
    sex: random.generateBoolean(0.9) ? oppositeSex : sex,
    age: age + random.generateInteger(-3, 3),
  };
  const children = range(childCount).map(() => ({
    surname,
    sex: random.selectItem(["F", "M"] as const),
    age: random.generateInteger(3, 16),
  }));
  return [{ surname, sex, age }, ...(hasPartner ? [partner] : []), ...children];
}

function listGenerationNames(
  { femaleNames, maleNames }: NationalityProfile,
  { sex, age }: FamilyMember
): string[] {
  const names = sex === "F" ? femaleNames : maleNames;
  const startIndex = Math.round(clamp(1 - age / MAX_AGE, 0, 1) * (names.length - GENERATION_NAME_COUNT));
  return names.slice(startIndex, startIndex + GENERATION_NAME_COUNT);
}

/** Adds a second given name once every single name of the member's generation is used with this surname. */
function generateGivenNames(random: SeededRandom, generationNames: string[], usedNames: string[]): string {
  const unusedNames = difference(generationNames, usedNames);
  if (unusedNames.length > 0) {
    return random.selectItem(unusedNames);
  }
  const firstName = random.selectItem(generationNames);
  return `${firstName} ${random.selectItem(difference(generationNames, [firstName]))}`;
}

function generateDocNumber(random: SeededRandom, pattern: string): string {
  return pattern
    .replaceAll("#", () => String(random.generateInteger(0, 9)))
    .replaceAll("?", () => random.selectItem(DOC_NUMBER_LETTERS));
}

/**
 * Returns the passports of one to four people who share a cabin, adults first.
 * Adds their names to `givenNamesBySurname`, so that later families avoid the same full names.
 */
export function generateFamily(
  random: SeededRandom,
  startDate: IsoDate,
  givenNamesBySurname: Map<string, string[]>
): Passport[] {
  const profile = random.selectWeightedItem(NATIONALITY_PROFILES);
  const passports: Passport[] = [];
  for (const member of generateMembers(random, profile)) {
    const usedNames = givenNamesBySurname.get(member.surname) ?? [];
    const givenNames = generateGivenNames(random, listGenerationNames(profile, member), usedNames);
    givenNamesBySurname.set(member.surname, [...usedNames, givenNames]);
    const ageInDays = Math.round((member.age + random.generateNumber()) * DAYS_PER_YEAR);
    passports.push({
      givenNames,
      surname: member.surname,
      sex: member.sex,
      birthDate: addCalendarDays(startDate, -ageInDays),
      placeOfBirth: random.selectItem(profile.birthPlaces),
      nationality: profile.code,
      docType: "P",
      docNumber: generateDocNumber(random, profile.docNumberPattern),
      docIssuer: profile.code,
      docExpiry: addCalendarDays(startDate, random.generateInteger(200, member.age < 18 ? 1700 : 3400)),
    });
  }
  return passports;
}
