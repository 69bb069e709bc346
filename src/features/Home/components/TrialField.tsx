import { type ReactElement, useEffect, useState } from "react";

import { TextField } from "@/common/components/TextField";
import { useSettings } from "@/context/SettingsContext";

const POLL_INTERVAL_MS = 500;

type TrialFieldProps = {
  onBlur: () => void;
};

export const TrialField = ({ onBlur }: TrialFieldProps): ReactElement => {
  const { reloadSettings } = useSettings();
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
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
    />
  );
};
