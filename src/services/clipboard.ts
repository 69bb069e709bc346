export interface Clipboard {
  hasText(): Promise<boolean>;
  /** Resolves to "" when the clipboard holds no text. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
  /** Describes the content without reading it, so iOS shows no prompt. */
  getMetadata(): Promise<ClipboardMetadata>;
}

export interface ClipboardMetadata {
  /** An opaque value that differs after each copy. */
  changeToken: string;
  /** The source app marked the content as sensitive or concealed. */
  isSensitive: boolean;
}
