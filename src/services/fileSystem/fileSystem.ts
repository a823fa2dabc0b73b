export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PdfDocument {
  fileName: string;
  html: string;
  /** In points (1/72 inch). */
  pageSize: { width: number; height: number };
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** The share methods also resolve when the user cancels, so they do not prove that the file was saved. */
export interface FileSystem {
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
