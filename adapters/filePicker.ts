import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { FilePicker } from "@/adapters/interfaces/filePicker";

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // iOS already hands over a temporary copy, which a second copy in the cache would leave behind.
    const copyToCacheDirectory = Platform.OS !== "ios";
    // There is no type filter, because mail and cloud apps label CSV files with many media types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory });
    if (!assets?.[0]) {
      return null;
    }
    const { name, uri } = assets[0];
    const copy = new File(uri);
    try {
      return { name, bytes: copy.size > maxByteCount ? null : await copy.arrayBuffer() };
    } finally {
      copy.delete();
    }
  },
};
