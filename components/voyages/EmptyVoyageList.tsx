import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { RetrySyncButton } from "@/components/voyages/RetrySyncButton";
import { usePermission } from "@/hooks/useSession";

const ADMIN_TEXTS = {
  title: "No voyages yet – create one",
  message: "A voyage needs a ship, its dates and the rules that passengers sign.",
};
const STAFF_TEXTS = {
  title: "No voyages yet",
  message: "They appear here as soon as an administrator creates one.",
};

export function EmptyVoyageList(): ReactNode {
  const canManageVoyages = usePermission("manageVoyages");
  return (
    <EmptyState icon="boat" {...(canManageVoyages ? ADMIN_TEXTS : STAFF_TEXTS)}>
      {canManageVoyages ? (
        <Button label="Create a voyage" icon="add" onPress={() => router.navigate("/voyages/new")} />
      ) : (
        <RetrySyncButton label="Check again" />
      )}
    </EmptyState>
  );
}
