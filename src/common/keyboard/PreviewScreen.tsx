import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRecord } from "@/context/RecordsContext";

import { Screen } from "../components/Screen";
import { SettingsNotice } from "../components/SettingsNotice";
import { SyncNotice } from "../components/SyncNotice";
import { isContentKnown } from "../storedRecords";
import { KeyboardPreview, type KeyboardPreviewProps } from "./KeyboardPreview";

/** The controls keep the smaller of this height and this fraction of the screen. */
const CONTROLS_HEIGHT = 200;
const CONTROLS_FRACTION = 0.45;

const styles = StyleSheet.create({ fill: { flex: 1 } });

type PreviewScreenProps = Omit<KeyboardPreviewProps, "maxHeight"> & {
  children: ReactNode;
};

/** A screen of settings controls above a live keyboard. */
export const PreviewScreen = ({
  children,
  ...previewProps
}: PreviewScreenProps): ReactElement => {
  const { record } = useRecord("settings");
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const hasSettings = isContentKnown(record);
  const controlsHeight = Math.min(CONTROLS_HEIGHT, height * CONTROLS_FRACTION);

  return (
    <View
      style={styles.fill}
      testID="preview-screen"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Screen>
        <SettingsNotice />
        {hasSettings && <SyncNotice subject="settings" />}
        {hasSettings && children}
      </Screen>
      {hasSettings && height > 0 && (
        <KeyboardPreview
          maxHeight={height - controlsHeight - bottom}
          {...previewProps}
        />
      )}
    </View>
  );
};
