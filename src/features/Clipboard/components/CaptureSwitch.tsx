import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useServices } from "@/context/ServicesContext";
import { useSettings } from "@/context/SettingsContext";
import { ignoreClipboardContent } from "@/records/clipboardState";

export const CaptureSwitch = (): ReactElement => {
  const services = useServices();
  const { settings, updateSettings } = useSettings();

  const handleValueChange = async (
    captureClipboard: boolean,
  ): Promise<void> => {
    // Text copied before the user agreed to capture may be a password.
    if (captureClipboard) await ignoreClipboardContent(services);
    updateSettings({ captureClipboard });
  };

  return (
    <Card hasPadding={false}>
      <SwitchRow
        label="Keep what I copy in other apps"
        description="Saves your latest copy when the keyboard or this app opens, unless it's marked sensitive."
        value={settings.captureClipboard}
        onValueChange={handleValueChange}
      />
    </Card>
  );
};
