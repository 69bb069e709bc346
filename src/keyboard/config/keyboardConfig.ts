import { EMOJI_CATEGORY_COUNT, GRID_ROWS } from "./gridRows";
import { BOTTOM_ROW, LETTER_ROWS, TOP_ROWS } from "./mainRows";
import { NUMBER_PAD_ROWS, SYMBOL_ROWS, TOOL_ROWS } from "./panelRows";
import { DELETE_WORD, LEFT, RIGHT } from "./toolKeys";

/**
 * Everything that is decided before a touch, as JSON-serialisable data. The
 * Swift and Kotlin engines read this same object from `blueprint.json`.
 */
export const KEYBOARD_CONFIG = {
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
};
