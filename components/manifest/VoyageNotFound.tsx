import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

/** Replaces a whole screen whose voyage is unknown or deleted. */
export function VoyageNotFound(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="boat"
        fill="slate"
        title="This voyage is no longer available"
        message="An administrator may have deleted it. Choose another one from the list."
      >
        <Button label="Go to voyages" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
