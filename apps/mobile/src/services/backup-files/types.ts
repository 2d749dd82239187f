export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

export type BackupFiles = {
  /** Offers `contents` as a JSON file through the share sheet. */
  shareFile: (fileName: string, contents: string) => Promise<void>;
  /** Opens the document picker. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};
