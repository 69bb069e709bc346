import type { Layout } from "./settings";

export const RECORD_KEYS = {
  settings: "settings",
  macros: "macros",
  remaps: "remaps",
  calibration: "calibration",
  clipboardState: "clipboardState",
  setup: "setup",
  quickSettings: "quickSettings",
  recentEmoji: "recentEmoji",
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

/** The first occurrence in an expansion sets the cursor position. */
export const CURSOR_MARK = "$|$";

export interface Macro {
  id: string;
  trigger: string;
  expansion: string;
  enabled: boolean;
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
