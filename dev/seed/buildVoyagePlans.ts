import { CHECK_IN, CHECKED_IN_STEPS, GREEN_STEPS, SCAN_MRZ, SIGN_RULES } from "@/dev/seed/boardingSteps";
import { buildFeaturedBookings } from "@/dev/seed/buildFeaturedBookings";
import { buildFeaturedPassports, type FeaturedPassports } from "@/dev/seed/buildFeaturedPassports";
import { generateBookings } from "@/dev/seed/generateBookings";
import type { Booking, VoyagePlan, VoyageSchedule } from "@/dev/seed/types";
import { addCalendarDays, type IsoDate } from "@/domain/dates";

export const BOARDING_VOYAGE_NAME = "Norwegian Fjords";

function planBoardingVoyage(voyage: VoyageSchedule, passports: FeaturedPassports): VoyagePlan {
  const bookings = generateBookings(voyage, {
    passengerCount: 2040,
    featuredBookings: buildFeaturedBookings(passports),
    problemProbability: 0.035,
    stages: [
      { weight: 40, steps: CHECKED_IN_STEPS },
      { weight: 26, steps: [SCAN_MRZ, SIGN_RULES, CHECK_IN] },
      { weight: 10, steps: GREEN_STEPS },
      { weight: 10, steps: [SCAN_MRZ, SIGN_RULES] },
      { weight: 3, steps: [SCAN_MRZ] },
      { weight: 11, steps: [] },
    ],
  });
  return { ...voyage, bookings };
}

function planUpcomingVoyage(voyage: VoyageSchedule, { ruiAlmeida }: FeaturedPassports): VoyagePlan {
  const bookings = generateBookings(voyage, {
    passengerCount: 1876,
    featuredBookings: [
      { passport: ruiAlmeida, fields: { bookingCode: "BC-20213", cabin: "5230" }, steps: [] },
    ],
    problemProbability: 0.02,
    stages: [
      { weight: 12, steps: [SCAN_MRZ, SIGN_RULES] },
      { weight: 88, steps: [] },
    ],
  });
  return { ...voyage, bookings };
}

/** Plans 12 passengers: 5 green, 4 amber and 3 red. */
function planSmallVoyage(voyage: VoyageSchedule): VoyagePlan {
  const greenBookings = generateBookings(voyage, {
    passengerCount: 12,
    stages: [{ weight: 1, steps: GREEN_STEPS }],
  });
  const amberBookings = greenBookings
    .slice(5, 9)
    .map((booking, index): Booking => ({ ...booking, steps: index % 2 === 0 ? [SCAN_MRZ] : [] }));
  const redBookings = greenBookings.slice(9).map((booking, index): Booking => {
    const docExpiry = addCalendarDays(voyage.startDate, index);
    return { ...booking, passport: { ...booking.passport, docExpiry } };
  });
  return { ...voyage, bookings: [...greenBookings.slice(0, 5), ...amberBookings, ...redBookings] };
}

function planPastVoyage(voyage: VoyageSchedule): VoyagePlan {
  const stages = [
    { weight: 98, steps: [SCAN_MRZ, SIGN_RULES, CHECK_IN] },
    { weight: 2, steps: [] },
  ];
  return { ...voyage, bookings: generateBookings(voyage, { passengerCount: 188, stages }) };
}

/** Returns the seeded voyages. The result depends only on `today`. */
export function buildVoyagePlans(today: IsoDate): VoyagePlan[] {
  function buildSchedule(
    name: string,
    ship: string,
    daysUntilStart: number,
    dayCount: number
  ): VoyageSchedule {
    const startDate = addCalendarDays(today, daysUntilStart);
    return { name, ship, startDate, endDate: addCalendarDays(startDate, dayCount) };
  }

  const passports = buildFeaturedPassports(today);
  return [
    planBoardingVoyage(buildSchedule(BOARDING_VOYAGE_NAME, "MS Aurora Bay", 0, 7), passports),
    planUpcomingVoyage(buildSchedule("Baltic Capitals", "MS Aurora Bay", 7, 10), passports),
    planSmallVoyage(buildSchedule("Adriatic Islands", "MS Coral Wind", 11, 7)),
    { ...buildSchedule("Iceland Circle", "MS Polar Tern", 29, 10), bookings: [] },
    planPastVoyage(buildSchedule("Scottish Isles", "MS Polar Tern", -16, 8)),
  ];
}
