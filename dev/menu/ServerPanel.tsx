import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { type FaultSettings, NO_FAULTS } from "@/dev/api/faultSettings";
import { devApi } from "@/dev/menu/devApi";
import { OptionPicker, type Options } from "@/dev/menu/OptionPicker";

const SETTINGS: { key: keyof FaultSettings; label: string; options: Options<number | boolean> }[] = [
  {
    key: "isOffline",
    label: "API",
    options: [
      [false, "Up"],
      [true, "Offline"],
    ],
  },
  {
    key: "delayMs",
    label: "Delay",
    options: [
      [0, "None"],
      [3000, "3 s"],
      [60_000, "60 s"],
    ],
  },
  {
    key: "rejectsPushes",
    label: "Pushed changes",
    options: [
      [false, "Apply"],
      [true, "Reject"],
    ],
  },
];

export function ServerPanel(): ReactNode {
  const { data: faults = NO_FAULTS, refetch } = useQuery({
    queryKey: ["devFaults"],
    queryFn: async () => (await devApi.get<FaultSettings>("/faults")).data,
  });

  async function updateFaults(update: Partial<FaultSettings>): Promise<void> {
    await devApi.put("/faults", update);
    await refetch();
  }

  return SETTINGS.map(({ key, label, options }) => (
    <OptionPicker
      key={key}
      label={label}
      options={options}
      value={faults[key]}
      onChange={(value) => updateFaults({ [key]: value })}
    />
  ));
}
