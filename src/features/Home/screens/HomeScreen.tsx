import type { ReactElement } from "react";

import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { SettingsNotice } from "@/common/components/SettingsNotice";
import { useKeyboardStatus } from "@/common/hooks/useKeyboardStatus";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown } from "@/common/storedRecords";
import { useSettings } from "@/context/SettingsContext";

import { MenuRow } from "../components/MenuRow";
import { Overview } from "../components/Overview";
import { TrialField } from "../components/TrialField";
import {
  readRecordSummaries,
  summarizeFeedback,
  summarizeLayout,
  summarizeRecord,
  summarizeSetup,
} from "../services/summaries";
import { useHomeStyles } from "../styles/useHomeStyles";

export const HomeScreen = ({
  navigation,
}: ScreenProps<"Home">): ReactElement => {
  const styles = useHomeStyles();
  const { settings, record } = useSettings();
  const status = useKeyboardStatus();
  const [summaries, reloadSummaries] = useServiceValue(readRecordSummaries);

  return (
    <Screen>
      {!status.isEnabled && (
        <Notice
          message="The keyboard isn't enabled yet."
          action={{
            label: "Set up",
            onPress: () => navigation.navigate("Setup"),
          }}
        />
      )}
      <SettingsNotice />
      {isContentKnown(record) && (
        <Overview settings={settings} hasFullAccess={status.hasFullAccess} />
      )}
      <TrialField onBlur={reloadSummaries} />
      <Card hasPadding={false} style={styles.menu}>
        <MenuRow
          routeName="Layout"
          icon="keyboard-outline"
          summary={summarizeRecord(record.status, summarizeLayout(settings))}
        />
        <MenuRow
          routeName="Feedback"
          icon="vibrate"
          summary={summarizeRecord(
            record.status,
            summarizeFeedback(settings, status),
          )}
        />
        <MenuRow
          routeName="Remaps"
          icon="swap-horizontal"
          summary={summaries.remaps}
        />
        <MenuRow
          routeName="Macros"
          icon="lightning-bolt-outline"
          summary={summaries.macros}
        />
        <MenuRow
          routeName="Clipboard"
          icon="clipboard-text-clock-outline"
          summary={summaries.clips}
        />
        <MenuRow
          routeName="Calibration"
          icon="crosshairs-gps"
          summary={summaries.calibration}
        />
        <MenuRow
          routeName="Backup"
          icon="archive-arrow-up-outline"
          summary="Export or import"
        />
        <MenuRow
          routeName="Setup"
          icon="help-circle-outline"
          summary={summarizeSetup(status)}
        />
      </Card>
    </Screen>
  );
};
