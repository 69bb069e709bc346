import { type ReactElement, useEffect, useState } from "react";

import { TextField } from "@/common/components/TextField";
import { formatNumber } from "@/common/format";
import { useSettingsState } from "@/context/SettingsContext";

const POLL_INTERVAL_MS = 500;
const MAX_TEXT_UNITS = 50_000;
const LIMIT_MESSAGE = `This field takes ${formatNumber(MAX_TEXT_UNITS)} characters.`;

type TrialFieldProps = {
  onBlur: () => void;
};

export const TrialField = ({ onBlur }: TrialFieldProps): ReactElement => {
  const reloadSettings = useSettingsState((state) => state.reloadSettings);
  const [text, setText] = useState("");
  const [isFocused, setIsFocused] = useState(false);

  // The keyboard writes its quick settings without notifying the app.
  useEffect(() => {
    if (!isFocused) return;
    const intervalId = setInterval(reloadSettings, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused, reloadSettings]);

  const handleBlur = (): void => {
    setIsFocused(false);
    reloadSettings();
    onBlur();
  };

  return (
    <TextField
      label="Try the keyboard"
      multiline
      // React Native has no other way to turn off iOS smart punctuation.
      keyboardType="ascii-capable"
      value={text}
      maxUnits={MAX_TEXT_UNITS}
      limitMessage={LIMIT_MESSAGE}
      onChangeText={setText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
    />
  );
};
