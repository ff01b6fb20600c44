import Ionicons from "@expo/vector-icons/Ionicons";
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useMutation } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { loadStoredState } from "@/commands/loadStoredState";
import { startBackgroundTasks } from "@/commands/startBackgroundTasks";
import { useServices } from "@/hooks/useServices";

const FONTS = {
  ...Ionicons.font,
  IBMPlexMono_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

interface Startup {
  isReady: boolean;
  hasFailed: boolean;
  retryStartup: () => void;
}

/** Loads the fonts and the stored state behind the splash screen, and then starts sync. */
export function useStartup(): Startup {
  const services = useServices();

  function reportError(error: unknown): void {
    services.adapters.crashReporter.reportError(error, "startup");
  }

  const {
    mutate: startApp,
    isSuccess,
    isError,
  } = useMutation({
    mutationFn: async () => {
      // The system font replaces a missing one. Only unreadable data may lead to the screen that erases it.
      await loadFonts(FONTS).catch(reportError);
      await loadStoredState(services);
    },
    networkMode: "always",
    onError: reportError,
    onSettled: hideSplashScreen,
  });

  useEffect(() => startApp(), [startApp]);
  useEffect(() => (isSuccess ? startBackgroundTasks(services) : undefined), [isSuccess, services]);

  return { isReady: isSuccess, hasFailed: isError, retryStartup: () => startApp() };
}
