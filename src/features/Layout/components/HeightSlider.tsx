import type { ReactElement } from "react";

import { SettingSlider } from "@/common/components/SettingControls";
import { useHeightInEffect } from "@/common/keyboard/useHeightInEffect";
import { formatSetting } from "@/common/settingLabels";
import { useRecord } from "@/context/RecordsContext";
import { isPhoneInLandscape } from "@/keyboard/engine/layout/sizing";
import type { Host } from "@/schema/events";

type HeightSliderProps = { host: Host; label?: string };

/** Sets the height for the orientation of `host`, and shows the height in effect. */
export const HeightSlider = ({
  host,
  ...props
}: HeightSliderProps): ReactElement => {
  const { settings } = useRecord("settings");
  const name = isPhoneInLandscape(host) ? "landscapeHeightPct" : "heightPct";
  const heightPct = useHeightInEffect(host);
  const valueText = formatSetting(name, heightPct);
  return (
    <SettingSlider
      name={name}
      valueText={heightPct < settings[name] ? `${valueText} (max)` : valueText}
      {...props}
    />
  );
};
