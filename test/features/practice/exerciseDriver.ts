import { createExerciseSession } from "@/features/Practice/services/exerciseSession";
import { findHighlightedKey } from "@/features/Practice/services/steps";
import { getCenter } from "@/keyboard/engine/geometry";
import { KeyboardController } from "@/keyboard/view/keyboardController";
import type { ExerciseId } from "@/records/practice";
import type { Host } from "@/schema/events";
import type { Point } from "@/schema/geometry";
import { DEFAULT_SETTINGS, type Settings } from "@/schema/settings";
import { HOSTS } from "@test/replay/hosts";
import { intlGraphemes } from "@test/standIns/graphemes";
import { HapticsRecorder } from "@test/standIns/haptics";

const SWIPE_OFFSETS = {
  up: [0, -24],
  down: [0, 24],
  left: [-24, 0],
  right: [24, 0],
};

/** Five trackpad steps, or two words from Delete. */
const SLIDE_OFFSET = [-56, 0];

/** Keys that only lead to the key of a step. */
const NAVIGATION_KEY_IDS = ["letters", "tools", "select"];

export interface DriverOptions {
  settings?: Partial<Settings>;
  host?: Partial<Host>;
  languageIds?: string[];
}

/** Runs an exercise with touches on the real engine. Needs Jest's fake timers. */
export class ExerciseDriver {
  readonly onComplete = jest.fn();
  private readonly session;
  private readonly controller;

  constructor(exerciseId: ExerciseId, options: DriverOptions = {}) {
    const host = {
      ...HOSTS.exact.traits,
      gatesSharedStore: false,
      ...options.host,
    };
    this.session = createExerciseSession({
      exerciseId,
      graphemes: intlGraphemes,
      host,
      safeHeight: host.screenHeight,
      settings: { ...DEFAULT_SETTINGS, ...options.settings },
      languageIds: options.languageIds ?? ["en"],
      onComplete: this.onComplete,
    });
    const { dependencies, clipboard, target, handleGesture } =
      this.session.getState();
    this.controller = new KeyboardController(dependencies, {
      clipboard,
      haptics: new HapticsRecorder(),
      onGesture: handleGesture,
    });
    this.controller.open(target, host);
  }

  getDrawing() {
    return this.controller.getDrawing()!;
  }

  getText() {
    return this.session.getState().target.getText();
  }

  getStepIndex() {
    return this.session.getState().stepIndex;
  }

  getStep() {
    return this.session.getState().steps[this.getStepIndex()];
  }

  getHighlightedKeyId() {
    return findHighlightedKey(this.getStep(), this.getDrawing())?.id ?? "";
  }

  tapKeys(...keyIds: string[]) {
    for (const keyId of keyIds) this.releaseAt(this.pressKey(keyId));
  }

  dragKey(keyId: string, [dx, dy]: number[], delayMs = 120) {
    const { x, y } = this.pressKey(keyId);
    jest.advanceTimersByTime(delayMs);
    this.releaseAt({ x: x + dx, y: y + dy });
  }

  choosePopupCell(keyId: string, character: string) {
    this.pressKey(keyId);
    jest.advanceTimersByTime(DEFAULT_SETTINGS.longPressMs);
    const cell = this.getDrawing().overlays.findLast(
      ({ labels }) => labels[0]?.text === character,
    )!;
    this.releaseAt(getCenter(cell.frame));
  }

  /** Knows only what a user sees: the instruction and the highlighted key. */
  followInstructions() {
    for (const { instruction, gesture } of this.session.getState().steps) {
      const quotedTexts = [...instruction.matchAll(/“(.+?)”/g)].map(
        ([, text]) => text,
      );
      if (instruction.startsWith("Type")) this.tapKeys(...quotedTexts[0]);
      while (NAVIGATION_KEY_IDS.includes(this.getHighlightedKeyId()))
        this.tapKeys(this.getHighlightedKeyId());
      const keyId = instruction.endsWith("a space.")
        ? "space"
        : this.getHighlightedKeyId();
      if (gesture === "tap") this.tapKeys(keyId);
      else if (gesture === "hold") this.choosePopupCell(keyId, quotedTexts[1]);
      else if (gesture === "slide") this.dragKey(keyId, SLIDE_OFFSET);
      else this.dragKey(keyId, SWIPE_OFFSETS[gesture]);
    }
  }

  private pressKey(keyId: string) {
    const key = this.getDrawing().keys.find(({ id }) => id === keyId);
    if (key === undefined) throw new Error(`No key "${keyId}" is drawn`);
    const center = getCenter(key.cell);
    this.controller.sendEvent({ type: "touchDown", pointerId: 1, ...center });
    return center;
  }

  private releaseAt(point: Point) {
    this.controller.sendEvent({ type: "touchMove", pointerId: 1, ...point });
    this.controller.sendEvent({ type: "touchUp", pointerId: 1, ...point });
    jest.advanceTimersByTime(500);
  }
}
