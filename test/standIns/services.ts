import type { KeyboardStatus, PhonePlatform } from "@/services/keyboardSystem";
import type { Services } from "@/services/services";

import { MemoryClipboard } from "./clipboard";
import { intlGraphemes } from "./graphemes";
import { HapticsRecorder } from "./haptics";
import { MemoryKeyboardSystem } from "./keyboardSystem";
import { MemoryLocales } from "./locales";
import { MemoryStore } from "./memoryStore";
import { ShareSheetRecorder } from "./shareSheet";

export interface StandInServices extends Services {
  store: MemoryStore;
  clipboard: MemoryClipboard;
  haptics: HapticsRecorder;
  keyboardSystem: MemoryKeyboardSystem;
  locales: MemoryLocales;
  shareSheet: ShareSheetRecorder;
}

interface StandInOptions extends Partial<KeyboardStatus> {
  platform?: PhonePlatform;
  systemLanguages?: string[];
  store?: MemoryStore;
}

/** Defaults to an iPhone with the keyboard enabled and Full Access granted. */
export const createStandInServices = ({
  platform = "ios",
  isEnabled = true,
  hasFullAccess = true,
  systemLanguages = ["en-US"],
  store = new MemoryStore(),
}: StandInOptions = {}): StandInServices => ({
  store,
  clipboard: new MemoryClipboard(),
  haptics: new HapticsRecorder(),
  graphemes: intlGraphemes,
  keyboardSystem: new MemoryKeyboardSystem(platform, {
    isEnabled,
    hasFullAccess,
  }),
  locales: new MemoryLocales(systemLanguages),
  shareSheet: new ShareSheetRecorder(),
});
