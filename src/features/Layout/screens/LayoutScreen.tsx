import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SettingPicker } from "@/common/components/SettingControls";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { useKeyboardHost } from "@/common/keyboard/useKeyboardHost";
import { METRICS } from "@/keyboard/config/parameters/metrics";
import type { Host } from "@/schema/events";
import { SETTING_DEFINITIONS } from "@/schema/settings";

import { HeightSlider } from "../components/HeightSlider";

const rotateHost = (host: Host): Host => ({
  ...host,
  width: host.screenHeight,
  screenHeight: host.width,
  isLandscape: !host.isLandscape,
});

export const LayoutScreen = (): ReactElement => {
  const host = useKeyboardHost();
  const isPhone =
    Math.min(host.width, host.screenHeight) < METRICS.minTabletSide;
  return (
    <PreviewScreen
      placeholder="Type to try it"
      fittedHeightPct={isPhone ? SETTING_DEFINITIONS.heightPct.max : undefined}
    >
      {/* The slider is first so that the growing preview never covers it. */}
      <Card>
        <HeightSlider host={host} />
      </Card>
      <Card>
        <SettingPicker name="layout" />
        <SettingPicker name="rowMode" />
        <SettingPicker
          name="position"
          description="Left and Right are for one hand, Split for two thumbs."
        />
      </Card>
      <Card>
        <SettingPicker name="theme" />
      </Card>
      {isPhone && (
        <Card>
          <HeightSlider
            host={rotateHost(host)}
            label={`Height in ${host.isLandscape ? "portrait" : "landscape"}`}
          />
        </Card>
      )}
    </PreviewScreen>
  );
};
