import { seedGeneratedVoyage } from "@/dev/seed/seedGeneratedVoyage";
import { seedTestUsers } from "@/dev/seed/seedTestUsers";
import type { Passenger } from "@/domain/schemas/passenger";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";
import { SILENT_LOGGER } from "@/test/support/api/openTestStorage";

export interface SeededVoyage {
  voyageId: string;
  /** In ascending `updatedAt`. */
  passengers: Passenger[];
}

/** Adds the test logins and a voyage of green passengers to an empty PostgreSQL database. */
export async function seedServerDatabase(databaseUrl: string, passengerCount: number): Promise<SeededVoyage> {
  const storage = await openPostgresStorage(databaseUrl, SILENT_LOGGER);
  try {
    await seedTestUsers(storage);
    return await seedGeneratedVoyage(storage, { passengerCount, withSignatures: true });
  } finally {
    await storage.close();
  }
}
