import { type ReactElement, useCallback } from "react";
import { FlatList, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown, isIntact } from "@/common/storedRecords";
import { useSettings } from "@/context/SettingsContext";
import { LAYOUT_NAMES } from "@/keyboard/config/parameters/strings";
import { type LoadedList, loadRemaps } from "@/records/recovery";
import type { KeyRemap } from "@/records/remaps";
import { LAYOUTS } from "@/records/settings";
import type { Services } from "@/services/services";

import { RemapDiagram } from "../components/RemapDiagram";
import { RemapRow } from "../components/RemapRow";
import { useDeleteRemap } from "../hooks/useDeleteRemap";
import type { KeyAddress } from "../services/remapRecords";
import { useRemapStyles } from "../styles/useRemapStyles";

const readRemapList = ({ store, graphemes }: Services): LoadedList<KeyRemap> =>
  loadRemaps(store, graphemes);

export const RemapsScreen = ({
  navigation,
}: ScreenProps<"Remaps">): ReactElement => {
  const styles = useRemapStyles();
  const contentStyle = useContentStyle();
  const { settings } = useSettings();
  const deleteRemap = useDeleteRemap();
  const [{ record, status, items: remaps }, reloadRemaps] =
    useServiceValue(readRemapList);
  const listedLayouts = [...new Set([settings.layout, ...LAYOUTS])];
  const listedRemaps = listedLayouts.flatMap((layout) =>
    remaps
      .filter((remap) => remap.layout === layout)
      .sort((first, second) => (first.keyId < second.keyId ? -1 : 1)),
  );

  const openEditor = useCallback(
    ({ layout, keyId }: KeyAddress) =>
      navigation.navigate("RemapEditor", { layout, keyId }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <RecordNotice status={status} subject="remaps" onRetry={reloadRemaps} />
      {isContentKnown(record) && (
        <>
          <SyncNotice />
          <AppText variant="secondary" style={styles.caption}>
            Tap a key to change what it types on the{" "}
            {LAYOUT_NAMES[settings.layout]} layout.
          </AppText>
          <RemapDiagram
            settings={settings}
            remaps={remaps}
            onKeyPress={openEditor}
          />
          {remaps.length === 0 && isIntact(status) && (
            <EmptyState icon="swap-horizontal" message="No keys remapped." />
          )}
        </>
      )}
    </View>
  );

  return (
    <FlatList
      data={isContentKnown(record) ? listedRemaps : []}
      renderItem={({ item, index }) => (
        <RemapRow
          remap={item}
          hasHeading={item.layout !== listedRemaps[index - 1]?.layout}
          onEdit={openEditor}
          onDelete={deleteRemap}
        />
      )}
      initialNumToRender={6}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
    />
  );
};
