import { getLocales } from "expo-localization";
import { Share } from "react-native";

import type { Services } from "../services";
import { deviceClipboard } from "./deviceClipboard";
import { deviceHaptics } from "./deviceHaptics";
import { deviceKeyboardSystem } from "./deviceKeyboardSystem";
import { keyboardBridge } from "./keyboardBridge";

export const deviceServices: Services = {
  store: {
    get: (key) => keyboardBridge.getValue(key) ?? null,
    set: (key, value) => keyboardBridge.setValue(key, value),
    remove: (keys) => keyboardBridge.removeValues(keys),
    keys: () => keyboardBridge.listKeys(),
  },
  clipboard: deviceClipboard,
  haptics: deviceHaptics,
  graphemes: {
    split: (text) => keyboardBridge.splitGraphemes(text),
    getFirst: (text) => keyboardBridge.getFirstGrapheme(text),
    getLast: (text) => keyboardBridge.getLastGrapheme(text),
  },
  keyboardSystem: deviceKeyboardSystem,
  locales: {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  },
  shareSheet: {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
  },
};
