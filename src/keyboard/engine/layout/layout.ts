import { LETTER_WIDTHS } from "@/keyboard/config/mainRows";
import { KEYBOARD_CONFIG } from "@/keyboard/config/keyboardConfig";
import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Flag, Panel, Row } from "@/schema/keyboardConfig";

import type { KeyboardState } from "../state";
import { getLayoutFlags, matchesCondition } from "./flags";
import { type GridPage, layOutGrid } from "./grid";
import { createKey } from "./keys";
import type { ComputedLayout, Key } from "./types";

const getSum = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Returns the edges of items that each get a fixed size plus a flex share. */
const computeEdges = (
  total: number,
  sizes: number[],
  flexes: number[],
): number[] => {
  const totalFlex = getSum(flexes);
  const flexUnit = totalFlex === 0 ? 0 : (total - getSum(sizes)) / totalFlex;
  const edges = [0];
  sizes.forEach((size, index) =>
    edges.push(edges[index] + size + flexes[index] * flexUnit),
  );
  return edges;
};

const getRows = (flags: Set<Flag>, panel: Panel): Row[] =>
  KEYBOARD_CONFIG.rows.filter(
    (row) =>
      row.panels.includes(panel) && matchesCondition(flags, row.condition),
  );

const getHeight = (
  { environment: { host, settings } }: KeyboardState,
  baseHeight: number,
): number => {
  const height = (baseHeight * settings.heightPct) / 100;
  if (!host.isLandscape) return height;
  return Math.min(
    height * METRICS.landscapeScale,
    host.screenHeight * METRICS.maxLandscapeScreenShare,
  );
};

/** `rowEdges` starts at the top edge of `row`. */
const layOutRow = (
  state: KeyboardState,
  flags: Set<Flag>,
  row: Row,
  rowEdges: number[],
  rowIndex: number,
): Key[] => {
  const { width } = state.environment.host;
  const slots = row.slots.filter((slot) =>
    matchesCondition(flags, slot.condition),
  );
  const edges = computeEdges(
    width,
    slots.map((slot) => slot.width * width),
    slots.map((slot) => slot.flex),
  );
  return slots.flatMap((slot, index) => {
    if (slot.key === null) return [];
    return createKey(
      state,
      flags,
      slot.key,
      {
        x: edges[index],
        y: rowEdges[0],
        width: edges[index + 1] - edges[index],
        height: rowEdges[slot.rowSpan] - rowEdges[0],
      },
      { row: rowIndex, x: (edges[index] + edges[index + 1]) / 2 / width },
    );
  });
};

const computeLayout = (state: KeyboardState): ComputedLayout => {
  const flags = getLayoutFlags(state);
  const baseHeight = getSum(getRows(flags, "letters").map((row) => row.height));
  const height = getHeight(state, baseHeight);
  const heightScale = height / baseHeight;
  const rows = getRows(flags, state.panel.name);
  const edges = computeEdges(
    height,
    rows.map((row) => row.height * heightScale),
    rows.map((row) => row.flex),
  );

  const keys: Key[] = [];
  let gridPage: GridPage = { keys: [], page: 0, pageCount: 1 };
  for (const [index, row] of rows.entries()) {
    if (row.grid !== null) {
      gridPage = layOutGrid(row.grid, state.panel, {
        x: 0,
        y: edges[index],
        width: state.environment.host.width,
        height: edges[index + 1] - edges[index],
      });
      keys.push(...gridPage.keys);
    }
    keys.push(
      ...layOutRow(
        state,
        flags,
        row,
        edges.slice(index),
        rows.length - 1 - index,
      ),
    );
  }

  return {
    height,
    flags,
    keys,
    cells: keys.map((key) => key.cell),
    letterWidth:
      LETTER_WIDTHS[state.environment.settings.layout] *
      state.environment.host.width,
    heightScale,
    hasLetters: state.panel.name === "letters",
    page: gridPage.page,
    pageCount: gridPage.pageCount,
  };
};

export const getLayout = (state: KeyboardState): ComputedLayout => {
  state.layout ??= computeLayout(state);
  return state.layout;
};
