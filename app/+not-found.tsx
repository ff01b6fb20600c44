import type { ReactNode } from "react";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { useIsSignedIn } from "@/hooks/useSession";

export default function NotFoundScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <UnavailableScreen
      icon="compass"
      title="This link leads nowhere"
      message="It may be incomplete or out of date."
      exitLink={isSignedIn ? undefined : { label: "Go to sign-in", path: "/sign-in" }}
    />
  );
}
