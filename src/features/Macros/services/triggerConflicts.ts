import {
  applyLetterCase,
  LETTER_CASES,
} from "@/keyboard/engine/macros/letterCase";
import {
  buildMacroIndex,
  findMacro,
  foldCase,
  type MacroIndex,
} from "@/keyboard/engine/macros/triggers";
import { getTriggerKey } from "@/records/macroRules";
import type { LanguageConfig } from "@/schema/language";
import type { Macro } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

/** Typing `spelling`, which should fire `shadowed`, fires `fired` instead. */
interface TriggerConflict {
  shadowed: Macro;
  spelling: string;
  fired: Macro;
}

/** Lists the distinct spellings of the trigger that fire `macro`. */
const listSpellings = (
  language: LanguageConfig,
  { trigger, propagateCase }: Pick<Macro, "trigger" | "propagateCase">,
): string[] => {
  const text = getTriggerKey(trigger);
  if (!propagateCase) return [text];
  return [
    ...new Set(
      LETTER_CASES.map((letterCase) =>
        applyLetterCase(language, letterCase, text),
      ),
    ),
  ];
};

/** Types `spelling` and a space as the keyboard would. */
const findFiredMacro = (
  index: MacroIndex,
  language: LanguageConfig,
  graphemes: Graphemes,
  spelling: string,
): Macro | null => {
  let before = "";
  for (const character of `${spelling} `) {
    const match = findMacro(
      index,
      language,
      graphemes,
      before,
      before.length,
      false,
      character,
    );
    if (match !== null) return match.macro;
    before += character;
  }
  return null;
};

const findConflicts = (
  language: LanguageConfig,
  graphemes: Graphemes,
  macros: Macro[],
  edited: Macro,
): TriggerConflict[] => {
  const foldTrigger = ({ trigger }: Macro): string =>
    foldCase(language, getTriggerKey(trigger));
  const editedTrigger = foldTrigger(edited);
  const overlapping = macros.filter((macro) => {
    const trigger = foldTrigger(macro);
    return trigger.includes(editedTrigger) || editedTrigger.includes(trigger);
  });
  const index = buildMacroIndex(overlapping, language);
  return index.enabledMacros.flatMap((shadowed) => {
    for (const spelling of listSpellings(language, shadowed)) {
      const fired =
        findFiredMacro(index, language, graphemes, spelling) ?? shadowed;
      if (fired !== shadowed && (fired === edited || shadowed === edited))
        return { shadowed, spelling, fired };
    }
    return [];
  });
};

/**
 * Returns a warning if `edited`, which is one of `macros`, keeps another macro
 * from firing or is kept from firing. Otherwise returns null.
 */
export const describeTriggerConflicts = (
  language: LanguageConfig,
  graphemes: Graphemes,
  macros: Macro[],
  edited: Macro,
): string | null => {
  const conflicts = findConflicts(language, graphemes, macros, edited);
  if (conflicts.length === 0) return null;
  const { shadowed, spelling, fired } =
    conflicts.find((conflict) => conflict.shadowed === edited) ?? conflicts[0];
  // Save reports a repeated trigger as an error.
  if (getTriggerKey(shadowed.trigger) === getTriggerKey(fired.trigger))
    return null;
  const warning = listSpellings(language, fired).includes(spelling)
    ? `Typing “${spelling}” expands the macro “${fired.trigger}”, not “${shadowed.trigger}”.`
    : `“${fired.trigger}” expands at once, before you can finish typing “${spelling}”.`;
  return conflicts.length === 1
    ? warning
    : `${warning} In all, ${conflicts.length} triggers are affected.`;
};
