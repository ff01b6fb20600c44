import { SCAN_MRZ, SIGN_RULES } from "@/dev/seed/boardingSteps";
import { generateBookings } from "@/dev/seed/generateBookings";
import { seedVoyage } from "@/dev/seed/seedVoyage";
import { addCalendarDays, toIsoDate } from "@/domain/dates";
import type { Passenger } from "@/domain/schemas/passenger";
import type { VoyageStorage } from "@/server/storage/types";

interface GeneratedVoyageOptions {
  passengerCount: number;
  /** If true, every passenger has an MRZ match and a signature, and is green. Otherwise all are amber. */
  withSignatures?: boolean;
  /** Determines the passengers, so voyages that need different people need different names. */
  name?: string;
}

/** Adds a voyage of any size that starts today and has no check-ins. */
export async function seedGeneratedVoyage(
  storage: VoyageStorage,
  { passengerCount, withSignatures = false, name = "Atlantic Crossing" }: GeneratedVoyageOptions
): Promise<{ voyageId: string; passengers: Passenger[] }> {
  const now = new Date();
  const startDate = toIsoDate(now);
  const schedule = { name, ship: "MS Aurora Bay", startDate, endDate: addCalendarDays(startDate, 7) };
  const steps = withSignatures ? [SCAN_MRZ, SIGN_RULES] : [];
  const bookings = generateBookings(schedule, { passengerCount, stages: [{ weight: 1, steps }] });
  const voyageId = await seedVoyage(storage, { ...schedule, bookings }, now);
  const items = await storage.listChangedPassengers(voyageId, new Date(0), passengerCount);
  return { voyageId, passengers: items.map(({ passenger }) => passenger) };
}
