import type { ReactNode } from "react";
import { ChangePasswordForm } from "@/components/settings/ChangePasswordForm";

export default function ChangePasswordScreen(): ReactNode {
  return <ChangePasswordForm />;
}
