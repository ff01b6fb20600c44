import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { AppText } from "@/components/AppText";
import { SearchInput } from "@/components/form/SearchInput";
import { Group } from "@/components/Group";
import { ListRow } from "@/components/ListRow";
import { PillButton } from "@/components/PillButton";
import type { SeededPassport } from "@/dev/api/seededPassport";
import { devApi } from "@/dev/menu/devApi";
import type { Simulation } from "@/dev/simulation";
import { simulationStore } from "@/dev/simulationStore";

/** Presents a seeded passenger's passport to the simulated hardware. */
export function PassportPanel({ onPresent }: { onPresent: () => void }): ReactNode {
  const presentedPassport = useStore(simulationStore, (simulation) => simulation.passport);
  const [searchQuery, setSearchQuery] = useState("");
  const { data: passports = [] } = useQuery({
    queryKey: ["devPassports", searchQuery],
    queryFn: async () =>
      (await devApi.get<{ passports: SeededPassport[] }>("/passports", { params: { q: searchQuery } })).data
        .passports,
    placeholderData: keepPreviousData,
  });

  function presentDocument(simulation: Partial<Simulation>): void {
    simulationStore.setState(simulation);
    onPresent();
  }

  return (
    <>
      {presentedPassport ? (
        <Group>
          <ListRow
            title={
              <AppText selectable variant="caption" font="mono">
                {presentedPassport.mrzLines.join("\n")}
              </AppText>
            }
            trailing={
              <PillButton
                label="Remove"
                tone="neutral"
                onPress={() => simulationStore.setState({ passport: null })}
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
        {passports.map(({ name, description, voyageName, mrzLines, placeOfBirth }) => (
          <ListRow
            key={`${voyageName} ${mrzLines[1]}`}
            title={name}
            subtitle={[voyageName, description].filter(Boolean).join(" · ")}
            trailing={
              <PillButton
                label="Passport"
                onPress={() => presentDocument({ passport: { mrzLines, placeOfBirth } })}
              />
            }
          />
        ))}
      </Group>
    </>
  );
}
