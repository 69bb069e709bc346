import { CALIBRATION_FORMAT } from "@/records/calibration";
import { readMacros } from "@/records/macros";
import { readList } from "@/records/record";
import { readRemaps } from "@/records/remaps";
import type { KeyOffset } from "@/schema/calibration";
import type { Host } from "@/schema/events";
import type { KeyRemap, Macro } from "@/schema/records";
import type { Settings } from "@/schema/settings";

import type { EngineDependencies } from "../environment";
import { getSharedStore } from "../policy";
import { loadSettings } from "./quickSettings";

/** The records that typing depends on, read when the keyboard appears. */
export interface UserRecords {
  settings: Settings;
  macros: Macro[];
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
      macros: [],
      remaps: [],
      keyOffsets: [],
    };
  }
  return {
    settings,
    macros: readMacros(store).items,
    remaps: readRemaps(store, dependencies.graphemes).items,
    keyOffsets: readList(store, CALIBRATION_FORMAT).items,
  };
};
