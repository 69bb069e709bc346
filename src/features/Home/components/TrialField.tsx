import { type ReactElement, useEffect, useState } from "react";

import { TextField } from "@/common/components/TextField";
import { formatNumber } from "@/common/format";
import { useRecordStores } from "@/context/RecordsContext";

const POLL_INTERVAL_MS = 500;
const MAX_TEXT_UNITS = 50_000;
const LIMIT_MESSAGE = `This field takes ${formatNumber(MAX_TEXT_UNITS)} characters.`;

export const TrialField = (): ReactElement => {
  const reloadSettings = useRecordStores().settings.reloadRecord;
  const [text, setText] = useState("");
  const [isFocused, setIsFocused] = useState(false);

  // The keyboard writes its quick settings without notifying the app.
  useEffect(() => {
    if (!isFocused) return;
    const intervalId = setInterval(reloadSettings, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isFocused, reloadSettings]);

  return (
    <TextField
      label="Try the keyboard"
      multiline
      value={text}
      maxUnits={MAX_TEXT_UNITS}
      limitMessage={LIMIT_MESSAGE}
      onChangeText={setText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
};
