import {
  createRow,
  createSlot,
  createSlots,
  restyleKey,
  ROW_HEIGHTS,
} from "./builders";
import {
  createMainKey,
  createMainKeys,
  createSymbolKeys,
} from "./characterKeys";
import {
  DELETE,
  EMOJI,
  GLOBE,
  LETTERS,
  RETURN,
  SHIFT,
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
  Condition,
  KeyDefinition,
  Panel,
  Row,
  Slot,
} from "@/schema/keyboardConfig";

const CODING: Condition = { "layout:coding": true };
const PROSE: Condition = { "layout:coding": false };

/** A letter key's width as a fraction of the keyboard's. */
export const LETTER_WIDTHS = {
  standard: 1 / 10,
  coding: 1 / 11,
  markdown: 1 / 10,
};

const PROSE_SHIFT_WIDTH = 0.135;
const NUMBER_ROW_PANELS: Panel[] = ["letters", "symbols", "tools", "clips"];

const createMainSlots = (characters: string, condition?: Condition): Slot[] =>
  createSlots(createMainKeys(characters), condition);

/** Shift spans two rows, so its column has the same fixed width in both. */
const createShiftColumn = (
  key: KeyDefinition | null,
  condition: Condition,
  rowSpan = 1,
): Slot[] => [
  {
    ...createSlot(key, 0, { ...condition, ...PROSE }),
    width: PROSE_SHIFT_WIDTH,
    rowSpan,
  },
  {
    ...createSlot(key, 0, { ...condition, ...CODING }),
    width: LETTER_WIDTHS.coding,
    rowSpan,
  },
];

const createUtilityRow = (keys: KeyDefinition[], terminal: boolean): Row =>
  createRow(
    [...NUMBER_ROW_PANELS, "numbers"],
    createSlots([...keys, TOOLS].map((key) => restyleKey(key, "flat"))),
    { height: ROW_HEIGHTS.utility, condition: { "rows:6": true, terminal } },
  );

export const TOP_ROWS: Row[] = [
  createUtilityRow(UTILITY_KEYS, false),
  createUtilityRow([...TERMINAL_KEYS, TAB, LEFT, UP, DOWN, RIGHT], true),
  createRow(
    NUMBER_ROW_PANELS,
    createSlots(MARKDOWN_KEYS.map((key) => restyleKey(key, "tinted"))),
    { height: ROW_HEIGHTS.strip, condition: { "layout:markdown": true } },
  ),
  createRow(
    NUMBER_ROW_PANELS,
    [
      ...createMainSlots("1234567890"),
      // The symbols panel has its own brackets and backslash.
      ...createMainSlots("[]\\", { ...CODING, "panel:symbols": false }),
      ...createSlots(createSymbolKeys("£ ¥ °"), {
        ...CODING,
        "panel:symbols": true,
      }),
    ],
    { height: ROW_HEIGHTS.numbers },
  ),
];

export const LETTER_ROWS: Row[] = [
  [...createMainSlots("qwertyuiop"), ...createMainSlots("/", CODING)],
  [
    createSlot(null, 0.5, PROSE),
    ...createMainSlots("asdfghjkl"),
    ...createMainSlots(";=", CODING),
    createSlot(null, 0.5, PROSE),
  ],
  [
    ...createShiftColumn(SHIFT, {}, 2),
    createSlot(null, 0.15, PROSE),
    ...createMainSlots("zxcvbnm"),
    ...createMainSlots("{}", CODING),
    createSlot(null, 0.15, PROSE),
    createSlot(DELETE, 1.35, PROSE),
    createSlot(DELETE, 1, CODING),
  ],
].map((slots) => createRow(["letters"], slots));

// The symbols panel has its own comma and minus keys.
const PUNCTUATION: Condition = { "rows:6": true, "panel:symbols": false };

export const BOTTOM_ROW: Row = createRow(
  ["letters", "symbols", "tools"],
  [
    ...createShiftColumn(null, { "panel:letters": true }),
    ...createShiftColumn(LETTERS, { "panel:letters": false }),
    createSlot(SYMBOLS, 1.1),
    createSlot(GLOBE, 0.9, { "globe:bottomRow": true }),
    createSlot(TAB, 1, CODING),
    createSlot(TOOLS, 0.9, { "rows:5": true }),
    createSlot(createMainKey(","), 0.9, { ...PUNCTUATION, ...PROSE }),
    createSlot(createMainKey("-"), 0.9, { ...PUNCTUATION, ...CODING }),
    createSlot(createSymbolKeys("€£¥")[0], 0.9, {
      "rows:6": true,
      "panel:symbols": true,
    }),
    createSlot(EMOJI, 0.9),
    createSlot(SPACE, 3.6),
    createSlot(createMainKey("."), 0.9),
    createSlot(RETURN, 1.35),
  ],
);
