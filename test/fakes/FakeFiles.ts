import type { FilePicker, JsonFile, PickedFile, Sharing } from '../../src/services/files';

export class FakeSharing implements Sharing {
  sharedTexts: string[] = [];
  sharedFiles: JsonFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: JsonFile) {
    this.sharedFiles.push(file);
  }
}

export function buildPickedFile(text: string, sizeBytes: number | null = text.length): PickedFile {
  return { sizeBytes, readText: async () => text };
}

export class FakeFilePicker implements FilePicker {
  /** The file that the learner picks. Null cancels the picker. */
  nextFile: PickedFile | null = null;

  async pickFile() {
    return this.nextFile;
  }
}
