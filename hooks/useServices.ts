import { createContext, useContext } from "react";
import type { Adapters } from "@/adapters/interfaces/adapters";
import type { Services } from "@/commands/createServices";

export interface AppDependencies {
  adapters: Adapters;
  services: Services;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppDependenciesContext);
  if (!dependencies) {
    throw new Error("AppDependenciesContext has no provider; render the app inside AppProviders");
  }
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useAdapters(): Adapters {
  return useAppDependencies().adapters;
}
