import { alignToCodePoint } from "@/records/characters";
import { CURSOR_MARK, splitAtCursorMark } from "@/records/macros";

/**
 * Puts the cursor mark at the UTF-16 offset `index`. Only the first mark has an
 * effect, so an existing one moves.
 */
export const setCursorMark = (expansion: string, index: number): string => {
  const { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  const text = beforeCursor + afterCursor;
  const markIndex = beforeCursor.length;
  const target = alignToCodePoint(
    text,
    index > markIndex ? Math.max(markIndex, index - CURSOR_MARK.length) : index,
  );
  return text.slice(0, target) + CURSOR_MARK + text.slice(target);
};
