import { createStore } from "zustand";

/**
 * The macro that Undo restored last. Undo runs after the editor has closed,
 * without a change of focus, so the list subscribes to this store to reload.
 */
export const restoreStore = createStore<{ macroId: string | null }>(() => ({
  macroId: null,
}));
