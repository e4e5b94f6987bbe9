/** A file to hand to another app: its content, or a URL that needs no bearer token. */
export type SharedFile = { name: string; mimeType: string } & (
  { content: string | Uint8Array<ArrayBuffer> } | { url: string }
);

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens an http(s) URL in the in-app browser, and any other, such as tel:, in its own app. */
  openLink(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
