import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { FlatList, View } from "react-native";
import { TextInput } from "react-native-paper";

import { AppText } from "@/common/components/AppText";
import { EmptyState } from "@/common/components/EmptyState";
import { RecordNotice } from "@/common/components/RecordNotice";
import { SyncNotice } from "@/common/components/SyncNotice";
import { TextField } from "@/common/components/TextField";
import { useContentStyle } from "@/common/hooks/useContentStyle";
import { useServiceValue } from "@/common/hooks/useServiceValue";
import type { ScreenProps } from "@/common/routes";
import { isContentKnown } from "@/common/storedRecords";
import { useOverlays } from "@/context/OverlayContext";
import { useServices } from "@/context/ServicesContext";
import { LIMITS } from "@/records/limits";
import type { Macro } from "@/records/macros";
import { type LoadedList, loadMacros } from "@/records/recovery";
import { formatOneLine } from "@/records/textPreview";
import type { Services } from "@/services/services";

import {
  ADD_BUTTON_CLEARANCE,
  AddMacroButton,
} from "../components/AddMacroButton";
import { MacroRow } from "../components/MacroRow";
import { RawNotice } from "../components/RawNotice";
import { MACRO_LIMIT_MESSAGE, setMacroEnabled } from "../services/macroRecords";
import { buildSearchIndex, searchMacros } from "../services/macroSearch";
import { restoreStore } from "../services/restoreStore";
import { useMacrosStyles } from "../styles/useMacrosStyles";

const MIN_SEARCHABLE_COUNT = 8;
const MAX_QUERY_UNITS = 200;
const PREVIEW_UNITS = 100;

const readMacroList = ({ store }: Services): LoadedList<Macro> =>
  loadMacros(store);

export const MacrosScreen = ({
  navigation,
}: ScreenProps<"Macros">): ReactElement => {
  const styles = useMacrosStyles();
  const contentStyle = useContentStyle(ADD_BUTTON_CLEARANCE);
  const { store } = useServices();
  const { showSaveFailure, showSnackbar } = useOverlays();
  const [{ items, record, status }, reloadMacros] =
    useServiceValue(readMacroList);
  useEffect(() => restoreStore.subscribe(reloadMacros), [reloadMacros]);
  const listRef = useRef<FlatList<Macro>>(null);

  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== "";
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(items) : null),
    [isSearching, items],
  );
  const visibleMacros = useMemo(
    () => (searchIndex ? searchMacros(searchIndex, deferredQuery) : items),
    [deferredQuery, items, searchIndex],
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
    return status === "valid" || status === "absent" ? (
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
        maxToRenderPerBatch={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncNotice />
            <RawNotice />
            <RecordNotice
              status={status}
              subject="macros"
              onRetry={reloadMacros}
            />
            {(items.length >= MIN_SEARCHABLE_COUNT || query !== "") && (
              <TextField
                label="Search macros"
                value={query}
                maxLength={MAX_QUERY_UNITS}
                returnKeyType="search"
                right={
                  query !== "" && (
                    <TextInput.Icon
                      icon="close"
                      accessibilityLabel="Clear search"
                      onPress={() => setQuery("")}
                    />
                  )
                }
                onChangeText={setQuery}
              />
            )}
          </View>
        }
        ListFooterComponent={renderFooter()}
      />
      {isContentKnown(record) && <AddMacroButton onPress={handleAdd} />}
    </View>
  );
};
