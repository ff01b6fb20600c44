import type { Services } from "@/commands/createServices";
import { retryChange } from "@/commands/rejectedChangeCommands";
import { listQueuedChanges } from "@/database/changeQueue";

export async function retryAllChanges(services: Services): Promise<void> {
  const rejectedChanges = await services.database.read((connection) =>
    listQueuedChanges(connection, { state: "rejected" })
  );
  for (const { change } of rejectedChanges) {
    await retryChange(services, change.id);
  }
}
