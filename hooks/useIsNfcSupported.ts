import { useNfcAvailability } from "@/hooks/useNfcAvailability";

/** Returns `true` once the device is known to have an NFC reader, even if it is switched off. */
export function useIsNfcSupported(): boolean {
  const availability = useNfcAvailability();
  return availability === "available" || availability === "off";
}
