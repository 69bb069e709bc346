import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { SwitchRow } from "@/common/components/SwitchRow";
import { formatCount, formatNumber } from "@/common/format";
import { LIMITS } from "@/schema/limits";
import type { Macro } from "@/schema/records";

import { createDefaultChoices, type ImportPlan } from "../services/importPlan";
import { useBackupStyles } from "../styles/useBackupStyles";
import { MacroCheckbox } from "./MacroCheckbox";
import { PagedList } from "./PagedList";

const describeLimit = (freeMacroCount: number): string =>
  freeMacroCount === 0
    ? `You have reached the limit of ${LIMITS.macroCount} macros. Delete some to make room, then import again.`
    : `The limit is ${LIMITS.macroCount} macros, so there is room for ${freeMacroCount}. Untick one to choose another.`;

type NewMacrosCardProps = {
  plan: ImportPlan;
  isIncluded: boolean;
  selectedTriggers: string[];
  onIncludedChange: (isIncluded: boolean) => void;
  onSelectionChange: (selectedTriggers: string[]) => void;
};

export const NewMacrosCard = ({
  plan,
  isIncluded,
  selectedTriggers,
  onIncludedChange,
  onSelectionChange,
}: NewMacrosCardProps): ReactElement => {
  const styles = useBackupStyles();
  const { newMacros, freeMacroCount } = plan;
  const selectedCount = selectedTriggers.length;
  const exceedsLimit = newMacros.length > freeMacroCount;
  const total = formatCount(newMacros.length, "macro");

  const renderMacro = (macro: Macro): ReactElement => {
    const { trigger } = macro;
    const isChecked = selectedTriggers.includes(trigger);
    return (
      <MacroCheckbox
        key={trigger}
        macro={macro}
        isChecked={isChecked}
        disabled={!isChecked && selectedCount >= freeMacroCount}
        onToggle={() =>
          onSelectionChange(
            isChecked
              ? selectedTriggers.filter((other) => other !== trigger)
              : [...selectedTriggers, trigger],
          )
        }
      />
    );
  };

  return (
    <Card hasPadding={false}>
      <SwitchRow
        label={
          selectedCount === newMacros.length
            ? `Add ${total}`
            : `Add ${formatNumber(selectedCount)} of ${total}`
        }
        description={exceedsLimit ? describeLimit(freeMacroCount) : undefined}
        value={isIncluded}
        onValueChange={onIncludedChange}
      />
      {isIncluded && exceedsLimit && freeMacroCount > 0 && (
        <View style={styles.buttons}>
          <AppButton
            mode="text"
            label="Select none"
            style={styles.button}
            onPress={() => onSelectionChange([])}
          />
          <AppButton
            mode="text"
            label={`Select first ${freeMacroCount}`}
            style={styles.button}
            onPress={() =>
              onSelectionChange(createDefaultChoices(plan).selectedTriggers)
            }
          />
        </View>
      )}
      {isIncluded && (
        <PagedList
          items={newMacros}
          subject="macros"
          renderItem={renderMacro}
        />
      )}
    </Card>
  );
};
