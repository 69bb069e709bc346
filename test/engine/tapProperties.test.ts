import * as fc from "fast-check";

import { getCenter } from "@/keyboard/engine/geometry";
import type { Key } from "@/keyboard/engine/layout/types";
import { isTextKey } from "@/keyboard/engine/tap/keyRoles";
import { TapResolver } from "@/keyboard/engine/tap/tapResolver";
import { LAYOUTS } from "@/schema/settings";

import { createTapKeyboard } from "./tapKeyboard";

const TYPING_GAP_MS = 200;
const PAUSE_MS = 1_500;

const createFraction = (min: number, max: number) =>
  fc.integer({ min, max }).map((percent) => percent / 100);

const SETUPS = fc.record({
  settings: fc.record({
    layout: fc.constantFrom(...LAYOUTS),
    rowMode: fc.constantFrom(5, 6),
    heightPct: fc.constantFrom(75, 100, 140),
  }),
  screen: fc.constantFrom(
    { width: 320 },
    { width: 430 },
    { width: 844, screenHeight: 390, isLandscape: true },
  ),
  field: fc.record({
    fieldKind: fc.constantFrom("text", "password", "terminal", "number"),
    returnAction: fc.constantFrom("newline", "send"),
  }),
  panel: fc.constantFrom(null, "symbols", "tools", "emoji"),
  offsets: fc.array(
    fc.record({
      row: fc.nat(4),
      x: createFraction(0, 100),
      dx: createFraction(-100, 100),
      dy: createFraction(-100, 100),
      n: fc.nat(200),
    }),
  ),
  textBeforeCursor: fc.constantFrom("", "th", "ok", "ok ", "12", "qz"),
});

/**
 * Types one character, then `gapMs` later taps up to `maxOffsetPct` of a cell
 * from its key's centre. Does so for every key of random keyboards.
 */
const checkEveryKey = (
  gapMs: number,
  maxOffsetPct: number,
  checkResult: (touched: Key, resolved: Key) => boolean,
) => {
  const offset = createFraction(-maxOffsetPct, maxOffsetPct);
  const property = fc.property(SETUPS, offset, offset, (setup, dx, dy) => {
    const { settings, screen, field, panel, offsets, textBeforeCursor } = setup;
    const { environment, layout } = createTapKeyboard(
      settings,
      { ...screen, ...field },
      panel,
    );
    const tap = { textBeforeCursor, isChord: false };
    const firstPoint = getCenter(layout.keys.find(isTextKey)!.cell);
    const failedKeys = layout.keys.filter((key) => {
      const resolver = new TapResolver(environment, offsets);
      resolver.resolveTap(layout, { ...tap, point: firstPoint, time: 0 });
      const { x, y } = getCenter(key.cell);
      const point = { x: x + dx * key.cell.width, y: y + dy * key.cell.height };
      return !checkResult(
        key,
        resolver.resolveTap(layout, { ...tap, point, time: gapMs }),
      );
    });
    expect(failedKeys.map(({ id }) => id)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
};

test("the middle half of every key presses that key in mid-typing", () => {
  checkEveryKey(TYPING_GAP_MS, 25, (touched, resolved) => resolved === touched);
});

test("a tap inside a text key never runs a command", () => {
  checkEveryKey(
    TYPING_GAP_MS,
    49,
    (touched, resolved) => !isTextKey(touched) || isTextKey(resolved),
  );
});

test("after a pause every function key has its whole cell", () => {
  checkEveryKey(
    PAUSE_MS,
    49,
    (touched, resolved) => isTextKey(touched) || resolved === touched,
  );
});
