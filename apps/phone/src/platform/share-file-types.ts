export interface NamedFile {
  /** As the user knows it. It is made safe for a file system here. */
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
}
