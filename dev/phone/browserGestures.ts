const isOnKeyboard = ({ target }: Event): boolean =>
  target instanceof Element &&
  target.closest('[data-testid="keyboard-surface"]') !== null;

const preventKeyboardDefault = (event: Event): void => {
  if (event.cancelable && isOnKeyboard(event)) event.preventDefault();
};

/** Gives every keyboard on the page the input that it would get on a phone. */
export const suppressBrowserGestures = (): void => {
  const capture = { capture: true, passive: false };

  // A press must not take the focus from the field, open a menu, or be
  // repeated as mouse events on whatever is under the finger afterwards. A swipe
  // must not count as a fling, after which Chromium drops the next tap.
  for (const type of ["mousedown", "contextmenu", "touchmove", "touchend"]) {
    window.addEventListener(type, preventKeyboardDefault, capture);
  }

  // After a tap, react-native-web ignores the mouse until the next mouseup.
  window.addEventListener("touchend", (event) => {
    if (event.defaultPrevented && event.touches.length === 0) {
      // React reports a field's new selection to the target of that mouseup.
      const target = document.activeElement ?? document;
      target.dispatchEvent(new MouseEvent("mouseup", { bubbles: true }));
    }
  });

  // Every edit by the keyboard fires `select`, on which react-native-web
  // cancels the touches in progress.
  window.addEventListener(
    "select",
    (event) => event.stopPropagation(),
    capture,
  );
};
