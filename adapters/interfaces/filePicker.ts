export interface PickedFile {
  name: string;
  /** `null` if the file exceeds `maxByteCount`, in which case it was not read. */
  bytes: ArrayBuffer | null;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. Leaves no copy of the file on the device. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
