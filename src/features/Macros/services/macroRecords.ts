import { LIMITS } from "@/records/limits";
import {
  containsUntypeableCharacter,
  createMacroId,
  findMacroFieldError,
  getTriggerKey,
  type MacroField,
} from "@/records/macroRules";
import type { Macro } from "@/records/macros";
import { containsWhitespace } from "@/records/characters";
import { formatTimestamp, writeRecord } from "@/records/record";
import { loadMacros } from "@/records/recovery";
import type { Graphemes } from "@/services/graphemes";
import type { SharedStore } from "@/services/sharedStore";

// Each function reads the record just before it writes, never a screen's copy.

export type MacroDraft = Pick<Macro, "trigger" | "expansion" | "enabled">;

export type MacroErrors = Record<MacroField, string | null>;

type SaveMacroResult =
  | { status: "saved" | "full" | "failed" }
  | { status: "invalid"; errors: MacroErrors };

export interface DeletedMacro {
  macro: Macro;
  index: number;
}

export const TRIGGER_CONFLICT_MESSAGE = "Trigger already used.";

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

/** Updates the macro `macroId`, or adds one at the top if there is none. */
export const saveMacro = (
  store: SharedStore,
  graphemes: Graphemes,
  draft: MacroDraft,
  macroId?: string,
): SaveMacroResult => {
  const { record, items } = loadMacros(store);
  const existing = items.find((macro) => macro.id === macroId);
  const others = items.filter((macro) => macro !== existing);

  const trigger = trimTrigger(draft.trigger);
  const errors: MacroErrors = {
    trigger:
      findMacroFieldError(graphemes, "trigger", trigger) ??
      (hasTrigger(others, trigger) ? TRIGGER_CONFLICT_MESSAGE : null),
    expansion: findMacroFieldError(graphemes, "expansion", draft.expansion),
  };
  if (errors.trigger || errors.expansion) return { status: "invalid", errors };
  if (!existing && items.length >= LIMITS.macroCount) return { status: "full" };

  const epochMs = Date.now();
  const saved: Macro = {
    id:
      existing?.id ??
      createMacroId(new Set(items.map(({ id }) => id)), epochMs),
    trigger,
    expansion: draft.expansion,
    enabled: draft.enabled,
    createdAt: existing?.createdAt ?? formatTimestamp(epochMs),
    updatedAt: formatTimestamp(epochMs),
  };
  const isSaved = writeRecord(store, record, {
    items: existing
      ? items.map((macro) => (macro === existing ? saved : macro))
      : [saved, ...items],
  });
  return { status: isSaved ? "saved" : "failed" };
};

export const setMacroEnabled = (
  store: SharedStore,
  macroId: string,
  enabled: boolean,
): boolean => {
  const { record, items } = loadMacros(store);
  const updatedAt = formatTimestamp(Date.now());
  return writeRecord(store, record, {
    items: items.map((macro) =>
      macro.id === macroId ? { ...macro, enabled, updatedAt } : macro,
    ),
  });
};

/** Returns the argument for `restoreMacro`, or null on failure. */
export const deleteMacro = (
  store: SharedStore,
  macroId: string,
): DeletedMacro | null => {
  const { record, items } = loadMacros(store);
  const index = items.findIndex((macro) => macro.id === macroId);
  if (index < 0) return null;
  const [macro] = items.splice(index, 1);
  return writeRecord(store, record, { items }) ? { macro, index } : null;
};

export const restoreMacro = (
  store: SharedStore,
  { macro, index }: DeletedMacro,
): "restored" | "conflict" | "full" | "failed" => {
  const { record, items } = loadMacros(store);
  if (hasTrigger(items, macro.trigger)) return "conflict";
  if (items.length >= LIMITS.macroCount) return "full";
  items.splice(index, 0, macro);
  return writeRecord(store, record, { items }) ? "restored" : "failed";
};
