import { createStandInServices } from "@test/standIns/services";

import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type { EngineDependencies } from "@/keyboard/engine/environment";

import { isEmojiDrawable, loadDrawableEmoji } from "./drawableEmoji";
import { PersistentStore } from "./persistentStore";
import {
  incrementCounter,
  usePageState,
  useSystemSettings,
} from "./phoneState";

export const services = createStandInServices({
  ...useSystemSettings.getState(),
  store: new PersistentStore("shared"),
});

const { store, graphemes, haptics, keyboardSystem, shareSheet } = services;

keyboardSystem.addChangeListener(() =>
  useSystemSettings.setState(keyboardSystem.getStatus()),
);
keyboardSystem.onOpenSystemScreen = () => {
  usePageState.setState({ view: "controls" });
  incrementCounter("openSettingsCount");
};
// Deferred, because the app may write while React renders.
store.onWrite = () => queueMicrotask(() => incrementCounter("storeWriteCount"));
haptics.onImpact = () => incrementCounter("hapticCount");
shareSheet.onShare = (sharedText) => usePageState.setState({ sharedText });

/** Beside Notes the app never leaves the foreground, so it is told of writes. */
const notifyApp = (): void =>
  queueMicrotask(() => keyboardSystem.notifyListeners());

export const systemKeyboardDependencies: EngineDependencies = {
  sharedStore: {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    set: (key, value) => {
      store.set(key, value);
      notifyApp();
    },
    remove: (keys) => {
      store.remove(keys);
      notifyApp();
    },
  },
  localStore: new PersistentStore("local"),
  graphemes,
  resources: {
    ...KEYBOARD_RESOURCES,
    isEmojiDrawable,
    loadEmojiCategory: loadDrawableEmoji,
  },
};
