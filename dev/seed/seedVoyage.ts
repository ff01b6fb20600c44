import { addSeconds } from "date-fns/addSeconds";
import { groupBy, sortBy } from "es-toolkit";
import { buildTimeline, type Timeline } from "@/dev/seed/buildTimeline";
import { type ChangeDraft, draftPassengerUpsert, draftVoyageUpsert } from "@/dev/seed/changeDrafts";
import { commitOrThrow } from "@/dev/seed/commitOrThrow";
import { draftBoardingStep } from "@/dev/seed/draftBoardingStep";
import { CURRENT_RULES_TEXT, PREVIOUS_RULES_TEXT } from "@/dev/seed/rulesTexts";
import { SeededRandom } from "@/dev/seed/SeededRandom";
import { TEST_USERS } from "@/dev/seed/seedTestUsers";
import type { Booking, VoyagePlan } from "@/dev/seed/types";
import type { Role } from "@/domain/schemas/staffUser";
import type { VoyageStorage } from "@/server/storage/types";
import type { ChangeSubmission } from "@/server/sync/commitChanges";

interface SeedContext {
  random: SeededRandom;
  voyageId: string;
  timeline: Timeline;
}

function buildSubmission(
  random: SeededRandom,
  role: Role,
  createdAt: Date,
  draft: ChangeDraft
): ChangeSubmission {
  const user = TEST_USERS[role];
  const change = {
    id: random.generateUuid(),
    authorId: user.id,
    deviceId: `seed-${role}`,
    createdAt: createdAt.toISOString(),
    ...draft,
  };
  return { change, author: user, sender: user };
}

function buildBookingSubmissions(
  { random, voyageId, timeline }: SeedContext,
  booking: Booking,
  arrivedAt: Date
): ChangeSubmission[] {
  const id = random.generateUuid();
  const fields = { ...booking.passport, ...booking.fields };
  const creation = draftPassengerUpsert({ id, voyageId, version: 0 }, { action: "create", fields });
  const submissions = [buildSubmission(random, "admin", timeline.bookedAt, creation)];

  let stepTime = arrivedAt;
  let currentVersion = 1;
  for (const step of booking.steps) {
    stepTime = addSeconds(stepTime, random.generateInteger(10, 45));
    const version = step.isConcurrent ? currentVersion - 1 : currentVersion;
    const draft = draftBoardingStep(random, booking, { id, voyageId, version }, step);
    const createdAt = step.action === "staleSignature" ? timeline.previousRulesSignedAt : stepTime;
    submissions.push(buildSubmission(random, step.isBySupervisor ? "supervisor" : "agent", createdAt, draft));
    // The rules edit that makes a signature stale adds a passenger version of its own.
    currentVersion += step.action === "staleSignature" ? 2 : 1;
  }
  return submissions;
}

/** The passengers of one cabin arrive together. */
function buildCabinSubmissions(context: SeedContext, bookings: Booking[]): ChangeSubmission[] {
  const { firstArrivalAt, lastArrivalAt } = context.timeline;
  const arrivedAt = new Date(
    context.random.generateInteger(firstArrivalAt.getTime(), lastArrivalAt.getTime())
  );
  return bookings.flatMap((booking) => buildBookingSubmissions(context, booking, arrivedAt));
}

/** Applies the changes of `plan` in chronological order, as the test users made them. Returns the voyage's id. */
export async function seedVoyage(storage: VoyageStorage, plan: VoyagePlan, now: Date): Promise<string> {
  const { bookings, ...schedule } = plan;
  // Each start gives new ids, so a device replaces the voyages of the previous server instead of mixing versions.
  const random = new SeededRandom(`changes:${plan.name}:${now.toISOString()}`);
  const voyageId = random.generateUuid();
  const timeline = buildTimeline(plan.startDate, now);

  const creation = draftVoyageUpsert(
    { id: voyageId, version: 0 },
    { ...schedule, rulesText: PREVIOUS_RULES_TEXT }
  );
  const rulesEdit = draftVoyageUpsert({ id: voyageId, version: 1 }, { rulesText: CURRENT_RULES_TEXT });
  const bookingsByCabin = groupBy(bookings, ({ fields }) => fields.cabin ?? "");
  const submissions = [
    buildSubmission(random, "admin", timeline.bookedAt, creation),
    buildSubmission(random, "admin", timeline.rulesChangedAt, rulesEdit),
    ...Object.values(bookingsByCabin).flatMap((cabinBookings) =>
      buildCabinSubmissions({ random, voyageId, timeline }, cabinBookings)
    ),
  ];
  await commitOrThrow(storage, sortBy(submissions, [({ change }) => change.createdAt]));
  return voyageId;
}
