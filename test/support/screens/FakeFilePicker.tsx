import type { FilePicker, PickedFile } from "@/adapters/interfaces/filePicker";

export class FakeFilePicker implements FilePicker {
  /** The file that the user picks. With `null`, the user cancels. */
  file: { name: string; bytes: ArrayBuffer } | null = null;

  pickFile(maxByteCount: number): Promise<PickedFile | null> {
    const { file } = this;
    return Promise.resolve(file && file.bytes.byteLength > maxByteCount ? { ...file, bytes: null } : file);
  }
}
