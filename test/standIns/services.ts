import type { KeyboardStatus, PhonePlatform } from "@/services/keyboardSystem";
import type { Services } from "@/services/services";

import { MemoryClipboard } from "./clipboard";
import { intlGraphemes } from "./graphemes";
import { HapticsRecorder } from "./haptics";
import { MemoryKeyboardSystem } from "./keyboardSystem";
import { MemoryStore } from "./memoryStore";
import { ShareSheetRecorder } from "./shareSheet";

export interface StandInServices extends Services {
  store: MemoryStore;
  clipboard: MemoryClipboard;
  haptics: HapticsRecorder;
  keyboardSystem: MemoryKeyboardSystem;
  shareSheet: ShareSheetRecorder;
}

interface StandInOptions extends Partial<KeyboardStatus> {
  platform?: PhonePlatform;
  store?: MemoryStore;
}

/** Defaults to an iPhone with the keyboard enabled and Full Access granted. */
export const createStandInServices = ({
  platform = "ios",
  isEnabled = true,
  hasFullAccess = true,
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
  shareSheet: new ShareSheetRecorder(),
});
