import type { WriteResult } from "@/schema/records";

export type WriteFailure = Exclude<WriteResult, "saved">;

/** Shown when a write that the user asked for fails after its retry. */
export const SAVE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  failed: "Couldn't save. Try again.",
  full: "Couldn't save: storage is full. Delete some long macros or clips, or free up space on your phone.",
};
