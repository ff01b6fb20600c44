import { Directory, Paths } from "expo-file-system";
import type { TemporaryFiles } from "@/adapters/interfaces/storage";

export const PRINT_DIRECTORY_NAME = "Print";

/** The cache directories of expo-camera, expo-print and expo-document-picker. */
const DIRECTORY_NAMES = ["Camera", PRINT_DIRECTORY_NAME, "DocumentPicker"];

export const temporaryFiles: TemporaryFiles = {
  deleteAll() {
    for (const directory of DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))) {
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
