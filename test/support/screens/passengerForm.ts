import { screen, waitFor } from "expo-router/testing-library";
import { listPassengers } from "@/database/readRecords";
import { buildVoyage } from "@/test/support/builders";
import { getPassengerDetails } from "@/test/support/device/localRecords";
import type { TestApp } from "@/test/support/screens/createTestApp";
import { pressButton } from "@/test/support/screens/interactions";

export function readPassengers({ services }: TestApp) {
  return services.database.read((connection) =>
    listPassengers(connection, { "passengers.voyageId": buildVoyage().id })
  );
}

/** Saves, waits until the form has closed, and returns the details of the voyage's only passenger. */
export async function saveForm(app: TestApp) {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());
  const [passenger] = await readPassengers(app);
  return getPassengerDetails(app.services, passenger?.id ?? "");
}
