import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { parseJson, toJsonObject, toText } from "@/records/json";
import { readSettings } from "@/records/settings";
import { type KeyRemap, RECORD_KEYS } from "@/schema/records";
import type { Settings } from "@/schema/settings";
import type { Graphemes } from "@/services/graphemes";
import type { Services } from "@/services/services";
import type { SharedStore } from "@/services/sharedStore";

const discardWrite = (): void => {};

const formatRecord = (fields: object): string =>
  JSON.stringify({ version: 1, ...fields });

const createFixedStore = (records: Record<string, object>): SharedStore => ({
  get: (key) =>
    Object.hasOwn(records, key) ? formatRecord(records[key]) : null,
  keys: () => Object.keys(records),
  set: discardWrite,
  remove: discardWrite,
});

/** For a keyboard that sees only `records`, by key, and saves nothing. */
export const createFixedDependencies = (
  graphemes: Graphemes,
  records: Record<string, object>,
): EngineDependencies => ({
  graphemes,
  resources: KEYBOARD_RESOURCES,
  localStore: createFixedStore({}),
  sharedStore: createFixedStore(records),
});

/** For a keyboard that sees only `settings` and `remaps`, and saves nothing. */
export const createIsolatedDependencies = (
  graphemes: Graphemes,
  settings: Settings,
  remaps: KeyRemap[] = [],
): EngineDependencies =>
  createFixedDependencies(graphemes, {
    [RECORD_KEYS.settings]: settings,
    [RECORD_KEYS.remaps]: { items: remaps },
  });

/** For a keyboard that sees the app's records with `overrides`, and saves nothing. */
export const createOverriddenDependencies = (
  { graphemes, store }: Services,
  overrides: Partial<Settings>,
): EngineDependencies => ({
  ...createFixedDependencies(graphemes, {}),
  sharedStore: {
    get: (key) =>
      key === RECORD_KEYS.settings
        ? formatRecord({ ...readSettings(store).settings, ...overrides })
        : store.get(key),
    keys: () => store.keys(),
    set: discardWrite,
    remove: discardWrite,
  },
});

export interface ActiveLanguageProps {
  /** The language in which the keyboard opens. Defaults to the first. */
  languageId?: string;
  onLanguageChange?: (languageId: string) => void;
}

/** For a keyboard that uses the app's records and saves its quick settings. */
export const createConnectedDependencies = (
  { graphemes, store }: Services,
  onSettingsWrite: (recordText: string) => void,
  { languageId, onLanguageChange }: ActiveLanguageProps,
): EngineDependencies => ({
  graphemes,
  resources: KEYBOARD_RESOURCES,
  localStore: {
    ...createFixedStore({ [RECORD_KEYS.activeLanguage]: { id: languageId } }),
    set: (key, value) => {
      if (key === RECORD_KEYS.activeLanguage)
        onLanguageChange?.(toText(toJsonObject(parseJson(value)).id));
      // After a failed shared write, this makes the keyboard report the failure.
      if (key === RECORD_KEYS.quickSettings)
        throw new Error("A preview has no local store for quick settings");
    },
  },
  sharedStore: {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    remove: (keys) => store.remove(keys),
    set: (key, value) => {
      store.set(key, value);
      if (key === RECORD_KEYS.settings) onSettingsWrite(value);
    },
  },
});
