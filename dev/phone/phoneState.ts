import { useColorScheme } from "react-native";
import { create } from "zustand";
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from "zustand/middleware";

import type { Appearance } from "@/schema/drawing";
import type { FieldKind } from "@/schema/events";
import type { KeyboardStatus, PhonePlatform } from "@/services/keyboardSystem";

import { STORAGE_PREFIX } from "./persistentStore";

interface SystemSettings extends KeyboardStatus {
  platform: PhonePlatform;
  /** Null follows the browser's colour scheme. */
  appearance: Appearance | null;
  isLandscape: boolean;
  systemLanguages: string[];
}

const settingsStorage: StateStorage = {
  getItem: (key) => localStorage.getItem(key),
  removeItem: (key) => localStorage.removeItem(key),
  setItem: (key, value) => {
    try {
      localStorage.setItem(key, value);
    } catch {
      // Past the quota, a changed setting lasts until the next reload.
    }
  },
};

/** The simulated phone's own settings. They survive a reload. */
export const useSystemSettings = create<SystemSettings>()(
  persist(
    (): SystemSettings => ({
      isEnabled: true,
      hasFullAccess: true,
      platform: "ios",
      appearance: null,
      isLandscape: false,
      systemLanguages: ["en-US"],
    }),
    {
      name: `${STORAGE_PREFIX}system`,
      storage: createJSONStorage(() => settingsStorage),
    },
  ),
);

export type PageView = "notes" | "app" | "controls";

interface PageState {
  /** The part of the page that a narrow window shows. */
  view: PageView;
  fieldKind: FieldKind;
  /** The text on the open share sheet. */
  sharedText: string | null;
  appLaunchCount: number;
  notesLaunchCount: number;
  openSettingsCount: number;
  hapticCount: number;
  storeWriteCount: number;
}

export const usePageState = create<PageState>(() => ({
  view: "notes",
  fieldKind: "text",
  sharedText: null,
  appLaunchCount: 0,
  notesLaunchCount: 0,
  openSettingsCount: 0,
  hapticCount: 0,
  storeWriteCount: 0,
}));

export const incrementCounter = (
  name: Extract<keyof PageState, `${string}Count`>,
): void => usePageState.setState((state) => ({ [name]: state[name] + 1 }));

export const useAppearance = (): Appearance => {
  const browserAppearance = useColorScheme() === "dark" ? "dark" : "light";
  return useSystemSettings((state) => state.appearance) ?? browserAppearance;
};
