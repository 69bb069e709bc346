import type { Rect } from "@/schema/geometry";
import type { Grid, KeyDefinition } from "@/schema/keyboardConfig";

import { formatItemLabel } from "./itemLabels";
import type { GridItem, Key, PanelState } from "./types";

export interface GridPage {
  keys: Key[];
  /** `PanelState.page`, clamped to the pages that exist. */
  page: number;
  pageCount: number;
  columnCount: number;
}

interface PlacedItem {
  item: GridItem;
  definition: KeyDefinition;
  /** Counts cells in reading order, across all pages. */
  cellIndex: number;
  columnSpan: number;
}

const BACKGROUND_ITEM: GridItem = {
  id: "grid",
  kind: "emoji",
  label: null,
  outputs: [""],
};

const createItemKey = (
  { id, label, outputs }: GridItem,
  definition: KeyDefinition,
  cell: Rect,
): Key => ({
  id,
  definition,
  cell,
  position: null,
  label: label === null ? null : formatItemLabel(label),
  outputs,
  shiftedOutputs: outputs,
  sideOutputs: [],
  shiftedSideOutputs: [],
  swipes: [],
  isRemappable: false,
  style: null,
  restriction: null,
});

/** Returns an invisible key for `cell`, on which a swipe still turns the page. */
export const createBackgroundKey = (grid: Grid, cell: Rect): Key =>
  createItemKey(
    BACKGROUND_ITEM,
    { ...grid.categories[0].emptyKey, variants: [] },
    cell,
  );

/** An item that does not fit into the rest of a row starts the next. */
const placeItems = (
  grid: Grid,
  items: GridItem[],
  columnCount: number,
): PlacedItem[] => {
  const placedItems: PlacedItem[] = [];
  let cellIndex = 0;
  for (const item of items) {
    const itemKey = grid.itemKeys.find(({ kind }) => kind === item.kind);
    if (itemKey === undefined) continue;
    const columnSpan = Math.min(itemKey.columnSpan, columnCount);
    const freeCount = columnCount - (cellIndex % columnCount);
    if (columnSpan > freeCount) cellIndex += freeCount;
    placedItems.push({
      item,
      definition: itemKey.definition,
      cellIndex,
      columnSpan,
    });
    cellIndex += columnSpan;
  }
  return placedItems;
};

export const layOutGrid = (
  grid: Grid,
  panel: PanelState,
  frame: Rect,
  cellScale: number,
): GridPage => {
  const columnCount = Math.max(
    1,
    Math.floor(frame.width / (grid.minCellWidth * cellScale)),
  );
  const rowCount = Math.max(
    1,
    Math.floor(frame.height / (grid.minCellHeight * cellScale)),
  );
  const items = placeItems(grid, panel.items, columnCount);
  if (items.length === 0) {
    const { emptyKey } = grid.categories[panel.category];
    return {
      keys: [createItemKey(BACKGROUND_ITEM, emptyKey, frame)],
      page: 0,
      pageCount: 1,
      columnCount,
    };
  }

  const pageSize = columnCount * rowCount;
  const getPage = ({ cellIndex }: PlacedItem): number =>
    Math.floor(cellIndex / pageSize);
  const pageCount = getPage(items[items.length - 1]) + 1;
  const page = Math.min(panel.page, pageCount - 1);
  const width = frame.width / columnCount;
  const height = frame.height / rowCount;
  const keys = items
    .filter((item) => getPage(item) === page)
    .map(({ item, definition, cellIndex, columnSpan }) =>
      createItemKey(item, definition, {
        x: frame.x + (cellIndex % columnCount) * width,
        y: frame.y + Math.floor((cellIndex % pageSize) / columnCount) * height,
        width: columnSpan * width,
        height,
      }),
    );
  return { keys, page, pageCount, columnCount };
};
