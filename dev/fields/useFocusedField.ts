import { type RefObject, useEffect, useState } from "react";

import type { FieldElement } from "./fieldElement";

const isEditableField = (element: Element | null): element is FieldElement =>
  (element instanceof HTMLInputElement ||
    element instanceof HTMLTextAreaElement) &&
  element.selectionStart !== null &&
  !element.readOnly;

/**
 * Returns the focused text field inside `containerRef`. The result never
 * changes during a click, so the layout cannot move a button from under it.
 */
export const useFocusedField = (
  containerRef: RefObject<HTMLElement | null>,
): FieldElement | null => {
  const [field, setField] = useState<FieldElement | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) return;
    let isMouseDown = false;

    const updateField = (): void => {
      const element = document.activeElement;
      const isOwnField =
        isEditableField(element) && container.contains(element);
      // Keeps a phone browser's own keyboard away.
      if (isOwnField) element.inputMode = "none";
      if (!isMouseDown) setField(isOwnField ? element : null);
    };
    const scheduleUpdate = (): void => void setTimeout(updateField);
    const handleMouseDown = (): void => {
      isMouseDown = true;
    };
    const handleMouseUp = (): void => {
      isMouseDown = false;
      scheduleUpdate();
    };

    const subscription = new AbortController();
    const options = { capture: true, signal: subscription.signal };
    container.addEventListener("focusin", updateField, options);
    container.addEventListener("focusout", scheduleUpdate, options);
    document.addEventListener("mousedown", handleMouseDown, options);
    document.addEventListener("mouseup", handleMouseUp, options);
    // Removing a focused field fires no event.
    const observer = new MutationObserver(updateField);
    observer.observe(container, { childList: true, subtree: true });
    return () => {
      subscription.abort();
      observer.disconnect();
    };
  }, [containerRef]);

  return field;
};
