import { useMemo, useState } from "react";

import { useRecord } from "@/context/RecordsContext";
import { useServices } from "@/context/ServicesContext";
import type { EngineDependencies } from "@/keyboard/engine/environment";
import { MemoryTextTarget } from "@/keyboard/view/textTarget";
import type { Settings } from "@/schema/settings";

import {
  type ActiveLanguageProps,
  createConnectedDependencies,
  createOverriddenDependencies,
} from "./dependencies";

export interface PreviewOptions extends ActiveLanguageProps {
  /** Settings for this keyboard alone. With them, it saves nothing. */
  overrides?: Partial<Settings>;
}

interface PreviewSession {
  dependencies: EngineDependencies;
  target: MemoryTextTarget;
  openCount: number;
}

/**
 * Reopens a keyboard, which rereads its records, when the app changes a setting.
 * A change made on the keyboard does not reopen it: that would close its panel.
 */
export const usePreviewSession = ({
  overrides,
  languageId,
  onLanguageChange,
}: PreviewOptions): PreviewSession => {
  const services = useServices();
  const { record } = useRecord("settings");
  const [target] = useState(() => new MemoryTextTarget(services.graphemes));
  const [openCount, setOpenCount] = useState(0);
  const [keyboardRecordText, setKeyboardRecordText] = useState(record.text);
  const dependencies = useMemo(
    () =>
      overrides
        ? createOverriddenDependencies(services, overrides)
        : createConnectedDependencies(services, setKeyboardRecordText, {
            languageId,
            onLanguageChange,
          }),
    [languageId, onLanguageChange, overrides, services],
  );

  if (record.text !== keyboardRecordText) {
    setKeyboardRecordText(record.text);
    setOpenCount(openCount + 1);
  }
  return { dependencies, target, openCount };
};
