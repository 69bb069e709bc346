import { requireNativeModule } from "expo";

import type { ClipboardMetadata } from "../clipboard";
import type { KeyboardStatus } from "../keyboardSystem";

/** The Expo module in native/bridge. */
interface KeyboardBridge {
  getValue(key: string): string | null | undefined;
  setValue(key: string, value: string): void;
  removeValues(keys: string[]): void;
  listKeys(): string[];

  getStatus(): KeyboardStatus;
  openSettings(): Promise<void>;
  /** Android only. */
  showKeyboardPicker(): Promise<void>;
  /** Android only. */
  setFullAccess(hasFullAccess: boolean): void;

  splitGraphemes(text: string): string[];
  getFirstGrapheme(text: string): string;
  getLastGrapheme(text: string): string;

  /** Rejects on Android while the app is denied clipboard access. */
  getClipboardMetadata(): Promise<ClipboardMetadata>;
  /** iOS only. */
  copyLocalOnly(text: string): Promise<void>;
}

export const keyboardBridge =
  requireNativeModule<KeyboardBridge>("KeyboardBridge");
