import {
  createBackupText,
  importText,
} from "@test/features/backup/backupHelpers";
import { createMacro, createRemap } from "@test/fixtures/records";
import { intlGraphemes as graphemes } from "@test/standIns/graphemes";

import { BackupError } from "@/features/Backup/services/backupFormat";
import { setClipPinned } from "@/features/Clipboard/services/clipHistory";
import {
  deleteMacro,
  restoreMacro,
  saveMacro,
  setMacroEnabled,
} from "@/features/Macros/services/macroRecords";
import {
  deleteRemap,
  saveRemap,
} from "@/features/Remaps/services/remapRecords";
import type { SharedStore } from "@/services/sharedStore";

interface AppWrite {
  name: string;
  key: string;
  /** Returns whether the app reports success. */
  runWrite: (store: SharedStore) => boolean;
}

const MACRO_ID = "1799141400000-1";
const CLIP_ID = "1799055000000-2";

export const addMacro = (store: SharedStore, trigger = "added") =>
  saveMacro(store, graphemes, createMacro(trigger)).status === "saved";

const importFields = (store: SharedStore, fields: object) => {
  try {
    importText({ store, graphemes }, createBackupText(fields));
    return true;
  } catch (error) {
    if (error instanceof BackupError) return false;
    throw error;
  }
};

/** The app's read-modify-write operations, on the version 1 fixture. */
export const APP_WRITES: AppWrite[] = [
  { name: "adding a macro", key: "macros", runWrite: addMacro },
  {
    name: "disabling a macro",
    key: "macros",
    runWrite: (store) => setMacroEnabled(store, MACRO_ID, false) === "saved",
  },
  {
    name: "deleting a macro",
    key: "macros",
    runWrite: (store) => typeof deleteMacro(store, MACRO_ID) === "object",
  },
  {
    name: "restoring a macro",
    key: "macros",
    runWrite: (store) =>
      restoreMacro(store, { macro: createMacro("old"), index: 0 }) === "saved",
  },
  {
    name: "saving a remap",
    key: "remaps",
    runWrite: (store) =>
      saveRemap({ store, graphemes }, createRemap("w", "ω")) === "saved",
  },
  {
    name: "deleting a remap",
    key: "remaps",
    runWrite: (store) =>
      deleteRemap({ store, graphemes }, { layout: "coding", keyId: "q" }) ===
      "saved",
  },
  {
    name: "pinning a clip",
    key: `clip:${CLIP_ID}`,
    runWrite: (store) => setClipPinned(store, CLIP_ID, true) === "saved",
  },
  {
    name: "importing macros",
    key: "macros",
    runWrite: (store) => importFields(store, { macros: [createMacro("new")] }),
  },
  {
    name: "importing settings",
    key: "settings",
    runWrite: (store) => importFields(store, { settings: { rowMode: 5 } }),
  },
];
