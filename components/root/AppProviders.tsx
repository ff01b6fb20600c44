import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";
import { refetchLiveQueries } from "@/hooks/useLiveQuery";
import { type AppDependencies, AppDependenciesContext } from "@/hooks/useServices";
import { ColorSchemeContext } from "@/hooks/useTheme";

/** `gcTime` 0 drops a result with its last screen, so no passenger data outlives a session in the cache. */
const QUERY_DEFAULTS = { gcTime: 0, networkMode: "always", retry: false } as const;

interface Props {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: Props): ReactNode {
  const { adapters, services } = dependencies;
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));
  const appearance = useStore(services.preferenceStore, (preferences) => preferences.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(
    () => services.database.subscribe(() => refetchLiveQueries(queryClient)),
    [services, queryClient]
  );
  useEffect(() => adapters.systemAppearance.setAppearance(appearance), [adapters, appearance]);

  return (
    <AppDependenciesContext value={dependencies}>
      <ColorSchemeContext value={appearance === "system" ? systemColorScheme : appearance}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ColorSchemeContext>
    </AppDependenciesContext>
  );
}
