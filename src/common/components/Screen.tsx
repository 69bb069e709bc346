import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useContentStyle } from "../hooks/useContentStyle";
import {
  FocusedFieldContext,
  useFieldScrolling,
  VisibleHeightContext,
} from "../hooks/useFieldScrolling";
import { SPACING } from "../styles/theme";
import { ActionBar } from "./ActionBar";
import type { AppButtonProps } from "./AppButton";

/** Below this height the actions scroll too, which leaves room for a field. */
const MIN_HEIGHT_FOR_FIXED_ACTIONS = 240;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING },
  // The action bar has the bottom inset.
  contentAboveActions: { paddingBottom: SPACING },
});

type ScreenProps = {
  children: ReactNode;
  /** The buttons at the bottom of the screen, with the main action last. */
  actions?: AppButtonProps[];
};

/** A scrolling screen. `App` keeps it clear of the system keyboard. */
export const Screen = ({ children, actions }: ScreenProps): ReactElement => {
  const contentStyle = useContentStyle();
  const {
    visibleHeight,
    contentRef,
    scrollViewRef,
    scrollViewProps,
    setFocusedField,
  } = useFieldScrolling();
  const [isShort, setIsShort] = useState(false);
  const actionBar = actions && <ActionBar actions={actions} />;
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) =>
        setIsShort(nativeEvent.layout.height < MIN_HEIGHT_FOR_FIXED_ACTIONS)
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
        {...scrollViewProps}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            contentStyle,
            styles.content,
            actions && styles.contentAboveActions,
          ]}
        >
          <FocusedFieldContext value={setFocusedField}>
            <VisibleHeightContext value={visibleHeight}>
              {children}
            </VisibleHeightContext>
          </FocusedFieldContext>
        </View>
        {isShort && actionBar}
      </ScrollView>
      {!isShort && actionBar}
    </View>
  );
};
