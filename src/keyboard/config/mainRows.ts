import {
  createFixedSlot,
  createLanguageKeys,
  createRow,
  createSlot,
  createSlots,
  createSymbolKeys,
  ROW_HEIGHTS,
} from "./builders";
import {
  EMOJI,
  GLOBE,
  LETTERS,
  RETURN,
  SPACE,
  SYMBOLS,
  TAB,
  TOOLS,
} from "./functionKeys";
import {
  DOWN,
  LEFT,
  MARKDOWN_KEYS,
  RIGHT,
  TERMINAL_KEYS,
  UP,
  UTILITY_KEYS,
} from "./toolKeys";
import type {
  FlagCondition,
  FunctionKey,
  SourceRow,
  SourceSlot,
} from "./types";

const CODING: FlagCondition = { "layout:coding": true };
const PROSE: FlagCondition = { "layout:coding": false };

/** Shift spans two rows, so its column has the same fixed width in both. */
export const SHIFT_WIDTHS = { prose: 0.135, coding: 1 / 11 };

const createShiftColumn = (
  key: FunctionKey | null,
  condition: FlagCondition,
): SourceSlot[] => [
  createFixedSlot(key, SHIFT_WIDTHS.prose, { ...condition, ...PROSE }),
  createFixedSlot(key, SHIFT_WIDTHS.coding, { ...condition, ...CODING }),
];

const createUtilityRow = (keys: FunctionKey[], terminal: boolean): SourceRow =>
  createRow(createSlots([...keys, TOOLS]), {
    height: ROW_HEIGHTS.utility,
    keyStyle: "flat",
    condition: { "rows:6": true, terminal },
  });

export const TOP_ROWS: SourceRow[] = [
  createUtilityRow(UTILITY_KEYS, false),
  createUtilityRow([...TERMINAL_KEYS, TAB, LEFT, UP, DOWN, RIGHT], true),
  createRow(createSlots(MARKDOWN_KEYS), {
    height: ROW_HEIGHTS.strip,
    keyStyle: "tinted",
    condition: { "layout:markdown": true },
  }),
  createRow(
    [
      ...createSlots(createLanguageKeys("1234567890")),
      // The symbols panel has its own brackets and backslash.
      ...createSlots(createLanguageKeys("[]\\"), {
        ...CODING,
        "panel:symbols": false,
      }),
      ...createSlots(createSymbolKeys("£ ¥ °"), {
        ...CODING,
        "panel:symbols": true,
      }),
    ],
    { height: ROW_HEIGHTS.numbers, isUnderNotice: true },
  ),
];

export const LETTER_ROWS: SourceRow[] = [0, 1, 2].map((index) =>
  createRow({ type: "letters", index }),
);

// The symbols panel has its own comma and minus keys.
const PUNCTUATION: FlagCondition = { "rows:6": true, "panel:symbols": false };

export const BOTTOM_ROW: SourceRow = createRow([
  ...createShiftColumn(null, { "panel:letters": true }),
  ...createShiftColumn(LETTERS, { "panel:letters": false }),
  createSlot(SYMBOLS, 1.1),
  createSlot(GLOBE, 0.9, { "globe:bottomRow": true }),
  createSlot(TAB, 1, CODING),
  createSlot(TOOLS, 0.9, { "rows:5": true }),
  createSlot({ id: "," }, 0.9, { ...PUNCTUATION, ...PROSE }),
  createSlot({ id: "-" }, 0.9, { ...PUNCTUATION, ...CODING }),
  createSlot(createSymbolKeys("€£¥")[0], 0.9, {
    "rows:6": true,
    "panel:symbols": true,
  }),
  createSlot(EMOJI, 0.9),
  createSlot(SPACE, 3.6),
  createSlot({ id: "." }, 0.9),
  createSlot(RETURN, 1.35),
]);
