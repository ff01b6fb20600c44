import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AccountLoader } from "@/components/staff/AccountLoader";
import { EditAccountForm } from "@/components/staff/EditAccountForm";

export default function EditAccountScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <AccountLoader userId={userId} screen={EditAccountForm} />;
}
