import { type KeyOffset, readKeyOffsets } from "@/records/calibration";
import { readMacros } from "@/records/macros";
import { type KeyRemap, readRemaps } from "@/records/remaps";
import type { Settings } from "@/records/settings";

import { buildMacroIndex, type MacroIndex } from "../commands/macros";
import type { Host } from "../events";
import { getSharedStore } from "../policy";
import type { EngineDependencies } from "../state";
import { loadSettings } from "./quickSettings";

/** The records that typing depends on, read when the keyboard appears. */
export interface UserRecords {
  settings: Settings;
  macros: MacroIndex;
  remaps: KeyRemap[];
  keyOffsets: KeyOffset[];
}

export const loadUserRecords = (
  dependencies: EngineDependencies,
  host: Host,
  epochMs: number,
): UserRecords => {
  const store = getSharedStore(dependencies, host);
  const settings = loadSettings(dependencies.localStore, store, epochMs);
  if (store === null) {
    return {
      settings,
      macros: buildMacroIndex([]),
      remaps: [],
      keyOffsets: [],
    };
  }
  return {
    settings,
    macros: buildMacroIndex(readMacros(store).items),
    remaps: readRemaps(store, dependencies.graphemes).items,
    keyOffsets: readKeyOffsets(store).items,
  };
};
