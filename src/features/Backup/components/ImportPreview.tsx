import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { Notice } from "@/common/components/Notice";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SyncNotice } from "@/common/components/SyncNotice";

import type { BackupSection } from "../services/backupFormat";
import {
  applyChoices,
  createDefaultChoices,
  hasWrites,
  type ImportChoices,
  type ImportPlan,
} from "../services/importPlan";
import type { ParsedBackup } from "../services/parseBackup";
import {
  describePlan,
  describeSections,
  formatBackupName,
} from "../services/planDescriptions";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";
import { ConflictCard } from "./ConflictCard";
import { NewMacrosCard } from "./NewMacrosCard";
import { SkippedCard } from "./SkippedCard";

type ImportPreviewProps = {
  backup: ParsedBackup;
  plan: ImportPlan;
  onImport: (backup: ParsedBackup, choices: ImportChoices) => void;
  onClose: () => void;
};

export const ImportPreview = ({
  backup,
  plan,
  onImport,
  onClose,
}: ImportPreviewProps): ReactElement => {
  const styles = useBackupStyles();
  const [choices, setChoices] = useState(() => createDefaultChoices(plan));
  const sections = describeSections(plan);
  // Back closes the preview and stays on the screen.
  usePreventRemove(true, onClose);

  const setSectionIncluded = (
    section: BackupSection,
    isIncluded: boolean,
  ): void => {
    const others = choices.skippedSections.filter((other) => other !== section);
    setChoices({
      ...choices,
      skippedSections: isIncluded ? others : [...others, section],
    });
  };

  return (
    <Screen
      actions={
        hasWrites(plan)
          ? [
              { label: "Cancel", mode: "outlined", onPress: onClose },
              {
                label: "Import",
                disabled: !hasWrites(applyChoices(plan, choices)),
                onPress: () => onImport(backup, choices),
              },
            ]
          : [{ label: "Close", onPress: onClose }]
      }
    >
      <SyncNotice subject="imports" />
      <Card>
        <CardTitle
          icon="eye-outline"
          title={`${formatBackupName(backup)} preview`}
          description={describePlan(backup, plan)}
        />
      </Card>
      {backup.warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      {backup.skippedItems.length > 0 && (
        <SkippedCard items={backup.skippedItems} />
      )}
      {sections.map(({ section, title, details }) => (
        <Card key={section} hasPadding={false}>
          <SwitchRow
            label={title}
            value={!choices.skippedSections.includes(section)}
            onValueChange={(isIncluded) =>
              setSectionIncluded(section, isIncluded)
            }
          />
          <AppText variant="secondary" style={styles.sectionDetails}>
            {details}
          </AppText>
        </Card>
      ))}
      {plan.newMacros.length > 0 && (
        <NewMacrosCard
          plan={plan}
          isIncluded={!choices.skippedSections.includes("macros")}
          selectedTriggers={choices.selectedTriggers}
          onIncludedChange={(isIncluded) =>
            setSectionIncluded("macros", isIncluded)
          }
          onSelectionChange={(selectedTriggers) =>
            setChoices({ ...choices, selectedTriggers })
          }
        />
      )}
      {plan.macroConflicts.length > 0 && (
        <ConflictCard
          conflicts={plan.macroConflicts}
          replacedTriggers={choices.replacedTriggers}
          onChange={(replacedTriggers) =>
            setChoices({ ...choices, replacedTriggers })
          }
        />
      )}
    </Screen>
  );
};
