import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AccountLoader } from "@/components/staff/AccountLoader";
import { ResetPasswordForm } from "@/components/staff/ResetPasswordForm";

export default function ResetPasswordScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <AccountLoader userId={userId} screen={ResetPasswordForm} />;
}
