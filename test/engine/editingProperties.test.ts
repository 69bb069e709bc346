import * as fc from "fast-check";

import type { EditorOptions } from "../editors/editorOptions";
import { INLINE_PIECES, LINE_BREAKS, LONG_PIECES } from "../fuzz/texts";
import { HOST_NAMES, type HostName } from "../replay/hosts";
import { DocumentOracle, ORACLE_KEYS } from "./documentOracle";
import { activateEditKey } from "./editKeys";
import { type Keyboard, startKeyboard } from "./keyboard";

const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
};
/** Enough for a command to cross the longest generated text on iOS. */
const SETTLE_MS = 60_000;

const joinPieces = (piece: fc.Arbitrary<string>) =>
  fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(""));
const inlineText = joinPieces(fc.constantFrom(...INLINE_PIECES));
const text = joinPieces(
  fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...INLINE_PIECES) },
    { weight: 4, arbitrary: fc.constantFrom(...LINE_BREAKS) },
    { weight: 1, arbitrary: fc.constantFrom(...LONG_PIECES) },
  ),
);
const createNotation = (selection: fc.Arbitrary<string>) =>
  fc
    .tuple(text, fc.oneof(fc.constant(""), selection), text)
    .map(([before, selected, after]) =>
      selected === "" ? `${before}‸${after}` : `${before}«${selected}»${after}`,
    );

const EDIT_KEYS = [
  ...ORACLE_KEYS,
  "space",
  "cycleCase",
  "paste",
  "heading",
  "bold",
  "codeBlock",
  "link",
  "list",
  "rule",
  "indent",
  "outdent",
  "continueLine",
];
const createKeyList = (keyIds: string[]) =>
  fc.array(fc.constantFrom(...keyIds), { minLength: 1, maxLength: 10 });
/** With the shorter pauses, keys arrive before the host has reported. */
const pauseMs = fc.constantFrom(SETTLE_MS, 0, 20, 45);

const editorOptions = fc.record({
  delayMs: fc.constantFrom(10, 60, 250),
  movesByGrapheme: fc.boolean(),
  contextSpansLines: fc.boolean(),
  selectionMoveOrigin: fc.constantFrom("edge", "start", "end", "none"),
});

const startEditor = (
  host: HostName,
  notation: string,
  editor: Partial<EditorOptions>,
) =>
  startKeyboard({
    host,
    editor: {
      ...(host === "exact" ? {} : editor),
      // Web views hold no CRLF.
      movesByGrapheme: editor.movesByGrapheme && !notation.includes("\r"),
    },
    text: notation,
    clipboard: "pasted\ntext\n",
    settings: { layout: "markdown", raw: true },
  });

/** Returns the resulting text. */
const pressKeys = (keyboard: Keyboard, keyIds: string[], pause: number) => {
  const { phone } = keyboard;
  phone.runUntilIdle();
  for (const keyId of keyIds) {
    activateEditKey(keyboard, keyId);
    phone.advanceTime(pause);
  }
  phone.runUntilIdle();
  return phone.field.getText();
};

describe.each(HOST_NAMES)("on the %s host", (host) => {
  test("moves and deletes equal those of a whole-document editor", () => {
    fc.assert(
      fc.property(
        text,
        text,
        createKeyList(ORACLE_KEYS),
        pauseMs,
        editorOptions,
        (before, after, keyIds, pause, options) => {
          const oracle = new DocumentOracle(before, after);
          for (const keyId of keyIds) oracle.pressKey(keyId);
          const editor = startEditor(host, `${before}‸${after}`, options);
          expect(pressKeys(editor, keyIds, pause)).toBe(oracle.getText());
        },
      ),
      PARAMETERS,
    );
  });

  test("undoing every step restores the text, and redoing restores the result", () => {
    const removeMarks = (notation: string) => notation.replace(/[‸«»]/g, "");
    const notations = createNotation(host === "ios" ? inlineText : text);
    fc.assert(
      fc.property(
        notations,
        createKeyList(EDIT_KEYS),
        pauseMs,
        editorOptions,
        (notation, keyIds, pause, options) => {
          const editor = startEditor(host, notation, options);
          const edited = pressKeys(editor, keyIds, pause);
          const undone = pressKeys(
            editor,
            keyIds.map(() => "undo"),
            pause,
          );
          expect(removeMarks(undone)).toBe(removeMarks(notation));
          const redone = pressKeys(
            editor,
            keyIds.map(() => "redo"),
            pause,
          );
          expect(removeMarks(redone)).toBe(removeMarks(edited));
        },
      ),
      PARAMETERS,
    );
  });
});

// iOS refuses commands on a selection that spans lines.
test.each([
  ["ios", inlineText],
  ["android", text],
] as const)(
  "every command gives the same text on the %s host as on the exact host",
  (host, selection) => {
    const keyLists = createKeyList([...EDIT_KEYS, "undo", "redo"]);
    fc.assert(
      fc.property(
        createNotation(selection),
        keyLists,
        pauseMs,
        editorOptions,
        (notation, keyIds, pause, options) => {
          const expected = pressKeys(
            startEditor("exact", notation, options),
            keyIds,
            pause,
          );
          expect(
            pressKeys(startEditor(host, notation, options), keyIds, pause),
          ).toBe(expected);
        },
      ),
      PARAMETERS,
    );
  },
);
