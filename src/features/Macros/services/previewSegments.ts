import { truncateMiddle } from "@/common/textPreview";
import type { WallClock } from "@/keyboard/engine/macros/dateFormatting";
import { renderParts } from "@/keyboard/engine/macros/rendering";
import { readMacroParts } from "@/records/macros";
import { compileMacro } from "@/records/macroTemplate";
import type { LanguageConfig } from "@/schema/language";

import type { MacroDraft } from "./macroRecords";

const SEGMENT_UNITS = 400;

/** The preview never reads the clipboard, for which iOS would ask permission. */
const CLIPBOARD_PLACEHOLDER = "‹clipboard›";

/** Returns the text between the stops, or null if the template has a mistake. */
export const renderPreviewSegments = (
  draft: Pick<MacroDraft, "expansion" | "variables">,
  language: LanguageConfig,
  clock: WallClock,
): string[] | null => {
  const parts = readMacroParts(compileMacro(draft));
  if (parts === null) return null;
  return renderParts(parts, {
    language,
    letterCase: "unchanged",
    clock,
    clipboardText: CLIPBOARD_PLACEHOLDER,
    lineFormat: null,
  }).map((segment) => truncateMiddle(segment, SEGMENT_UNITS));
};
