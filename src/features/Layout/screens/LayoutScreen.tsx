import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SegmentedPicker } from "@/common/components/SegmentedPicker";
import { SliderField } from "@/common/components/SliderField";
import { SwitchRow } from "@/common/components/SwitchRow";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { useSettings } from "@/context/SettingsContext";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { LIMITS } from "@/records/limits";
import { LAYOUTS, type Theme, THEMES } from "@/records/settings";

const ROW_MODES = [LIMITS.rowMode.min, LIMITS.rowMode.max];

const THEME_NAMES: Record<Theme, string> = {
  auto: "Auto",
  light: "Light",
  dark: "Dark",
};

export const LayoutScreen = (): ReactElement => {
  const { settings, updateSettings } = useSettings();
  return (
    <PreviewScreen
      placeholder="Type to try it"
      maxHeightPct={LIMITS.heightPct.max}
    >
      {/* The slider is first so that the growing preview never covers it. */}
      <Card>
        <SliderField
          label="Height"
          range={LIMITS.heightPct}
          value={settings.heightPct}
          unitSuffix="%"
          onValueChange={(heightPct) => updateSettings({ heightPct })}
        />
      </Card>
      <Card>
        <SegmentedPicker
          label="Layout"
          options={LAYOUTS}
          value={settings.layout}
          formatOption={(layout) => LAYOUT_NAMES[layout]}
          onValueChange={(layout) => updateSettings({ layout })}
        />
        <SegmentedPicker
          label="Rows"
          options={ROW_MODES}
          value={settings.rowMode}
          formatOption={(rowMode) => `${rowMode} rows`}
          onValueChange={(rowMode) => updateSettings({ rowMode })}
        />
      </Card>
      <Card>
        <SegmentedPicker
          label="Theme"
          options={THEMES}
          value={settings.theme}
          formatOption={(theme) => THEME_NAMES[theme]}
          onValueChange={(theme) => updateSettings({ theme })}
        />
      </Card>
      <Card hasPadding={false}>
        <SwitchRow
          label="Raw mode"
          description="Turns off macros, the double-space period and letter-pair weighting of taps near a key's edge."
          value={settings.raw}
          onValueChange={(raw) => updateSettings({ raw })}
        />
      </Card>
    </PreviewScreen>
  );
};
