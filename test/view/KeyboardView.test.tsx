import { act, fireEvent, screen } from "@testing-library/react-native";

import { getCenter } from "@/keyboard/engine/geometry";
import { BoxView } from "@/keyboard/view/BoxView";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";

import { intlGraphemes } from "../standIns/graphemes";
import { pressKey, pressKeys, renderKeyboard } from "./renderKeyboard";

jest.mock("@/keyboard/view/BoxView", () => {
  const original = jest.requireActual("@/keyboard/view/BoxView");
  return {
    ...original,
    BoxView: jest.fn((props) => <original.BoxView {...props} />),
  };
});

/** Returns the first label of each box that renders during `action`. */
const listRenderedLabels = (action) => {
  BoxView.mockClear();
  action();
  return BoxView.mock.calls.map(([{ box }]) => box.labels[0].text);
};

beforeEach(() => jest.useFakeTimers());

test("a keystroke renders only the pressed key and its preview", async () => {
  await renderKeyboard();
  expect(listRenderedLabels(() => pressKey("a").release())).toEqual(["a", "a"]);
});

test("shift renders the letters but not the digits", async () => {
  await renderKeyboard();
  const labels = listRenderedLabels(() => pressKey("shift").release());
  expect(labels).toContain("A");
  expect(labels).not.toContain("1");
});

test("a tap types its key", async () => {
  const { target } = await renderKeyboard();
  pressKey("a").release();
  expect(target.getText().before).toBe("a");
});

test("two fingers that land in one frame type each key once", async () => {
  const { target } = await renderKeyboard();
  pressKeys("a", "l").release();
  expect(target.getText().before).toBe("al");
});

test("a cancelled touch types nothing", async () => {
  const { target } = await renderKeyboard();
  pressKey("a").cancel();
  expect(target.getText().before).toBe("");
});

test("onTouchDown receives keyboard coordinates", async () => {
  const onTouchDown = jest.fn();
  await renderKeyboard({ onTouchDown });
  pressKey("q");
  const [point, drawing] = onTouchDown.mock.calls[0];
  expect(point).toEqual(
    getCenter(drawing.keys.find(({ id }) => id === "q").cell),
  );
});

test("unmounting stops a held delete key", async () => {
  const { target } = await renderKeyboard();
  act(() => target.setText({ before: "abcdef", selected: "", after: "" }));
  pressKey("delete");
  act(() => jest.advanceTimersByTime(550));
  screen.unmount();
  jest.advanceTimersByTime(5_000);
  expect(target.getText().before).toBe("abcd");
});

test("a paste that resolves after the field changed inserts nothing", async () => {
  const { clipboard, setProps } = await renderKeyboard();
  const nextTarget = new MemoryTextTarget(intlGraphemes);
  await clipboard.setText("secret");
  pressKey("paste").release();
  setProps({ target: nextTarget });
  await act(() => jest.runAllTimersAsync());
  expect(nextTarget.getText().before).toBe("");
});

test("typing goes on after the clipboard refuses a paste", async () => {
  const { clipboard, target } = await renderKeyboard();
  jest.spyOn(clipboard, "getText").mockRejectedValue(new Error("Denied"));
  pressKey("paste").release();
  await act(() => jest.runAllTimersAsync());
  pressKey("a").release();
  expect(target.getText().before).toBe("a");
});

test.each([
  ["activate", "e"],
  ["é", "é"],
])("the screen reader action %s types %s", async (actionName, expected) => {
  const { target } = await renderKeyboard();
  fireEvent(screen.getByRole("button", { name: "e" }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  expect(target.getText().before).toBe(expected);
});

test("an active shift key is selected for screen readers", async () => {
  await renderKeyboard();
  fireEvent(screen.getByTestId("key-shift"), "accessibilityTap");
  expect(screen.getByTestId("key-shift")).toBeSelected();
});
