import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Card } from "@/common/components/Card";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import { SwitchRow } from "@/common/components/SwitchRow";
import { SyncNotice } from "@/common/components/SyncNotice";

import type { BackupSection } from "../services/backupFormat";
import {
  applyChoices,
  DEFAULT_CHOICES,
  hasChanges,
  type ImportChoices,
  type ImportPlan,
} from "../services/importPlan";
import type { BackupPart } from "../services/parseBackup";
import { describeSections, formatPartName } from "../services/planDescriptions";
import { CardTitle } from "./CardTitle";
import { ConflictCard } from "./ConflictCard";

type ImportPreviewProps = {
  backup: BackupPart;
  plan: ImportPlan;
  isBusy: boolean;
  onImport: (backup: BackupPart, choices: ImportChoices) => void;
  onClose: () => void;
};

export const ImportPreview = ({
  backup,
  plan,
  isBusy,
  onImport,
  onClose,
}: ImportPreviewProps): ReactElement => {
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const sections = describeSections(plan);
  // Back closes the preview and stays on the Backup screen.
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

  if (!hasChanges(plan)) {
    return (
      <Screen actions={[{ label: "Done", onPress: onClose }]}>
        <EmptyState
          icon="check-circle-outline"
          message="Nothing would change. You already have everything in this backup."
        />
      </Screen>
    );
  }

  return (
    <Screen
      actions={[
        {
          label: "Cancel",
          mode: "outlined",
          disabled: isBusy,
          onPress: onClose,
        },
        {
          label: "Import",
          loading: isBusy,
          disabled: isBusy || !hasChanges(applyChoices(plan, choices)),
          onPress: () => onImport(backup, choices),
        },
      ]}
    >
      <SyncNotice />
      <Card>
        <CardTitle
          icon="eye-outline"
          title={`${formatPartName(backup)} preview`}
          description="Nothing changes until you import."
        />
      </Card>
      {sections.length > 0 && (
        <Card hasPadding={false}>
          {sections.map(({ section, title, details }) => (
            <SwitchRow
              key={section}
              label={title}
              description={details}
              value={!choices.skippedSections.includes(section)}
              onValueChange={(isIncluded) =>
                setSectionIncluded(section, isIncluded)
              }
            />
          ))}
        </Card>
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
