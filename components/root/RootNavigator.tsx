import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";
import { useIsSignedIn } from "@/hooks/useSession";
import { useTheme } from "@/hooks/useTheme";

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { colors, colorScheme } = useTheme();
  const { background, border, primary, text } = colors;
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, border, primary, text },
  };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
