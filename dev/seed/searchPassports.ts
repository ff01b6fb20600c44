import { memoize } from "es-toolkit";
import type { SeededPassport } from "@/dev/api/seededPassport";
import { buildMrzLines } from "@/dev/passports/buildMrzLines";
import { buildFeaturedPassports } from "@/dev/seed/buildFeaturedPassports";
import { BOARDING_VOYAGE_NAME, buildVoyagePlans } from "@/dev/seed/buildVoyagePlans";
import type { Passport } from "@/dev/seed/types";
import type { IsoDate } from "@/domain/dates";
import { parseSearchQuery } from "@/domain/search/parseSearchQuery";
import { matchesAllTerms } from "@/domain/search/termMatching";
import type { VoyageStorage } from "@/server/storage/types";

const MAX_RESULT_COUNT = 20;

interface PassportEntry extends Pick<SeededPassport, "description" | "voyageName" | "bookingCode"> {
  passport: Passport;
  isFeatured: boolean;
}

/** A passport can differ from its record, so it is generated again rather than read from the storage. */
const listPassportEntries = memoize((seedDate: IsoDate): PassportEntry[] => [
  ...buildVoyagePlans(seedDate).flatMap(({ name, bookings }) =>
    bookings.map(({ passport, fields, passportDescription }) => ({
      passport,
      isFeatured: passportDescription !== undefined,
      description: passportDescription ?? `Passport ${passport.docNumber}`,
      voyageName: name,
      bookingCode: fields.bookingCode,
    }))
  ),
  {
    passport: buildFeaturedPassports(seedDate).lenaVogt,
    isFeatured: true,
    description: "Walk-up passenger who is on no voyage",
    voyageName: null,
    bookingCode: null,
  },
]);

function matchesTerms({ passport, bookingCode }: PassportEntry, terms: string[][]): boolean {
  return matchesAllTerms({ ...passport, bookingCode: bookingCode ?? "" }, terms);
}

function toSeededPassport({ passport, description, voyageName, bookingCode }: PassportEntry): SeededPassport {
  return {
    name: `${passport.givenNames} ${passport.surname}`,
    description,
    voyageName,
    bookingCode,
    mrzLines: buildMrzLines(passport),
    placeOfBirth: passport.placeOfBirth,
  };
}

/** Searches the seeded passengers' passports. An empty `query` returns the featured ones. */
export async function searchPassports(storage: VoyageStorage, query: string): Promise<SeededPassport[]> {
  // A PostgreSQL database can have been seeded on an earlier day.
  const seedDate = (await storage.listVoyages()).find(({ name }) => name === BOARDING_VOYAGE_NAME)?.startDate;
  if (!seedDate) {
    return [];
  }
  const terms = parseSearchQuery(query);
  return listPassportEntries(seedDate)
    .filter((entry) => (terms.length === 0 ? entry.isFeatured : matchesTerms(entry, terms)))
    .slice(0, MAX_RESULT_COUNT)
    .map(toSeededPassport);
}
