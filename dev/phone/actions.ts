import type { FieldKind } from "@/schema/events";
import type { PhonePlatform } from "@/services/keyboardSystem";

import { clearStorage } from "./persistentStore";
import {
  incrementCounter,
  type PageView,
  usePageState,
  useSystemSettings,
} from "./phoneState";
import { addSampleData } from "./sampleData";
import { services } from "./services";

export const forceQuit = (): void => {
  incrementCounter("appLaunchCount");
  incrementCounter("notesLaunchCount");
};

export const resetPhone = (): void => {
  clearStorage();
  location.reload();
};

export const loadSampleData = (): void => {
  addSampleData(services, Date.now());
  services.keyboardSystem.notifyListeners();
  incrementCounter("notesLaunchCount");
};

export const showView = (view: PageView): void => {
  usePageState.setState({ view });
  if (view === "notes") incrementCounter("notesLaunchCount");
  if (view === "app") services.keyboardSystem.notifyListeners();
};

/** Only Android sends key events, so iOS leaves the terminal. */
export const setPlatform = (platform: PhonePlatform): void => {
  if (platform === services.keyboardSystem.platform) return;
  services.keyboardSystem.platform = platform;
  useSystemSettings.setState({ platform });
  if (platform === "ios" && usePageState.getState().fieldKind === "terminal") {
    usePageState.setState({ fieldKind: "text" });
  }
  forceQuit();
};

export const setSystemLanguages = (systemLanguages: string[]): void => {
  services.locales.languageTags = systemLanguages;
  useSystemSettings.setState({ systemLanguages });
  services.keyboardSystem.notifyListeners();
  incrementCounter("notesLaunchCount");
};

export const selectField = (fieldKind: FieldKind): void => {
  if (fieldKind === "terminal") setPlatform("android");
  usePageState.setState({ fieldKind });
  incrementCounter("notesLaunchCount");
};
