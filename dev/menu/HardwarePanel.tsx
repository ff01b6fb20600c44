import type { ReactNode } from "react";
import { useStore } from "zustand";
import { OptionPicker, type Options } from "@/dev/menu/OptionPicker";
import type { Simulation } from "@/dev/simulation";
import { simulationStore } from "@/dev/simulationStore";

type Setting = {
  [Key in keyof Simulation]: { key: Key; label: string; options: Options<Simulation[Key]> };
}[keyof Simulation];

const SETTINGS: Setting[] = [
  {
    key: "isAirplaneMode",
    label: "Connection",
    options: [
      [false, "Online"],
      [true, "Airplane mode"],
    ],
  },
  {
    key: "cameraPermission",
    label: "Camera permission (applies when Scan opens)",
    options: [
      ["granted", "Granted"],
      ["undetermined", "Not asked yet"],
      ["denied", "Denied once"],
      ["blocked", "Denied"],
    ],
  },
  {
    key: "cameraFault",
    label: "Camera",
    options: [
      ["none", "No fault"],
      ["corruptedCheckDigit", "Corrupted check digit"],
      ["mountError", "Fails to start"],
    ],
  },
  {
    key: "nfcAvailability",
    label: "NFC",
    options: [
      ["available", "On"],
      ["off", "Off"],
      ["absent", "No NFC"],
    ],
  },
  {
    key: "chipBehavior",
    label: "Passport chip",
    options: [
      ["pace", "PACE"],
      ["bac", "BAC"],
      ["slow", "Slow"],
      ["tagLoss", "Moved midway"],
      ["alteredData", "Altered data"],
      ["noPhoto", "No photo"],
      ["undisplayablePhoto", "Undisplayable photo"],
      ["timeout", "No response"],
      ["accessDenied", "Access denied"],
      ["unreadable", "Unreadable"],
    ],
  },
  {
    key: "clockOffsetHours",
    label: "Clock (applies within a minute)",
    options: [
      [0, "Now"],
      [61, "+61 hours"],
      [73, "+73 hours"],
    ],
  },
  {
    key: "storageFault",
    label: "Storage",
    options: [
      ["none", "Working"],
      ["write", "Writes fail"],
      ["read", "Reads fail"],
      ["open", "Fails at launch"],
    ],
  },
];

export function HardwarePanel(): ReactNode {
  const simulation = useStore(simulationStore);
  return SETTINGS.map(({ key, label, options }) => (
    <OptionPicker<unknown>
      key={key}
      label={label}
      options={options}
      value={simulation[key]}
      onChange={(value) => simulationStore.setState({ [key]: value })}
    />
  ));
}
