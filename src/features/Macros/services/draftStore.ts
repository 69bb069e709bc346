import { createStore, type StoreApi } from "zustand";

import type { MacroField } from "@/records/macroRules";

import type { MacroDraft, MacroErrors } from "./macroRecords";

interface DraftState {
  draft: MacroDraft;
  errors: MacroErrors;
  hasChanges: boolean;
  /** Accepts text over the limit, so that the user can shorten it. */
  setText: (field: MacroField, text: string) => void;
  setEnabled: (enabled: boolean) => void;
  setErrors: (errors: MacroErrors) => void;
}

export type DraftStore = StoreApi<DraftState>;

const EMPTY_DRAFT: MacroDraft = { trigger: "", expansion: "", enabled: true };

export const createDraftStore = (
  initial: MacroDraft = EMPTY_DRAFT,
): DraftStore =>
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
        set({ errors: { ...get().errors, [field]: null } });
        updateDraft({ [field]: text });
      },
      setEnabled: (enabled) => updateDraft({ enabled }),
      setErrors: (errors) => set({ errors }),
    };
  });
