import type { Host } from "@/schema/events";

import { Channel, type Scheduler } from "./scheduler";
import type { SimulatedField } from "./simulatedField";

/** What the platform tells a keyboard about the focused field. */
export type EditorCallback =
  | { type: "textDidChange" }
  | { type: "updateSelection"; start: number; end: number }
  | { type: "startInput"; isRestart: boolean };

/** What the app, or a user's finger, has changed. */
export type FieldChange = "selection" | "text" | "focus";

export interface EditorEnvironment {
  field: SimulatedField;
  scheduler: Scheduler;
  getTraits(): Pick<Host, "fieldKind" | "returnAction">;
}

/** The app's field, and the two channels between it and the keyboard. */
export abstract class EditorModel {
  readonly field: SimulatedField;
  protected readonly toApp: Channel;
  protected readonly toKeyboard: Channel;

  constructor(protected readonly environment: EditorEnvironment) {
    const { field, scheduler } = environment;
    this.field = field;
    this.toApp = new Channel(scheduler, () => field.options.delayMs);
    this.toKeyboard = new Channel(scheduler, () => field.options.replyDelayMs);
  }

  /** Call it after changing `field` other than through the keyboard's calls. */
  abstract announceChange(change: FieldChange): void;

  /** The app's main thread is busy, so calls wait for `durationMs`. */
  stallApp(durationMs: number) {
    this.toApp.blockFor(durationMs);
  }
}

/** An editor model that a keyboard reaches through a platform's own interface. */
export abstract class PlatformEditor extends EditorModel {
  constructor(
    environment: EditorEnvironment,
    protected readonly sendCallback: (callback: EditorCallback) => void,
  ) {
    super(environment);
  }

  /** The keyboard appears, or has received `startInput`. */
  abstract connectKeyboard(): void;
}
