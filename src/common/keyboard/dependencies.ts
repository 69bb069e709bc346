import { loadEmojiCategory } from "@/keyboard/config/emoji";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { FORMAT_VERSION, RECORD_KEYS } from "@/records/record";
import type { KeyRemap } from "@/records/remaps";
import type { Settings } from "@/records/settings";
import type { Graphemes } from "@/services/graphemes";
import type { Services } from "@/services/services";
import type { SharedStore } from "@/services/sharedStore";

const rejectWrite = (key: string): never => {
  throw new Error(`Cannot write "${key}" to a read-only store`);
};

const createReadOnlyStore = (records: Record<string, object>): SharedStore => ({
  get: (key) =>
    Object.hasOwn(records, key)
      ? JSON.stringify({ version: FORMAT_VERSION, ...records[key] })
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
  loadEmojiCategory,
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
  loadEmojiCategory,
  localStore: createReadOnlyStore({}),
  sharedStore: {
    get: (key) => store.get(key),
    keys: () => store.keys(),
    remove: (key) => store.remove(key),
    set: (key, value) => {
      store.set(key, value);
      if (key === RECORD_KEYS.settings) onSettingsWrite(value);
    },
  },
});
