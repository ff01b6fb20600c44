// The entry point of the development API.
import { createDevApi } from "@/dev/api/createDevApi";
import { createMemoryStorage } from "@/dev/api/createMemoryStorage";
import { seedDatabase } from "@/dev/seed/seedDatabase";
import { createLogger } from "@/server/createLogger";
import { serveUntilSignal } from "@/server/http/serveUntilSignal";
import { runCommand } from "@/server/runCommand";
import { parseSettings, settingsSchema } from "@/server/settings";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";

const devSettingsSchema = settingsSchema.partial({ DATABASE_URL: true }).extend({
  // A development build on a phone connects over the local network.
  HOST: settingsSchema.shape.HOST.unwrap().default("0.0.0.0"),
});

runCommand(async () => {
  const settings = parseSettings(devSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const storage = settings.DATABASE_URL
    ? await openPostgresStorage(settings.DATABASE_URL, logger)
    : createMemoryStorage();
  try {
    const isSeeded = await seedDatabase(storage, new Date());
    logger.info(isSeeded ? "Seeded the database" : "Skipped seeding, because the database is not empty");
    const { app } = createDevApi({ storage, logger, trustedProxyCount: settings.TRUSTED_PROXY_COUNT });
    await serveUntilSignal(app, { host: settings.HOST, port: settings.PORT }, logger);
  } finally {
    await storage.close();
  }
});
