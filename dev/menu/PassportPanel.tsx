import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { SearchInput } from "@/components/form/SearchInput";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { PillButton } from "@/components/PillButton";
import { SPACING } from "@/constants/layout";
import type { SeededPassport } from "@/dev/api/seededPassport";
import { devApi } from "@/dev/menu/devApi";
import type { Simulation } from "@/dev/simulation";
import { simulationStore } from "@/dev/simulationStore";

const NO_DOCUMENT: Partial<Simulation> = { passport: null, qrCode: null, cameraFault: "none" };
const UNMATCHED_BOOKING_CODE = "ZZ-00000";

/** Presents a seeded passenger's passport or QR code to the simulated hardware. */
export function PassportPanel({ onPresent }: { onPresent: () => void }): ReactNode {
  const presentedText = useStore(
    simulationStore,
    ({ passport, qrCode }) => qrCode ?? passport?.mrzLines.join("\n")
  );
  const [searchQuery, setSearchQuery] = useState("");
  const { data: passports = [] } = useQuery({
    queryKey: ["devPassports", searchQuery],
    queryFn: async () =>
      (await devApi.get<{ passports: SeededPassport[] }>("/passports", { params: { q: searchQuery } })).data
        .passports,
    placeholderData: keepPreviousData,
  });
  const customQrCode = searchQuery || UNMATCHED_BOOKING_CODE;

  function presentDocument(simulation: Partial<Simulation>): void {
    simulationStore.setState({ ...NO_DOCUMENT, ...simulation });
    onPresent();
  }

  return (
    <>
      {presentedText ? (
        <Group>
          <ListRow
            title={
              <AppText selectable variant="caption" font="mono">
                {presentedText}
              </AppText>
            }
            trailing={
              <PillButton
                label="Remove"
                tone="neutral"
                onPress={() => simulationStore.setState(NO_DOCUMENT)}
              />
            }
          />
        </Group>
      ) : null}
      <SearchInput
        label="Find a passport"
        placeholder="Any passenger’s name"
        value={searchQuery}
        onChangeText={setSearchQuery}
      />
      <Group>
        {passports.map(({ name, description, voyageName, bookingCode, ...passport }) => (
          <View key={`${voyageName} ${passport.mrzLines[1]}`}>
            <ListRow
              title={name}
              subtitle={[voyageName, description].filter(Boolean).join(" · ")}
              style={styles.row}
            />
            <View style={styles.buttons}>
              <PillButton label="Passport" onPress={() => presentDocument({ passport })} />
              {bookingCode ? (
                <PillButton label="QR code" onPress={() => presentDocument({ qrCode: bookingCode })} />
              ) : null}
              <PillButton
                label="Corrupted MRZ"
                tone="neutral"
                onPress={() => presentDocument({ passport, cameraFault: "corruptedCheckDigit" })}
              />
            </View>
          </View>
        ))}
        <ListRow
          title={customQrCode}
          subtitle="Type above to present any other text"
          trailing={
            <PillButton label="Present as QR" onPress={() => presentDocument({ qrCode: customQrCode })} />
          }
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 0 },
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, paddingHorizontal: SPACING.md },
});
