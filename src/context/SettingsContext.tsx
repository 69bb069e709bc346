import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import {
  formatTimestamp,
  readRecord,
  RECORD_KEYS,
  type StoredRecord,
} from "@/records/record";
import {
  parseSettings,
  type Settings,
  writeSettings,
} from "@/records/settings";
import type { SharedStore } from "@/services/sharedStore";

import { useOverlays } from "./OverlayContext";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface SettingsState {
  settings: Settings;
  record: StoredRecord;
  reloadSettings: () => void;
  /** Writes only `changes`. On failure, tells the user and returns false. */
  updateSettings: (changes: Partial<Settings>) => boolean;
}

const createSettingsStore = (
  store: SharedStore,
  onSaveFailure: () => void,
): StoreApi<SettingsState> => {
  const initialRecord = readRecord(store, RECORD_KEYS.settings);
  return createStore<SettingsState>((set, get) => ({
    settings: parseSettings(initialRecord.fields),
    record: initialRecord,
    reloadSettings: () => {
      const record = readRecord(store, RECORD_KEYS.settings);
      const { status, text } = get().record;
      if (record.status === status && record.text === text) return;
      set({ record, settings: parseSettings(record.fields) });
    },
    updateSettings: (changes) => {
      // The keyboard writes this record too, so the cached copy may be stale.
      const record = readRecord(store, RECORD_KEYS.settings);
      const timestamp = formatTimestamp(Date.now());
      const isSaved = writeSettings(store, record, changes, timestamp);
      if (!isSaved) onSaveFailure();
      get().reloadSettings();
      return isSaved;
    },
  }));
};

const SettingsContext = createContext<StoreApi<SettingsState> | null>(null);

export const SettingsProvider = ({
  children,
}: PropsWithChildren): ReactElement => {
  const { store, keyboardSystem } = useServices();
  const { showSaveFailure } = useOverlays();
  const settingsStore = useMemo(
    () => createSettingsStore(store, showSaveFailure),
    [store, showSaveFailure],
  );
  useEffect(
    () =>
      keyboardSystem.addChangeListener(settingsStore.getState().reloadSettings),
    [keyboardSystem, settingsStore],
  );
  return <SettingsContext value={settingsStore}>{children}</SettingsContext>;
};

const useSettingsStore = (): StoreApi<SettingsState> =>
  useRequiredContext(SettingsContext, "SettingsProvider");

/** Re-renders only when the slice changes. It also works outside a screen. */
export const useSettingsState = <Slice,>(
  selectSlice: (state: SettingsState) => Slice,
): Slice => useStore(useSettingsStore(), selectSlice);

/** For a screen. While covered it skips changes, until it regains focus. */
export const useSettings = (): SettingsState => {
  const settingsStore = useSettingsStore();
  const [state, setState] = useState(settingsStore.getState);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setState(settingsStore.getState()));
      return settingsStore.subscribe((nextState) => setState(nextState));
    }, [settingsStore]),
  );
  return state;
};
