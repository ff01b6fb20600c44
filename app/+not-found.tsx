import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useIsSignedIn } from "@/hooks/useSession";

export default function NotFoundScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="This link leads nowhere"
        message="It may be incomplete or out of date."
      >
        <Button
          label={isSignedIn ? "Go to voyages" : "Go to sign-in"}
          onPress={() => router.dismissTo(isSignedIn ? "/" : "/sign-in")}
        />
      </EmptyState>
    </Screen>
  );
}
