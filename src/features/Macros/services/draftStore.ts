import { createStore, type StoreApi } from "zustand";

import { MACRO_FIELDS, type MacroField } from "@/records/macroRules";

import type { MacroDraft, MacroErrors } from "./macroRecords";

interface DraftState {
  draft: MacroDraft;
  errors: MacroErrors;
  hasChanges: boolean;
  /**
   * Accepts text somewhat over the limit, so that the user can shorten it.
   * Text over `maxUnits` is refused unread, and the field keeps its value.
   */
  setText: (field: MacroField, text: string) => void;
  setEnabled: (enabled: boolean) => void;
  setErrors: (errors: MacroErrors) => void;
}

/**
 * Returns the input's `maxLength`. An input lays out a paste before reporting
 * it, so it must truncate a huge one, to a length that `setText` still refuses.
 */
export const getMaxInputUnits = (field: MacroField): number =>
  2 * MACRO_FIELDS[field].maxUnits;

const EMPTY_DRAFT: MacroDraft = { trigger: "", expansion: "", enabled: true };

export const createDraftStore = (
  initial: MacroDraft = EMPTY_DRAFT,
): StoreApi<DraftState> =>
  createStore<DraftState>((set, get) => {
    const updateDraft = (changes: Partial<MacroDraft>): void => {
      const draft = { ...get().draft, ...changes };
      const hasChanges =
        draft.trigger !== initial.trigger ||
        draft.expansion !== initial.expansion ||
        draft.enabled !== initial.enabled;
      set({ draft, hasChanges });
    };
    return {
      draft: initial,
      errors: { trigger: null, expansion: null },
      hasChanges: false,
      setText: (field, text) => {
        const { maxUnits, lengthError } = MACRO_FIELDS[field];
        const isAccepted = text.length <= maxUnits;
        const error = isAccepted
          ? null
          : `That's too long to paste. ${lengthError}`;
        set({ errors: { ...get().errors, [field]: error } });
        if (isAccepted) updateDraft({ [field]: text });
      },
      setEnabled: (enabled) => updateDraft({ enabled }),
      setErrors: (errors) => set({ errors }),
    };
  });
