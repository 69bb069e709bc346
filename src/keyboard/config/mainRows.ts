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
  NEXT_STOP,
  NUMBERS,
  RETURN,
  SPACE,
  SYMBOLS,
  TAB,
  TOOLS,
} from "./functionKeys";
import { MARKDOWN_KEYS } from "./markdownKeys";
import { TERMINAL_ROW_KEYS } from "./terminalKeys";
import type {
  FlagCondition,
  FunctionKey,
  SourceRow,
  SourceSlot,
} from "./types";
import { UTILITY_KEYS } from "./utilityKeys";

const CODING: FlagCondition = { "layout:coding": true };
const PROSE: FlagCondition = { "layout:coding": false };

/** Shift spans two rows, so its column has the same fixed width in both. */
export const SHIFT_WIDTHS = { prose: 0.135, coding: 1 / 11 };

export const createShiftColumn = (
  key: FunctionKey | null,
  condition: FlagCondition,
): SourceSlot[] => [
  createFixedSlot(key, SHIFT_WIDTHS.prose, {
    ...condition,
    narrowShift: false,
  }),
  createFixedSlot(key, SHIFT_WIDTHS.coding, {
    ...condition,
    narrowShift: true,
  }),
];

const createUtilityRow = (slots: SourceSlot[], terminal: boolean): SourceRow =>
  createRow([...slots, createSlot(TOOLS)], {
    height: ROW_HEIGHTS.utility,
    keyStyle: "flat",
    condition: { "rows:6": true, terminal },
  });

export const UTILITY_ROWS: SourceRow[] = [
  createUtilityRow(
    [
      ...createSlots(MARKDOWN_KEYS, {
        "layout:markdown": true,
        "panel:numbers": false,
        mergedToolbar: true,
      }),
      ...createSlots(UTILITY_KEYS),
    ],
    false,
  ),
  createUtilityRow(createSlots(TERMINAL_ROW_KEYS), true),
];

export const TOOLBAR_ROWS: SourceRow[] = [
  ...UTILITY_ROWS,
  createRow(createSlots(MARKDOWN_KEYS), {
    height: ROW_HEIGHTS.strip,
    condition: { "layout:markdown": true, mergedToolbar: false },
  }),
];

export const NUMBER_ROW = createRow(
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
);

export const LETTER_ROWS: SourceRow[] = [0, 1, 2].map((index) =>
  createRow({ type: "letters", index }),
);

// The symbols panel has its own punctuation keys.
const NO_SYMBOLS: FlagCondition = { "panel:symbols": false };
const PUNCTUATION: FlagCondition = {
  ...NO_SYMBOLS,
  "rows:6": true,
  "field:email": false,
  wideSpacebar: false,
};
const [AT_SIGN, SLASH, EURO] = createSymbolKeys("@_-+ /:-?=& €£¥");

export const BOTTOM_ROW: SourceRow = createRow([
  ...createShiftColumn(null, { "panel:letters": true }),
  ...createShiftColumn(LETTERS, { "panel:letters": false }),
  createSlot(SYMBOLS, 1.1),
  createSlot(GLOBE, 0.9, { "globe:bottomRow": true }),
  createSlot(TAB, 1, CODING),
  createSlot(TOOLS, 0.9, { "rows:5": true }),
  createSlot({ id: "," }, 0.9, {
    ...PUNCTUATION,
    ...PROSE,
    "field:url": false,
  }),
  createSlot({ id: "-" }, 0.9, { ...PUNCTUATION, ...CODING }),
  createSlot(AT_SIGN, 0.9, { ...NO_SYMBOLS, "field:email": true }),
  createSlot(SLASH, 0.9, { ...NO_SYMBOLS, ...PROSE, "field:url": true }),
  createSlot(EURO, 0.9, { "rows:6": true, "panel:symbols": true }),
  createSlot(NUMBERS, 0.9, { "base:numbers": true }),
  createSlot(NEXT_STOP, 0.9, { nextStop: true }),
  createSlot(EMOJI, 0.9, { nextStop: false }),
  createSlot(SPACE, 3.6, { wideSpacebar: false }),
  createSlot(SPACE, 4.5, { wideSpacebar: true }),
  createSlot({ id: "." }, 0.9),
  createSlot(RETURN, 1.35),
]);
