import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { DEFAULT_SIMULATION, SIMULATION_ITEM, type Simulation } from "@/dev/simulation";

export const simulationStore = createStore(
  persist((): Simulation => DEFAULT_SIMULATION, { name: SIMULATION_ITEM })
);

// Playwright changes the simulation through this global.
Object.assign(globalThis, { setSimulation: simulationStore.setState });
