import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "@/adapters/interfaces/system";

// A ship's network may have no internet, so the library's probe of a public address is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe(onChange) {
    let previousType: string | null = null;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const currentType = isConnected ? type : null;
      if (currentType !== previousType) {
        previousType = currentType;
        onChange();
      }
    });
  },
};
