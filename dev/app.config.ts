import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import productionConfig from "../app.config";

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ["ios", "android", "web"],
  icon: "../assets/icon.png",
  android: { package: productionConfig.android?.package },
  web: { output: "single" },
  plugins: [],
  experiments: { reactCompiler: true },
};

export default config;
