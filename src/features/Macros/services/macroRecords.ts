import type { RestoreResult } from "@/context/OverlayContext";
import { containsWhitespace } from "@/records/characters";
import {
  containsUntypeableCharacter,
  createMacroId,
  findMacroFieldError,
  getTriggerKey,
  type MACRO_CONTENT_FIELDS,
  type MacroField,
} from "@/records/macroRules";
import { compileMacro, findTemplateError } from "@/records/macroTemplate";
import { formatTimestamp } from "@/records/record";
import { loadMacros, saveMacros } from "@/records/recovery";
import type { WriteFailure } from "@/records/saveFailure";
import { LIMITS } from "@/schema/limits";
import type { Macro, WriteResult } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

// Each function reads the record just before it writes, never a screen's copy.

export type MacroDraft = Pick<
  Macro,
  "trigger" | (typeof MACRO_CONTENT_FIELDS)[number]
>;

export type MacroErrors = Record<MacroField, string | null>;

type SaveMacroResult =
  | { status: WriteResult | "macroLimit" }
  | { status: "invalid"; errors: MacroErrors };

interface DeletedMacro {
  macro: Macro;
  index: number;
}

export const MACRO_LIMIT_MESSAGE = `You can have at most ${LIMITS.macroCount} macros. Delete one to add another.`;

const isVisible = (character: string): boolean =>
  !containsWhitespace(character) && !containsUntypeableCharacter(character);

/** Removes the whitespace and zero-width marks around a pasted trigger. */
export const trimTrigger = (text: string): string => {
  let start = 0;
  let end = text.length;
  while (start < end && !isVisible(text[start])) start += 1;
  while (start < end && !isVisible(text[end - 1])) end -= 1;
  return text.slice(start, end);
};

const hasTrigger = (macros: Macro[], trigger: string): boolean => {
  const key = getTriggerKey(trigger);
  return macros.some((macro) => getTriggerKey(macro.trigger) === key);
};

/** Replaces the item with the id of `macro`, or else adds `macro` at the top. */
export const upsertMacro = (items: Macro[], macro: Macro): Macro[] => {
  const existing = items.find(({ id }) => id === macro.id);
  return existing
    ? items.map((item) => (item === existing ? macro : item))
    : [macro, ...items];
};

/** Updates the macro `macroId`, or adds one at the top if there is none. */
export const saveMacro = (
  store: SharedStore,
  graphemes: Graphemes,
  draft: MacroDraft,
  macroId?: string,
): SaveMacroResult => {
  const list = loadMacros(store);
  const { items } = list;
  const existing = items.find((macro) => macro.id === macroId);
  const others = items.filter((macro) => macro !== existing);

  // A trigger of invisible characters only is reported as such, not as empty.
  const trigger = trimTrigger(draft.trigger) || draft.trigger.trim();
  const errors: MacroErrors = {
    trigger:
      findMacroFieldError(graphemes, "trigger", trigger) ??
      (hasTrigger(others, trigger) ? "Trigger already used." : null),
    expansion:
      findMacroFieldError(graphemes, "expansion", draft.expansion) ??
      findTemplateError(draft),
  };
  if (errors.trigger || errors.expansion) return { status: "invalid", errors };
  if (!existing && items.length >= LIMITS.macroCount) {
    return { status: "macroLimit" };
  }

  const epochMs = Date.now();
  const saved: Macro = compileMacro({
    ...draft,
    id:
      existing?.id ??
      createMacroId(new Set(items.map(({ id }) => id)), epochMs),
    trigger,
    createdAt: existing?.createdAt ?? formatTimestamp(epochMs),
    updatedAt: formatTimestamp(epochMs),
  });
  return { status: saveMacros(store, list, upsertMacro(items, saved)) };
};

export const setMacroEnabled = (
  store: SharedStore,
  macroId: string,
  enabled: boolean,
): WriteResult => {
  const list = loadMacros(store);
  const updatedAt = formatTimestamp(Date.now());
  const items = list.items.map((macro) =>
    macro.id === macroId ? { ...macro, enabled, updatedAt } : macro,
  );
  return saveMacros(store, list, items);
};

/** On success, returns the argument for `restoreMacro`. */
export const deleteMacro = (
  store: SharedStore,
  macroId: string,
): DeletedMacro | WriteFailure => {
  const list = loadMacros(store);
  const index = list.items.findIndex((macro) => macro.id === macroId);
  if (index < 0) return "failed";
  const items = [...list.items];
  const [macro] = items.splice(index, 1);
  const result = saveMacros(store, list, items);
  return result === "saved" ? { macro, index } : result;
};

export const restoreMacro = (
  store: SharedStore,
  { macro, index }: DeletedMacro,
): RestoreResult => {
  const list = loadMacros(store);
  const items = [...list.items];
  if (hasTrigger(items, macro.trigger)) {
    return { message: "Not restored: another macro now has that trigger." };
  }
  if (items.length >= LIMITS.macroCount) {
    return { message: MACRO_LIMIT_MESSAGE };
  }
  items.splice(index, 0, macro);
  return saveMacros(store, list, items);
};
