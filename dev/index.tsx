import "@expo/metro-runtime";
// Provides localStorage in a simulator. A browser has its own.
import "expo-sqlite/localStorage/install";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { createServices } from "@/commands/createServices";
import { AppProviders } from "@/components/root/AppProviders";
import { SimulatedDialog } from "@/dev/adapters/SimulatedDialog";
import { simulatedAdapters } from "@/dev/adapters/simulatedAdapters";
import { DevMenu } from "@/dev/menu/DevMenu";

const dependencies = { adapters: simulatedAdapters, services: createServices(simulatedAdapters) };

function DevApp(): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={require.context("../app")} />
      <DevMenu />
      <SimulatedDialog />
    </AppProviders>
  );
}

registerRootComponent(DevApp);
