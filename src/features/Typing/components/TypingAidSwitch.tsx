import type { ReactElement } from "react";

import { SettingSwitch } from "@/common/components/SettingControls";
import { useRecord } from "@/context/RecordsContext";

type TypingAidSwitchProps = {
  name: "doubleSpace" | "autoCapitals" | "letterPairs";
  description: string;
};

/** A setting that Raw mode overrides. Its stored value is kept meanwhile. */
export const TypingAidSwitch = ({
  name,
  description,
}: TypingAidSwitchProps): ReactElement => {
  const { settings } = useRecord("settings");
  return (
    <SettingSwitch
      name={name}
      description={settings.raw ? "Off while Raw mode is on." : description}
      value={settings[name] && !settings.raw}
      disabled={settings.raw}
    />
  );
};
