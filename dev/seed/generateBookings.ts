import { difference, range } from "es-toolkit";
import { SCAN_MRZ, SIGN_PREVIOUS_RULES } from "@/dev/seed/boardingSteps";
import { generateFamily } from "@/dev/seed/generateFamily";
import { SeededRandom } from "@/dev/seed/SeededRandom";
import type { BoardingStep, Booking, Passport, VoyageSchedule } from "@/dev/seed/types";
import { addCalendarDays } from "@/domain/dates";
import { buildNotes, isMinor } from "@/domain/minors";

const LOWEST_DECK = 3;
const DECK_COUNT = 8;
/** Featured bookings have lower numbers. */
const FIRST_BOOKING_NUMBER = 21_001;
const NOTE_PROBABILITY = 0.04;
const NOTES = [
  "Nut allergy",
  "Needs wheelchair assistance",
  "Gluten-free meals",
  "Keeps insulin in the cabin fridge",
];

interface BookingOptions {
  /** Includes `featuredBookings`. */
  passengerCount: number;
  /** How far the families have got through boarding. */
  stages: { weight: number; steps: BoardingStep[] }[];
  /** The probability that a passenger has a problem instead of the family's stage. */
  problemProbability?: number;
  featuredBookings?: Booking[];
}

function addProblem(random: SeededRandom, booking: Booking, { startDate }: VoyageSchedule): Booking {
  const { passport, fields } = booking;
  const docExpiry = addCalendarDays(startDate, random.generateInteger(-40, 5));
  const birthDate = addCalendarDays(passport.birthDate, -random.generateInteger(1, 30));
  const { changes } = random.selectWeightedItem<{ weight: number; changes: Partial<Booking> }>([
    { weight: 22, changes: { fields: { ...fields, placeOfBirth: null } } },
    { weight: 6, changes: { fields: { ...fields, placeOfBirth: null, docExpiry: null } } },
    { weight: 6, changes: { fields: { ...fields, docNumber: null, docExpiry: null } } },
    { weight: 14, changes: { passport: { ...passport, docExpiry } } },
    { weight: 8, changes: { fields: { ...fields, birthDate }, steps: [SCAN_MRZ] } },
    { weight: 14, changes: { steps: [SIGN_PREVIOUS_RULES, SCAN_MRZ] } },
  ]);
  return { ...booking, steps: [], ...changes };
}

function generateNotes(random: SeededRandom, adult: Passport | undefined): string | null {
  const accompanyingAdult = adult ? `${adult.givenNames} ${adult.surname}` : null;
  const otherNotes = random.generateBoolean(NOTE_PROBABILITY) ? random.selectItem(NOTES) : "";
  return buildNotes({ accompanyingAdult, otherNotes }) || null;
}

function listCabins(cabinCount: number): string[] {
  return range(cabinCount).map((index) => {
    const deck = LOWEST_DECK + (index % DECK_COUNT);
    const doorNumber = 1 + Math.floor(index / DECK_COUNT);
    return `${deck}${String(doorNumber).padStart(3, "0")}`;
  });
}

/** Returns invented passengers in families that share cabins. The same voyage name gives the same people. */
export function generateBookings(
  voyage: VoyageSchedule,
  { passengerCount, stages, problemProbability = 0, featuredBookings = [] }: BookingOptions
): Booking[] {
  const random = new SeededRandom(`bookings:${voyage.name}`);
  const bookingCodePrefix = voyage.name.replace(/[^A-Z]/g, "");
  const featuredCabins = featuredBookings.map(({ fields }) => fields.cabin);
  const givenNamesBySurname = new Map<string, string[]>();
  const bookings = [...featuredBookings];

  for (const cabin of difference(listCabins(passengerCount), featuredCabins)) {
    if (bookings.length >= passengerCount) {
      break;
    }
    const family = generateFamily(random, voyage.startDate, givenNamesBySurname);
    const { steps } = random.selectWeightedItem(stages);
    for (const passport of family) {
      const bookingCode = `${bookingCodePrefix}-${FIRST_BOOKING_NUMBER + bookings.length}`;
      const notes = generateNotes(random, isMinor(passport.birthDate, voyage) ? family[0] : undefined);
      const booking = { passport, fields: { bookingCode, cabin, notes }, steps };
      bookings.push(
        random.generateBoolean(problemProbability) ? addProblem(random, booking, voyage) : booking
      );
    }
  }
  return bookings.slice(0, passengerCount);
}
