import {
  createFlexRow,
  createRow,
  createSlot,
  createSymbolKeys,
} from "./builders";
import { DELETE, GLOBE, HIDE, LETTERS, RETURN } from "./functionKeys";
import type { SourceRow, SourceSlot } from "./types";

const createSymbolSlots = (groups: string, flex = 1): SourceSlot[] =>
  createSymbolKeys(groups).map((key) => createSlot(key, flex));

export const SYMBOL_ROWS: SourceRow[] = [
  createSymbolSlots("!¡ @©®™ #№ $£€¥¢₹₩₽₺₿ %‰ ^↑↓√ &§¶ *×†‡★ (← )→↔⇒ `°′″"),
  createSymbolSlots("[«‹ ]»› {π∑µ }∞ <≤ >≥ =≠≡ +± -–− _— ~≈¬"),
  [
    ...createSymbolSlots("\\✓ |¦ /÷ :… ;•· '’‘ \"“”„ ,‚ ?¿"),
    createSlot(DELETE, 1.4),
  ],
].map((slots) => createRow(slots));

const createPadRow = (
  symbol: string,
  digits: string,
  functionSlots: SourceSlot[],
): SourceRow =>
  createFlexRow([
    ...createSymbolSlots(symbol, 0.7),
    ...createSymbolSlots(digits),
    ...functionSlots,
  ]);

export const NUMBER_PAD_ROWS: SourceRow[] = [
  createPadRow("-+", "1 2 3", [createSlot(DELETE)]),
  createPadRow("+", "4 5 6", [createSlot(HIDE)]),
  createPadRow("*(", "7 8 9", [
    createSlot(LETTERS, 1, { "globe:bottomRow": false }),
    createSlot(LETTERS, 0.5, { "globe:bottomRow": true }),
    createSlot(GLOBE, 0.5, { "globe:bottomRow": true }),
  ]),
  createPadRow("#)", ",/ 0 .:", [createSlot(RETURN)]),
];
