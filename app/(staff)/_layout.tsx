import { type NativeStackNavigationOptions, Stack, useGlobalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { setOpenVoyage } from "@/commands/syncCommands";
import { useIsMotionReduced } from "@/hooks/useIsMotionReduced";
import { useServices } from "@/hooks/useServices";
import { useIsSignedIn } from "@/hooks/useSession";

export const unstable_settings = { anchor: "(tabs)" };

/** The last path segments of tasks. They slide up, and have no back gesture that a signature stroke could trigger. */
const TASK_SEGMENTS = ["new", "edit", "scan", "type-mrz", "chip", "signature", "import", "password"];

function getScreenOptions(routeName: string, isMotionReduced: boolean): NativeStackNavigationOptions {
  const isTask = TASK_SEGMENTS.some((segment) => routeName.split("/").at(-1) === segment);
  const animation = isMotionReduced ? "fade" : "slide_from_bottom";
  return isTask
    ? { headerShown: false, animation, animationDuration: 250, gestureEnabled: false }
    : { headerShown: false };
}

export default function StaffLayout(): ReactNode {
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  const isMotionReduced = useIsMotionReduced();
  const { voyageId = null } = useGlobalSearchParams<{ voyageId?: string }>();

  useEffect(() => setOpenVoyage(services, voyageId), [services, voyageId]);

  return isSignedIn ? (
    <Stack screenOptions={({ route }) => getScreenOptions(route.name, isMotionReduced)} />
  ) : null;
}
