export interface JsonFile {
  /** Includes the `.json` extension. */
  name: string;
  text: string;
}

/** The system share sheet. Dismissing the sheet resolves; it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: JsonFile): Promise<void>;
}

export interface PickedFile {
  /** Null when the file provider reports no size. */
  sizeBytes: number | null;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
}
