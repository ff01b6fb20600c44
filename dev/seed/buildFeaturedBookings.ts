import {
  CHECK_IN,
  CHECKED_IN_STEPS,
  GREEN_STEPS,
  READ_CHIP,
  SCAN_MRZ,
  SIGN_PREVIOUS_RULES,
  SIGN_RULES,
} from "@/dev/seed/boardingSteps";
import type { FeaturedPassports } from "@/dev/seed/buildFeaturedPassports";
import type { Booking } from "@/dev/seed/types";

/** Returns one booking for each result of a passport check. */
function buildPassportCases(passports: FeaturedPassports): Booking[] {
  return [
    {
      passport: passports.nilsAkesson,
      fields: { bookingCode: "NF-20418", cabin: "8042" },
      steps: [],
      passportDescription: "Matches the booking",
    },
    {
      passport: passports.majaAkesson,
      fields: { bookingCode: "NF-20417", cabin: "8042" },
      steps: [SCAN_MRZ, READ_CHIP],
      passportDescription: "Matches; only the signature is missing",
    },
    {
      passport: passports.samiraHaddad,
      fields: { bookingCode: "NF-20733", cabin: "7201", docNumber: null, docExpiry: null },
      steps: [],
      passportDescription: "Fills in the missing number and expiry",
    },
    {
      passport: passports.katherineLindsay,
      fields: { bookingCode: "NF-20561", cabin: "6204", givenNames: "Catherine", surname: "Lindsey" },
      steps: [],
      passportDescription: "Name misspelt in the booking as Catherine Lindsey",
    },
    {
      passport: passports.davidMorgan,
      fields: { bookingCode: "NF-20649", cabin: "8177", birthDate: "1977-06-04" },
      steps: [],
      passportDescription: "Date of birth differs from the booking",
    },
    {
      passport: passports.priyaAnand,
      fields: { bookingCode: "NF-20988", cabin: "9006" },
      steps: [SCAN_MRZ, SIGN_RULES],
      passportDescription: "Expired passport",
    },
    {
      passport: passports.leoDubois,
      fields: { bookingCode: "NF-20295", cabin: "3310", nationality: null },
      steps: [],
      passportDescription: "Minor without an accompanying adult",
    },
  ];
}

/** Returns the bookings with a merged edit, an override, a mismatch, or a status that changed afterwards. */
function buildAuditCases(passports: FeaturedPassports): Booking[] {
  return [
    {
      passport: passports.inesCastillo,
      fields: { bookingCode: "NF-20352", cabin: "4215" },
      steps: [
        ...GREEN_STEPS,
        { action: "edit", fields: { cabin: "4079" }, isBySupervisor: true },
        {
          action: "edit",
          fields: { cabin: "4181", notes: "Asked for a cabin near the lifts" },
          isConcurrent: true,
        },
      ],
    },
    {
      passport: passports.henrikNovak,
      fields: { bookingCode: "NF-20806", cabin: "5188" },
      steps: [
        ...GREEN_STEPS,
        {
          action: "override",
          override: "green",
          reason: "Valid national identity card seen at the desk",
          overriddenReasonCodes: ["documentExpiresBeforeVoyageEnd"],
          isBySupervisor: true,
        },
        CHECK_IN,
      ],
    },
    {
      passport: passports.victorSalas,
      fields: { bookingCode: "NF-20912", cabin: "7166" },
      steps: [
        ...GREEN_STEPS,
        {
          action: "override",
          override: "red",
          reason: "Waiting for clearance from the ship's doctor",
          overriddenReasonCodes: [],
          isBySupervisor: true,
        },
      ],
    },
    {
      passport: passports.graceOkafor,
      fields: { bookingCode: "NF-20840", cabin: "9152" },
      steps: [
        ...CHECKED_IN_STEPS,
        { action: "edit", fields: { docNumber: "561940278" }, isBySupervisor: true },
      ],
    },
    {
      passport: passports.tomasPereira,
      fields: { bookingCode: "NF-20871", cabin: "3204", docNumber: "CA913076" },
      steps: [SCAN_MRZ],
    },
    {
      passport: passports.annaRehn,
      fields: { bookingCode: "NF-20893", cabin: "10148" },
      steps: [SIGN_PREVIOUS_RULES, SCAN_MRZ],
    },
  ];
}

function buildMissingFieldCases(passports: FeaturedPassports): Booking[] {
  return [
    {
      passport: passports.jurgenBauer,
      fields: { bookingCode: "NF-20164", cabin: "6118", placeOfBirth: null, docExpiry: null },
      steps: [],
    },
    {
      passport: passports.matteoBianchi,
      fields: { bookingCode: "NF-20209", cabin: null, placeOfBirth: null },
      steps: [SCAN_MRZ, SIGN_RULES],
    },
    {
      passport: passports.harukaIto,
      fields: { bookingCode: "NF-20758", cabin: "9144", placeOfBirth: null },
      steps: [],
    },
    {
      passport: passports.pawelKowalczyk,
      fields: { bookingCode: "NF-20780", cabin: "5012", birthDate: null },
      steps: [],
    },
  ];
}

function buildGreenCases(passports: FeaturedPassports): Booking[] {
  return [
    {
      passport: passports.chidiAbara,
      fields: { bookingCode: "NF-20102", cabin: "7114" },
      steps: CHECKED_IN_STEPS,
    },
    {
      passport: passports.eliseBeaumont,
      fields: { bookingCode: "NF-20187", cabin: "10021" },
      steps: CHECKED_IN_STEPS,
    },
    {
      passport: passports.aoifeBrennan,
      fields: { bookingCode: "NF-20241", cabin: "4077" },
      steps: CHECKED_IN_STEPS,
    },
    {
      passport: passports.ruiAlmeida,
      fields: { bookingCode: "NF-20133", cabin: "5230" },
      steps: GREEN_STEPS,
    },
    {
      passport: passports.tuvaAkesson,
      fields: { bookingCode: "NF-20419", cabin: "8042", notes: "Accompanying adult: Maja Linnea Åkesson" },
      steps: GREEN_STEPS,
    },
  ];
}

/** Returns the fixed passengers of the voyage that boards today. Together they have every status reason. */
export function buildFeaturedBookings(passports: FeaturedPassports): Booking[] {
  return [
    ...buildPassportCases(passports),
    ...buildAuditCases(passports),
    ...buildMissingFieldCases(passports),
    ...buildGreenCases(passports),
  ];
}
