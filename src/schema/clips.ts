import type { WriteResult } from "./records";

export type PinClipResult = WriteResult | "movedToTop" | "pinLimit";

/** How long an unpinned clip stays, by the `clipExpiry` setting. */
export const CLIP_LIFETIMES_MS = {
  hour: 3_600_000,
  day: 86_400_000,
};
