import type { Device } from "@/e2e/support/Device";

export async function searchAllVoyages(device: Device, query: string): Promise<void> {
  await device.openTab("Search");
  await device.getByRole("searchbox", "Search all voyages").fill(query);
}
