import type { Effect } from "@/schema/effects";
import type { EventPayload } from "@/schema/events";

import type { EditorEnvironment, EditorModel } from "../editorModel";

export interface AdapterEnvironment extends EditorEnvironment {
  sendEvent(payload: EventPayload): void;
  /** Another field has gained the focus, so the engine needs an `open` event. */
  reopenEngine(): void;
}

/**
 * Stands in for a native controller, so that an engine can run on an editor
 * model by itself. It does the minimum that `FieldReport` asks of a controller.
 */
export interface FieldAdapter {
  readonly editor: EditorModel;
  /** The keyboard appears. No report is sent before this call returns. */
  connect(): void;
  /** Applies the field effects of one event. */
  applyEffects(effects: Effect[]): void;
  /** A `touchDown` or `activateKey` event follows. */
  prepareKeyPress?(): void;
}
