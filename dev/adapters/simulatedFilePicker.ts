import { getDocumentAsync } from "expo-document-picker";
import type { FilePicker } from "@/adapters/interfaces/filePicker";

/** Reads the picked file with `fetch`, because a browser has no file system. */
export const simulatedFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0]) {
      return null;
    }
    const { name, size = 0, uri } = assets[0];
    return { name, bytes: size > maxByteCount ? null : await (await fetch(uri)).arrayBuffer() };
  },
};
