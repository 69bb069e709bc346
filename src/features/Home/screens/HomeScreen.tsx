import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { SettingsNotice } from "@/common/components/SettingsNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { isContentKnown } from "@/common/storedRecords";
import { useRecord } from "@/context/RecordsContext";
import type { Records } from "@/context/recordStores";

import { type MenuItem, MenuRow } from "../components/MenuRow";
import { Overview } from "../components/Overview";
import { TrialField } from "../components/TrialField";
import { formatSummary } from "../services/summaries";
import { useHomeStyles } from "../styles/useHomeStyles";

type HomeScreenProps = { menuItems: MenuItem[] };

export const HomeScreen = ({ menuItems }: HomeScreenProps): ReactElement => {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const keyboardStatus = useKeyboardStatus();
  const { isEnabled, isSyncBlocked } = keyboardStatus;
  const records: Records = {
    settings: useRecord("settings"),
    macros: useRecord("macros"),
    remaps: useRecord("remaps"),
    calibration: useRecord("calibration"),
    clips: useRecord("clips"),
    keyboardStatus,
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
      <Card hasPadding={false} style={styles.menu}>
        {menuItems.map((item) => (
          <MenuRow
            key={item.name}
            item={item}
            summary={formatSummary(item.getSummary(records), isSyncBlocked)}
          />
        ))}
      </Card>
    </Screen>
  );
};
