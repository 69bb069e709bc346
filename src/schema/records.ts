import type { Layout } from "./settings";

export const RECORD_KEYS = {
  settings: "settings",
  macros: "macros",
  remaps: "remaps",
  calibration: "calibration",
  clipboardState: "clipboardState",
  setup: "setup",
  practice: "practice",
  quickSettings: "quickSettings",
  recentEmoji: "recentEmoji",
  activeLanguage: "activeLanguage",
  clipPrefix: "clip:",
  corruptCopyPrefix: "damaged:",
};

/**
 * - `corrupt`: the text is not a versioned JSON object, or an item is invalid.
 * - `unreadable`: the store threw, so the record may well be intact.
 * - `newer`: a later release wrote the record.
 */
export type RecordStatus =
  "valid" | "absent" | "corrupt" | "unreadable" | "newer";

/** After `full`, a retry can succeed only once something has been deleted. */
export type WriteResult = "saved" | "full" | "failed";

export type AddClipResult = WriteResult | "empty" | "tooLong";

/** The first in an expansion sets the cursor. With `variables`, each is a stop. */
export const CURSOR_MARK = "$|$";

export interface Macro {
  id: string;
  trigger: string;
  expansion: string;
  enabled: boolean;
  /** It fires on the trigger's last character. */
  immediate: boolean;
  /** The capitalised and upper-case triggers fire too, and shape the text. */
  propagateCase: boolean;
  /** `expansion` is a template. */
  variables: boolean;
  /** A `StoredTemplate` as JSON, which is decoded only when the macro fires, or "". */
  template: string;
  /** Of `expansion` and `template`, which are out of step if it differs. */
  checksum: number;
  createdAt: string;
  updatedAt: string;
}

export interface KeyRemap {
  id: string;
  layout: Layout;
  keyId: string;
  primary: string;
  longPress: string[];
  updatedAt: string;
}

interface ClipMetadata {
  /** The store key without its prefix. */
  id: string;
  pinned: boolean;
  copiedAt: string;
  /** Orders clips independently of the clock: the highest is the newest. */
  sequence: number;
}

export interface Clip extends ClipMetadata {
  text: string;
}

export interface ClipSummary extends ClipMetadata {
  /** The whole text if it is short; otherwise its start, "…" and its end. */
  excerpt: string;
}
