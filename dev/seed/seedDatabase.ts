import { buildVoyagePlans } from "@/dev/seed/buildVoyagePlans";
import { seedTestUsers } from "@/dev/seed/seedTestUsers";
import { seedVoyage } from "@/dev/seed/seedVoyage";
import { toIsoDate } from "@/domain/dates";
import type { ServerStorage } from "@/server/storage/types";

/**
 * Adds the test users and the sample voyages, dated from `now`. Returns false, and adds nothing,
 * if the database already has a user, so that a real database never gets the test logins.
 */
export async function seedDatabase(storage: ServerStorage, now: Date): Promise<boolean> {
  if ((await storage.listUsers()).length > 0) {
    return false;
  }
  await seedTestUsers(storage);
  for (const plan of buildVoyagePlans(toIsoDate(now))) {
    await seedVoyage(storage, plan, now);
  }
  return true;
}
