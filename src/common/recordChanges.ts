import { createStore } from "zustand";

const revisionStore = createStore(() => ({ revision: 0 }));

/**
 * Reloads the focused screen. Call it after a write that may come from outside
 * that screen, such as a snackbar's Undo or a clipboard capture.
 */
export const notifyRecordChange = (): void =>
  revisionStore.setState(({ revision }) => ({ revision: revision + 1 }));

/** Returns a function that removes `listener`. */
export const addRecordChangeListener = (listener: () => void): (() => void) =>
  revisionStore.subscribe(listener);
