import {
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from "react";
import { FlatList, View } from "react-native";

import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown, isIntact } from "@/common/storedRecords";
import { SPACING } from "@/common/styles/theme";
import { formatOneLine } from "@/common/textPreview";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { LIMITS } from "@/records/limits";
import type { Macro } from "@/records/macros";
import { type LoadedList, loadMacros } from "@/records/recovery";
import type { Services } from "@/services/services";

import { useRowHeight } from "../hooks/useRowHeight";
import { MACRO_LIMIT_MESSAGE, setMacroEnabled } from "../services/macroRecords";
import { buildSearchIndex, searchMacros } from "../services/macroSearch";
import { useMacrosStyles } from "../styles/useMacrosStyles";
import { ADD_BUTTON_CLEARANCE, AddMacroButton } from "./AddMacroButton";
import { MacroRow } from "./MacroRow";
import { RawNotice } from "./RawNotice";
import { SearchField } from "./SearchField";

const MIN_SEARCHABLE_COUNT = 8;
const PREVIEW_UNITS = 64;

const readMacroList = ({ store }: Services): LoadedList<Macro> =>
  loadMacros(store);

type MacroListProps = Pick<ScreenProps<"Macros">, "navigation">;

export const MacroList = ({ navigation }: MacroListProps): ReactElement => {
  const styles = useMacrosStyles();
  const contentStyle = useContentStyle(ADD_BUTTON_CLEARANCE);
  const { store } = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();
  const [{ items, record, status }, reloadMacros] =
    useServiceValue(readMacroList);
  const listRef = useRef<FlatList<Macro>>(null);
  const rowStride = useRowHeight() + SPACING;
  const [headerHeight, setHeaderHeight] = useState(0);

  const [query, setQuery] = useState("");
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const isSearching = query !== "";
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(items) : null),
    [isSearching, items],
  );
  const visibleMacros = useMemo(
    () => (searchIndex ? searchMacros(searchIndex, query) : items),
    [query, items, searchIndex],
  );

  const handleOpen = useCallback(
    (macroId: string) => navigation.navigate("MacroEditor", { macroId }),
    [navigation],
  );

  const handleEnabledChange = useCallback(
    (macroId: string, enabled: boolean) => {
      if (!setMacroEnabled(store, macroId, enabled)) showSaveFailure();
      reloadMacros();
    },
    [reloadMacros, showSaveFailure, store],
  );

  const handleAdd = (): void => {
    if (items.length >= LIMITS.macroCount) {
      showSnackbar(MACRO_LIMIT_MESSAGE);
      return;
    }
    // A new macro goes to the top, where it must be visible on return.
    setQuery("");
    setSearchFieldKey(searchFieldKey + 1);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate("MacroEditor", {});
  };

  const renderMacro = useCallback(
    ({ item }: { item: Macro }) => (
      <MacroRow
        id={item.id}
        trigger={item.trigger}
        preview={formatOneLine(item.expansion, PREVIEW_UNITS)}
        enabled={item.enabled}
        onOpen={handleOpen}
        onEnabledChange={handleEnabledChange}
      />
    ),
    [handleEnabledChange, handleOpen],
  );

  const renderFooter = (): ReactElement | null => {
    if (visibleMacros.length > 0) {
      return (
        <AppText variant="secondary" style={styles.count}>
          {isSearching
            ? `${visibleMacros.length} found`
            : `${items.length} of ${LIMITS.macroCount}`}
        </AppText>
      );
    }
    if (isSearching) {
      return (
        <EmptyState
          icon="magnify"
          message="No macros match. Try another search."
        />
      );
    }
    return isIntact(status) ? (
      <EmptyState
        icon="lightning-bolt-outline"
        message="No macros yet. Add a trigger and its expansion."
      />
    ) : null;
  };

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        data={visibleMacros}
        renderItem={renderMacro}
        getItemLayout={(_macros, index) => ({
          index,
          length: rowStride,
          offset: headerHeight + index * rowStride,
        })}
        maxToRenderPerBatch={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height)
            }
          >
            <SyncNotice />
            <RawNotice />
            <RecordNotice
              status={status}
              subject="macros"
              onRetry={reloadMacros}
            />
            {(items.length >= MIN_SEARCHABLE_COUNT || isSearching) && (
              <SearchField key={searchFieldKey} onQueryChange={setQuery} />
            )}
            {/* Adds a gap below the header only if it has content. */}
            <View />
          </View>
        }
        ListFooterComponent={renderFooter()}
      />
      {isContentKnown(record) && <AddMacroButton onPress={handleAdd} />}
    </View>
  );
};
