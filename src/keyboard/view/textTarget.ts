import type { Effect } from "@/schema/effects";
import type { FieldReport } from "@/schema/events";
import type { Graphemes } from "@/services/graphemes";

import {
  applyTextEffects,
  createFieldReport,
  EMPTY_FIELD_TEXT,
  type FieldText,
} from "./fieldText";

/** The field that a keyboard types into. */
export interface TextTarget {
  /** Applies the effects of one event, in order, as one edit. */
  applyEffects(effects: Effect[]): void;
  getReport(): FieldReport;
  /**
   * Calls `listener` whenever the text or the selection may have changed, by
   * any cause. Returns the unsubscriber.
   */
  addChangeListener(listener: () => void): () => void;
}

/**
 * A field without a native view. `addChangeListener` and `getText` are bound,
 * so they can be passed to `useSyncExternalStore`.
 */
export class MemoryTextTarget implements TextTarget {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly graphemes: Graphemes,
    private text: FieldText = EMPTY_FIELD_TEXT,
  ) {}

  readonly getText = (): FieldText => this.text;

  readonly addChangeListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setText(text: FieldText): void {
    this.text = text;
    for (const listener of this.listeners) listener();
  }

  applyEffects(effects: Effect[]): void {
    this.setText(applyTextEffects(this.graphemes, this.text, effects));
  }

  getReport(): FieldReport {
    return createFieldReport(this.text);
  }
}
