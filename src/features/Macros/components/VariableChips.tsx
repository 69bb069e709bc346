import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import type { IconName } from "@/common/components/AppIcon";
import { escapeTemplateText } from "@/records/macroTemplate";
import { CURSOR_MARK } from "@/schema/records";

import { useMacrosStyles } from "../styles/useMacrosStyles";
import { VariableChip } from "./VariableChip";

const CHIPS: { label: string; icon: IconName; markup: string }[] = [
  { label: "Cursor mark", icon: "cursor-text", markup: CURSOR_MARK },
  { label: "Date", icon: "calendar-outline", markup: "{{date}}" },
  { label: "Time", icon: "clock-outline", markup: "{{time}}" },
  { label: "Clipboard", icon: "clipboard-outline", markup: "{{clipboard}}" },
  {
    label: "Tomorrow",
    icon: "calendar-arrow-right",
    markup: "{{date+1d:EEEE d MMMM}}",
  },
  { label: "Braces", icon: "code-braces", markup: escapeTemplateText("{{") },
];

type VariableChipsProps = { onInsert: (markup: string) => void };

export const VariableChips = ({
  onInsert,
}: VariableChipsProps): ReactElement => {
  const styles = useMacrosStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.chipBar}
      contentContainerStyle={styles.chips}
    >
      {CHIPS.map(({ label, icon, markup }) => (
        <VariableChip
          key={label}
          label={label}
          icon={icon}
          onPress={() => onInsert(markup)}
        />
      ))}
    </ScrollView>
  );
};
