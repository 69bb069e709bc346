import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { SettingsNotice } from "@/common/components/SettingsNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { isContentKnown } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";
import type { Records } from "@/context/recordStores";

import {
  MENU_SECTIONS,
  type MenuItem,
  MenuSection,
} from "../components/MenuSection";
import { Overview } from "../components/Overview";
import { PracticeOffer } from "../components/PracticeOffer";
import { TrialField } from "../components/TrialField";

type HomeScreenProps = { menuItems: MenuItem[] };

export const HomeScreen = ({ menuItems }: HomeScreenProps): ReactElement => {
  const navigation = useNavigation();
  const keyboardStatus = useKeyboardStatus();
  const { isEnabled } = keyboardStatus;
  const records: Records = {
    settings: useRecord("settings"),
    macros: useRecord("macros"),
    remaps: useRecord("remaps"),
    calibration: useRecord("calibration"),
    clips: useRecord("clips"),
    practice: useRecord("practice"),
    keyboardStatus,
    systemLanguages: useRecord("systemLanguages"),
  };

  return (
    <Screen>
      {isEnabled ? (
        <SyncNotice subject="changes" />
      ) : (
        <Notice
          message="The keyboard isn't enabled yet."
          action={{
            label: "Set up",
            onPress: () => navigation.navigate("Setup"),
          }}
        />
      )}
      <SettingsNotice />
      {isContentKnown(records.settings) && <Overview />}
      <TrialField />
      {isEnabled && <PracticeOffer />}
      {MENU_SECTIONS.map((title) => (
        <MenuSection
          key={title}
          title={title}
          items={menuItems.filter(({ section }) => section === title)}
          records={records}
        />
      ))}
    </Screen>
  );
};
