import { createStore } from "zustand";

/** A capture finishes after the screen's reload on return, so it subscribes. */
export const captureStore = createStore(() => ({ captureCount: 0 }));
