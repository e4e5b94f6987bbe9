/** A file on the device. It is JSON, so a queue or a draft can store it. */
export interface LocalFile {
  /** Opaque. Pass the file to getDisplayUri to show it. */
  location: string;
  name: string;
  mimeType: string;
  size: number;
}

export interface Files {
  /** Resolves to null if the user cancels. The file may be purged unless it is persisted. */
  pickDocument(mimeTypes?: string[]): Promise<LocalFile | null>;
  pickImage(): Promise<LocalFile | null>;
  /** For a request body. The bytes do not pass through JavaScript. */
  readBlob(file: LocalFile): Promise<Blob>;
  /** Returns a copy that survives restarts and app updates. */
  persistFile(file: LocalFile, userId: string): Promise<LocalFile>;
  getDisplayUri(file: LocalFile): Promise<string>;
  deleteFile(file: LocalFile): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}
