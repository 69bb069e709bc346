import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import { KeyboardView } from "@/keyboard/view/KeyboardView";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";

import { HOSTS } from "../replay/hosts";
import { MemoryStore } from "../standIns/memoryStore";
import { createStandInServices } from "../standIns/services";

/** The keyboard's top left corner in page coordinates. */
const ORIGIN = { x: 12, y: 500 };

export const renderKeyboard = async (props = {}) => {
  const { store, graphemes, clipboard, haptics } = createStandInServices();
  const target = new MemoryTextTarget(graphemes);
  const dependencies = {
    sharedStore: store,
    localStore: new MemoryStore(),
    graphemes,
    resources: KEYBOARD_RESOURCES,
  };
  const initialProps = {
    dependencies,
    host: HOSTS.exact.traits,
    target,
    clipboard,
    haptics,
    testID: "keyboard",
    ...props,
  };
  render(<KeyboardView {...initialProps} />);
  // Asynchronous, because the icons load their font.
  await act(async () =>
    fireEvent(screen.getByTestId("keyboard"), "layout", {
      nativeEvent: { layout: { width: 390 } },
    }),
  );
  const setProps = (changes) =>
    screen.rerender(<KeyboardView {...initialProps} {...changes} />);
  return { target, clipboard, setProps };
};

/** As in React Native, the event repeats the fields of its first changed touch. */
const createEvent = (
  changedTouches,
  touches,
  target = changedTouches[0].target,
) => ({
  nativeEvent: { ...changedTouches[0], target, changedTouches, touches },
});

const sendResponderEvent = (handlerName, event) =>
  act(() => {
    screen.getByTestId("keyboard-surface").props[handlerName](event);
  });

const createTouch = (keyId, identifier) => {
  const target = `key-${keyId}`;
  const { style } = screen.getByTestId(target).props;
  const { left, top, width, height } = StyleSheet.flatten(style);
  return {
    identifier,
    target,
    locationX: width / 2,
    locationY: height / 2,
    pageX: ORIGIN.x + left + width / 2,
    pageY: ORIGIN.y + top + height / 2,
    timestamp: 9_000_000,
  };
};

/**
 * Presses the centres of keys in one frame, with the events of iOS's responder
 * system: each touched view, in no set order, gets the whole list of touches.
 */
export const pressKeys = (...keyIds) => {
  const touches = keyIds.map(createTouch);
  const startEvents = touches
    .map(({ target }) => createEvent(touches, touches, target))
    .reverse();
  screen
    .getByTestId(startEvents[0].nativeEvent.target)
    .props.onStartShouldSetResponderCapture(startEvents[0]);
  for (const event of startEvents)
    sendResponderEvent("onResponderStart", event);
  const endTouches = (handlerName) => {
    sendResponderEvent("onResponderEnd", createEvent(touches, []));
    sendResponderEvent(handlerName, createEvent(touches, []));
  };
  return {
    release: () => endTouches("onResponderRelease"),
    cancel: () => endTouches("onResponderTerminate"),
  };
};

export const pressKey = (keyId) => pressKeys(keyId);
