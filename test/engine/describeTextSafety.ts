import * as fc from "fast-check";

import type { EditorOptions } from "../editors/editorOptions";
import type { HostName } from "../replay/hosts";
import type { Level, Runner } from "../replay/protocol";
import { listHosts, startRunner } from "../replay/runners";
import { startScenario } from "../replay/runScenario";
import type { SimulatedPhone } from "../replay/simulatedPhone";
import { intlGraphemes } from "../standIns/graphemes";
import { activateEditKey } from "./editKeys";
import { createPropertyParameters } from "./propertyParameters";

const PARAMETERS = createPropertyParameters(20);

const TRIGGER = "zq";
const CLIPBOARD_TEXT = "98 sty\nwry";

interface EditorKind {
  options: Partial<EditorOptions>;
  /** The field is nearly full. */
  hasMaxLength?: boolean;
  /** Initial texts, instead of generated prose. */
  texts?: string[];
}

const EDITOR_KINDS: Record<string, EditorKind> = {
  plain: { options: { rowLength: 40 } },
  full: { options: {}, hasMaxLength: true },
  filtering: {
    options: { acceptsOnly: "abcdefghijklmnopABCDEFGHIJKLMNOP .\n😀" },
  },
  "card-number": {
    options: { groupsDigits: true, maxLength: 19 },
    texts: ["‸", "123‸", "1234 5678‸", "1234 56‸78 912", "1234 5678 9123 456‸"],
  },
  "clear-on-send": { options: { clearsOnSend: true } },
  web: {
    options: {
      movesByGrapheme: true,
      contextSpansLines: true,
      isChromium: true,
    },
  },
};

// Each entry is a sequence of key ids.
const TYPING = [["a"], ["7"], ["space", "x"], ["return"], ["paste"]];
/** Each erases text that was just typed. */
const REWRITES = [
  ["space", ...TRIGGER, "space"],
  ["space", ...TRIGGER, ".", "a"],
  ["a", "space", "space", "space"],
];
const LINE_COMMANDS = [
  ...["heading", "removeHeading", "indent", "outdent", "tab", "backTab"],
  ...["list", "taskList", "numberedList", "quote", "comment"],
].map((keyId) => [keyId]);
const WRAP_COMMANDS = [
  ...["bold", "italic", "inlineCode", "link"],
  ...["codeBlock", "rule", "table"],
].map((keyId) => [keyId]);
/** These reorder the text. */
const LINE_MOVES = [["moveLineUp"], ["moveLineDown"]];
const OTHER_COMMANDS = [
  "continueLine",
  "duplicateLine",
  "cycleCase",
  "undo",
  "redo",
].map((keyId) => [keyId]);
const DIGIT_INSERTING_KEYS = ["numberedList", "duplicateLine"];
/** It follows a cursor that is within the line's indentation. */
const NUMBERED_MARKER = /\d+\. /g;
const BACKWARD_DELETES = [["delete"], ["deleteWord"], ["deleteLine"]];
const MOVES = [
  ...["left", "right", "up", "down"],
  ...["wordLeft", "wordRight", "lineStart", "lineEnd"],
].map((keyId) => [keyId]);

const SELECTIONS = [
  ["expandSelection"],
  ...MOVES.map((move) => ["select", ...move]),
];

const joinPieces = (pieces: string[], minLength = 0) =>
  fc
    .array(fc.constantFrom(...pieces), { minLength, maxLength: 6 })
    .map((chosen) => chosen.join(""));
const INLINE_PIECES = ["milk", "fig ", "Ham", " ", "😀"];
const prose = joinPieces([...INLINE_PIECES, "\n", "\n", "abc def. ".repeat(9)]);

const createSteps = (sequences: string[][]) =>
  fc.array(
    fc.record({
      keyIds: fc.constantFrom(...sequences),
      pauseMs: fc.constantFrom(3_000, 0, 50, 150),
      stallMs: fc.oneof(
        { weight: 5, arbitrary: fc.constant(0) },
        { weight: 1, arbitrary: fc.constantFrom(200, 810) },
      ),
    }),
    { minLength: 1, maxLength: 10 },
  );

