import { LIMITS } from "@/records/limits";
import { CURSOR_MARK } from "@/records/macros";
import { FORMAT_VERSION, RECORD_KEYS } from "@/records/record";
import { DEFAULT_SETTINGS } from "@/records/settings";

import { EMOJI_CATEGORY_COUNT, GRID_ROWS } from "./gridRows";
import { BOTTOM_ROW, LETTER_ROWS, TOP_ROWS } from "./mainRows";
import { NUMBER_PAD_ROWS, SYMBOL_ROWS, TOOL_ROWS } from "./panelRows";
import {
  EDITING,
  GESTURES,
  MARKDOWN,
  METRICS,
  PUNCTUATION,
} from "./parameters";
import { CHARACTER_NAMES, NOTICES } from "./strings";
import { TAP_MODEL } from "./tapModel";
import { THEMES } from "./themes";
import { DELETE_WORD, LEFT, RIGHT } from "./toolKeys";

/**
 * Everything that is decided before a touch, as JSON-serialisable data. The
 * Swift and Kotlin engines read this same object from `blueprint.json`.
 */
export const BLUEPRINT = {
  /** Top to bottom. A panel shows the rows that list it. */
  rows: [
    ...TOP_ROWS,
    ...LETTER_ROWS,
    ...SYMBOL_ROWS,
    ...TOOL_ROWS,
    BOTTOM_ROW,
    ...NUMBER_PAD_ROWS,
    ...GRID_ROWS,
  ],
  /** The keys that the trackpad and a long hold of delete press. */
  gestureKeys: { left: LEFT, right: RIGHT, deleteWord: DELETE_WORD },
  emojiCategoryCount: EMOJI_CATEGORY_COUNT,
  gestures: GESTURES,
  editing: EDITING,
  metrics: METRICS,
  markdown: MARKDOWN,
  punctuation: PUNCTUATION,
  tapModel: TAP_MODEL,
  themes: THEMES,
  notices: NOTICES,
  characterNames: CHARACTER_NAMES,
  records: {
    formatVersion: FORMAT_VERSION,
    keys: RECORD_KEYS,
    limits: LIMITS,
    defaultSettings: DEFAULT_SETTINGS,
    cursorMark: CURSOR_MARK,
  },
};
