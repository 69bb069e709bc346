import {
  AppState,
  Keyboard,
  type NativeEventSubscription,
  Platform,
} from "react-native";

import type { KeyboardSystem } from "../keyboardSystem";
import { keyboardBridge } from "./keyboardBridge";

const addForegroundListener = (
  listener: () => void,
): NativeEventSubscription => {
  // Android denies clipboard access until the window has focus, which is later
  // than "active". Closing the keyboard picker also changes only the focus.
  if (Platform.OS === "android") {
    return AppState.addEventListener("focus", () => listener());
  }
  return AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
};

export const deviceKeyboardSystem: KeyboardSystem = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  getStatus: () => keyboardBridge.getStatus(),
  addChangeListener: (listener) => {
    const subscriptions = [
      addForegroundListener(listener),
      // The system keyboard writes settings and clips in the app's fields too.
      Keyboard.addListener("keyboardDidHide", () => listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  openSettings: () => void keyboardBridge.openSettings(),
  showKeyboardPicker: () => void keyboardBridge.showKeyboardPicker(),
  setFullAccess: (hasFullAccess) => keyboardBridge.setFullAccess(hasFullAccess),
};
