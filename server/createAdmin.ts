// The entry point of `npm run server:create-admin`.
import { parseArgs } from "node:util";
import { describeValidationError } from "@/domain/schemas/primitives";
import { type NewStaffUser, newStaffUserSchema } from "@/domain/schemas/staffUser";
import { createStaffUser } from "@/server/auth/createStaffUser";
import { createLogger } from "@/server/createLogger";
import { readPassword } from "@/server/readPassword";
import { runCommand } from "@/server/runCommand";
import { parseSettings, settingsSchema } from "@/server/settings";
import { openPostgresStorage } from "@/server/storage/openPostgresStorage";

async function readAdministrator(): Promise<NewStaffUser> {
  const { email, name } = parseArgs({
    options: { email: { type: "string" }, name: { type: "string" } },
  }).values;
  if (email === undefined || name === undefined) {
    throw new Error("Usage: npm run server:create-admin -- --email EMAIL --name NAME");
  }
  const password = await readPassword();
  const { data, error } = newStaffUserSchema.safeParse({ email, displayName: name, role: "admin", password });
  if (error) {
    throw new Error(describeValidationError(error));
  }
  return data;
}

runCommand(async () => {
  const settings = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const administrator = await readAdministrator();
  const storage = await openPostgresStorage(settings.DATABASE_URL, createLogger("warn"));
  try {
    const { email } = await createStaffUser(storage, administrator);
    console.log(`Created the administrator ${email}`);
  } finally {
    await storage.close();
  }
});
