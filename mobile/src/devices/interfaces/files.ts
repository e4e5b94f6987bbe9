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
  /** The result spans its whole buffer, so it can be sent as a request body. */
  readBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns a copy that survives restarts and app updates. */
  persistFile(file: LocalFile, userId: string): Promise<LocalFile>;
  getDisplayUri(file: LocalFile): Promise<string>;
  deleteFile(file: LocalFile): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
}
