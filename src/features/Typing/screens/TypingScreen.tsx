import type { ReactElement } from "react";
import { Divider } from "react-native-paper";

import { Card } from "@/common/components/Card";
import { SectionHeading } from "@/common/components/SectionHeading";
import {
  SettingPicker,
  SettingSlider,
  SettingSwitch,
} from "@/common/components/SettingControls";
import { PreviewScreen } from "@/common/keyboard/PreviewScreen";

import { TypingAidSwitch } from "../components/TypingAidSwitch";
import { usePreviewLayout } from "../hooks/usePreviewLayout";

export const TypingScreen = (): ReactElement => {
  const previewLayout = usePreviewLayout();
  return (
    <PreviewScreen
      placeholder={previewLayout?.placeholder ?? "Type to try it"}
      overrides={previewLayout?.overrides}
    >
      <Card hasPadding={false}>
        <SettingSwitch
          name="raw"
          description="Turns off macros and all three typing aids."
        />
      </Card>
      <SectionHeading title="Typing aids" />
      <Card hasPadding={false}>
        <TypingAidSwitch
          name="doubleSpace"
          description="Two quick spaces end a sentence."
        />
        <Divider />
        <TypingAidSwitch
          name="autoCapitals"
          description="Turns Shift on for a new sentence."
        />
        <Divider />
        <TypingAidSwitch
          name="letterPairs"
          description="Settles taps between two keys."
        />
      </Card>
      <SectionHeading title="Spacebar" />
      <Card hasPadding={false}>
        <SettingSwitch
          name="wideSpacebar"
          description="Takes the place of the comma key."
        />
        <Divider />
        <SettingSwitch
          name="spaceSlide"
          description="Moves the cursor without holding first."
        />
      </Card>
      <Card>
        <SettingSlider
          name="trackpadSpeedPct"
          description="How fast the cursor follows a slide on the spacebar."
        />
      </Card>
      <SectionHeading title="Keys" />
      <Card>
        <SettingSlider
          name="swipeDistance"
          description="Make it longer if your taps turn into symbols."
        />
      </Card>
      <Card>
        <SettingPicker name="indent" description="What the Tab key types." />
      </Card>
    </PreviewScreen>
  );
};
