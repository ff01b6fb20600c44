import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PassengerLoader } from "@/components/passenger/PassengerLoader";
import { SignatureScreen } from "@/components/signature/SignatureScreen";

export default function SignatureRoute(): ReactNode {
  const { voyageId, passengerId } = useLocalSearchParams<{ voyageId: string; passengerId: string }>();
  return (
    <PassengerLoader voyageId={voyageId} passengerId={passengerId}>
      {(details) => <SignatureScreen details={details} />}
    </PassengerLoader>
  );
}
