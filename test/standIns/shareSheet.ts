import type { ShareSheet } from "@/services/shareSheet";

export class ShareSheetRecorder implements ShareSheet {
  readonly sharedTexts: string[] = [];
  onShare?: (text: string) => void;

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.onShare?.(text);
  }
}
