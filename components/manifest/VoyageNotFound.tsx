import type { ReactNode } from "react";
import { UnavailableScreen } from "@/components/UnavailableScreen";

/** Replaces a whole screen whose voyage is unknown or deleted. */
export function VoyageNotFound(): ReactNode {
  return (
    <UnavailableScreen
      icon="boat"
      title="This voyage is no longer available"
      message="An administrator may have deleted it. Choose another one from the list."
    />
  );
}
