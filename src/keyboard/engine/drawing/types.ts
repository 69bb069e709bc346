import type { KeyboardTheme } from "@/schema/drawing";

import type { Environment } from "../environment";
import type { ComputedLayout } from "../layout/types";
import type { Modifiers } from "../modifiers";

/** Everything that the appearance of a key depends on. */
export interface DrawingContext {
  environment: Environment;
  layout: ComputedLayout;
  modifiers: Modifiers;
  theme: KeyboardTheme;
  /** The layout's flags and the modifiers'. */
  flags: Set<string>;
}
