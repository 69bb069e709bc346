import type { Rect } from "@/schema/geometry";
import type { Grid, KeyDefinition } from "@/schema/keyboardConfig";

import { formatItemLabel } from "./itemLabels";
import type { GridItem, Key, PanelState } from "./types";

export interface GridPage {
  keys: Key[];
  /** The cells of the last page that hold no item. */
  emptyCells: Rect[];
  /** `PanelState.page`, clamped to the pages that exist. */
  page: number;
  pageCount: number;
}

const BACKGROUND_ITEM: GridItem = {
  id: "grid",
  label: null,
  outputs: [""],
  isPinned: false,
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
  isRemappable: false,
  style: null,
  restriction: null,
});

/** Returns an invisible key for `cell`, on which a swipe still turns the page. */
export const createBackgroundKey = (grid: Grid, cell: Rect): Key =>
  createItemKey(BACKGROUND_ITEM, { ...grid.emptyKey, variants: [] }, cell);

export const layOutGrid = (
  grid: Grid,
  panel: PanelState,
  frame: Rect,
): GridPage => {
  if (panel.items.length === 0) {
    const keys = [createItemKey(BACKGROUND_ITEM, grid.emptyKey, frame)];
    return { keys, emptyCells: [], page: 0, pageCount: 1 };
  }
  const columnCount = Math.max(1, Math.floor(frame.width / grid.minCellWidth));
  const rowCount = Math.max(1, Math.floor(frame.height / grid.minCellHeight));
  const pageSize = columnCount * rowCount;
  const pageCount = Math.ceil(panel.items.length / pageSize);
  const page = Math.min(panel.page, pageCount - 1);
  const width = frame.width / columnCount;
  const height = frame.height / rowCount;

  const cells = Array.from({ length: pageSize }, (_, index) => ({
    x: frame.x + (index % columnCount) * width,
    y: frame.y + Math.floor(index / columnCount) * height,
    width,
    height,
  }));
  const keys = panel.items
    .slice(page * pageSize, (page + 1) * pageSize)
    .map((item, index) =>
      createItemKey(
        item,
        item.isPinned ? grid.pinnedItemKey : grid.itemKey,
        cells[index],
      ),
    );
  return { keys, emptyCells: cells.slice(keys.length), page, pageCount };
};
