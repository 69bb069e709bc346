import type { Host } from "@/schema/events";

import { createEditor } from "./createEditor";
import type { EditorOptions } from "./editorOptions";
import { IosProxy } from "./iosProxy";

/** Makes the calls in one run loop turn, then lets the app answer. */
const runTurn = (
  notation: string,
  makeCalls: (proxy: IosProxy) => void,
  options?: Partial<EditorOptions>,
  returnAction?: Host["returnAction"],
) => {
  const { editor, field, callbacks, runUntilIdle } = createEditor(
    IosProxy,
    notation,
    options,
    returnAction,
  );
  makeCalls(editor);
  editor.endTurn();
  runUntilIdle();
  return {
    text: field.getText(),
    copyBefore: editor.copy.before,
    callbackCount: callbacks.length,
  };
};

test("a rejected insertion stays in the local copy, with no callback", () => {
  expect(
    runTurn("ab‸", (proxy) => proxy.insertText("cd"), { maxLength: 3 }),
  ).toEqual({ text: "ab‸", copyBefore: "abcd", callbackCount: 0 });
});

test("a deletion that uses up the context gets a new one", () => {
  expect(runTurn("ab\n‸", (proxy) => proxy.deleteBackward())).toEqual({
    text: "ab‸",
    copyBefore: "ab",
    callbackCount: 1,
  });
});

test("a move past the end of the text is ignored, with no callback", () => {
  expect(runTurn("a‸b", (proxy) => proxy.adjustTextPosition(2))).toMatchObject({
    text: "a‸b",
    callbackCount: 0,
  });
});

test("opposite moves in one turn leave a selection as it is", () => {
  const { text } = runTurn("a«b»c", (proxy) => {
    proxy.adjustTextPosition(1);
    proxy.adjustTextPosition(-1);
  });
  expect(text).toBe("a«b»c");
});

test("a web view moves by graphemes", () => {
  const { text } = runTurn("‸👍ab", (proxy) => proxy.adjustTextPosition(2), {
    movesByGrapheme: true,
  });
  expect(text).toBe("👍a‸b");
});

test("deleting a selection takes the space before it", () => {
  expect(runTurn("a «b»", (proxy) => proxy.deleteBackward()).text).toBe("a‸");
});

test("a search field leaves a declined line break in the local copy", () => {
  expect(
    runTurn("a‸", (proxy) => proxy.insertText("\n"), {}, "search"),
  ).toMatchObject({ text: "a‸", copyBefore: "a\n" });
});

test("a line break that shares its turn becomes a space in a single-line field", () => {
  const insertBoth = (proxy: IosProxy) => {
    proxy.insertText("b");
    proxy.insertText("\n");
  };
  expect(runTurn("a‸", insertBoth, { isSingleLine: true }, "go").text).toBe(
    "ab ‸",
  );
});
