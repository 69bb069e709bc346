import { createStore, type StoreApi } from "zustand";

import type { MacroField, MacroOption } from "@/records/macroRules";

import type { MacroDraft, MacroErrors } from "./macroRecords";

interface DraftState {
  draft: MacroDraft;
  errors: MacroErrors;
  /** Accepts text over the limit, so that the user can shorten it. */
  setText: (field: MacroField, text: string) => void;
  setFlag: (name: MacroOption | "enabled", value: boolean) => void;
  setErrors: (errors: MacroErrors) => void;
}

const EMPTY_DRAFT: MacroDraft = {
  trigger: "",
  expansion: "",
  enabled: true,
  immediate: false,
  propagateCase: false,
  variables: false,
};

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
    setFlag: (name, value) =>
      set(({ draft, errors }) => ({
        draft: { ...draft, [name]: value },
        // `variables` decides which expansions are valid.
        errors: name === "variables" ? { ...errors, expansion: null } : errors,
      })),
    setErrors: (errors) => set({ errors }),
  }));
