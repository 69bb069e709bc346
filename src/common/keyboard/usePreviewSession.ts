import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import type { EngineDependencies } from "@/keyboard/engine/state";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";

import { createConnectedDependencies } from "./dependencies";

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
  const { record, reloadSettings } = useSettings();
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

  if (record.text !== keyboardRecordText) {
    setKeyboardRecordText(record.text);
    setTarget(new MemoryTextTarget(services.graphemes, target.getText()));
  }
  return { dependencies, target };
};
