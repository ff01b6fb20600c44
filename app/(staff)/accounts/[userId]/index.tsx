import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AccountDetails } from "@/components/staff/AccountDetails";
import { AccountLoader } from "@/components/staff/AccountLoader";

export default function AccountScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <AccountLoader userId={userId} screen={AccountDetails} />;
}
