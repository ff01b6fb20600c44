import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useAdapters } from "@/hooks/useServices";

export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.reportError(error, "render"), [crashReporter, error]);

  return (
    <Screen>
      <EmptyState
        icon="construct"
        fill="slate"
        title="Something went wrong"
        message="Check-ins and other saved changes are safe on this phone."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
