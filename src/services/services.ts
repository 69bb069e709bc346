import type { Clipboard } from "./clipboard";
import type { Graphemes } from "./graphemes";
import type { Haptics } from "./haptics";
import type { KeyboardSystem } from "./keyboardSystem";
import type { Locales } from "./locales";
import type { SharedStore } from "./sharedStore";
import type { ShareSheet } from "./shareSheet";

/** Everything that the app needs from the device. The entry point provides it. */
export interface Services {
  store: SharedStore;
  clipboard: Clipboard;
  haptics: Haptics;
  graphemes: Graphemes;
  keyboardSystem: KeyboardSystem;
  locales: Locales;
  shareSheet: ShareSheet;
}
