import type { PassengerDetails } from "@/database/queries/passengerDetails";
import type { VoyageDetails } from "@/database/queries/voyages";
import type { AuditEntry } from "@/domain/schemas/auditEntry";
import type { Voyage } from "@/domain/schemas/voyage";
import type { PassengerFeedItem } from "@/server/storage/types";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { SimulatedNetwork } from "@/test/resilience/simulation/SimulatedNetwork";
import type { TestApi } from "@/test/support/api/startTestApi";

/** The test's own record of a passenger command that succeeded on a device. */
export interface LoggedAction {
  changeId: string;
  device: SimulatedDevice;
  voyageId: string;
  passengerId: string;
  action: AuditEntry["action"];
  assignedFields: string[];
  /** The audit entries on the user's screen, and every earlier action of the same device. */
  seenChangeIds: Set<string>;
  /** True if a user discarded the change, or the create that it depends on. */
  isDiscarded: boolean;
}

/** What a device showed at one time, newest record first. */
export interface ScreenSnapshot {
  passengers: PassengerDetails[];
  voyages: VoyageDetails[];
}

export interface Simulation {
  api: TestApi;
  network: SimulatedNetwork;
  devices: SimulatedDevice[];
  /** Every voyage that was ever created, newest first. */
  voyageIds: string[];
  /** Every passenger who was ever created, newest first. */
  passengerIds: string[];
  actionLog: LoggedAction[];
  snapshots: Map<SimulatedDevice, ScreenSnapshot>;
  /** The situations that leave no trace in the final records. */
  situations: Set<string>;
}

export interface ServerVoyage {
  voyage: Voyage;
  items: PassengerFeedItem[];
}
