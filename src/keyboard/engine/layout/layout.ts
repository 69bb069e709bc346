import type { Rect } from "@/schema/geometry";
import type {
  KeyStyleName,
  PanelConfig,
  Row,
  Slot,
} from "@/schema/keyboardConfig";
import { SETTING_DEFINITIONS } from "@/schema/settings";

import { getLayoutFlags, matchesCondition } from "./flags";
import { type GridPage, layOutGrid } from "./grid";
import { createKey } from "./keys";
import { computePlacement, getGapArea, placeCell } from "./position";
import { computeSizing } from "./sizing";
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

/** `rowEdges` runs from the top edge of the slots' row to the keyboard's bottom. */
const layOutSlots = (
  input: LayoutInput,
  flags: Set<string>,
  rowSlots: Slot[],
  width: number,
  rowEdges: number[],
  keyStyle: KeyStyleName | null,
): Key[] => {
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
  const { environment, panel } = input;
  const { host, language, settings } = environment;
  const letterRows =
    settings.layout === "coding" ? language.coding : language.prose;
  const flags = getLayoutFlags(environment, input.stateFlags);
  if (letterRows.hasNarrowShift) flags.add("narrowShift");
  const rows = getRows(flags, panel.config);
  const sizingRows = rows.some((row) => row.flex > 0)
    ? getRows(flags, input.lettersPanel)
    : rows;
  const baseHeight = getSum(sizingRows.map((row) => row.height));
  const { height, deviceScale, heightPct, isLimitedByScreen } = computeSizing(
    host,
    settings,
    baseHeight,
  );
  const { min, max } = SETTING_DEFINITIONS.heightPct;
  if (heightPct <= min) flags.add("minHeight");
  if (heightPct === max || isLimitedByScreen) flags.add("maxHeight");

  const heightScale = height / baseHeight;
  const labelScale = Math.max(1, deviceScale);
  const placement = computePlacement(settings.position, host.width);
  const width = placement.keysWidth;
  const edges = computeEdges(
    height,
    rows.map((row) => row.height * (row.isScaled ? heightScale : deviceScale)),
    rows.map((row) => row.flex),
  );

  const keys: Key[] = [];
  const inactiveAreas: Rect[] = [];
  let gridPage: GridPage = { keys: [], page: 0, pageCount: 1, columnCount: 1 };
  for (const [index, { content, keyStyle }] of rows.entries()) {
    if (content.type !== "grid") {
      const slots =
        content.type === "slots"
          ? content.slots
          : letterRows.rows[content.index];
      keys.push(
        ...layOutSlots(
          input,
          flags,
          slots,
          width,
          edges.slice(index),
          keyStyle,
        ),
      );
    } else if (panel.config.grid !== null) {
      const frame = {
        x: 0,
        y: edges[index],
        width,
        height: edges[index + 1] - edges[index],
      };
      gridPage = layOutGrid(panel.config.grid, panel, frame, labelScale);
      keys.push(...gridPage.keys);
      inactiveAreas.push({ ...frame, width: host.width });
    }
  }
  if (gridPage.page > 0) flags.add("previousPage");
  if (gridPage.page < gridPage.pageCount - 1) flags.add("nextPage");
  for (const key of keys) key.cell = placeCell(placement, key);
  const gapArea = getGapArea(placement, height);
  if (gapArea !== null) inactiveAreas.push(gapArea);
  const noticeIndex = Math.max(
    0,
    rows.findIndex((row) => row.isUnderNotice),
  );

  return {
    height,
    flags,
    keys,
    cells: keys.map((key) => key.cell),
    inactiveAreas,
    letterWidth: letterRows.letterWidth * width,
    heightScale,
    heightPct,
    labelScale,
    languageName: language.nativeName,
    query: input.query,
    hasLetters: rows.some(({ content }) => content.type === "letters"),
    tapModelId: letterRows.tapModelId,
    noticeFrame: {
      x: 0,
      y: edges[noticeIndex],
      width: host.width,
      height: edges[noticeIndex + 1] - edges[noticeIndex],
    },
    page: gridPage.page,
    pageCount: gridPage.pageCount,
    columnCount: gridPage.columnCount,
  };
};
