import { METRICS } from "@/keyboard/config/parameters/metrics";
import type {
  KeyStyleName,
  PanelConfig,
  Row,
  Slot,
} from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import { getLayoutFlags, matchesCondition } from "./flags";
import { type GridPage, layOutGrid } from "./grid";
import { createKey } from "./keys";
import type { ComputedLayout, Key, LayoutInput } from "./types";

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

const getRows = (flags: Set<string>, panel: PanelConfig): Row[] =>
  panel.rows.filter((row) => matchesCondition(flags, row.condition));

const getHeight = (
  { host, settings }: Environment,
  baseHeight: number,
): number => {
  const height = (baseHeight * settings.heightPct) / 100;
  if (!host.isLandscape) return height;
  return Math.min(
    height * METRICS.landscapeScale,
    host.screenHeight * METRICS.maxLandscapeScreenShare,
  );
};

/** `rowEdges` runs from the top edge of the slots' row to the keyboard's bottom. */
const layOutSlots = (
  input: LayoutInput,
  flags: Set<string>,
  rowSlots: Slot[],
  rowEdges: number[],
  keyStyle: KeyStyleName | null,
): Key[] => {
  const { width } = input.environment.host;
  const slots = rowSlots.filter((slot) =>
    matchesCondition(flags, slot.condition),
  );
  const edges = computeEdges(
    width,
    slots.map((slot) => slot.width * width),
    slots.map((slot) => slot.flex),
  );
  return slots.flatMap((slot, index) => {
    if (slot.keyId === null) return [];
    const cell = {
      x: edges[index],
      y: rowEdges[0],
      width: edges[index + 1] - edges[index],
      height: rowEdges[slot.rowSpan] - rowEdges[0],
    };
    const position = {
      row: rowEdges.length - 2,
      x: (edges[index] + edges[index + 1]) / 2 / width,
    };
    return createKey(input, flags, slot.keyId, cell, position, keyStyle);
  });
};

export const computeLayout = (input: LayoutInput): ComputedLayout => {
  const { environment, panel, language } = input;
  const { host, settings } = environment;
  const letterRows =
    settings.layout === "coding" ? language.coding : language.prose;
  const flags = getLayoutFlags(environment, panel.category);
  const baseHeight = getSum(
    getRows(flags, input.lettersPanel).map((row) => row.height),
  );
  const height = getHeight(environment, baseHeight);
  const heightScale = height / baseHeight;
  const fixedScale = host.isLandscape ? METRICS.landscapeScale : 1;
  const rows = getRows(flags, panel.config);
  const edges = computeEdges(
    height,
    rows.map((row) => row.height * (row.isScaled ? heightScale : fixedScale)),
    rows.map((row) => row.flex),
  );

  const keys: Key[] = [];
  let gridPage: GridPage = { keys: [], emptyCells: [], page: 0, pageCount: 1 };
  for (const [index, { content, keyStyle }] of rows.entries()) {
    if (content.type !== "grid") {
      const slots =
        content.type === "slots"
          ? content.slots
          : letterRows.rows[content.index];
      keys.push(
        ...layOutSlots(input, flags, slots, edges.slice(index), keyStyle),
      );
    } else if (panel.config.grid !== null) {
      gridPage = layOutGrid(panel.config.grid, panel, {
        x: 0,
        y: edges[index],
        width: host.width,
        height: edges[index + 1] - edges[index],
      });
      keys.push(...gridPage.keys);
    }
  }

  return {
    height,
    flags,
    keys,
    cells: keys.map((key) => key.cell),
    inactiveAreas: gridPage.emptyCells,
    letterWidth: letterRows.letterWidth * host.width,
    heightScale,
    hasLetters: rows.some(({ content }) => content.type === "letters"),
    tapModelId: letterRows.tapModelId,
    noticeTop: edges[rows.findIndex((row) => row.isUnderNotice)] ?? 0,
    page: gridPage.page,
    pageCount: gridPage.pageCount,
  };
};
