import {
  createFlexRow,
  createRow,
  createSlot,
  createSlots,
  createSymbolKeys,
  ROW_HEIGHTS,
} from "./builders";
import { DELETE, GLOBE, LETTERS, RETURN } from "./functionKeys";
import { BOTTOM_ROW } from "./mainRows";
import {
  DELETE_FORWARD,
  DOWN,
  LAYOUT_KEYS,
  LEFT,
  LINE_END,
  LINE_START,
  RAW,
  RIGHT,
  ROWS,
  SHORTER,
  TALLER,
  TERMINAL_KEYS,
  UP,
  UTILITY_KEYS,
} from "./toolKeys";
import type { FlagCondition, SourceRow, SourceSlot } from "./types";

const createSymbolSlots = (groups: string): SourceSlot[] =>
  createSlots(createSymbolKeys(groups));

export const SYMBOL_ROWS: SourceRow[] = [
  createSymbolSlots("!¡ @©®™ #№ $£€¥¢₹₩₽₺₿ %‰ ^↑↓√ &§¶ *×†‡★ (← )→↔⇒ `°′″"),
  createSymbolSlots("[«‹ ]»› {π∑µ }∞ <≤ >≥ =≠≡ +± -–− _— ~≈¬"),
  [
    ...createSymbolSlots("\\✓ |¦ /÷ :… ;•· '’‘ \"“”„ ,‚ ?¿"),
    createSlot(DELETE, 1.4),
  ],
].map((slots) => createRow(slots));

const createToolRow = (
  condition: FlagCondition,
  slots: SourceSlot[],
): SourceRow => createFlexRow(slots, condition);

const GLOBE_SLOT = createSlot(GLOBE, 1, { "globe:toolsPanel": true });
const FIVE_ROWS: FlagCondition = { "rows:5": true };
const SIX_ROWS: FlagCondition = { "rows:6": true, terminal: false };
const SIX_ROWS_IN_TERMINAL: FlagCondition = { "rows:6": true, terminal: true };

const QUICK_SETTINGS_ROW = createRow([
  ...LAYOUT_KEYS.map((key) =>
    createSlot(key, key.id === "layout:coding" ? 1.6 : 2),
  ),
  createSlot(ROWS, 1.5),
  ...createSlots([SHORTER, TALLER]),
  createSlot(RAW, 1.2),
]);

/** The panel omits the keys of the utility row when that row is visible. */
export const TOOL_ROWS: SourceRow[] = [
  createToolRow(FIVE_ROWS, [...createSlots(UTILITY_KEYS), GLOBE_SLOT]),
  createToolRow(FIVE_ROWS, [
    ...createSlots(TERMINAL_KEYS, { keyEvents: true }),
    ...createSlots([
      LINE_START,
      LEFT,
      UP,
      DOWN,
      RIGHT,
      LINE_END,
      DELETE_FORWARD,
    ]),
  ]),
  createToolRow(SIX_ROWS, [
    createSlot(TERMINAL_KEYS[0], 2, { keyEvents: true }),
    ...[LINE_START, UP, LINE_END].map((key) => createSlot(key, 1.3)),
    {
      ...createSlot(DELETE_FORWARD, 1.2, { "globe:toolsPanel": false }),
      rowSpan: 2,
    },
    createSlot(DELETE_FORWARD, 1.2, GLOBE_SLOT.condition),
  ]),
  createToolRow(SIX_ROWS, [
    ...createSlots(TERMINAL_KEYS.slice(1), { keyEvents: true }),
    ...[LEFT, DOWN, RIGHT].map((key) => createSlot(key, 1.3)),
    createSlot(null, 1.2, { "globe:toolsPanel": false }),
    createSlot(GLOBE, 1.2, GLOBE_SLOT.condition),
  ]),
  createToolRow(SIX_ROWS_IN_TERMINAL, createSlots(UTILITY_KEYS)),
  createToolRow(SIX_ROWS_IN_TERMINAL, [
    ...createSlots([LINE_START, LINE_END, DELETE_FORWARD]),
    GLOBE_SLOT,
  ]),
  // The keyboard grows upward, so unscaled rows at its bottom stay under a
  // finger that taps Taller or Shorter repeatedly.
  ...[QUICK_SETTINGS_ROW, BOTTOM_ROW].map((row) => ({
    ...row,
    height: ROW_HEIGHTS.numbers,
    isScaled: false,
  })),
];

export const NUMBER_PAD_ROWS: SourceRow[] = [
  [...createSymbolSlots("1 2 3"), createSlot(DELETE)],
  createSymbolSlots("4 5 6 -+"),
  [
    ...createSymbolSlots("7 8 9"),
    createSlot(LETTERS, 1, { "globe:bottomRow": false }),
    createSlot(LETTERS, 0.5, { "globe:bottomRow": true }),
    createSlot(GLOBE, 0.5, { "globe:bottomRow": true }),
  ],
  [...createSymbolSlots(",/ 0 .:"), createSlot(RETURN)],
].map((slots) => createFlexRow(slots));
