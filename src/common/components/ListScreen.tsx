import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import { SPACING } from "../styles/theme";
import { AppText } from "./AppText";

/** The number of screen heights of rows that stay mounted. */
const WINDOW_SIZE = 5;

// FlatList omits a container's `gap` from its row offsets, so rows are padded.
const styles = StyleSheet.create({
  header: { gap: SPACING },
  row: { gap: 8, paddingBottom: SPACING },
  heading: { paddingHorizontal: 4 },
});

type ListScreenProps<Item> = {
  ref?: Ref<FlatList<Item>>;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  /** Adjacent items with the same heading share it. */
  getHeading?: (item: Item) => string;
  header: ReactNode;
  footer?: ReactElement | null;
};

/** A screen with a virtualised list. */
export const ListScreen = <Item extends { id: string }>({
  ref,
  items,
  renderItem,
  getHeading,
  header,
  footer,
}: ListScreenProps<Item>): ReactElement => {
  const contentStyle = useContentStyle();
  const headings = getHeading ? items.map(getHeading) : [];
  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {headings[index] !== headings[index - 1] && (
            <AppText variant="heading" role="heading" style={styles.heading}>
              {headings[index]}
            </AppText>
          )}
          {renderItem(item)}
        </View>
      )}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap below the header only if it has content. */}
          <View />
        </View>
      }
      ListFooterComponent={footer}
    />
  );
};
