import { METRICS } from "@/keyboard/config/parameters/metrics";
import { clamp } from "@/records/numbers";
import type { Box, KeyboardTheme, Label } from "@/schema/drawing";
import type { Rect } from "@/schema/geometry";

import { getCenter, insetRect } from "../geometry";
import { getVisibleText } from "../layout/variants";
import { isPassword } from "../policy";
import { getOverlayTop } from "../touch/popup";
import { getPendingOutput } from "../touch/swipes";
import type { Popup, Touch } from "../touch/types";
import { createBox, createLabel } from "./boxes";
import { drawPressedKey, drawTrackpad } from "./keys";
import type { DrawingContext } from "./types";

const drawOutlinedBox = (
  theme: KeyboardTheme,
  frame: Rect,
  labels: Label[],
): Box => ({
  ...createBox(frame, theme.styles.character, labels),
  radius: METRICS.overlayRadius,
  border: theme.outline,
});

const drawPreview = (
  { environment, theme }: DrawingContext,
  touch: Touch,
): Box => {
  const {
    previewWidth: width,
    previewHeight: height,
    previewLabelSize,
  } = METRICS;
  const { cell } = touch.key;
  const frame = {
    x: clamp(getCenter(cell).x - width / 2, 0, environment.host.width - width),
    y: getOverlayTop(environment, cell, height),
    width,
    height,
  };
  const label = createLabel(
    getVisibleText(getPendingOutput(touch)),
    frame,
    "regular",
    previewLabelSize,
    theme.styles.character.text,
  );
  return drawOutlinedBox(theme, frame, [label]);
};

const drawPopup = (theme: KeyboardTheme, touch: Touch, popup: Popup): Box[] => {
  const { font, size } = touch.key.definition.variants[0];
  const cells = popup.cells.map((cell, index) => {
    const style =
      index === popup.selectedIndex ? theme.styles.solid : theme.styles.flat;
    const label = createLabel(
      getVisibleText(popup.choices[index].label),
      cell,
      popup.isMenu ? "medium" : font,
      popup.isMenu ? METRICS.menuLabelSize : size,
      style.text,
    );
    return createBox(cell, { ...style, shadow: null }, [label]);
  });
  return [drawOutlinedBox(theme, popup.frame, []), ...cells];
};

const drawTouch = (context: DrawingContext, touch: Touch): Box[] => {
  const { host, settings } = context.environment;
  if (touch.mode.type === "cancelled") return [];
  if (touch.mode.type === "trackpad") return [drawTrackpad(context, touch.key)];
  const pressedKey = drawPressedKey(context, touch.key);
  if (touch.mode.type === "popup")
    return [
      ...pressedKey,
      ...drawPopup(context.theme, touch, touch.mode.popup),
    ];
  const showsPreview =
    touch.key.definition.behavior === "character" &&
    settings.popups &&
    !isPassword(host);
  return showsPreview
    ? [...pressedKey, drawPreview(context, touch)]
    : pressedKey;
};

/** The notice lasts until the next press, and touches pass through it. */
const drawNotice = (
  { environment: { host }, layout, theme }: DrawingContext,
  notice: string,
): Box => {
  const { noticeHeight, noticeLabelSize, keyInsetX } = METRICS;

  const frame = insetRect(
    host.allowsOverflow
      ? { x: 0, y: -noticeHeight, width: host.width, height: noticeHeight }
      : layout.noticeFrame,
    keyInsetX,
    keyInsetX,
  );
  return drawOutlinedBox(theme, frame, [
    createLabel(
      notice,
      frame,
      "medium",
      noticeLabelSize,
      theme.styles.character.text,
    ),
  ]);
};

export const drawOverlays = (
  context: DrawingContext,
  touch: Touch | null,
  notice: string | null,
): Box[] => {
  const overlays = touch === null ? [] : drawTouch(context, touch);
  if (notice !== null) overlays.push(drawNotice(context, notice));
  return overlays;
};
