import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { PassengerRow } from "@/components/PassengerRow";
import { openNextScan, returnToManifest } from "@/components/passenger/navigation";
import { PagedEntryGroup } from "@/components/passenger/PagedEntryGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { SheetHeading } from "@/components/SheetHeading";
import { StatusDot } from "@/components/StatusDot";
import { RADIUS, SPACING } from "@/constants/layout";
import { getPassengerPath } from "@/constants/routes";
import { listCabinEntries, type ManifestEntry } from "@/database/queries/manifest";
import type { Passenger } from "@/domain/schemas/passenger";
import { formatCabin, getGivenNames } from "@/formatting/passengers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  passenger: Passenger;
  onClose: () => void;
}

function useCabinMates({ id, voyageId, cabin }: Passenger): ManifestEntry[] {
  const entries = useLiveQuery(["cabinMates", voyageId, cabin], (connection) =>
    cabin === null ? Promise.resolve([]) : listCabinEntries(connection, voyageId, cabin)
  );
  return entries?.filter(({ passengerId }) => passengerId !== id) ?? [];
}

export function CheckedInSheet({ passenger, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const cabinMates = useCabinMates(passenger);
  const shortName = getGivenNames(passenger)?.split(" ")[0] ?? passenger.surname;

  function handleScanPress(): void {
    onClose();
    openNextScan(passenger);
  }

  function handleManifestPress(): void {
    onClose();
    returnToManifest(passenger);
  }

  function handleCabinMatePress({ passengerId, voyageId }: ManifestEntry): void {
    onClose();
    router.replace(getPassengerPath({ id: passengerId, voyageId }));
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label="Scan next passenger" icon="scan" onPress={handleScanPress} />
          <Button label="Back to manifest" variant="secondary" onPress={handleManifestPress} />
        </>
      }
    >
      <SheetHeading
        title={`${shortName} is checked in`}
        message={`${formatCabin(passenger.cabin)} · Saved on this phone, syncs by itself`}
        illustration={
          <View style={styles.illustration}>
            <View style={[styles.ring, { backgroundColor: colors.green }]} />
            <StatusDot status="green" size={68} />
          </View>
        }
      />
      {cabinMates.length > 0 ? (
        <Section title="Same cabin">
          <PagedEntryGroup
            entries={cabinMates}
            renderEntry={(entry) => (
              <PassengerRow entry={entry} isCabinHidden onPress={handleCabinMatePress} />
            )}
          />
        </Section>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: SPACING.sm + SPACING.xxs },
  ring: { position: "absolute", inset: 0, borderRadius: RADIUS.pill, opacity: 0.14 },
});
