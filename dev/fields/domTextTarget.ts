import type { FieldAdapter } from "@test/editors/adapters/fieldAdapter";
import type { EditorOptions } from "@test/editors/editorOptions";
import { SimulatedField } from "@test/editors/simulatedField";
import { type HostName, HOSTS } from "@test/replay/hosts";

import type {
  FieldEventListener,
  TextTarget,
} from "@/keyboard/view/textTarget";
import type { Effect } from "@/schema/effects";
import type { Host } from "@/schema/events";

import type { FieldElement } from "./fieldElement";
import { type FieldMirror, TERMINAL_MIRROR, TEXT_MIRROR } from "./fieldMirrors";
import { RealTimeScheduler } from "./realTimeScheduler";

const CHANGE_EVENT_TYPES = ["input", "selectionchange"];

/** The page's fields have every limit of their platform, but no latency. */
export const getEditorOptions = (
  element: FieldElement,
): Partial<EditorOptions> => ({
  delayMs: 0,
  replyDelayMs: 0,
  keyDelayMs: 0,
  isSingleLine: element instanceof HTMLInputElement,
});

/** Types into an element through the editor model that the scenarios run on. */
export class DomTextTarget implements TextTarget {
  private readonly adapter: FieldAdapter;
  private readonly mirror: FieldMirror;
  private readonly scheduler = new RealTimeScheduler((task) => {
    this.updateModel();
    task();
    this.updateElement();
  });
  private listener: FieldEventListener | null = null;
  /** A write fires `input` before it has set the selection. */
  private isWritingElement = false;

  constructor(
    private readonly element: FieldElement,
    hostName: HostName,
    traits: Pick<Host, "fieldKind" | "returnAction">,
  ) {
    const field = new SimulatedField(getEditorOptions(element));
    field.isStrict = false;
    this.mirror =
      traits.fieldKind === "terminal" ? TERMINAL_MIRROR : TEXT_MIRROR;
    this.adapter = HOSTS[hostName].createAdapter({
      field,
      scheduler: this.scheduler,
      getTraits: () => traits,
      sendEvent: (payload) => this.listener?.(payload),
      reopenEngine: () => {
        throw new Error("The model moved the focus, which belongs to the page");
      },
    });
  }

  connect(listener: FieldEventListener): () => void {
    this.listener = listener;
    this.mirror.updateModel(this.element, this.adapter.editor.field);
    this.adapter.connect();
    const subscription = new AbortController();
    // The window's listeners run after React's. A render before React has seen
    // the input event would reset a controlled field to its previous value.
    for (const type of CHANGE_EVENT_TYPES) {
      window.addEventListener(type, () => this.updateModel(), {
        signal: subscription.signal,
      });
    }
    return () => {
      this.listener = null;
      subscription.abort();
    };
  }

  applyEffects(effects: Effect[]): void {
    this.adapter.applyEffects(effects);
  }

  /** A script can change the element without an event. */
  prepareKeyPress(): void {
    this.updateModel();
    this.scheduler.runDueTasks();
    this.adapter.prepareKeyPress?.();
  }

  private updateElement(): void {
    this.isWritingElement = true;
    this.mirror.updateElement(this.element, this.adapter.editor.field);
    this.isWritingElement = false;
  }

  private updateModel(): void {
    if (this.isWritingElement) return;
    const { editor } = this.adapter;
    const change = this.mirror.updateModel(this.element, editor.field);
    if (change !== null) editor.announceChange(change);
  }
}
