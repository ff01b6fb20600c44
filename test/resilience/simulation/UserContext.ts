import type { Services } from "@/commands/createServices";
import type { PassengerDetails } from "@/database/queries/passengerDetails";
import { listRejectedChanges, type RejectedChange } from "@/database/queries/rejectedChanges";
import type { VoyageDetails } from "@/database/queries/voyages";
import type { Passenger } from "@/domain/schemas/passenger";
import type { Role } from "@/domain/schemas/staffUser";
import { logAction } from "@/test/resilience/simulation/actionLog";
import type { SimulatedDevice } from "@/test/resilience/simulation/SimulatedDevice";
import type { UserStep } from "@/test/resilience/simulation/scheduleArbitrary";
import type { LoggedAction, ScreenSnapshot, Simulation } from "@/test/resilience/simulation/types";

interface PassengerCommand extends Pick<LoggedAction, "action"> {
  assignedFields?: string[];
  role?: Role;
  /** Returns true if the passenger's screen offers the command. */
  isOffered?(passenger: Passenger): boolean;
  run(services: Services, details: PassengerDetails): Promise<unknown>;
}

/** Selects the target and the input of one user step. A step without a possible target has no effect. */
export class UserContext {
  readonly simulation: Simulation;
  readonly device: SimulatedDevice;
  private readonly snapshot: ScreenSnapshot;
  private readonly step: UserStep;

  constructor(simulation: Simulation, device: SimulatedDevice, snapshot: ScreenSnapshot, step: UserStep) {
    this.simulation = simulation;
    this.device = device;
    this.snapshot = snapshot;
    this.step = step;
  }

  selectValue<const Value>(values: [Value, ...Value[]]): Value {
    return values[this.step.valueIndex % values.length] ?? values[0];
  }

  runOnPassenger({ role, isOffered, run, ...loggedValues }: PassengerCommand): Promise<void> {
    const candidates = this.snapshot.passengers.filter(({ passenger }) => isOffered?.(passenger) ?? true);
    return this.runOnTarget(candidates, role, (details) =>
      logAction(this.simulation, this.device, details, loggedValues, () => run(this.device.services, details))
    );
  }

  runOnVoyage(run: (services: Services, details: VoyageDetails) => unknown, role?: Role): Promise<void> {
    return this.runOnTarget(this.snapshot.voyages, role, (details) => run(this.device.services, details));
  }

  async runOnRejectedChange(run: (rejectedChange: RejectedChange) => Promise<void>): Promise<void> {
    await this.runOnTarget(await this.device.services.database.read(listRejectedChanges), undefined, run);
  }

  private async runOnTarget<Target>(
    candidates: Target[],
    role: Role | undefined,
    run: (target: Target) => unknown
  ): Promise<void> {
    const target = candidates[this.step.targetIndex % candidates.length];
    if (!target) {
      return;
    }
    if (role) {
      await this.device.switchToRole(role);
    }
    await run(target);
  }
}
