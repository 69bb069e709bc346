import { createStore, type StoreApi } from "zustand";

import {
  MACRO_CONTENT_FIELDS,
  type MacroField,
  type MacroOption,
} from "@/records/macroRules";

import type { MacroDraft, MacroErrors } from "./macroRecords";

interface DraftState {
  draft: MacroDraft;
  errors: MacroErrors;
  /** Accepts text over the limit, so that the user can shorten it. */
  setText: (field: MacroField, text: string) => void;
  setFlag: (name: MacroOption | "enabled", value: boolean) => void;
  setErrors: (errors: MacroErrors) => void;
}

<<<<<<< HEAD
export type DraftStore = StoreApi<DraftState>;

export const EMPTY_DRAFT: MacroDraft = {
  trigger: "",
  expansion: "",
  enabled: true,
  immediate: false,
  propagateCase: false,
  variables: false,
};

export const createDraftStore = (
  initial: MacroDraft = EMPTY_DRAFT,
): DraftStore =>
  createStore<DraftState>((set, get) => {
    const updateDraft = (changes: Partial<MacroDraft>): void => {
      const draft = { ...get().draft, ...changes };
      const hasChanges =
        draft.trigger !== initial.trigger ||
        MACRO_CONTENT_FIELDS.some((name) => draft[name] !== initial[name]);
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
      setFlag: (name, value) => {
        // The option decides which expansions are valid.
        if (name === "variables")
          set({ errors: { ...get().errors, expansion: null } });
        updateDraft({ [name]: value });
      },
      setErrors: (errors) => set({ errors }),
    };
  });
=======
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
>>>>>>> integration
