/** Shown when a write that the user asked for fails after its retry. */
export const SAVE_FAILURE_MESSAGE = "Couldn't save. Try again.";
