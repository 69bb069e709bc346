import { createStore, type StoreApi } from "zustand";

import type { MacroField } from "@/records/macroRules";

import type { MacroDraft, MacroErrors } from "./macroRecords";

interface DraftState {
  draft: MacroDraft;
  errors: MacroErrors;
  /** Accepts text over the limit, so that the user can shorten it. */
  setText: (field: MacroField, text: string) => void;
  setEnabled: (enabled: boolean) => void;
  setErrors: (errors: MacroErrors) => void;
}

const EMPTY_DRAFT: MacroDraft = { trigger: "", expansion: "", enabled: true };

export const createDraftStore = (
  initial: MacroDraft = EMPTY_DRAFT,
): StoreApi<DraftState> =>
  createStore<DraftState>((set) => ({
    draft: initial,
    errors: { trigger: null, expansion: null },
    setText: (field, text) =>
      set(({ draft, errors }) => ({
        draft: { ...draft, [field]: text },
        errors: { ...errors, [field]: null },
      })),
    setEnabled: (enabled) =>
      set(({ draft }) => ({ draft: { ...draft, enabled } })),
    setErrors: (errors) => set({ errors }),
  }));
