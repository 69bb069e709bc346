const isOnKeyboard = ({ target }: Event): boolean =>
  target instanceof Element &&
  target.closest('[data-testid="keyboard-surface"]') !== null;

/** Gives every keyboard on the page the input that it would get on a phone. */
export const suppressBrowserGestures = (): void => {
  // A press must neither take the focus from the field nor open a menu.
  for (const type of ["mousedown", "contextmenu"]) {
    document.addEventListener(
      type,
      (event) => {
        if (isOnKeyboard(event)) event.preventDefault();
      },
      { capture: true },
    );
  }
};
