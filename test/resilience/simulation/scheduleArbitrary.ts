import fc from "fast-check";
import type { Role } from "@/domain/schemas/staffUser";
import type { SyncScope } from "@/sync/createSyncEngine";
import type { Fault, SyncFaults } from "@/test/resilience/simulation/SimulatedDevice";
import type { UserActionName } from "@/test/resilience/simulation/userActions";

export const DEVICE_ROLES: Role[] = ["agent", "supervisor", "admin"];
const MAX_STEP_GROUP_COUNT = 60;

const USER_ACTION_WEIGHTS: Record<UserActionName, number> = {
  checkIn: 12,
  undoCheckIn: 10,
  editCabin: 4,
  editBookingCode: 2,
  editDocument: 1,
  createPassenger: 1,
  checkDocument: 2,
  signRules: 3,
  overrideStatus: 3,
  deletePassenger: 4,
  createVoyage: 1,
  editRules: 1,
  editDates: 2,
  deleteVoyage: 4,
  openVoyage: 1,
  retryChange: 6,
  fixChange: 4,
  discardChange: 3,
};

const COMMON_FAULT_WEIGHTS = {
  dropRequest: 2,
  dropResponse: 3,
  holdResponse: 3,
  failOnServer: 1,
  crashBeforeCommit: 1,
};
const PUSH_FAULT_WEIGHTS = {
  none: 3,
  delayRequest: 4,
  duplicateRequest: 2,
  rejectRequest: 3,
  rejectChanges: 3,
};
const PULL_FAULT_WEIGHTS = { none: 12, truncatePage: 6 };

export interface UserStep {
  type: "userAction";
  name: UserActionName;
  /** Selects one of the records that allow the action, newest first. */
  targetIndex: number;
  /** Selects one of the action's input values. */
  valueIndex: number;
  /** If true, the user acts on the records as the device showed them before an earlier action. */
  isScreenStale: boolean;
}

type DeviceStep =
  | UserStep
  | { type: "advanceSync"; scope: SyncScope; faults: SyncFaults }
  | { type: "deliverDelayedPush"; requestIndex: number }
  | { type: "setClock"; offsetHours: number }
  | { type: "switchUser"; role: Role }
  | { type: "restartApp" };

export type Step = DeviceStep & { deviceIndex: number };

function chooseByWeight<Name extends string>(weights: Partial<Record<Name, number>>): fc.Arbitrary<Name> {
  const entries = Object.entries(weights) as [Name, number][];
  return fc.oneof(...entries.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

function chooseFaults(weights: Partial<Record<Fault, number>>, maxLength: number): fc.Arbitrary<Fault[]> {
  return fc.array(chooseByWeight<Fault>({ ...weights, ...COMMON_FAULT_WEIGHTS }), { maxLength });
}

const userStepArbitrary = fc.record({
  type: fc.constant("userAction"),
  name: chooseByWeight(USER_ACTION_WEIGHTS),
  targetIndex: fc.nat(5),
  valueIndex: fc.nat(11),
  isScreenStale: fc.constantFrom(false, false, false, true),
});

const syncStepArbitrary = fc.record({
  type: fc.constant("advanceSync"),
  scope: fc.constantFrom("openVoyage", "all"),
  faults: fc.record({ push: chooseFaults(PUSH_FAULT_WEIGHTS, 2), pull: chooseFaults(PULL_FAULT_WEIGHTS, 3) }),
});

const environmentStepArbitrary = fc.oneof(
  fc.record({ type: fc.constant("setClock"), offsetHours: fc.constantFrom(0, -1, 1, 80, -9000, 9000) }),
  fc.record({ type: fc.constant("switchUser"), role: fc.constantFrom(...DEVICE_ROLES) }),
  fc.record({ type: fc.constant("restartApp") })
);

const stepArbitrary: fc.Arbitrary<DeviceStep> = fc.oneof(
  { weight: 12, arbitrary: userStepArbitrary },
  { weight: 7, arbitrary: syncStepArbitrary },
  { weight: 2, arbitrary: environmentStepArbitrary },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("deliverDelayedPush"), requestIndex: fc.nat(3) }) }
);

function buildUserStep(name: UserActionName, valueIndex = 0): UserStep {
  return { type: "userAction", name, targetIndex: 0, valueIndex, isScreenStale: false };
}

// Independent steps would rarely form the next two sequences.
const boardingStepsArbitrary: fc.Arbitrary<DeviceStep[]> = fc
  .nat(2)
  .map((valueIndex) => [
    buildUserStep("createPassenger", valueIndex),
    buildUserStep("checkDocument"),
    buildUserStep("signRules"),
    buildUserStep("checkIn"),
  ]);

const reboardingStepsArbitrary: fc.Arbitrary<DeviceStep[]> = fc.tuple(
  fc.constant(buildUserStep("undoCheckIn")),
  syncStepArbitrary,
  syncStepArbitrary,
  fc.constant(buildUserStep("checkIn")),
  syncStepArbitrary
);

const stepGroupArbitrary = fc.record({
  // The first device gets half of the steps, because faults of the queue need long sequences on one device.
  deviceIndex: fc.constantFrom(0, 0, 1, 2),
  steps: fc.oneof(
    { weight: 24, arbitrary: stepArbitrary.map((step) => [step]) },
    { weight: 1, arbitrary: boardingStepsArbitrary },
    { weight: 1, arbitrary: reboardingStepsArbitrary }
  ),
});

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc
  .array(stepGroupArbitrary, { maxLength: MAX_STEP_GROUP_COUNT, size: "max" })
  .map((groups) =>
    groups.flatMap(({ deviceIndex, steps }) => steps.map((step) => ({ deviceIndex, ...step })))
  );
