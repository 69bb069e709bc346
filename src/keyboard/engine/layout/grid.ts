import type { Grid } from "@/schema/keyboardConfig";

import type { Rect } from "@/schema/geometry";
import type { PanelState } from "../state";
import type { Key } from "./types";

export interface GridPage {
  keys: Key[];
  /** `PanelState.page`, clamped to the pages that exist. */
  page: number;
  pageCount: number;
}

export const layOutGrid = (
  grid: Grid,
  panel: PanelState,
  frame: Rect,
): GridPage => {
  const columnCount = Math.max(1, Math.floor(frame.width / grid.minCellWidth));
  const rowCount = Math.max(1, Math.floor(frame.height / grid.minCellHeight));
  const pageSize = columnCount * rowCount;
  const pageCount = Math.max(1, Math.ceil(panel.items.length / pageSize));
  const page = Math.min(panel.page, pageCount - 1);
  const width = frame.width / columnCount;
  const height = frame.height / rowCount;

  const keys = panel.items
    .slice(page * pageSize, (page + 1) * pageSize)
    .map(({ id, label, outputs, isPinned }, index): Key => ({
      id,
      definition: isPinned ? grid.pinnedItemKey : grid.itemKey,
      cell: {
        x: frame.x + (index % columnCount) * width,
        y: frame.y + Math.floor(index / columnCount) * height,
        width,
        height,
      },
      position: null,
      label,
      outputs,
      shiftedOutputs: outputs,
      restriction: null,
    }));
  return { keys, page, pageCount };
};
