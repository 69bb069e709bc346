import type { ReactElement } from "react";
import { View } from "react-native";

import { AppButton } from "@/common/components/AppButton";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { formatCount } from "@/common/format";
import type { Macro } from "@/schema/records";

import type { Change } from "../services/importPlan";
import { useBackupStyles } from "../styles/useBackupStyles";
import { CardTitle } from "./CardTitle";
import { ConflictOption } from "./ConflictOption";
import { PagedList } from "./PagedList";

type ConflictCardProps = {
  conflicts: Change<Macro>[];
  replacedTriggers: string[];
  onChange: (replacedTriggers: string[]) => void;
};

export const ConflictCard = ({
  conflicts,
  replacedTriggers,
  onChange,
}: ConflictCardProps): ReactElement => {
  const styles = useBackupStyles();

  const renderConflict = ({
    current,
    incoming,
  }: Change<Macro>): ReactElement => {
    const { trigger } = incoming;
    const isReplaced = replacedTriggers.includes(trigger);
    const otherTriggers = replacedTriggers.filter((other) => other !== trigger);
    return (
      <View
        key={trigger}
        role="radiogroup"
        aria-label={trigger}
        style={styles.conflict}
      >
        <MonospaceBox
          isEmphasized
          text={trigger}
          style={styles.conflictTrigger}
        />
        <ConflictOption
          label="Keep mine"
          macro={current}
          otherMacro={incoming}
          isSelected={!isReplaced}
          onSelect={() => onChange(otherTriggers)}
        />
        <ConflictOption
          label="Use backup"
          macro={incoming}
          otherMacro={current}
          isSelected={isReplaced}
          onSelect={() => onChange([...otherTriggers, trigger])}
        />
      </View>
    );
  };

  return (
    <Card>
      <CardTitle
        icon="call-split"
        title={`${formatCount(conflicts.length, "trigger")} already used`}
        description={`Choose which version stays.\nKeeping ${conflicts.length - replacedTriggers.length}, replacing ${replacedTriggers.length}.`}
      />
      {conflicts.length > 1 && (
        <View style={styles.buttons}>
          <AppButton
            mode="text"
            label="Keep all mine"
            style={styles.button}
            onPress={() => onChange([])}
          />
          <AppButton
            mode="text"
            label="Replace all"
            style={styles.button}
            onPress={() =>
              onChange(conflicts.map(({ incoming }) => incoming.trigger))
            }
          />
        </View>
      )}
      <PagedList
        items={conflicts}
        subject="triggers"
        renderItem={renderConflict}
      />
    </Card>
  );
};
