import * as fc from "fast-check";

import type { EditorOptions } from "../editors/editorOptions";
import { INLINE_PIECES, LINE_BREAKS, LONG_PIECES } from "../fuzz/texts";
import { HOST_NAMES, type HostName } from "../replay/hosts";
import { DocumentOracle, MOVE_KEYS, ORACLE_KEYS } from "./documentOracle";
import { activateEditKey } from "./editKeys";
import { type Keyboard, startKeyboard } from "./keyboard";
import { createPropertyParameters } from "./propertyParameters";

const PARAMETERS = createPropertyParameters(100);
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
  "italic",
  "inlineCode",
  "removeHeading",
  "taskList",
  "numberedList",
  "quote",
  "table",
  "tab",
  "backTab",
  "comment",
  "duplicateLine",
  "moveLineUp",
  "moveLineDown",
];
const createKeyList = (keyIds: string[]) =>
  fc.array(fc.constantFrom(...keyIds), { minLength: 1, maxLength: 10 });
/** Each run is Select, some of `moveKeys`, and one of `finalKeys`. */
const createSelectionKeyList = (moveKeys: string[], finalKeys: string[]) => {
  const moves = fc.array(fc.constantFrom(...moveKeys), {
    minLength: 1,
    maxLength: 4,
  });
  const run = fc.tuple(
    fc.constant("select"),
    moves,
    fc.constantFrom(...finalKeys),
  );
  return fc
    .array(run, { minLength: 1, maxLength: 3 })
    .map((runs) => runs.flat(2));
};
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
    // Without key events, the keyboard itself moves up and down on every host.
    traits: { acceptsKeyEvents: false },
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

  test("selections equal those of a whole-document editor", () => {
    fc.assert(
      fc.property(
        text,
        text,
        createSelectionKeyList(MOVE_KEYS, [...ORACLE_KEYS, "cut"]),
        pauseMs,
        editorOptions,
        (before, after, keyIds, pause, options) => {
          const oracle = new DocumentOracle(before, after);
          for (const keyId of keyIds) oracle.pressKey(keyId);
          const editor = startEditor(host, `${before}‸${after}`, options);
          expect({
            text: pressKeys(editor, keyIds, pause),
            barLength: parseInt(editor.phone.drawing.status ?? "0"),
          }).toEqual(
            host === "ios"
              ? {
                  text: oracle.getText(),
                  barLength: oracle.getSelectedGraphemes().length,
                }
              : { text: oracle.getTextWithSelection(), barLength: 0 },
          );
        },
      ),
      PARAMETERS,
    );
  });

  test("one undo takes back any command on a selection", () => {
    fc.assert(
      fc.property(
        fc.tuple(text, text),
        createKeyList([...MOVE_KEYS, "expandSelection"]),
        fc.constantFrom(...EDIT_KEYS, "cut"),
        pauseMs,
        editorOptions,
        (sides, moves, command, pause, options) => {
          const editor = startEditor(host, sides.join("‸"), options);
          pressKeys(editor, ["select", ...moves, command, "undo"], pause);
          expect(editor.phone.field.value).toBe(sides.join(""));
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

test("a command gives the same text on a kept selection as on a real one", () => {
  fc.assert(
    fc.property(
      createNotation(inlineText),
      createSelectionKeyList(
        [...MOVE_KEYS, "expandSelection"],
        [...EDIT_KEYS, "cut", "undo"],
      ),
      pauseMs,
      editorOptions,
      (notation, keyIds, pause, options) => {
        // The last key replaces a selection that is left, which iOS would not show.
        const getResult = (host: HostName) =>
          pressKeys(
            startEditor(host, notation, options),
            [...keyIds, "1"],
            pause,
          );
        expect(getResult("ios")).toBe(getResult("exact"));
      },
    ),
    PARAMETERS,
  );
});
