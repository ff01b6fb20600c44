import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { Screen } from "@/components/Screen";

const VOYAGES_LINK = { label: "Go to voyages", path: "/" } as const;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  exitLink?: { label: string; path: Href };
}

/** Replaces a screen that cannot be shown, and links to one that can. */
export function UnavailableScreen({ exitLink = VOYAGES_LINK, ...stateProps }: Props): ReactNode {
  return (
    <Screen>
      <EmptyState fill="slate" {...stateProps}>
        <Button label={exitLink.label} onPress={() => router.dismissTo(exitLink.path)} />
      </EmptyState>
    </Screen>
  );
}
