import { Platform } from "react-native";
import manager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from "react-native-nfc-manager";
import type { NfcReader } from "@/adapters/interfaces/nfcReader";
import { createAndroidNfcReader } from "@/adapters/nfc/createAndroidNfcReader";
import { createIosNfcReader } from "@/adapters/nfc/createIosNfcReader";

const createNfcReader = Platform.OS === "ios" ? createIosNfcReader : createAndroidNfcReader;

export const nfcReader: NfcReader = createNfcReader({ manager, NfcAdapter, NfcError, NfcEvents, NfcTech });
