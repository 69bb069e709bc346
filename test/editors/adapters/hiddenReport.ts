import { EMPTY_FIELD_TEXT } from "@/keyboard/view/fieldText";
import type { FieldReport, ReportSource } from "@/schema/events";

/** At `selectionStart` 0, a field that hides its text looks like an empty one. */
export const createHiddenReport = (
  selectionStart: number,
  source: ReportSource,
): FieldReport => {
  const looksEmpty = selectionStart === 0;
  return {
    ...EMPTY_FIELD_TEXT,
    source,
    isReadable: looksEmpty,
    reachesStart: looksEmpty,
    reachesEnd: looksEmpty,
  };
};
