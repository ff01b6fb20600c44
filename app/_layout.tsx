import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { RootNavigator } from "@/components/root/RootNavigator";
import { UnexpectedErrorScreen } from "@/components/root/UnexpectedErrorScreen";
import { UnreadableDataScreen } from "@/components/root/UnreadableDataScreen";
import { useStartup } from "@/hooks/useStartup";
import { useTheme } from "@/hooks/useTheme";

preventAutoHideAsync();

export const ErrorBoundary = UnexpectedErrorScreen;

export default function RootLayout(): ReactNode {
  const { isReady, hasFailed, retryStartup } = useStartup();
  const { colorScheme } = useTheme();
  return (
    <>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {isReady ? <RootNavigator /> : null}
      {hasFailed ? <UnreadableDataScreen onRetry={retryStartup} /> : null}
    </>
  );
}
