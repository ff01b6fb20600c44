import { mapValues } from "es-toolkit";
import type { Passport } from "@/dev/seed/types";
import { addCalendarDays, type IsoDate } from "@/domain/dates";
import type { Sex } from "@/domain/schemas/passenger";

type PassportRow = [
  givenNames: string,
  surname: string,
  sex: Sex,
  /** A minor has an age in days instead of a date, and so stays a minor. */
  birth: IsoDate | number,
  placeOfBirth: string,
  nationality: string,
  docNumber: string,
  daysUntilExpiry: number,
];

const PASSPORT_ROWS = {
  chidiAbara: ["Chidi", "Abara", "M", "1982-07-19", "Enugu", "NGA", "B50318842", 1410],
  majaAkesson: ["Maja Linnea", "Åkesson", "F", "1988-03-14", "Malmö", "SWE", "AA3018275", 1347],
  nilsAkesson: ["Nils", "Åkesson", "M", "1986-09-27", "Lund", "SWE", "AA2947106", 1122],
  tuvaAkesson: ["Tuva", "Åkesson", "F", 3420, "Malmö", "SWE", "AA4105593", 760],
  ruiAlmeida: ["Rui", "Almeida", "M", "1971-01-05", "Porto", "PRT", "CB774190", 980],
  priyaAnand: ["Priya", "Anand", "F", "1979-11-02", "Pune", "IND", "R4820917", -2],
  jurgenBauer: ["Jürgen", "Bauer", "M", "1958-04-30", "Kassel", "DEU", "C4J7RW2K9", 2260],
  eliseBeaumont: ["Élise", "Beaumont", "F", "1992-12-08", "Annecy", "FRA", "21FK48302", 1875],
  matteoBianchi: ["Matteo", "Bianchi", "M", "1964-08-22", "Parma", "ITA", "YB5520914", 1583],
  aoifeBrennan: ["Aoife", "Brennan", "F", "1990-05-17", "Galway", "IRL", "PW6204817", 2710],
  inesCastillo: ["Inés", "Castillo", "F", "1975-10-11", "Granada", "ESP", "PAK305771", 2035],
  leoDubois: ["Léo", "Dubois", "M", 5960, "Nantes", "FRA", "24CH90115", 905],
  samiraHaddad: ["Samira", "Haddad", "F", "1984-02-23", "Montréal", "CAN", "P418263HK", 2490],
  harukaIto: ["Haruka", "Ito", "F", "1995-06-09", "Kobe", "JPN", "TT7031946", 2980],
  pawelKowalczyk: ["Paweł", "Kowalczyk", "M", "1969-03-02", "Gdynia", "POL", "EK8126450", 1260],
  katherineLindsay: ["Katherine", "Lindsay", "F", "1961-09-15", "Dundee", "GBR", "548207731", 1690],
  davidMorgan: ["David", "Morgan", "M", "1977-04-06", "Tucson", "USA", "A27730518", 2150],
  henrikNovak: ["Henrik", "Novak", "M", "1966-12-01", "Graz", "AUT", "U5583021", 4],
  graceOkafor: ["Grace", "Okafor", "F", "1987-08-12", "Leicester", "GBR", "561940287", 2400],
  tomasPereira: ["Tomás", "Pereira", "M", "1993-01-28", "Faro", "PRT", "CD208455", 1300],
  annaRehn: ["Anna", "Rehn", "F", "1954-06-21", "Vaasa", "FIN", "FP4470912", 1040],
  victorSalas: ["Víctor", "Salas", "M", "1980-10-03", "Cádiz", "ESP", "PAH771204", 1930],
  lenaVogt: ["Lena", "Vogt", "F", "1991-07-24", "Freiburg", "DEU", "C8T1MX5P3", 2820],
} satisfies Record<string, PassportRow>;

export type FeaturedPassports = Record<keyof typeof PASSPORT_ROWS, Passport>;

export function buildFeaturedPassports(today: IsoDate): FeaturedPassports {
  return mapValues(PASSPORT_ROWS, (row: PassportRow) => {
    const [givenNames, surname, sex, birth, placeOfBirth, nationality, docNumber, daysUntilExpiry] = row;
    return {
      givenNames,
      surname,
      sex,
      birthDate: typeof birth === "number" ? addCalendarDays(today, -birth) : birth,
      placeOfBirth,
      nationality,
      docType: "P",
      docNumber,
      docIssuer: nationality,
      docExpiry: addCalendarDays(today, daysUntilExpiry),
    };
  });
}
