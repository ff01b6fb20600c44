import type NfcManager from "react-native-nfc-manager";
import type { NfcAdapter, NfcError, NfcEvents, NfcTech } from "react-native-nfc-manager";

/** The exports of react-native-nfc-manager. They are a parameter because importing them needs the native module. */
export interface NfcLibrary {
  manager: typeof NfcManager;
  NfcAdapter: typeof NfcAdapter;
  NfcError: typeof NfcError;
  NfcEvents: typeof NfcEvents;
  NfcTech: typeof NfcTech;
}
