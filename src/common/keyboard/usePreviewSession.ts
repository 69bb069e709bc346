import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";

import { useDebouncedValue } from "../hooks/useDebouncedValue";
import { createConnectedDependencies } from "./dependencies";

/** The keyboard reopens once a slider has paused for this long, not at each step. */
const SLIDER_DEBOUNCE_MS = 200;

interface PreviewSession {
  dependencies: EngineDependencies;
  target: MemoryTextTarget;
}

/**
 * Synchronises a keyboard with the app's settings. A keyboard rereads its
 * records when its target changes, so a change made in the app replaces
 * `target`. A change made on the keyboard does not: that would close its panel.
 */
export const usePreviewSession = (): PreviewSession => {
  const services = useServices();
  const { record, settings, reloadSettings } = useSettings();
  const [target, setTarget] = useState(
    () => new MemoryTextTarget(services.graphemes),
  );
  const [keyboardRecordText, setKeyboardRecordText] = useState(record.text);
  const [dependencies] = useState(() =>
    createConnectedDependencies(services, (recordText) => {
      setKeyboardRecordText(recordText);
      reloadSettings();
    }),
  );

  const sliderValues = `${settings.heightPct},${settings.longPressMs}`;
  const isSliding =
    useDebouncedValue(sliderValues, SLIDER_DEBOUNCE_MS) !== sliderValues;

  if (record.text !== keyboardRecordText && !isSliding) {
    setKeyboardRecordText(record.text);
    setTarget(new MemoryTextTarget(services.graphemes, target.getText()));
  }
  return { dependencies, target };
};
