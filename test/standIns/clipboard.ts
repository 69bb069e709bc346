import type { Clipboard, ClipboardMetadata } from "@/services/clipboard";

export class MemoryClipboard implements Clipboard {
  text = "";
  isSensitive = false;
  /** Starts at the clock, so tokens stored by an earlier instance differ. */
  private changeCount = Date.now();

  async hasText(): Promise<boolean> {
    return this.text !== "";
  }

  async getText(): Promise<string> {
    return this.text;
  }

  async setText(text: string, isSensitive = false): Promise<void> {
    this.text = text;
    this.isSensitive = isSensitive;
    this.changeCount += 1;
  }

  async getMetadata(): Promise<ClipboardMetadata> {
    return {
      changeToken: String(this.changeCount),
      isSensitive: this.isSensitive,
    };
  }
}
