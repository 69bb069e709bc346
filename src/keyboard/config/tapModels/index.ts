import type { TapModel } from "@/schema/tapModel";

import { PAIR_COUNTS } from "./counts";
import { compilePairCosts } from "./pairCosts";
import { CODE_MODEL_ID } from "./pairCounts";

export const TAP_MODEL_IDS = Object.keys(PAIR_COUNTS);

/** `id` must be one of `TAP_MODEL_IDS`. */
export const compileTapModel = (id: string): TapModel =>
  compilePairCosts(PAIR_COUNTS[id], id === CODE_MODEL_ID ? "code" : "prose");
