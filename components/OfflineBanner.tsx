import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";

export function OfflineBanner({ message }: { message: string }): ReactNode {
  return <Banner icon="cloud-offline" title="You’re offline." message={message} />;
}
