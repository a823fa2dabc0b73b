import type { FileSystem, PdfDocument, PickedFile, TextFile } from '@/src/services/fileSystem/fileSystem';

/** Captures shared files, and returns `fileToPick` from the picker. */
export class FakeFileSystem implements FileSystem {
  readonly sharedTextFiles: TextFile[] = [];
  readonly sharedPdfs: PdfDocument[] = [];
  fileToPick: PickedFile | null = null;
  shouldFail = false;

  setTextToPick(text: string) {
    this.fileToPick = { sizeBytes: Buffer.byteLength(text), readText: async () => text };
  }

  async shareTextFile(file: TextFile) {
    this.throwIfFailing();
    this.sharedTextFiles.push(file);
  }

  async sharePdf(document: PdfDocument) {
    this.throwIfFailing();
    this.sharedPdfs.push(document);
  }

  async pickFile() {
    this.throwIfFailing();
    return this.fileToPick;
  }

  private throwIfFailing() {
    if (this.shouldFail) {
      throw new Error('Injected file system failure.');
    }
  }
}
