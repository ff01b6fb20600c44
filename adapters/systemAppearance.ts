import { Appearance } from "react-native";
import type { SystemAppearance } from "@/adapters/interfaces/controls";

export const systemAppearance: SystemAppearance = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
