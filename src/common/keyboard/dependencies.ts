import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { type KeyRemap, RECORD_KEYS } from "@/schema/records";
import type { Settings } from "@/schema/settings";
import type { Graphemes } from "@/services/graphemes";
import type { Services } from "@/services/services";
import type { SharedStore } from "@/services/sharedStore";

const rejectWrite = (): never => {
  throw new Error("Cannot write to a read-only store");
};

const createReadOnlyStore = (records: Record<string, object>): SharedStore => ({
  get: (key) =>
    Object.hasOwn(records, key)
      ? JSON.stringify({ version: 1, ...records[key] })
      : null,
  keys: () => Object.keys(records),
  set: rejectWrite,
  remove: rejectWrite,
});

/** For a keyboard that sees only `settings` and `remaps`, and saves nothing. */
export const createIsolatedDependencies = (
  graphemes: Graphemes,
  settings: Settings,
  remaps: KeyRemap[] = [],
): EngineDependencies => ({
  graphemes,
  resources: KEYBOARD_RESOURCES,
  localStore: createReadOnlyStore({}),
  sharedStore: createReadOnlyStore({
    [RECORD_KEYS.settings]: settings,
    [RECORD_KEYS.remaps]: { items: remaps },
  }),
});

/** For a keyboard that uses the app's records and saves its quick settings. */
export const createConnectedDependencies = (
  { graphemes, store }: Services,
  onSettingsWrite: (recordText: string) => void,
): EngineDependencies => ({
  graphemes,
  resources: KEYBOARD_RESOURCES,
  localStore: createReadOnlyStore({}),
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
