const FOCUS_EVENT_TYPES = ["blur", "focusout", "focus", "focusin"];

/**
 * Browsers do not scroll to the cursor after a script's edit, but they do on
 * focus. The page must not see that change of focus: it would reopen the keyboard.
 */
export const scrollToCursor = (field: HTMLElement): void => {
  const hasOverflow =
    field.scrollHeight > field.clientHeight ||
    field.scrollWidth > field.clientWidth;
  if (!hasOverflow || document.activeElement !== field) return;
  const suppression = new AbortController();
  for (const type of FOCUS_EVENT_TYPES) {
    window.addEventListener(type, (event) => event.stopPropagation(), {
      capture: true,
      signal: suppression.signal,
    });
  }
  field.blur();
  field.focus();
  suppression.abort();
};
