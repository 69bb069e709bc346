import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import {
  FocusedFieldContext,
  useFieldScrolling,
} from "../hooks/useFieldScrolling";
import { SPACING } from "../styles/theme";

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  footer: { gap: SPACING, marginTop: "auto" },
});

type ScreenProps = {
  children: ReactNode;
  /** Follows the content, aligned to the bottom when the content is short. */
  footer?: ReactNode;
};

/**
 * A scrolling screen. A screen with a long list renders a FlatList with
 * `useContentStyle` instead. `App` keeps both clear of the system keyboard.
 */
export const Screen = ({ children, footer }: ScreenProps): ReactElement => {
  const contentStyle = useContentStyle();
  const { contentRef, scrollViewRef, scrollViewProps, setFocusedField } =
    useFieldScrolling();
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </ScrollView>
  );
};
