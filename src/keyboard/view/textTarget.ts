import type { Effect } from "@/schema/effects";
import type { EventPayload, ReportSource } from "@/schema/events";
import type { Graphemes } from "@/services/graphemes";

import {
  applyTextEffects,
  createFieldReport,
  EMPTY_FIELD_TEXT,
  type FieldText,
} from "./fieldText";

export type FieldEventListener = (payload: EventPayload) => void;

/** The field that a keyboard types into. */
export interface TextTarget {
  /** Sends reports as `FieldReport` describes. Returns the unsubscriber. */
  connect(listener: FieldEventListener): () => void;
  /** Applies the field effects of one event, in order, as one edit. */
  applyEffects(effects: Effect[]): void;
  /** Lets the target report an unannounced change before a key is pressed. */
  prepareKeyPress?(): void;
}

/**
 * A field without a native view. `addChangeListener` and `getText` are bound,
 * so they can be passed to `useSyncExternalStore`.
 */
export class MemoryTextTarget implements TextTarget {
  private readonly listeners = new Set<() => void>();
  private keyboardListener: FieldEventListener | null = null;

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
    this.updateText(text, "notification");
  }

  connect(listener: FieldEventListener): () => void {
    this.keyboardListener = listener;
    this.sendReport("acknowledgement");
    return () => {
      this.keyboardListener = null;
    };
  }

  applyEffects(effects: Effect[]): void {
    const text = applyTextEffects(this.graphemes, this.text, effects);
    this.updateText(text, "acknowledgement");
  }

  private updateText(text: FieldText, source: ReportSource): void {
    this.text = text;
    this.sendReport(source);
    for (const listener of this.listeners) listener();
  }

  private sendReport(source: ReportSource): void {
    const report = createFieldReport(this.text, source);
    this.keyboardListener?.({ type: "fieldReport", report });
  }
}
