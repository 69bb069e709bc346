import { METRICS } from "@/keyboard/config/parameters/metrics";
import { clamp } from "@/records/limits";

import type { Rect } from "@/schema/geometry";
import { getCenter, insetRect } from "../geometry";
import { isPassword } from "../policy";
import type { KeyboardState } from "../state";
import { getOverlayTop } from "../touch/popup";
import { getPendingOutput } from "../touch/swipes";
import type { Popup, Touch } from "../touch/types";
import { createBox, createLabel, getTheme } from "./boxes";
import { drawPressedKey } from "./keys";
import type { Box, Label } from "@/schema/drawing";

const drawOutlinedBox = (
  state: KeyboardState,
  frame: Rect,
  labels: Label[],
): Box => {
  const theme = getTheme(state);
  return {
    ...createBox(frame, theme.styles.character, labels),
    radius: METRICS.overlayRadius,
    border: theme.outline,
  };
};

const drawPreview = (state: KeyboardState, touch: Touch): Box => {
  const {
    previewWidth: width,
    previewHeight: height,
    previewLabelSize,
  } = METRICS;
  const { cell } = touch.key;
  const frame = {
    x: clamp(
      getCenter(cell).x - width / 2,
      0,
      state.environment.host.width - width,
    ),
    y: getOverlayTop(state, cell, height),
    width,
    height,
  };
  const color = getTheme(state).styles.character.text;
  const label = createLabel(
    getPendingOutput(touch),
    frame,
    "regular",
    previewLabelSize,
    color,
  );
  return drawOutlinedBox(state, frame, [label]);
};

const drawPopup = (state: KeyboardState, touch: Touch, popup: Popup): Box[] => {
  const { styles } = getTheme(state);
  const { font, size } = touch.key.definition.variants[0];
  const cells = popup.cells.map((cell, index) => {
    const style = index === popup.selectedIndex ? styles.solid : styles.flat;
    const label = createLabel(
      popup.characters[index],
      cell,
      font,
      size,
      style.text,
    );
    return createBox(cell, { ...style, shadow: null }, [label]);
  });
  return [drawOutlinedBox(state, popup.frame, []), ...cells];
};

const drawTouch = (state: KeyboardState, touch: Touch): Box[] => {
  const pressedKey = drawPressedKey(state, touch.key);
  if (touch.mode.type === "popup")
    return [...pressedKey, ...drawPopup(state, touch, touch.mode.popup)];
  const showsPreview =
    touch.key.definition.behavior === "character" &&
    state.environment.settings.popups &&
    !isPassword(state.environment.host);
  return showsPreview ? [...pressedKey, drawPreview(state, touch)] : pressedKey;
};

/** The notice lasts until the next press, and touches pass through it. */
const drawNotice = (state: KeyboardState, notice: string): Box => {
  const { host } = state.environment;
  const { noticeHeight, noticeLabelSize, keyInsetX } = METRICS;
  const y = host.allowsOverflow ? -noticeHeight : 0;
  const frame = insetRect(
    { x: 0, y, width: host.width, height: noticeHeight },
    keyInsetX,
    keyInsetX,
  );
  const color = getTheme(state).styles.character.text;
  return drawOutlinedBox(state, frame, [
    createLabel(notice, frame, "medium", noticeLabelSize, color),
  ]);
};

export const drawOverlays = (state: KeyboardState): Box[] => {
  const overlays = state.touch === null ? [] : drawTouch(state, state.touch);
  if (state.output.notice !== null)
    overlays.push(drawNotice(state, state.output.notice));
  return overlays;
};
