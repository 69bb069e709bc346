import type { ReactElement } from "react";

import type { LanguageSelection } from "../hooks/useLanguageSelection";
import { ChipPicker } from "./ChipPicker";

type LanguagePickerProps = {
  selection: LanguageSelection;
};

/** Renders nothing if only one language is enabled. */
export const LanguagePicker = ({
  selection: { enabledLanguages, selectedLanguage, selectLanguage },
}: LanguagePickerProps): ReactElement | null => {
  if (enabledLanguages.length === 1) return null;
  const names = Object.fromEntries(
    enabledLanguages.map(({ id, name }) => [id, name]),
  );
  return (
    <ChipPicker
      label="Language"
      options={enabledLanguages.map(({ id }) => id)}
      value={selectedLanguage.id}
      formatOption={(id) => names[id]}
      onValueChange={selectLanguage}
    />
  );
};
