import type { ReactNode } from "react";
import { PermissionGuard } from "@/components/PermissionGuard";
import { NewVoyageForm } from "@/components/voyageForm/NewVoyageForm";

export default function NewVoyageScreen(): ReactNode {
  return (
    <PermissionGuard permission="manageVoyages">
      <NewVoyageForm />
    </PermissionGuard>
  );
}
