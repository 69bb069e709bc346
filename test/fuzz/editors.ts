import type { EditorOptions } from "../editors/editorOptions";
import type { Random } from "./random";

/** Merges each of `choices` with `probability`. */
const combineOptions = (
  random: Random,
  probability: number,
  choices: Partial<EditorOptions>[],
): Partial<EditorOptions> =>
  Object.assign({}, ...choices.filter(() => random.getBoolean(probability)));

/** Returns an editor that applies every call, however late or oddly it reports. */
export const createPassiveEditor = (random: Random) =>
  combineOptions(random, 0.25, [
    { delayMs: random.pickItem([0, 30, 60, 200]) },
    { replyDelayMs: random.pickItem([0, 30, 120]) },
    { keyDelayMs: random.pickItem([0, 80, 200]) },
    { movesByGrapheme: true },
    { contextSpansLines: true },
    { selectionMoveOrigin: random.pickItem(["start", "end", "none"]) },
    { hasSurroundingText: false },
    { isChromium: true },
    { rowLength: random.getInteger(10, 50) },
  ]);

/** Returns an editor that may also reject, rewrite or hide text. */
export const createEditor = (random: Random) => ({
  ...createPassiveEditor(random),
  ...combineOptions(random, 0.07, [
    { maxLength: random.getInteger(1, 60) },
    { maxLength: random.getInteger(1, 4), advancesFocus: true },
    { acceptsOnly: "abcdefgis0123456789 " },
    { groupsDigits: true },
    { clearsOnSend: true },
    { isSingleLine: true },
    { hidesText: true },
    { acceptsSelection: false },
    { restartsOnFocusMove: true },
  ]),
});
