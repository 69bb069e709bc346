import { AndroidConnection } from "./androidConnection";
import { createEditor } from "./createEditor";

test("a commit overtakes an earlier key event", () => {
  const { editor, field, runUntilIdle } = createEditor(AndroidConnection, "‸");
  editor.sendKey({ key: "1" });
  editor.commitText("2");
  runUntilIdle();
  expect(field.getText()).toBe("21‸");
});

test("a read overtakes an earlier key event", () => {
  const { editor, runUntilIdle } = createEditor(AndroidConnection, "ab‸");
  const onResult = jest.fn();
  editor.sendKey({ key: "delete" });
  editor.readInBackground(() => editor.getTextBeforeCursor(9), onResult);
  runUntilIdle();
  expect(onResult).toHaveBeenCalledWith("ab");
});

test("a batch edit announces only its final selection", () => {
  const { editor, callbacks, runUntilIdle } = createEditor(
    AndroidConnection,
    "‸",
  );
  editor.beginBatchEdit();
  editor.commitText("a");
  editor.commitText("b");
  editor.endBatchEdit();
  runUntilIdle();
  expect(callbacks).toEqual([{ type: "updateSelection", start: 2, end: 2 }]);
});

test("a restart drops the calls that follow on the old connection", () => {
  const { editor, field, runUntilIdle } = createEditor(
    AndroidConnection,
    "hi‸",
    { clearsOnSend: true },
  );
  editor.performEditorAction();
  editor.commitText("a");
  runUntilIdle();
  expect(field.getText()).toBe("‸");
});

test("Chromium takes a committed line break for the Enter key", () => {
  const { editor, field, runUntilIdle } = createEditor(
    AndroidConnection,
    "hi‸",
    { isChromium: true },
    "send",
  );
  editor.commitText("\n");
  runUntilIdle();
  expect(field.submittedValues).toEqual(["hi"]);
});
