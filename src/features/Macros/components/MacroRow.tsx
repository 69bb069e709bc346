import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Switch, TouchableRipple } from "react-native-paper";

import { AppIcon } from "@/common/components/AppIcon";
import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";
import { usePalette } from "@/context/ThemeContext";

import { useMacrosStyles } from "../styles/useMacrosStyles";

/** Primitive values, so that a reload re-renders only the rows that changed. */
type MacroRowProps = {
  id: string;
  trigger: string;
  preview: string;
  enabled: boolean;
  onOpen: (macroId: string) => void;
  onEnabledChange: (macroId: string, enabled: boolean) => void;
};

export const MacroRow = memo(function MacroRow({
  id,
  trigger,
  preview,
  enabled,
  onOpen,
  onEnabledChange,
}: MacroRowProps): ReactElement {
  const styles = useMacrosStyles();
  const palette = usePalette();
  return (
    <Card hasPadding={false} style={styles.row}>
      <TouchableRipple
        role="button"
        aria-label={`Edit ${trigger}`}
        accessibilityHint={preview}
        style={styles.fill}
        onPress={() => onOpen(id)}
      >
        <View style={styles.rowContent}>
          <MonospaceBox
            isEmphasized
            text={trigger}
            numberOfLines={1}
            style={styles.trigger}
          />
          <AppIcon name="arrow-right" size={16} color={palette.secondaryText} />
          <AppText
            variant={enabled ? "body" : "secondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
        </View>
      </TouchableRipple>
      <TouchableRipple
        role="switch"
        aria-label={`Enable ${trigger}`}
        aria-checked={enabled}
        style={styles.switchTarget}
        onPress={() => onEnabledChange(id, !enabled)}
      >
        <View aria-hidden style={styles.switchIndicator}>
          <Switch value={enabled} />
        </View>
      </TouchableRipple>
    </Card>
  );
});
