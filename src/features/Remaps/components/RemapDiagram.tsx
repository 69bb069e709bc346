import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { KeyboardDiagram } from "@/common/keyboard/KeyboardDiagram";
import { isInvisible } from "@/records/characters";
import type { KeyDrawing } from "@/schema/drawing";
import type { KeyRemap } from "@/schema/records";
import type { Settings } from "@/schema/settings";

import { findRemap, type KeyAddress } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";
import { DiagramKey } from "./DiagramKey";

type RemapDiagramProps = {
  settings: Settings;
  remaps: KeyRemap[];
  onKeyPress: (address: KeyAddress) => void;
};

export const RemapDiagram = ({
  settings,
  remaps,
  onKeyPress,
}: RemapDiagramProps): ReactElement => {
  const styles = useRemapStyles();
  const diagramSettings = useMemo(
    () => ({ ...settings, heightPct: 100 }),
    [settings],
  );

  const renderKey = (
    key: KeyDrawing,
    keyElement: ReactElement,
  ): ReactElement => {
    const address = { layout: settings.layout, keyId: key.id };
    // A remap cannot type an invisible character, such as the half-space.
    return key.isRemappable && !isInvisible(key.id) ? (
      <DiagramKey
        keyId={key.id}
        isRemapped={findRemap(remaps, address) !== undefined}
        onPress={() => onKeyPress(address)}
      >
        {keyElement}
      </DiagramKey>
    ) : (
      <View aria-hidden style={styles.fixedKey}>
        {keyElement}
      </View>
    );
  };

  return (
    <KeyboardDiagram
      settings={diagramSettings}
      remaps={remaps}
      renderKey={renderKey}
    />
  );
};
