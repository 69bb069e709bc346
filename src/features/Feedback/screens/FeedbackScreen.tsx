import type { ReactElement } from "react";
import { Divider } from "react-native-paper";

import { Card } from "@/common/components/Card";
import {
  SettingSlider,
  SettingSwitch,
} from "@/common/components/SettingControls";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useSettings } from "@/common/hooks/useSettings";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";
import { useServices } from "@/context/ServicesContext";

export const FeedbackScreen = (): ReactElement => {
  const { haptics } = useServices();
  const { settings, updateSettings } = useSettings();
  const { hasFullAccess } = useKeyboardStatus();

  const handleHapticsChange = (isOn: boolean): void => {
    const isSaved = updateSettings({ haptics: isOn });
    if (isSaved && isOn) haptics.playImpact();
  };

  return (
    <PreviewScreen placeholder="Hold a letter to try it">
      <Card hasPadding={false}>
        <SettingSwitch
          name="haptics"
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
        <SettingSwitch
          name="sound"
          description="Key clicks, except in this preview"
        />
        <Divider />
        <SettingSwitch
          name="popups"
          description="Show each key above your finger"
        />
      </Card>
      <Card>
        <SettingSlider name="longPressMs" />
      </Card>
    </PreviewScreen>
  );
};
