import { getStringAsync, hasStringAsync, setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

import type { Clipboard } from "../clipboard";
import { keyboardBridge } from "./keyboardBridge";

export const deviceClipboard: Clipboard = {
  hasText: () => hasStringAsync(),
  getText: () => getStringAsync(),
  setText: async (text) => {
    if (Platform.OS === "ios") {
      // setStringAsync would publish `text` through Universal Clipboard.
      await keyboardBridge.copyLocalOnly(text);
    } else {
      await setStringAsync(text);
    }
  },
  getMetadata: () => keyboardBridge.getClipboardMetadata(),
};
