import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { loadEmojiCategory } from "@/keyboard/config/emoji";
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
    loadEmojiCategory,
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

const sendResponderEvent = (handlerName, touch, touches) =>
  act(() => {
    screen.getByTestId("keyboard-surface").props[handlerName]({
      nativeEvent: { ...touch, changedTouches: [touch], touches },
    });
  });

/** Presses a key's centre with the events of a phone's responder system. */
export const pressKey = (keyId) => {
  const key = screen.getByTestId(`key-${keyId}`);
  const { left, top, width, height } = StyleSheet.flatten(key.props.style);
  const touch = {
    identifier: 1,
    locationX: width / 2,
    locationY: height / 2,
    pageX: ORIGIN.x + left + width / 2,
    pageY: ORIGIN.y + top + height / 2,
    timestamp: 9_000_000,
  };
  key.props.onStartShouldSetResponderCapture({ nativeEvent: touch });
  sendResponderEvent("onResponderStart", touch, [touch]);
  const endTouch = (handlerName) => {
    sendResponderEvent("onResponderEnd", touch, []);
    sendResponderEvent(handlerName, touch, []);
  };
  return {
    release: () => endTouch("onResponderRelease"),
    cancel: () => endTouch("onResponderTerminate"),
  };
};
