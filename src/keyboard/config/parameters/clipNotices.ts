import { LIMITS } from "@/schema/limits";

/** The keyboard and the Clipboard History screen both show these. */
export const CLIP_NOTICES = {
  pinLimit: `You can pin at most ${LIMITS.pinCount} clips. Unpin one first.`,
  movedToTop: "Unpinned and kept as your newest clip.",
  deleted: "Clip deleted.",
};
