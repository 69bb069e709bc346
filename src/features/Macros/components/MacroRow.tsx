import { memo, type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { Switch, TouchableRipple } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { Card } from "@/common/components/Card";
import { MonospaceBox } from "@/common/components/MonospaceBox";

import { useRowHeight } from "../hooks/useRowHeight";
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
  const rowStyle = [styles.row, { height: useRowHeight() }];
  // A fling mounts a screenful of rows at once. Each starts as an empty card,
  // and React fills them in a background render that yields to touches.
  const hasContent = useDeferredValue(true, false);
  if (!hasContent) return <Card hasPadding={false} style={rowStyle} />;

  return (
    <Card hasPadding={false} style={rowStyle}>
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
          <AppText variant="secondary">→</AppText>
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
