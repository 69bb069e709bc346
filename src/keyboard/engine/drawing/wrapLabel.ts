import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { KeyStyle, Label } from "@/schema/drawing";
import type { LabelFormat } from "@/schema/keyboardConfig";
import type { Graphemes } from "@/services/graphemes";

import { insetRect } from "../geometry";

/** Links and paths tend to differ at the end, so a long label keeps it. */
const splitStartAndEnd = (
  characters: string[],
  columnCount: number,
): string[][] => {
  const spaceIndex =
    characters.length > columnCount
      ? characters.lastIndexOf(" ", columnCount)
      : -1;
  const breaksAtSpace = spaceIndex > columnCount / 2;
  const rest = characters.slice(breaksAtSpace ? spaceIndex + 1 : columnCount);
  return [
    characters.slice(0, breaksAtSpace ? spaceIndex : columnCount),
    rest.length > columnCount
      ? ["…", ...rest.slice(rest.length + 1 - columnCount)]
      : rest,
  ];
};

const splitTitle = (characters: string[], columnCount: number): string[][] => {
  const spaceIndex = characters.indexOf(" ");
  if (spaceIndex < 0) return [characters];
  const rest = characters.slice(spaceIndex + 1);
  return [
    characters.slice(0, spaceIndex),
    rest.length > columnCount ? [...rest.slice(0, columnCount - 1), "…"] : rest,
  ];
};

/** Returns the lines of `label`. */
export const wrapLabel = (
  graphemes: Graphemes,
  label: Label,
  format: LabelFormat,
  style: KeyStyle,
): Label[] => {
  if (format === "centered") return [label];
  const frame = insetRect(label.frame, METRICS.clipPadding, 0);
  const columnCount = Math.max(
    1,
    Math.floor(frame.width / (label.size * METRICS.monospaceGlyphWidth)),
  );
  const splitLabel = format === "titled" ? splitTitle : splitStartAndEnd;
  const lines = splitLabel(graphemes.split(label.text), columnCount).filter(
    (line) => line.length > 0,
  );
  const height = Math.min(label.size * METRICS.lineSpacing, frame.height / 2);
  const top = frame.y + (frame.height - lines.length * height) / 2;
  return lines.map((line, index) => ({
    ...label,
    text: line.join(""),
    frame: { ...frame, y: top + index * height, height },
    color: format === "titled" && index > 0 ? style.hint : label.color,
    align: "left",
  }));
};
