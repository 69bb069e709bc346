import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import {
  SettingPicker,
  SettingSlider,
  SettingSwitch,
} from "@/common/components/SettingControls";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { SETTING_DEFINITIONS } from "@/schema/settings";

export const LayoutScreen = (): ReactElement => (
  <PreviewScreen
    placeholder="Type to try it"
    maxHeightPct={SETTING_DEFINITIONS.heightPct.max}
  >
    {/* The slider is first so that the growing preview never covers it. */}
    <Card>
      <SettingSlider name="heightPct" />
    </Card>
    <Card>
      <SettingPicker name="layout" />
      <SettingPicker name="rowMode" />
    </Card>
    <Card>
      <SettingPicker name="theme" />
    </Card>
    <Card hasPadding={false}>
      <SettingSwitch
        name="raw"
        description="Turns off macros, the double-space period and letter-pair weighting of taps near a key's edge."
      />
    </Card>
  </PreviewScreen>
);
