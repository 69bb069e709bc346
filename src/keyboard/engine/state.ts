import type { Panel } from "@/schema/keyboardConfig";

import type { Environment } from "./environment";
import type { FieldTarget } from "./fieldTarget";
import type { ComputedLayout, GridItem } from "./layout/types";
import type { Output } from "./output";
import type { UserRecords } from "./storage/userRecords";
import type { TapResolver } from "./tap/tapResolver";
import type { Modifiers } from "./touch/modifiers";
import type { Touch } from "./touch/types";

export interface PanelState {
  name: Panel;
  /** The emoji category; 0 is Recents. */
  category: number;
  page: number;
  /** Fixed while the category is shown, so items do not move under a finger. */
  items: GridItem[];
}

/** Everything that lives from an `open` event to the next `open` or `close`. */
export interface KeyboardState {
  readonly environment: Environment;
  readonly output: Output;
  readonly fieldTarget: FieldTarget;
  tapResolver: TapResolver;
  records: UserRecords;
  panel: PanelState;
  /** The panel that other panels close to: the letters or the number pad. */
  basePanel: Panel;
  /** Null when it must be laid out again; read it through `getLayout`. */
  layout: ComputedLayout | null;
  modifiers: Modifiers;
  /** The newest pointer. A new pointer completes the one before it. */
  touch: Touch | null;
}