const createSession = (kind: EditorKind, sequences: string[][]) =>
  fc.record({
    text:
      kind.texts === undefined
        ? fc.tuple(prose, prose).map((sides) => sides.join("‸"))
        : fc.constantFrom(...kind.texts),
    delayMs: fc.constantFrom(10, 60, 250),
    freeUnits: fc.nat(6),
    selectionMoveOrigin: fc.constantFrom("edge", "start", "end", "none"),
    steps: createSteps(sequences),
  });

type Session =
  ReturnType<typeof createSession> extends fc.Arbitrary<infer Value>
    ? Value
    : never;

/** Drops what commands and the app's formatter may add, remove or change. */
const getContent = (text: string) =>
  text.toLowerCase().replace(/[^a-p0-9😀]|(?<=\(ur)l/gu, "");

const isSubsequence = (part: string, whole: string) => {
  let index = 0;
  for (const unit of whole.split("")) if (unit === part[index]) index += 1;
  return index === part.length;
};

const expectContentToSurvive = (original: string, result: string) =>
  expect({
    result,
    survives: isSubsequence(getContent(original), getContent(result)),
  }).toMatchObject({ survives: true });

/** Pairs the text of each `erase` effect with the text that the app removed. */
const listErasures = ({ effects, field }: SimulatedPhone) => {
  const removals = field.removals.filter(
    ({ expectedText }) => expectedText !== null,
  );
  const erasures: { named: string; removed: string }[] = [];
  for (const effect of effects) {
    if (effect.type !== "erase") continue;
    // iOS takes one call per grapheme, and also erases a selection's placeholder.
    let remainder = effect.text;
    let removed = "";
    while (remainder !== "" && removals.length > 0) {
      const { text, expectedText } = removals.shift()!;
      if (!remainder.endsWith(expectedText!)) continue;
      remainder = remainder.slice(0, -expectedText!.length);
      removed = text + removed;
    }
    erasures.push({ named: effect.text, removed });
  }
  return erasures;
};

/**
 * The limit on iOS, which confirms no plain insertion: Delete, a macro's trigger
 * and the double space act on the proxy's copy. If the app has rejected the
 * characters just typed, they remove as many others. No other erase is exempt.
 */
const isExemptOnIos = (named: string) =>
  intlGraphemes.split(named).length === 1 || [TRIGGER, ". "].includes(named);

/** Declares the properties that no editor loses text to the keyboard. */
export const describeTextSafety = (engine: string, level: Level = "engine") =>
  describe(`text safety on the ${engine} ${level}`, () => {
    let runner: Runner;
    beforeAll(() => {
      runner = startRunner(engine);
    });
    afterAll(() => runner.close());

    const runSession = (host: HostName, kind: EditorKind, session: Session) => {
      const { text, delayMs, freeUnits, selectionMoveOrigin, steps } = session;
      const editor = { delayMs, selectionMoveOrigin, ...kind.options };
      if (kind.hasMaxLength)
        editor.maxLength = text.replace(/[‸«»]/g, "").length + freeUnits;
      const keyboard = startScenario(
        runner,
        {
          host,
          text,
          editor,
          traits: { returnAction: editor.clearsOnSend ? "send" : "newline" },
          settings: { layout: "markdown" },
          macros: [{ trigger: TRIGGER, expansion: "Yours,\nTy" }],
          clipboard: CLIPBOARD_TEXT,
        },
        level,
      );
      keyboard.phone.field.isStrict = false;
      for (const { keyIds, pauseMs, stallMs } of steps) {
        if (stallMs > 0) keyboard.phone.stallApp(stallMs);
        for (const keyId of keyIds) {
          activateEditKey(keyboard, keyId);
          keyboard.phone.advanceTime(pauseMs);
        }
      }
      keyboard.phone.runUntilIdle();
      return keyboard.phone;
    };

    const cases = listHosts(engine, level)
      .filter((host) => host !== "exact")
      .flatMap((host) =>
        Object.entries(EDITOR_KINDS).map(([name, kind]) => ({
          host,
          name,
          kind,
        })),
      );

    describe.each(cases)(
      "in a slow $name editor on $host",
      ({ host, kind }) => {
        const commands = [
          ...LINE_COMMANDS,
          ...WRAP_COMMANDS,
          ...OTHER_COMMANDS,
        ];

        test("an erase removes no text other than it names", () => {
          const sessions = createSession(kind, [
            ...[...TYPING, ...REWRITES, ...commands, ...MOVES, ...LINE_MOVES],
            ...[...BACKWARD_DELETES, ["deleteForward"], ["cut"], ...SELECTIONS],
          ]);
          const property = fc.property(sessions, (session) => {
            const wrongErasures = listErasures(runSession(host, kind, session))
              .filter(({ named }) => host !== "ios" || !isExemptOnIos(named))
              .filter(({ named, removed }) =>
                kind.options.groupsDigits
                  ? !getContent(named).endsWith(getContent(removed))
                  : !named.endsWith(removed),
              );
            expect(wrongErasures).toEqual([]);
          });
          fc.assert(property, PARAMETERS);
        });

        test("without a delete key, the original text survives", () => {
          // See `isExemptOnIos`.
          const rewrites = host === "ios" ? [] : REWRITES;
          const sessions = createSession(kind, [
            ...TYPING,
            ...rewrites,
            ...commands,
            ...MOVES,
          ]);
          const property = fc.property(sessions, (session) => {
            const { field } = runSession(host, kind, session);
            const result = field.submittedValues[0] ?? field.value;
            expectContentToSurvive(session.text, result);
          });
          fc.assert(property, PARAMETERS);
        });

        test("a selection survives a marker or a move, and the typing after it", () => {
          const selections =
            kind.texts === undefined
              ? fc
                  .tuple(prose, joinPieces(INLINE_PIECES), prose)
                  .map(
                    ([before, tail, after]) => `${before}«big${tail}»${after}`,
                  )
              : fc.constantFrom("«1234»", "1234 «56»78");
          const property = fc.property(
            createSession(kind, [["a"], ["7"]]),
            selections,
            createSteps([...LINE_COMMANDS, ...WRAP_COMMANDS, ...MOVES]),
            (typing, text, [firstStep]) => {
              const steps = [firstStep, ...typing.steps];
              const { field } = runSession(host, kind, {
                ...typing,
                text,
                steps,
              });
              expectContentToSurvive(text, field.value);
            },
          );
          fc.assert(property, PARAMETERS);
        });

        test("selecting and cutting removes only what reaches the clipboard", () => {
          const sessions = createSession(kind, [...MOVES, ["expandSelection"]]);
          const property = fc.property(sessions, (session) => {
            const [firstStep] = session.steps;
            const steps = [
              { ...firstStep, keyIds: ["select"] },
              ...session.steps,
              { ...firstStep, keyIds: ["cut"] },
            ];
            const { clipboard, field } = runSession(host, kind, {
              ...session,
              steps,
            });
            const cut = clipboard.text === CLIPBOARD_TEXT ? "" : clipboard.text;
            const result = field.before + cut + field.selected + field.after;
            expectContentToSurvive(session.text, result);
          });
          fc.assert(property, PARAMETERS);
        });

        test("no command strands the cursor", () => {
          // New digits make the formatter add separators, which shift the cursor.
          const isExcluded = ([keyId]: string[]) =>
            kind.options.groupsDigits && DIGIT_INSERTING_KEYS.includes(keyId);
          const sessions = createSession(kind, [
            ...TYPING,
            ...REWRITES,
            ...commands.filter((keyIds) => !isExcluded(keyIds)),
            ...BACKWARD_DELETES,
          ]);
          const property = fc.property(sessions, (session) => {
            const { field } = runSession(host, kind, session);
            const wasCleared = field.submittedValues.length > 0;
            const expected = wasCleared ? "" : session.text.split("‸")[1];
            const after = field.after.replace(NUMBERED_MARKER, "");
            expect(getContent(after)).toBe(getContent(expected));
          });
          fc.assert(property, PARAMETERS);
        });
      },
    );
  });
