import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import type { Passenger } from "@/domain/schemas/passenger";

interface Props {
  passenger: Passenger;
  variant: "primary" | "secondary";
}

export function ScanPassportButton({ passenger, variant }: Props): ReactNode {
  return (
    <Button
      label="Scan passport"
      icon="scan"
      variant={variant}
      flexGrow={1}
      onPress={() => router.navigate(`/voyages/${passenger.voyageId}/type-mrz?passengerId=${passenger.id}`)}
    />
  );
}
