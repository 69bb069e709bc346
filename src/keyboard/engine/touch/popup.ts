import { GESTURES } from "@/keyboard/config/parameters/gestures";
import { METRICS } from "@/keyboard/config/parameters/metrics";
import { clamp } from "@/records/numbers";

import type { Environment } from "../environment";
import type { Rect } from "@/schema/geometry";
import {
  containsPoint,
  findNearestIndex,
  getCenter,
  insetRect,
} from "../geometry";
import { listPopupChoices } from "../layout/choices";
import type { Key } from "../layout/types";
import { hasTravelled } from "./swipes";
import type { Popup, Touch } from "./types";

/** Such a menu can delete its item, so only a deliberate slide selects from it. */
const hasItemMenu = ({ definition }: Key): boolean =>
  definition.behavior === "grid" && definition.menu.length > 0;

/** Returns the top edge for a preview or popup of `height` above `cell`. */
export const getOverlayTop = (
  environment: Environment,
  cell: Rect,
  height: number,
): number => {
  if (!environment.host.allowsOverflow) return Math.max(0, cell.y - height);
  const isRaised =
    environment.settings.heightPct < METRICS.raisedPopupHeightPct;
  return (isRaised ? 0 : cell.y) - height;
};

/**
 * Puts the first choice nearest to the held key. The others follow toward
 * the middle of the keyboard, then wrap upward.
 */
export const createPopup = (
  environment: Environment,
  keyboardHeight: number,
  { key, outputs }: Touch,
): Popup => {
  const { cell } = key;
  const choices = listPopupChoices(key, outputs);
  const isMenu = key.definition.menu.length > 0;
  const padding = METRICS.popupPadding;
  const width = isMenu ? METRICS.menuCellWidth : METRICS.popupCellWidth;
  const { host } = environment;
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
    choices.length / Math.max(1, Math.floor(maxWidth / width)),
  );
  const columnCount = Math.ceil(choices.length / rowCount);

  const maxHeight = host.allowsOverflow
    ? METRICS.overflowHeight
    : keyboardHeight;
  const height = Math.min(
    METRICS.popupCellHeight,
    (maxHeight - 2 * padding) / rowCount,
  );
  const top =
    getOverlayTop(environment, cell, rowCount * height + 2 * padding) + padding;
  const firstRow = clamp(
    Math.floor((center.y - top) / height),
    0,
    rowCount - 1,
  );

  const cells = choices.map((_, index) => {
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
    choices,
    isMenu,
    cells,
    selectedIndex: hasItemMenu(key) ? null : 0,
  };
};

/** A pointer selects from the popup, from the held key's row or from the row above. */
export const findPopupSelection = (
  popup: Popup,
  touch: Touch,
): number | null => {
  const { frame } = popup;
  const { position } = touch;
  const { cell } = touch.key;
  if (hasItemMenu(touch.key)) {
    return touch.hasLeftStart && containsPoint(frame, position)
      ? findNearestIndex(popup.cells, position)
      : null;
  }
  const margin = METRICS.popupMargin;
  if (!hasTravelled(touch, GESTURES.popupSlop)) return 0;
  if (
    !containsPoint(frame, position) &&
    containsPoint(insetRect(cell, 0, -margin), position)
  )
    return 0;

  const keyRows = {
    ...frame,
    y: cell.y - cell.height,
    height: 2 * cell.height,
  };
  const isInside = [frame, keyRows].some((area) =>
    containsPoint(insetRect(area, -margin, -margin), position),
  );
  return isInside ? findNearestIndex(popup.cells, position) : null;
};
