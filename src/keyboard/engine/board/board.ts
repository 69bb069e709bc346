import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import type { Flag, Panel, Row } from "@/keyboard/blueprint/types";

import type { Point } from "../geometry";
import type { KeyboardState } from "../state";
import { getBoardFlags, matchesCondition } from "./flags";
import { type GridPage, layOutGrid } from "./grid";
import { createKey } from "./keys";
import { createTapTargets } from "./tapTargets";
import type { Board, Key } from "./types";

const { metrics, tapModel } = BLUEPRINT;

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
  BLUEPRINT.rows.filter(
    (row) =>
      row.panels.includes(panel) && matchesCondition(flags, row.condition),
  );

const getHeight = (
  { host, records }: KeyboardState,
  baseHeight: number,
): number => {
  const height = (baseHeight * records.settings.heightPct) / 100;
  if (!host.isLandscape) return height;
  return Math.min(
    height * metrics.landscapeScale,
    host.screenHeight * metrics.maxLandscapeScreenShare,
  );
};

const getTapUnit = (
  { host, records }: KeyboardState,
  heightScale: number,
): Point => {
  const letterWidth = tapModel.letterWidths[records.settings.layout];
  const x = letterWidth * host.width;
  if (host.width <= tapModel.maxPortraitWidth) return { x, y: x };
  return { x, y: letterWidth * tapModel.referenceWidth * heightScale };
};

/** `rowEdges` starts at the top edge of `row`. */
const layOutRow = (
  state: KeyboardState,
  flags: Set<Flag>,
  row: Row,
  rowEdges: number[],
): Key[] => {
  const { width } = state.host;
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
    return createKey(state, flags, slot.key, {
      x: edges[index],
      y: rowEdges[0],
      width: edges[index + 1] - edges[index],
      height: rowEdges[slot.rowSpan] - rowEdges[0],
    });
  });
};

const layOutBoard = (state: KeyboardState): Board => {
  const flags = getBoardFlags(state);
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
        width: state.host.width,
        height: edges[index + 1] - edges[index],
      });
      keys.push(...gridPage.keys);
    }
    keys.push(...layOutRow(state, flags, row, edges.slice(index)));
  }

  const tapUnit = getTapUnit(state, heightScale);
  return {
    height,
    flags,
    keys,
    cells: keys.map((key) => key.cell),
    tapTargets:
      state.panel.name === "letters"
        ? createTapTargets(keys, state.records.keyOffsets, tapUnit.x)
        : [],
    tapUnit,
    page: gridPage.page,
    pageCount: gridPage.pageCount,
  };
};

export const getBoard = (state: KeyboardState): Board => {
  state.board ??= layOutBoard(state);
  return state.board;
};
