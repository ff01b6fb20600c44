import { countBy } from "es-toolkit";
import fc from "fast-check";
import { z } from "zod";
import { parseSettings } from "@/server/settings";
import { runSchedule } from "@/test/resilience/simulation/runSchedule";
import { scheduleArbitrary } from "@/test/resilience/simulation/scheduleArbitrary";

const settingsSchema = z.object({
  SYNC_RUN_COUNT: z.coerce.number().int().positive().default(60),
  SYNC_SEED: z.coerce.number().int().default(1),
});
const { SYNC_RUN_COUNT, SYNC_SEED } = parseSettings(settingsSchema, process.env);

/** Includes 10 minutes for shrinking a failing schedule. */
const TIMEOUT_MS = 600_000 + SYNC_RUN_COUNT * 2000;

function printFrequencies(situations) {
  const lines = Object.entries(countBy(situations, (name) => name))
    .sort()
    .map(([name, count]) => `${name}: ${count} of ${SYNC_RUN_COUNT} schedules\n`);
  process.stdout.write(lines.join(""));
}

it(
  "converges without losing a check-in under any schedule",
  async () => {
    const situations: string[] = [];

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (steps) => {
        situations.push(...(await runSchedule(steps)));
      }),
      { numRuns: SYNC_RUN_COUNT, seed: SYNC_SEED, unbiased: true, includeErrorInReport: true }
    );

    if (process.env.SYNC_RUN_COUNT) {
      printFrequencies(situations);
    }
  },
  TIMEOUT_MS
);
