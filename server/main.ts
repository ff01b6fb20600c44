// The entry point of `npm run server`.
import { createApp } from "@/server/createApp";
import { createLogger } from "@/server/createLogger";
import { serveUntilSignal } from "@/server/http/serveUntilSignal";
import { runCommand } from "@/server/runCommand";
import { parseSettings, settingsSchema } from "@/server/settings";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";

runCommand(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const storage = await openPostgresStorage(settings.DATABASE_URL, logger);
  try {
    const app = createApp({ storage, logger, trustedProxyCount: settings.TRUSTED_PROXY_COUNT });
    await serveUntilSignal(app, { host: settings.HOST, port: settings.PORT }, logger);
  } finally {
    await storage.close();
  }
});
