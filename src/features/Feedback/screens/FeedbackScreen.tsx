import type { ReactElement } from "react";
import { Divider } from "react-native-paper";

import { Card } from "@/common/components/Card";
import { SliderField } from "@/common/components/SliderField";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { LIMITS } from "@/records/limits";

export const FeedbackScreen = (): ReactElement => {
  const { haptics } = useServices();
  const { settings, updateSettings } = useSettings();
  const { hasFullAccess } = useKeyboardStatus();

  const handleHapticsChange = (isOn: boolean): void => {
    const isSaved = updateSettings({ haptics: isOn });
    if (isSaved && isOn) haptics.playImpact();
  };

  return (
    <PreviewScreen
      placeholder="Hold a letter to try it"
      maxHeightPct={settings.heightPct}
    >
      <Card hasPadding={false}>
        <SwitchRow
          label="Haptics"
          description={
            hasFullAccess
              ? "Feel each key press"
              : "Needs Full Access. See the Setup Guide."
          }
          value={settings.haptics && hasFullAccess}
          disabled={!hasFullAccess}
          onValueChange={handleHapticsChange}
        />
        <Divider />
        <SwitchRow
          label="Sound"
          description="Key clicks, except in this preview"
          value={settings.sound}
          onValueChange={(sound) => updateSettings({ sound })}
        />
        <Divider />
        <SwitchRow
          label="Key popups"
          description="Show each key above your finger"
          value={settings.popups}
          onValueChange={(popups) => updateSettings({ popups })}
        />
      </Card>
      <Card>
        <SliderField
          label="Long-press time"
          range={LIMITS.longPressMs}
          value={settings.longPressMs}
          unitSuffix=" ms"
          onValueChange={(longPressMs) => updateSettings({ longPressMs })}
        />
      </Card>
    </PreviewScreen>
  );
};
