import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { METRICS } from "@/keyboard/config/parameters/metrics";
import { clamp } from "@/records/limits";

import { getLayout } from "../layout/layout";
import type { Rect } from "@/schema/geometry";
import {
  containsPoint,
  findNearestIndex,
  getCenter,
  insetRect,
} from "../geometry";
import type { KeyboardState } from "../state";
import type { Popup, Touch } from "./types";

/** Returns the top edge for a preview or popup of `height` above `cell`. */
export const getOverlayTop = (
  state: KeyboardState,
  cell: Rect,
  height: number,
): number => {
  if (!state.environment.host.allowsOverflow)
    return Math.max(0, cell.y - height);
  const isRaised =
    state.environment.settings.heightPct < METRICS.raisedPopupHeightPct;
  return (isRaised ? 0 : cell.y) - height;
};

/**
 * Puts the first character nearest to the held key. The others follow toward
 * the middle of the keyboard, then wrap upward.
 */
export const createPopup = (
  state: KeyboardState,
  cell: Rect,
  characters: string[],
): Popup => {
  const { popupPadding: padding, popupCellWidth: width } = METRICS;
  const { host } = state.environment;
  const center = getCenter(cell);
  const growsRight = center.x < host.width / 2;
  const firstX = clamp(
    center.x - width / 2,
    padding,
    host.width - padding - width,
  );
  const maxWidth = growsRight
    ? host.width - padding - firstX
    : firstX + width - padding;
  const rowCount = Math.ceil(
    characters.length / Math.max(1, Math.floor(maxWidth / width)),
  );
  const columnCount = Math.ceil(characters.length / rowCount);

  const maxHeight = host.allowsOverflow
    ? METRICS.overflowHeight
    : getLayout(state).height;
  const height = Math.min(
    METRICS.popupCellHeight,
    (maxHeight - 2 * padding) / rowCount,
  );
  const top =
    getOverlayTop(state, cell, rowCount * height + 2 * padding) + padding;
  const firstRow = clamp(
    Math.floor((center.y - top) / height),
    0,
    rowCount - 1,
  );

  const cells = characters.map((_, index) => {
    const column = (index % columnCount) * (growsRight ? 1 : -1);
    const row =
      (firstRow - Math.floor(index / columnCount) + rowCount) % rowCount;
    return { x: firstX + column * width, y: top + row * height, width, height };
  });
  const content = {
    x: growsRight ? firstX : firstX - (columnCount - 1) * width,
    y: top,
    width: columnCount * width,
    height: rowCount * height,
  };
  return {
    frame: insetRect(content, -padding, -padding),
    characters,
    cells,
    selectedIndex: 0,
  };
};

/** The area below the popup, down to the held key's row, counts as inside it. */
export const findPopupSelection = (
  popup: Popup,
  { key, start, position }: Touch,
): number | null => {
  const travel = Math.max(
    Math.abs(position.x - start.x),
    Math.abs(position.y - start.y),
  );
  if (travel < GESTURES.popupSlop) return 0;
  const { frame } = popup;
  if (!containsPoint(frame, position) && containsPoint(key.cell, position))
    return 0;

  const hitArea = insetRect(frame, -METRICS.popupMargin, -METRICS.popupMargin);
  hitArea.height = Math.max(
    hitArea.height,
    key.cell.y + key.cell.height - hitArea.y,
  );
  return containsPoint(hitArea, position)
    ? findNearestIndex(popup.cells, position)
    : null;
};
